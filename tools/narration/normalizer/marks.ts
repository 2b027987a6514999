import {SpeechTextError} from './speechTextError';
import {bindNumberSpaces} from './units';

const MARK_NAMES = ['en', 'sound', 'letter', 'syllables'] as const;

/** A run of display text that is read in one way. */
export type Span =
  | {kind: 'plain' | (typeof MARK_NAMES)[number]; displayText: string}
  | {kind: 'say'; displayText: string; spokenText: string};

// The display text of a say mark may contain `<` and `>`.
const MARK_PATTERN = /(<say:[^|]*\|[^<>]*>|<[a-z]+:[^<>]*>)/i;
const MARK_START_PATTERN = /<[a-z]+:/i;

/** Splits `source` at its speech marks. */
export function parseMarks(source: string): Span[] {
  return source
    .normalize('NFC')
    .trim()
    .split(MARK_PATTERN)
    .map((part, index) =>
      index % 2 === 1 ? parseMark(part) : parsePlain(part),
    )
    .filter(span => span.displayText !== '')
    .map(span => ({...span, displayText: bindNumberSpaces(span.displayText)}));
}

export function joinDisplayText(spans: Span[]): string {
  return spans.map(span => span.displayText).join('');
}

function parsePlain(text: string): Span {
  const markStart = MARK_START_PATTERN.exec(text);
  if (markStart) {
    throw new SpeechTextError(
      `The mark "${markStart[0]}" is not closed, or contains another mark.`,
    );
  }
  return {kind: 'plain', displayText: text};
}

function parseMark(mark: string): Span {
  const colonIndex = mark.indexOf(':');
  const name = mark.slice(1, colonIndex);
  const content = mark.slice(colonIndex + 1, -1);
  if (name === 'say') {
    const [displayText, spokenText] = content.split('|');
    if (
      spokenText === undefined ||
      displayText.trim() === '' ||
      MARK_START_PATTERN.test(displayText)
    ) {
      throw new SpeechTextError(
        `The mark "${mark}" must have the form <say:shown|spoken>.`,
      );
    }
    return {kind: 'say', displayText: displayText.trim(), spokenText};
  }
  const kind = MARK_NAMES.find(markName => markName === name);
  if (kind === undefined) {
    throw new SpeechTextError(
      `Unknown mark "${mark}". The marks are ${MARK_NAMES.join(', ')} and say.`,
    );
  }
  if (content.trim() === '') {
    throw new SpeechTextError(`The mark "${mark}" is empty.`);
  }
  return {kind, displayText: content.trim()};
}
