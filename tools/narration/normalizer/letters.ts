import {SpeechTextError} from './speechTextError';

const LETTER_NAMES: Partial<Record<string, string>> = {
  a: 'a',
  ă: 'ă',
  â: 'î din a',
  b: 'be',
  c: 'ce',
  d: 'de',
  e: 'e',
  f: 'ef',
  g: 'ge',
  h: 'haș',
  i: 'i',
  î: 'î din i',
  j: 'je',
  k: 'capa',
  l: 'el',
  m: 'em',
  n: 'en',
  o: 'o',
  p: 'pe',
  q: 'chiu',
  r: 'er',
  s: 'es',
  ș: 'șe',
  t: 'te',
  ț: 'țe',
  u: 'u',
  v: 've',
  w: 'dublu ve',
  x: 'ics',
  y: 'igrec',
  z: 'zet',
};

/** The letters whose sound is written with other letters. */
const SOUND_SPELLINGS: Partial<Record<string, string>> = {
  â: 'î',
  k: 'c',
  q: 'c',
  w: 'v',
  x: 'cs',
  y: 'i',
};

export function hasVowel(text: string): boolean {
  return /[aeiouy]/i.test(text.normalize('NFD'));
}

/** Spells each letter of `letters` by its name. */
export function spellLetterNames(letters: string): string {
  return [...letters.toLowerCase().replaceAll('-', '')]
    .map(getLetterName)
    .join(' ');
}

function getLetterName(letter: string): string {
  const name = LETTER_NAMES[letter];
  if (name === undefined) {
    throw new SpeechTextError(
      `"${letter}" is not a Romanian letter. Use <say:shown|spoken>.`,
    );
  }
  return name;
}

/** Spells the sound of a letter or a group. A consonant is voiced with a following "î". */
export function spellSound(letters: string): string {
  const lowerCaseLetters = letters.toLowerCase();
  const sound = SOUND_SPELLINGS[lowerCaseLetters] ?? lowerCaseLetters;
  return hasVowel(sound) ? sound : `${sound}î`;
}
