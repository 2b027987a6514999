export function bindNumberSpaces(text: string): string {
  return text
    .replace(/(?<![\d/:])\d{1,3}(?: \d{3})+(?![\d/])/g, digits =>
      digits.replaceAll(' ', '\u00a0'),
    )
    .replace(
      /(?<=\d) (?=(?:mm|cm|dm|m|dam|hm|km|ml|cl|dl|l|dal|hl|kl|mg|g|kg|q|t|h|min|s|°C|%)(?![\p{L}-]))/gu,
      '\u00a0',
    );
}
