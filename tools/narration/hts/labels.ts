import type {Phone} from '../pronunciation/respelling';

const PAUSE_PHONE = 'pau';
/** The value of a field that does not apply. */
const NONE = 'x';
const CONTENT_WORD = 'content';

/** The voice was trained with these words alone tagged as function words. */
const FUNCTION_WORDS = {
  conj: ['sau', 'dar', 'iar', 'ori'],
  prep: ['la', 'pe', 'de', 'din', 'cu', 'sub', 'pentru'],
  part: ['nu', 'ba', 'doar', 'tot'],
  rel: ['care', 'ce', 'cine', 'cum', 'unde'],
  pers: ['eu', 'tu', 'el', 'ea', 'noi', 'voi', 'ei', 'ele'],
  pos: ['meu', 'mea', 'mei', 'mele', 'ta', 'tale'],
};
const PARTS_OF_SPEECH = new Map(
  Object.entries(FUNCTION_WORDS).flatMap(([tag, words]) =>
    words.map(word => [word, tag]),
  ),
);

export type TranscribedWord = {text: string; phones: Phone[]};

type Syllable = {phones: Phone[]; isStressed: boolean};
type Word = {partOfSpeech: string; syllables: Syllable[]};
type Phrase = {words: Word[]; syllables: Syllable[]};
type Sentence = Phrase & {phrases: Phrase[]; isQuestion: boolean};
type PhoneContext = {name: string; context: string};

/** As in the training labels, every consonant between two vowels starts the next syllable. */
function splitSyllables(phones: Phone[]): Syllable[] {
  const lastVowelIndex = phones.findLastIndex(phone => phone.isVowel);
  const groups: Phone[][] = [[]];
  phones.forEach((phone, index) => {
    groups[groups.length - 1].push(phone);
    if (phone.isVowel && index < lastVowelIndex) {
      groups.push([]);
    }
  });
  return groups.map(group => ({
    phones: group,
    isStressed: group.some(phone => phone.isStressed),
  }));
}

function createPhrase(transcribedWords: TranscribedWord[]): Phrase {
  const words = transcribedWords.map(({text, phones}) => ({
    partOfSpeech: PARTS_OF_SPEECH.get(text) ?? CONTENT_WORD,
    syllables: splitSyllables(phones),
  }));
  return {words, syllables: words.flatMap(word => word.syllables)};
}

function formatSyllable(
  syllable: Syllable | undefined,
  separator: string,
): string {
  return [syllable?.isStressed ? 1 : 0, syllable?.phones.length ?? 0].join(
    separator,
  );
}

function formatWord(word: Word | undefined, separator: string): string {
  return [word?.partOfSpeech ?? 0, word?.syllables.length ?? 0].join(separator);
}

function formatPhrase(phrase: Phrase | undefined, separator: string): string {
  return [phrase?.syllables.length ?? 0, phrase?.words.length ?? 0].join(
    separator,
  );
}

/** Formats the one-based position of `item` from the start and from the end. */
function formatPosition<Item>(
  items: Item[],
  item: Item,
  separator: string,
): string {
  const index = items.indexOf(item);
  return [index + 1, items.length - index].join(separator);
}

function getNeighbor<Item>(
  items: Item[],
  item: Item,
  offset: number,
): Item | undefined {
  return items[items.indexOf(item) + offset];
}

/** Counts the matches on each side of `item`, with the distance to the nearest one (0 for none). */
function surveyNeighbors<Item>(
  items: Item[],
  item: Item,
  isMatch: (item: Item) => boolean,
): Record<'before' | 'after', {count: number; distance: number}> {
  const index = items.indexOf(item);
  const [before, after] = [
    items.slice(0, index).reverse(),
    items.slice(index + 1),
  ].map(side => ({
    count: side.filter(isMatch).length,
    distance: side.findIndex(isMatch) + 1,
  }));
  return {before, after};
}

function formatSyllableFields(
  sentence: Sentence,
  phrase: Phrase,
  word: Word,
  syllable: Syllable,
): string {
  const {before, after} = surveyNeighbors(
    phrase.syllables,
    syllable,
    other => other.isStressed,
  );
  return [
    `/A:${formatSyllable(getNeighbor(sentence.syllables, syllable, -1), '_')}`,
    `/B:${formatSyllable(syllable, '-')}`,
    `@${formatPosition(word.syllables, syllable, '-')}`,
    `&${formatPosition(phrase.syllables, syllable, '-')}`,
    `#${before.count + 1}-${after.count + 1}`,
    `$${before.distance}-${after.distance}`,
    `;${syllable.phones.find(phone => phone.isVowel)?.name ?? NONE}`,
    `/C:${formatSyllable(getNeighbor(sentence.syllables, syllable, 1), '+')}`,
  ].join('');
}

