import {spellCardinal, spellOrdinal} from './numerals';
import {findListLabel, getLowerCaseText, type Token} from './tokens';
import {createWordSet} from './wordSet';

const ROMAN_PATTERN =
  /^(?=.)M{0,3}(?:CM|CD|D?C{0,3})(?:XC|XL|L?X{0,3})(?:IX|IV|V?I{0,3})$/;
const DIGIT_VALUES: Record<string, number> = {
  I: 1,
  V: 5,
  X: 10,
  L: 50,
  C: 100,
  D: 500,
  M: 1000,
};

/** Numerals that are more often a syllable or a word: MI, LI, MII. */
const PRONOUNCEABLE_PATTERN = /^[LCDM]I+X?$/;

const RULER_NAMES = createWordSet(`
  carol ferdinand mihai basarab bogdan petru mircea ștefan vlad radu alexandru
  napoleon darius baiazid mahomed mehmed soliman ludovic`);
const FEMININE_LABELS = createWordSet(
  'clasa clasei clasele claselor persoana persoanei persoanele partea elisabeta',
);
const MASCULINE_LABELS = createWordSet(
  'secolul secolului secolele secolelor sec. mileniul capitolul volumul',
);

export function parseRomanNumeral(text: string): number | undefined {
  if (!ROMAN_PATTERN.test(text)) {
    return undefined;
  }
  const values = [...text].map(digit => DIGIT_VALUES[digit]);
  return values.reduce(
    (sum, value, index) =>
      value < values[index + 1] ? sum - value : sum + value,
    0,
  );
}

/** Reads a Roman numeral. Returns undefined for a word, and for a lone letter without a label. */
export function readRomanNumeral(token: Token): string | undefined {
  const value = parseRomanNumeral(token.text);
  if (value === undefined) {
    return undefined;
  }
  const labelledReading = /^[IVX]+$/.test(token.text)
    ? readLabelledNumeral(token, value)
    : undefined;
  if (labelledReading !== undefined) {
    return labelledReading;
  }
  const isWord =
    PRONOUNCEABLE_PATTERN.test(token.text) && !/\broman/i.test(token.lineText);
  return token.text.length === 1 || isWord ? undefined : spellCardinal(value);
}

function readLabelledNumeral(token: Token, value: number): string | undefined {
  if (RULER_NAMES.has(getLowerCaseText(token.previous))) {
    return value === 1 ? 'Întâi' : `al ${spellOrdinal(value, 'm')}`;
  }
  const label = findListLabel(token, ({text}) => ROMAN_PATTERN.test(text));
  if (FEMININE_LABELS.has(label)) {
    return value === 1 ? 'întâi' : `a ${spellOrdinal(value, 'f')}`;
  }
  if (MASCULINE_LABELS.has(label)) {
    return value === 1 ? 'întâi' : spellCardinal(value);
  }
  return undefined;
}

/** Reads "IV-a", "XIX-lea" or "3-lea". Returns undefined for a clitic such as "I-a" or "V-a". */
export function readOrdinal({text, previous}: Token): string | undefined {
  const match = /^(\d+|[IVXL]+)-(a|lea)$/.exec(text);
  if (match === null) {
    return undefined;
  }
  const [, numeral, suffix] = match;
  const isClitic = /^[IVL]-a$/.test(text) && getLowerCaseText(previous) !== 'a';
  const value = /\d/.test(numeral)
    ? Number(numeral)
    : parseRomanNumeral(numeral);
  return isClitic || value === undefined
    ? undefined
    : spellOrdinal(value, suffix === 'a' ? 'f' : 'm');
}
