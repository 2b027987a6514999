// n2words is not used for Romanian: it has no masculine 12, no neuter, no
// feminine ordinals, and it inserts "de" in 101 000.
import {SpeechTextError} from './speechTextError';

export type Gender = 'm' | 'f' | 'n';

/** A longer run of digit groups is more likely a list without commas. */
const MAXIMUM_NUMBER = 99_999_999;

const BELOW_TWENTY = `zero unu doi trei patru cinci șase șapte opt nouă zece
  unsprezece doisprezece treisprezece paisprezece cincisprezece șaisprezece
  șaptesprezece optsprezece nouăsprezece`.split(/\s+/);
const TENS = `zero zece douăzeci treizeci patruzeci cincizeci șaizeci șaptezeci
  optzeci nouăzeci`.split(/\s+/);

/** A neuter noun takes the masculine "unu" and the feminine "două". */
const GENDERED_FORMS: Record<Gender, Record<number, string>> = {
  m: {},
  f: {1: 'una', 2: 'două', 12: 'douăsprezece'},
  n: {2: 'două', 12: 'douăsprezece'},
};

export interface Noun {
  singular: string;
  plural: string;
  gender: Gender;
}

const SCALES: {size: number; noun: Noun}[] = [
  {
    size: 1_000_000,
    noun: {singular: 'milion', plural: 'milioane', gender: 'n'},
  },
  {size: 1000, noun: {singular: 'mie', plural: 'mii', gender: 'f'}},
  {size: 100, noun: {singular: 'sută', plural: 'sute', gender: 'f'}},
];

/** Spells `value`. The masculine is also the form used in counting and arithmetic. */
export function spellCardinal(value: number, gender: Gender = 'm'): string {
  if (value > MAXIMUM_NUMBER) {
    throw new SpeechTextError(
      `The number ${value} exceeds ${MAXIMUM_NUMBER}. Separate a list with commas, or use <say:shown|spoken>.`,
    );
  }
  if (value < 20) {
    return GENDERED_FORMS[gender][value] ?? BELOW_TWENTY[value];
  }
  const scale = SCALES.find(({size}) => value >= size);
  if (scale === undefined) {
    const tens = TENS[Math.floor(value / 10)];
    return value % 10 === 0
      ? tens
      : `${tens} și ${spellCardinal(value % 10, gender)}`;
  }
  const head = spellQuantity(Math.floor(value / scale.size), scale.noun);
  const remainder = value % scale.size;
  return remainder === 0 ? head : `${head} ${spellCardinal(remainder, gender)}`;
}

/** Spells `value` before a noun, where 1 is "un" or "o". */
export function spellBeforeNoun(value: number, gender: Gender): string {
  if (value === 1) {
    return gender === 'f' ? 'o' : 'un';
  }
  return spellCardinal(value, gender);
}

/** Spells `value` in place of an omitted noun, where 1 is "unul" or "una". */
export function spellAsPronoun(value: number, gender: Gender): string {
  return value === 1 && gender !== 'f' ? 'unul' : spellCardinal(value, gender);
}

/** Returns the form of `noun` that follows `value`, with "de" where it is required. */
export function inflectNoun(value: number, noun: Noun): string {
  if (value === 1) {
    return noun.singular;
  }
  return requiresDe(value) ? `de ${noun.plural}` : noun.plural;
}

export function spellQuantity(value: number, noun: Noun): string {
  return `${spellBeforeNoun(value, noun.gender)} ${inflectNoun(value, noun)}`;
}

/** Whether "de" stands between `value` and its noun: "20 de lei", but "101 lei". */
export function requiresDe(value: number): boolean {
  return value >= 20 && (value % 100 === 0 || value % 100 >= 20);
}

export function dependsOnGender(value: number): boolean {
  return spellCardinal(value, 'm') !== spellCardinal(value, 'f');
}

export function spellDigits(digits: string): string {
  return [...digits].map(digit => BELOW_TWENTY[Number(digit)]).join(' ');
}

/** Spells an ordinal without its article "al" or "a". */
export function spellOrdinal(value: number, gender: 'm' | 'f'): string {
  if (value === 1) {
    return gender === 'm' ? 'întâilea' : 'întâia';
  }
  const cardinal = spellCardinal(value, gender);
  if (gender === 'm') {
    return `${cardinal
      .replace(/(opt|milion)$/, '$1u')
      .replace(/mie$/, 'mii')}lea`;
  }
  const stem = cardinal
    .replace(/(cinc|zec)i$/, '$1e')
    .replace(/mie$/, 'mi')
    .replace(/[aău]$/, '');
  return `${stem}a`;
}
