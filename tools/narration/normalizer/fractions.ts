import {spellCardinal, spellQuantity} from './numerals';
import type {Token} from './tokens';

const FRACTION_NAMES: Partial<Record<number, string>> = {
  2: 'doime',
  3: 'treime',
  4: 'pătrime',
  5: 'cincime',
  6: 'șesime',
  7: 'șeptime',
  8: 'optime',
  9: 'noime',
  10: 'zecime',
  100: 'sutime',
  1000: 'miime',
};

export function readFraction({text}: Token): string {
  const [numerator, denominator] = text.split('/').map(Number);
  const singular = FRACTION_NAMES[denominator];
  if (singular === undefined) {
    return `${spellCardinal(numerator)} supra ${spellCardinal(denominator)}`;
  }
  return spellQuantity(numerator, {
    singular,
    plural: singular.replace(/e$/, 'i'),
    gender: 'f',
  });
}
