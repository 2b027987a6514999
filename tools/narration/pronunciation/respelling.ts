/**
 * A respelling is a word in plain Romanian spelling, with a hyphen between
 * syllables and an apostrophe before the stressed one: `co-'pii`.
 */
export const STRESS_MARK = "'";
export const VOWEL_LETTERS = 'aăâîeiou';

/** A phone of the Romanian voice. */
export type Phone = {
  name: string;
  isVowel: boolean;
  isStressed: boolean;
  /** The voice has no model of a lone semivowel, so a short vowel stands for it. */
  isSemivowel: boolean;
};

/** A word cannot be spoken until the lexicon has a valid entry for it. */
export class PronunciationError extends Error {}

const VOWELS: Record<string, string> = {
  a: 'a',
  ă: 'ih',
  â: 'y',
  e: 'e',
  i: 'i',
  o: 'o',
  u: 'u',
};
const SEMIVOWELS: Record<string, string> = {e: 'i', i: 'i', o: 'u', u: 'u'};
const DIPHTHONGS: Record<string, string> = {
  ...Object.fromEntries(
    'ea oa ai au ei eu oi ou ui ia ie io iu ua ue uo'
      .split(' ')
      .map(name => [name, name]),
  ),
  ăi: 'ihi',
  ău: 'ihu',
  âi: 'yi',
  âu: 'yu',
  eo: 'io',
};
const CONSONANTS: Record<string, string[]> = {
  ...Object.fromEntries(
    [...'bdfghklmnprstvz'].map(letter => [letter, [letter]]),
  ),
  c: ['k'],
  j: ['zh'],
  q: ['k'],
  ș: ['sh'],
  ț: ['ts'],
  x: ['k', 's'],
};
/** How c and g sound before e or i. */
const AFFRICATES: Record<string, string> = {c: 'ch', g: 'dzh'};
/** The whispered final i of "lupi". */
const WHISPERED_I = 'is';

/** The first of these letters that a vowel group contains is its nucleus. */
const NUCLEUS_PRIORITY = [...'aăâoeiu'];
/** Groups: onset, vowels, coda, whispered i. */
const SYLLABLE_PATTERN =
  /^([^aăâeiou]*)([aăâeiou]{1,3})(?:([^aăâeiou]+)(i)?)?$/;

function createPhone(name: string, traits: Partial<Phone> = {}): Phone {
  return {
    name,
    isVowel: false,
    isStressed: false,
    isSemivowel: false,
    ...traits,
  };
}

function convertConsonants(letters: string, isBeforeEOrI: boolean): Phone[] {
  const sounded = isBeforeEOrI ? letters.replace(/([cg])h$/, '$1') : letters;
  const names = [...sounded].flatMap((letter, index) => {
    if (!(letter in CONSONANTS)) {
      throw new PronunciationError(`"${letter}" is not a Romanian sound`);
    }
    const isAffricate =
      isBeforeEOrI && index === letters.length - 1 && letter in AFFRICATES;
    return isAffricate ? [AFFRICATES[letter]] : CONSONANTS[letter];
  });
  return names.map(name => createPhone(name));
}

function convertSemivowels(letters: string): Phone[] {
  return [...letters].map(letter => {
    if (!(letter in SEMIVOWELS)) {
      throw new PronunciationError(`"${letter}" needs a syllable of its own`);
    }
    return createPhone(SEMIVOWELS[letter], {isVowel: true, isSemivowel: true});
  });
}

function convertVowels(vowels: string, isStressed: boolean): Phone[] {
  const letters = vowels === 'ii' && !isStressed ? 'i' : vowels;
  const nucleus =
    NUCLEUS_PRIORITY.map(letter => letters.indexOf(letter)).find(
      index => index >= 0,
    ) ?? 0;
  const diphthongStart = [nucleus - 1, nucleus].find(
    start => start >= 0 && letters.slice(start, start + 2) in DIPHTHONGS,
  );
  const start = diphthongStart ?? nucleus;
  const end = start + (diphthongStart === undefined ? 1 : 2);
  const core = letters.slice(start, end);
  return [
    ...convertSemivowels(letters.slice(0, start)),
    createPhone(DIPHTHONGS[core] ?? VOWELS[core], {isVowel: true, isStressed}),
    ...convertSemivowels(letters.slice(end)),
  ];
}

function convertSyllable(syllable: string): Phone[] {
  const isStressed = syllable.startsWith(STRESS_MARK);
  const match = SYLLABLE_PATTERN.exec(
    syllable.slice(isStressed ? 1 : 0).replaceAll('î', 'â'),
  );
  if (!match) {
    throw new PronunciationError(`"${syllable}" is not one syllable`);
  }
  const [, onset, vowels, coda = '', finalI] = match;
  // In "ceas" and "ciot", and at the end of "cinci", e and i only mark the affricate.
  const soundedVowels = /[cg]$/.test(onset)
    ? vowels.replace(/^(e(?=[ao])|i(?=[aeou]))/, '')
    : vowels;
  const hasWhisperedI = finalI !== undefined && !/[cg]$/.test(coda);
  return [
    ...convertConsonants(onset, /^[ei]/.test(vowels)),
    ...convertVowels(soundedVowels, isStressed),
    ...convertConsonants(coda, finalI !== undefined),
    ...(hasWhisperedI ? [createPhone(WHISPERED_I)] : []),
  ];
}

/** Throws `PronunciationError` when `respelling` is malformed. */
export function convertRespellingToPhones(respelling: string): Phone[] {
  return respelling.split('-').flatMap(convertSyllable);
}
