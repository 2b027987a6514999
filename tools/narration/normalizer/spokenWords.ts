import {BLANK, type SpokenSegment} from '../../../src/domain/content/narration';

/** The reading of a pause. It differs from "…", which attaches to the word before it. */
export const PAUSE_READING = BLANK;

const PAUSE_WORD = '…';
const PUNCTUATION_PATTERN = /^[.,!?:;…]$/;

export interface SpokenWord {
  /** One word with its trailing punctuation, or a pause. */
  text: string;
  language: SpokenSegment['language'];
  /** The offset in the display text of a character that this word voices. */
  offset: number;
  /** A letter's name or sound, which must not blend into the words around it. */
  isLetter?: boolean;
}

/**
 * Splits `readings` into words and attaches each punctuation mark to the word before it.
 * A pause takes the language of its neighbour, so it does not split a segment.
 */
export function assembleWords(readings: SpokenWord[]): SpokenWord[] {
  const parts = readings.flatMap(reading =>
    splitReading(reading.text).map(text => ({...reading, text})),
  );
  const firstWord = parts.find(({text}) => /\p{L}/u.test(text));
  const words: SpokenWord[] = [];
  for (const part of parts) {
    const lastWord = words.at(-1);
    if (part.text === PAUSE_READING) {
      const {language} = lastWord ?? firstWord ?? part;
      words.push({...part, text: PAUSE_WORD, language});
    } else if (!PUNCTUATION_PATTERN.test(part.text)) {
      words.push(part);
    } else if (lastWord !== undefined) {
      lastWord.text = attachPunctuation(lastWord.text, part.text);
    }
  }
  return words;
}

export function splitReading(reading: string): string[] {
  return reading.split(' ').filter(part => part !== '');
}

/** A word keeps one mark: its first, unless that is a comma. A pause keeps none. */
function attachPunctuation(word: string, punctuation: string): string {
  return /[.!?:;…]$/.test(word) ? word : word.replace(/,?$/, punctuation);
}
