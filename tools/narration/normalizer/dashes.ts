import {isNumeric, isOperand} from './operands';
import {parseRomanNumeral} from './romanNumerals';
import {
  areAdjacent,
  getLowerCaseText,
  getNumberValue,
  isDetached,
  type Token,
} from './tokens';

/** Reads a hyphen or an en dash as a range, a minus, a pause, or the silent hyphen of an affix. */
export function readDash(token: Token): string {
  if (isRange(token)) {
    return getLowerCaseText(token.previous?.previous) === 'între'
      ? 'și'
      : 'până la';
  }
  if (isMinus(token)) {
    return 'minus';
  }
  const isAffixHyphen =
    token.text === '-' &&
    (areAdjacent(token.previous, token) || areAdjacent(token, token.next));
  return isAffixHyphen ? '' : ',';
}

function isRange(dash: Token): boolean {
  const {previous, next, lineText} = dash;
  if (previous === undefined || next === undefined || /[=+×·]/.test(lineText)) {
    return false;
  }
  const isUnspaced = areAdjacent(previous, dash) && areAdjacent(dash, next);
  if (previous.kind !== 'number' || next.kind !== 'number') {
    return (
      isUnspaced &&
      [previous, next].every(
        ({kind, text}) =>
          kind === 'time' || parseRomanNumeral(text) !== undefined,
      )
    );
  }
  // The course has no negative numbers, so an ascending pair is no subtraction.
  const isAscending = getNumberValue(previous) < getNumberValue(next);
  if (isUnspaced) {
    return isAscending || dash.text === '–';
  }
  return (
    isAscending && [previous, next].every(({text}) => /^\d{4}$/.test(text))
  );
}

function isMinus(dash: Token): boolean {
  const {previous, next, lineText} = dash;
  const isSign = isDetached(dash) && areAdjacent(dash, next) && isNumeric(next);
  if (isSign || getLowerCaseText(previous) === 'semnul') {
    return true;
  }
  if (isOperand(previous) && isOperand(next)) {
    return /[\d=]/.test(lineText);
  }
  const isInOperatorList = /[+×] ?(?:,|sau|și|ori) $/.test(
    lineText.slice(0, dash.offset),
  );
  const isInEquation =
    previous?.kind === 'word' &&
    /^[^.,!?;]*=/.test(lineText.slice(dash.offset));
  return isInOperatorList || (isInEquation && isDetached(dash));
}
