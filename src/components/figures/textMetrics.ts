import {wrapWords} from '../wrapWords';

/** Advance widths of the lesson font in em, approximated per character class. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[\siîjl.,:;!'|]/, 0.32],
  [/[frtțIÎ()-]/, 0.46],
  [/[mwM%]/, 0.9],
  [/[W←→↔—…]/, 1.15],
  [/[A-ZĂÂȘȚ]/, 0.76],
];
const DEFAULT_CHARACTER_WIDTH = 0.6;

/** SVG text cannot be measured before it is drawn, so layouts use this estimate. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((width, character) => {
    const entry = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return width + (entry?.[1] ?? DEFAULT_CHARACTER_WIDTH) * fontSize;
  }, 0);
}

export function estimateMaxTextWidth(
  texts: string[],
  fontSize: number,
): number {
  return Math.max(0, ...texts.map(text => estimateTextWidth(text, fontSize)));
}

/** Puts a space between the thousands, as the lessons write them: 12 500. */
export function groupDigits(value: number | string): string {
  return String(value).replace(/\d(?=(\d{3})+\b)/g, '$& ');
}

/** Returns whether `text` has an operator between spaces, at which a line should not break. */
export function isCalculation(text: string): boolean {
  return / [-−+×:=<>] /.test(text);
}

/** Breaks `text` at spaces. A word above `maxLineLength` gets a line of its own. */
export function wrapText(text: string, maxLineLength: number): string[] {
  return wrapWords(text.split(' '), line => line.length <= maxLineLength);
}
