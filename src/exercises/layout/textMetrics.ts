import {wrapWords} from '../../components/wrapWords';
import {splitDisplayedWords} from '../../domain/content/narration';
import {textVariants} from '../../theme/typography';
import type {Size} from './geometry';

export const LESSON_FONT_SIZE = textVariants.lesson.fontSize;
export const LINE_HEIGHT_RATIO =
  textVariants.lesson.lineHeight / LESSON_FONT_SIZE;

/** Advance widths of Andika Bold in em, rounded up, so that layouts need no measuring pass. */
const ADVANCE_WIDTHS: [characters: string, width: number][] = [
  [' \u00a0', 0.28],
  ["ilî'", 0.32],
  ['j,.:;°', 0.36],
  ['f!’()tț-', 0.44],
  ['crszșIJÎ', 0.52],
  ['vy?–"/ekL', 0.56],
  ['gox', 0.58],
  ['bqEF−+×=<>adhnpuăâSTZȘȚ0123456789', 0.62],
  ['P„”_BCRXY', 0.68],
  ['m…', 0.86],
  ['M', 0.92],
  ['W', 1.06],
];
const DEFAULT_ADVANCE_WIDTH = 0.76;
const widthByCharacter = new Map(
  ADVANCE_WIDTHS.flatMap(([characters, width]) =>
    [...characters].map(character => [character, width] as const),
  ),
);

const FRACTION_PATTERN = /\d+\/(\d+)/g;
const FRACTION_LINE_HEIGHT_RATIO = 2.1;

/** A stacked fraction is as wide as its denominator, plus its padding. */
export function measureTextWidth(text: string, fontSize: number): number {
  const characters = [...text.replace(FRACTION_PATTERN, '.$1')];
  return characters.reduce(
    (width, character) =>
      width +
      (widthByCharacter.get(character) ?? DEFAULT_ADVANCE_WIDTH) * fontSize,
    0,
  );
}

function wrapText(text: string, fontSize: number, width: number): string[] {
  return wrapWords(
    splitDisplayedWords(text),
    line => measureTextWidth(line, fontSize) <= width,
  );
}

export function measureTextHeight(
  text: string,
  fontSize: number,
  width: number,
): number {
  const height = text
    .split('\n')
    .flatMap(paragraph => wrapText(paragraph, fontSize, width))
    .map(line =>
      line.match(FRACTION_PATTERN)
        ? FRACTION_LINE_HEIGHT_RATIO
        : LINE_HEIGHT_RATIO,
    )
    .reduce((total, ratio) => total + ratio * fontSize, 0);
  return Math.round(height);
}

/** Returns the largest font size at which each text fits one line of `width`. */
export function getSingleLineFontSize(
  texts: readonly string[],
  width: number,
): number {
  return Math.floor(
    width / Math.max(1, ...texts.map(text => measureTextWidth(text, 1))),
  );
}

/** Returns the user's lesson font size, reduced only if a word would break across lines. */
export function getMinimumFontSize(
  texts: readonly string[],
  width: number,
  fontScale: number,
): number {
  return Math.min(
    Math.round(LESSON_FONT_SIZE * fontScale),
    getSingleLineFontSize(texts.flatMap(splitDisplayedWords), width),
  );
}

/** Returns the largest size up to `maximumSize` at which each text fits `size`, or else the minimum size. */
export function fitFontSize(
  texts: readonly string[],
  size: Size,
  maximumSize: number,
  fontScale: number,
): number {
  const minimumSize = getMinimumFontSize(texts, size.width, fontScale);
  const unbrokenSize = getSingleLineFontSize(
    texts.flatMap(splitDisplayedWords),
    size.width,
  );
  for (
    let fontSize = Math.min(Math.floor(maximumSize), unbrokenSize);
    fontSize > minimumSize;
    fontSize--
  ) {
    if (
      texts.every(
        text => measureTextHeight(text, fontSize, size.width) <= size.height,
      )
    ) {
      return fontSize;
    }
  }
  return minimumSize;
}
