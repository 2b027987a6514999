/** Joins `words` into lines, extending each line for as long as `isLineFitting` accepts it. */
export function wrapWords(
  words: string[],
  isLineFitting: (line: string) => boolean,
): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const extendedLine = `${lines[lines.length - 1]} ${word}`;
    if (lines.length > 0 && isLineFitting(extendedLine)) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}
