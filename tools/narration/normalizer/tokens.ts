import type {SpokenSegment} from '../../../src/domain/content/narration';
import {ABBREVIATION_PATTERN} from './abbreviations';
import {createWordSet} from './wordSet';

const LIST_SEPARATORS = createWordSet(', și sau – -');

/** The first pattern that matches decides the kind. */
const TOKEN_PATTERNS = {
  abbreviation: ABBREVIATION_PATTERN,
  date: /\d{1,2}\.\d{1,2}\.\d{4}(?!\d)/u,
  time: /(?:[01]?\d|2[0-4]):[0-5]\d(?!\d)/u,
  fraction: /\d+\/\d+/u,
  ordinal: /\d+(?:-a|-lea|st|nd|rd|th)(?!\p{L})/u,
  malformedNumber: /\d+(?:[.,:]\d+)+|\d+-\p{L}+/u,
  number: /\d+(?:\u00a0\d{3}(?!\d))*/u,
  gridCell: /[A-Z]\d{1,2}(?!\d)/u,
  compoundUnit: /°C|km\/h|[cdk]?m[²³]/u,
  romanRangeStart: /[IVX]+(?=-[IVX]+(?!\p{L}))/u,
  word: /\p{Script=Latin}+(?:['’-]\p{Script=Latin}+)*/u,
  blank: /_+/u,
  symbol: /\.{3}|[^\s„“”"«»‘’']/u,
};
type TokenKind = keyof typeof TOKEN_PATTERNS;

const TOKEN_KINDS = Object.keys(TOKEN_PATTERNS) as TokenKind[];
const TOKEN_PATTERN = new RegExp(
  TOKEN_KINDS.map(kind => `(?<${kind}>${TOKEN_PATTERNS[kind].source})`).join(
    '|',
  ),
  'gu',
);

/** A word, number or symbol of the display text. Quotation marks are not tokens. */
export interface Token {
  kind: TokenKind;
  text: string;
  /** The whole display text. */
  lineText: string;
  /** The offset of `text` in `lineText`. */
  offset: number;
  language: SpokenSegment['language'];
  /** The reading that a speech mark prescribes. */
  markedReading?: string;
  /** Set by a `letter` or `sound` mark. */
  isMarkedLetter?: boolean;
  previous?: Token;
  next?: Token;
}

/** Returns the unlinked tokens of `lineText` between two offsets. */
export function tokenize(
  lineText: string,
  startOffset: number,
  endOffset: number,
): Token[] {
  const matches = lineText
    .slice(startOffset, endOffset)
    .matchAll(TOKEN_PATTERN);
  return [...matches].map(match => ({
    kind:
      TOKEN_KINDS.find(kind => match.groups?.[kind] !== undefined) ?? 'symbol',
    text: match[0],
    lineText,
    offset: startOffset + match.index,
    language: 'ro',
  }));
}

export function linkTokens(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    token.previous = tokens[index - 1];
    token.next = tokens[index + 1];
  });
}

/** Returns the text of `token` in lower case, or '' for no token. */
export function getLowerCaseText(token: Token | undefined): string {
  return token?.text.toLowerCase() ?? '';
}

export function getNumberValue(token: Token): number {
  return Number(token.text.replace(/\D/g, ''));
}

/** Whether `token` stands apart from the preceding text, unlike ordinary punctuation. */
export function isDetached(token: Token): boolean {
  return /(?:^|[\s„«([])$/.test(token.lineText.slice(0, token.offset));
}

/** Whether nothing separates `left` from `right`. */
export function areAdjacent(
  left: Token | undefined,
  right: Token | undefined,
): boolean {
  return left !== undefined && left.offset + left.text.length === right?.offset;
}

/** Returns the lower-case word before the list that contains `token`: "numerele 3, 7 și 12". */
export function findListLabel(
  token: Token,
  isListElement: (candidate: Token) => boolean,
): string {
  let candidate = token.previous;
  while (
    candidate !== undefined &&
    (isListElement(candidate) || LIST_SEPARATORS.has(candidate.text))
  ) {
    candidate = candidate.previous;
  }
  return getLowerCaseText(candidate);
}
