import type {TranscribedWord} from './hts/labels';
import type {Phrase} from './phrases';
import {convertRespellingToPhones} from './pronunciation/respelling';

/** Stands for English words and blanks, so that the intonation of the sentence runs through them. */
const PLACEHOLDER_WORD = {text: '', phones: convertRespellingToPhones("'ta")};
/** After these words, "e" names the letter or its sound. */
const LETTER_INTRODUCERS =
  /^(liter|sunet|vocal|silab|cu$|de$|din$|pe$|sau$|un$)/;

/** The verb "e" is spoken "ie"; the letter is not. */
function isVerbE(words: string[], index: number): boolean {
  return (
    words[index] === 'e' &&
    index < words.length - 1 &&
    !LETTER_INTRODUCERS.test(words[index - 1] ?? '')
  );
}

/** `respellings` must hold each Romanian word of `phrase`, in lower case. */
export function transcribePhrase(
  phrase: Phrase,
  respellings: Map<string, string>,
): TranscribedWord[] {
  if (phrase.kind !== 'ro') {
    return [PLACEHOLDER_WORD];
  }
  const words = phrase.words.map(word => word.text.toLowerCase());
  return words.map((text, index) => {
    const respelling = isVerbE(words, index) ? "'ie" : respellings.get(text);
    if (respelling === undefined) {
      throw new Error(`"${text}" has no respelling.`);
    }
    return {text, phones: convertRespellingToPhones(respelling)};
  });
}