function formatWordFields(
  sentence: Sentence,
  phrase: Phrase,
  word: Word,
): string {
  const {before, after} = surveyNeighbors(
    phrase.words,
    word,
    other => other.partOfSpeech === CONTENT_WORD,
  );
  return [
    `/D:${formatWord(getNeighbor(sentence.words, word, -1), '_')}`,
    `/E:${formatWord(word, '+')}`,
    `@${formatPosition(phrase.words, word, '+')}`,
    `&${before.count + 1}+${after.count}`,
    `#${before.distance}+${after.distance}`,
    `/F:${formatWord(getNeighbor(sentence.words, word, 1), '_')}`,
  ].join('');
}

/** `currentFields` describes the phrase between `previous` and `next`. */
function formatPhraseFields(
  sentence: Sentence,
  previous: Phrase | undefined,
  currentFields: string,
  next: Phrase | undefined,
): string {
  return [
    `/G:${formatPhrase(previous, '_')}`,
    `/H:${currentFields}|${sentence.isQuestion ? 1 : 0}`,
    `/I:${formatPhrase(next, '=')}`,
    `/J:${formatPhrase(sentence, '+')}-${sentence.phrases.length}`,
  ].join('');
}

function describePause(
  sentence: Sentence,
  previous: Phrase | undefined,
  next: Phrase | undefined,
): PhoneContext {
  const context = [
    `x_x/A:${formatSyllable(previous?.syllables.at(-1), '_')}`,
    '/B:x-x@x-x&x-x#x-x$x-x;x',
    `/C:${formatSyllable(next?.syllables[0], '+')}`,
    `/D:${formatWord(previous?.words.at(-1), '_')}`,
    '/E:x+x@x+x&x+x#x+x',
    `/F:${formatWord(next?.words[0], '_')}`,
    formatPhraseFields(sentence, previous, 'x=x^x=x', next),
  ].join('');
  return {name: PAUSE_PHONE, context};
}

function describePhrase(sentence: Sentence, phrase: Phrase): PhoneContext[] {
  const phraseFields = formatPhraseFields(
    sentence,
    getNeighbor(sentence.phrases, phrase, -1),
    `${formatPhrase(phrase, '=')}^${formatPosition(
      sentence.phrases,
      phrase,
      '=',
    )}`,
    getNeighbor(sentence.phrases, phrase, 1),
  );
  return phrase.words.flatMap(word => {
    const wordFields = formatWordFields(sentence, phrase, word);
    return word.syllables.flatMap(syllable => {
      const syllableFields = formatSyllableFields(
        sentence,
        phrase,
        word,
        syllable,
      );
      return syllable.phones.map(phone => ({
        name: phone.name,
        context:
          formatPosition(syllable.phones, phone, '_') +
          syllableFields +
          wordFields +
          phraseFields,
      }));
    });
  });
}

/**
 * Returns the HTS full-context labels of each phrase of a sentence: the pause
 * before the phrase, one label per phone, and the pause after it.
 */
export function createLabels(
  transcribedPhrases: TranscribedWord[][],
  isQuestion: boolean,
): string[][] {
  const phrases = transcribedPhrases.map(createPhrase);
  const words = phrases.flatMap(phrase => phrase.words);
  const syllables = phrases.flatMap(phrase => phrase.syllables);
  const sentence = {phrases, words, syllables, isQuestion};

  const contexts = [describePause(sentence, undefined, phrases[0])];
  const labelRanges = phrases.map((phrase, index) => {
    const start = contexts.length - 1;
    contexts.push(
      ...describePhrase(sentence, phrase),
      describePause(sentence, phrase, phrases[index + 1]),
    );
    return {start, end: contexts.length};
  });
  const labels = contexts.map(({context}, index) => {
    const names = [-2, -1, 0, 1, 2].map(
      offset => contexts[index + offset]?.name ?? NONE,
    );
    return `${names[0]}^${names[1]}-${names[2]}+${names[3]}=${names[4]}@${context}`;
  });
  return labelRanges.map(({start, end}) => labels.slice(start, end));
}
