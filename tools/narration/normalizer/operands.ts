import {parseRomanNumeral} from './romanNumerals';
import type {Token} from './tokens';
import {findUnit} from './units';
import {createWordSet} from './wordSet';

const OPERATORS = createWordSet('+ - − – × · : = < > ≤ ≥ ≠');
const NUMERIC_SYMBOLS = createWordSet('? □ % ( ) [ ]');

export function isOperator(token: Token | undefined): boolean {
  if (token?.text === ':') {
    // A colon without a space before it is punctuation.
    return /\s/.test(token.lineText.charAt(token.offset - 1));
  }
  return token !== undefined && OPERATORS.has(token.text);
}

export function isNumeric(token: Token | undefined): boolean {
  return token?.kind === 'number' || token?.kind === 'fraction';
}

/** Whether `token` can begin or end an operand: a number, an unknown, a unit or a bracket. */
export function isOperand(token: Token | undefined): boolean {
  return (
    token !== undefined &&
    (isNumeric(token) ||
      token.kind === 'blank' ||
      NUMERIC_SYMBOLS.has(token.text) ||
      /^\p{L}$/u.test(token.text) ||
      parseRomanNumeral(token.text) !== undefined ||
      findUnit(token) !== undefined)
  );
}
