import {convertPhonemesToRespelling} from './espeak';
import {listHostWords, respellHyphenatedWord} from './hyphenatedWords';
import type {Lexicon} from './lexicon';
import {
  convertRespellingToPhones,
  PronunciationError,
  STRESS_MARK,
} from './respelling';

/** Returns eSpeak's phonemes for each of `words`. */
export type PhonemeReader = (words: string[]) => string[];

type Respellings = {
  respellings: Map<string, string>;
  /** Why each remaining word has no respelling. */
  errors: Map<string, string>;
};

/** eSpeak would spell out some of these, which include letter names, letter sounds and loose syllables. */
const SINGLE_VOWEL_WORD =
  /^[b-df-hj-np-tvxzșț]*[aăâîeiou][b-df-hj-np-tvxzșț]*$/;

/** Endings that leave the stress of a noun where it is. eSpeak often moves the stress onto them. */
const NOUN_ENDING =
  /(?<=[aăâîeiou].*[ei])(le|lor)$|(?<=[aăâîeiou].*)(?<![aăâîeiou])(ul|ului|(?<![ăi]t)uri)$/;

/** Returns `word` with a hyphen between its parts, or null when it has only one. */
function hyphenateWord(word: string): string | null {
  const hyphenated = word.includes('-')
    ? word
    : word.replace(NOUN_ENDING, '-$&');
  return hyphenated.includes('-') ? hyphenated : null;
}

/** Returns the words whose lexicon entries decide how `word` is spoken. */
export function listLookupWords(word: string): string[] {
  const hyphenated = hyphenateWord(word);
  return hyphenated
    ? [word, ...listHostWords(hyphenated).flatMap(listLookupWords)]
    : [word];
}

/** Respells lower-case Romanian `words` from the lexicon, then by rule, then from eSpeak. */
export function respellWords(
  words: string[],
  lexicon: Lexicon,
  readPhonemes: PhonemeReader,
): Respellings {
  const espeakWords = [...new Set(words.flatMap(listLookupWords))].filter(
    word =>
      !lexicon.has(word) &&
      !hyphenateWord(word) &&
      !SINGLE_VOWEL_WORD.test(word),
  );
  const phonemesByWord = new Map(
    readPhonemes(espeakWords).map((phonemes, index) => [
      espeakWords[index],
      phonemes,
    ]),
  );

  function respellWord(word: string): string {
    const entry = lexicon.get(word);
    if (entry !== undefined) {
      return entry;
    }
    const hyphenated = hyphenateWord(word);
    if (hyphenated) {
      return respellHyphenatedWord(hyphenated, respellWord);
    }
    const phonemes = phonemesByWord.get(word);
    return phonemes === undefined
      ? STRESS_MARK + word
      : convertPhonemesToRespelling(phonemes);
  }

  const result: Respellings = {respellings: new Map(), errors: new Map()};
  for (const word of new Set(words)) {
    try {
      const respelling = respellWord(word);
      convertRespellingToPhones(respelling);
      result.respellings.set(word, respelling);
    } catch (error) {
      if (!(error instanceof PronunciationError)) {
        throw error;
      }
      result.errors.set(
        word,
        `Add "${word}" to the pronunciation lexicon: ${error.message}.`,
      );
    }
  }
  return result;
}
