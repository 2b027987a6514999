import {runProgram} from '../runProgram';
import {PronunciationError, STRESS_MARK} from './respelling';

/** eSpeak's syllable nuclei, and their spelling. */
const NUCLEI: Record<string, string> = {
  ...{a: 'a', e: 'e', i: 'i', o: 'o', u: 'u', '@': 'ă', y: 'â', I: 'i', U: 'u'},
  ...{aI: 'ai', eI: 'ei', iI: 'ii', oI: 'oi', uI: 'ui', '@I': 'ăi', yI: 'âi'},
  ...{aU: 'au', eU: 'eu', iU: 'iu', oU: 'ou', '@U': 'ău', yU: 'âu'},
  ...{ea: 'ea', eo: 'eo', Oa: 'oa'},
};
const SEMIVOWELS: Record<string, string> = {j: 'i', w: 'u', w2: 'u', O: 'o'};
const WHISPERED_I = 'I^';
/** `k` and `g` are respelled once the next letter is known; č and ǧ stand for the affricates until then. */
const CONSONANTS: Record<string, string> = {
  ...Object.fromEntries([...'bdfghklmnprstvz'].map(letter => [letter, letter])),
  ...{S: 'ș', Z: 'j', ts: 'ț', tS: 'č', dZ: 'ǧ', '*': 'r', R: 'r', N: 'n'},
  ...{x: 'h', C: 'h', c: 'k'},
};
/** The vowel trace before r, and pauses. */
const SILENT_SYMBOL_PATTERN = /^(@-|_.*|)$/;

/** Regular errors of eSpeak, as replacements in its respelling. */
const CORRECTIONS: [RegExp, string][] = [
  // A semivowel between two vowels starts the next syllable: a-'ce-ia, 'no-uă.
  [/(?<=[aăâeo])([iu])-('?)(?=[aăeo])/g, '-$2$1'],
  [/(?<=[aeo])-u-ă/g, '-uă'],
  // A final eu is one syllable: mu-'zeu.
  [/e-u$/, 'eu'],
  // A final ie is two syllables after a consonant: 'lec-ți-e.
  [/(?<=-[^aăâeiouh']+i)e$/, '-e'],
  // The article is a syllable, and is never stressed: 'râ-ul, 'le-ul.
  [/(?<=[aăâeo])ul$/, '-ul'],
  [/([^-]+)-'ul$/, "'$1-ul"],
];

type Sound = {
  kind: 'nucleus' | 'semivowel' | 'consonant' | 'whisper';
  letters: string;
  isStressed: boolean;
};

function parseSound(token: string): Sound[] {
  const symbol = token.replace(/[',;]/g, '');
  const isStressed = token.includes("'");
  if (SILENT_SYMBOL_PATTERN.test(symbol)) {
    return [];
  }
  if (symbol === WHISPERED_I) {
    return [
      {kind: isStressed ? 'nucleus' : 'whisper', letters: 'i', isStressed},
    ];
  }
  if (symbol in NUCLEI) {
    return [{kind: 'nucleus', letters: NUCLEI[symbol], isStressed}];
  }
  if (symbol in SEMIVOWELS) {
    return [{kind: 'semivowel', letters: SEMIVOWELS[symbol], isStressed}];
  }
  if (symbol in CONSONANTS) {
    return [{kind: 'consonant', letters: CONSONANTS[symbol], isStressed}];
  }
  throw new PronunciationError(`eSpeak gave the unknown phoneme "${symbol}"`);
}

/** Returns the index of the first sound of the syllable around `nucleusIndex`. */
function findSyllableStart(sounds: Sound[], nucleusIndex: number): number {
  let start = nucleusIndex;
  while (sounds[start - 1].kind === 'semivowel') {
    start--;
  }
  let clusterStart = start;
  while (sounds[clusterStart - 1].kind === 'consonant') {
    clusterStart--;
  }
  const cluster = sounds
    .slice(clusterStart, start)
    .map(sound => sound.letters)
    .join('');
  const isWholeClusterOnset =
    sounds[clusterStart - 1].kind === 'whisper' ||
    /^(.?|[bdfghkptv][lr])$/.test(cluster);
  return isWholeClusterOnset ? clusterStart : clusterStart + 1;
}

function spellSyllable(sounds: Sound[]): string {
  const letters = sounds
    .map(sound => sound.letters)
    .join('')
    .replace(/([kg])(?=[ei])/g, '$1h')
    .replace(/([čǧ])(?=a)/g, '$1e')
    .replace(/([čǧ])(?![ei])/g, '$1i')
    .replace(/[kč]/g, 'c')
    .replaceAll('ǧ', 'g');
  return sounds.some(sound => sound.isStressed)
    ? STRESS_MARK + letters
    : letters;
}

/** Converts eSpeak's space-separated phonemes of one word. */
export function convertPhonemesToRespelling(phonemes: string): string {
  const sounds = phonemes.split(' ').flatMap(parseSound);
  const nucleusIndexes = sounds.flatMap((sound, index) =>
    sound.kind === 'nucleus' ? [index] : [],
  );
  const starts = [
    0,
    ...nucleusIndexes.slice(1).map(index => findSyllableStart(sounds, index)),
  ];
  const respelling = starts
    .map((start, index) =>
      spellSyllable(sounds.slice(start, starts[index + 1])),
    )
    .join('-');
  return CORRECTIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    respelling,
  );
}

/** Returns eSpeak's phonemes for each of `words`, from a single process. */
export function readEspeakPhonemes(words: string[]): string[] {
  if (words.length === 0) {
    return [];
  }
  const output = runProgram('espeak-ng', ['-v', 'ro', '-q', '-x', '--sep= '], {
    input: words.map(word => `${word}\n`).join(''),
  });
  const lines = output.split('\n').slice(0, -1);
  if (lines.length !== words.length) {
    throw new Error(
      `espeak-ng printed ${lines.length} lines for ${words.length} words.`,
    );
  }
  return lines;
}
