export function parsePositiveInteger(optionName: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(
      `--${optionName} must be a positive integer, not "${text}".`,
    );
  }
  return Number(text);
}
