import type {SpokenSegment} from '../../src/domain/content/narration';

const BLANK_PAUSE_MS = 550;
const SHORT_PAUSE_MS = 100;
/** The first pattern that matches a word's trailing punctuation gives the pause after it. */
const PUNCTUATION_PAUSES: [RegExp, number][] = [
  [/[.!?]/, 380],
  [/[…:;]/, 260],
  [/,/, 170],
];

type PhraseWord = {
  /** The word without its punctuation. */
  text: string;
  displayedIndex: number;
};

/** Words in one language that are spoken without a pause, or a blank. */
export type Phrase = {
  kind: SpokenSegment['language'] | 'blank';
  words: PhraseWord[];
  /** The punctuation after the last word. */
  punctuation: string;
};

/** A consonant's sound is written as the consonant followed by î. */
export function isLetterSound(word: string): boolean {
  return /^[^aăâîeiou]{1,2}î$/i.test(word);
}

function acceptsWord(
  phrase: Phrase,
  kind: Phrase['kind'],
  word: PhraseWord,
): boolean {
  return (
    phrase.kind === kind &&
    phrase.punctuation === '' &&
    ![phrase.words[0], word].some(({text}) => isLetterSound(text))
  );
}

/** Splits `segments` at their boundaries and at punctuation, and around blanks and letter sounds. */
export function splitPhrases(segments: SpokenSegment[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const {language, text, wordIndexes} of segments) {
    text.split(' ').forEach((token, index) => {
      const wordText = token.replace(/[.,!?:;…]+$/, '');
      const word = {text: wordText, displayedIndex: wordIndexes[index]};
      const kind = wordText === '' ? 'blank' : language;
      const punctuation = token.slice(wordText.length);
      const phrase = phrases.at(-1);
      if (phrase && index > 0 && acceptsWord(phrase, kind, word)) {
        phrase.words.push(word);
        phrase.punctuation = punctuation;
      } else {
        phrases.push({kind, words: [word], punctuation});
      }
    });
  }
  return phrases;
}

export function groupSentences(phrases: Phrase[]): Phrase[][] {
  const sentences: Phrase[][] = [[]];
  phrases.forEach((phrase, index) => {
    sentences[sentences.length - 1].push(phrase);
    if (/[.!?]/.test(phrase.punctuation) && index < phrases.length - 1) {
      sentences.push([]);
    }
  });
  return sentences;
}

/** Returns the silence that follows `phrase` when more speech comes after it. */
export function getPauseMs(phrase: Phrase): number {
  if (phrase.kind === 'blank') {
    return BLANK_PAUSE_MS;
  }
  const match = PUNCTUATION_PAUSES.find(([pattern]) =>
    pattern.test(phrase.punctuation),
  );
  return match?.[1] ?? SHORT_PAUSE_MS;
}

/** Returns the Romanian words of `segments`, in their written case. */
export function listRomanianWords(segments: SpokenSegment[]): string[] {
  return splitPhrases(segments)
    .filter(phrase => phrase.kind === 'ro')
    .flatMap(phrase => phrase.words.map(word => word.text));
}
