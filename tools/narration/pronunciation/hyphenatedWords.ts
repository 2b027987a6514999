import {STRESS_MARK, VOWEL_LETTERS} from './respelling';

/** Clitics, noun endings and prepositions, which have no stress of their own here. */
const UNSTRESSED_PARTS = new Map([
  ...'de pe mă te se ne vă le lor o ul uri ți și mi i'
    .split(' ')
    .map((part): [string, string] => [part, part]),
  ['ului', 'u-lui'],
  ['urile', 'u-ri-le'],
  ['într', 'în-tr'],
  ['dintr', 'din-tr'],
  ['printr', 'prin-tr'],
]);
/** The last vowel of these words becomes a semivowel before another vowel: mi-a, ne-am. */
const GLIDING_PARTS = new Set('mi ți și i ne te le ce de pe se'.split(' '));
/** At the end of a word, these add no syllable: dă-mi, nu-i. */
const NONSYLLABIC_CLITICS = new Set('mi ți și i'.split(' '));

const VOWEL = `[${VOWEL_LETTERS}]`;
const CONSONANT = `[^${VOWEL_LETTERS}'-]`;
const HAS_VOWEL = new RegExp(VOWEL);
const STARTS_WITH_VOWEL = new RegExp(`^'?${VOWEL}`);
const ENDS_WITH_CONSONANT = new RegExp(`${CONSONANT}$`);
const WHISPERED_ENDING = new RegExp(
  `((?<=${VOWEL}${CONSONANT}*)(?:[cg]h|${CONSONANT})i|(?<=i)i)$`,
);
const FINAL_CODA_CONSONANT = new RegExp(
  `(?<=${VOWEL}${CONSONANT}*)(${CONSONANT})$`,
);
/** The î of "în" and "îm" is elided in "de-ntors" and "se-mparte". */
const ELIDED_START = new RegExp(`^[nm]${CONSONANT}`);

/** Returns the word whose pronunciation gives that of `part`, or null when rules alone give it. */
function getHostWord(part: string): string | null {
  if (UNSTRESSED_PARTS.has(part) || !HAS_VOWEL.test(part)) {
    return null;
  }
  return ELIDED_START.test(part) ? `î${part}` : part;
}

/** Returns the words that `respellHyphenatedWord` looks up for `word`. */
export function listHostWords(word: string): string[] {
  return word.split('-').flatMap(part => getHostWord(part) ?? []);
}

/** Joins the last syllable of `left` and the first of `right` into one. */
function mergeSyllables(left: string, right: string): string {
  const start = left.lastIndexOf('-') + 1;
  const merged = left.slice(start) + right;
  const isStressed =
    left[start] === STRESS_MARK || right.startsWith(STRESS_MARK);
  const unmarked = merged.replace(/^[^-]*/, syllable =>
    syllable.replaceAll(STRESS_MARK, ''),
  );
  return left.slice(0, start) + (isStressed ? STRESS_MARK : '') + unmarked;
}

/** Starts a new syllable at the end of `left` where the next `part` needs one: ur-'ca-to, ui-'ta-ți-vă. */
function releaseEnding(left: string, part: string): string {
  const isClitic = getHostWord(part) === null;
  const released = isClitic ? left.replace(WHISPERED_ENDING, '-$1') : left;
  return STARTS_WITH_VOWEL.test(part)
    ? released.replace(FINAL_CODA_CONSONANT, '-$1')
    : released;
}

function sharesSyllable(left: string, parts: string[], index: number): boolean {
  const part = parts[index];
  if (!HAS_VOWEL.test(part)) {
    return index === parts.length - 1;
  }
  if (ELIDED_START.test(part)) {
    return true;
  }
  if (NONSYLLABIC_CLITICS.has(part) && index === parts.length - 1) {
    return true;
  }
  if (!STARTS_WITH_VOWEL.test(part)) {
    return false;
  }
  const isUnstressedEnding = /-[^'-]*[ei]$/.test(left);
  return (
    ENDS_WITH_CONSONANT.test(left) ||
    GLIDING_PARTS.has(parts[index - 1]) ||
    (part === 'o' && isUnstressedEnding)
  );
}

/** Respells a word such as "s-a", "dă-mi" or "nord-est" from the respellings of its host words. */
export function respellHyphenatedWord(
  word: string,
  respellHost: (host: string) => string,
): string {
  const parts = word.split('-');
  const respelling = parts
    .map(part => {
      const host = getHostWord(part);
      if (host === null) {
        return UNSTRESSED_PARTS.get(part) ?? part;
      }
      return host === part
        ? respellHost(host)
        : respellHost(host).replace(/^'?[âî]/, '');
    })
    .reduce((joined, right, index) => {
      const left = releaseEnding(joined, parts[index]);
      return sharesSyllable(left, parts, index)
        ? mergeSyllables(left, right)
        : `${left}-${right}`;
    });
  return respelling.includes(STRESS_MARK)
    ? respelling
    : respelling.replace(/[^-]+$/, `${STRESS_MARK}$&`);
}
