import {findNounGenders} from './agreement';
import {readBracket} from './brackets';
import {readDash} from './dashes';
import {isNumeric, isOperand, isOperator} from './operands';
import {SpeechTextError} from './speechTextError';
import {PAUSE_READING} from './spokenWords';
import {getLowerCaseText, isDetached, type Token} from './tokens';

const OPERATOR_NAMES = new Map([
  ['+', 'plus'],
  ['−', 'minus'],
  ['×', 'ori'],
  ['·', 'ori'],
  ['=', 'egal'],
  ['%', 'la sută'],
]);

const COMPARISON_NAMES = new Map([
  ['<', 'mai mic decât'],
  ['>', 'mai mare decât'],
  ['≤', 'mai mic sau egal cu'],
  ['≥', 'mai mare sau egal cu'],
  ['≠', 'diferit de'],
]);

const PUNCTUATION_NAMES = new Map([
  ['.', 'punct'],
  [',', 'virgulă'],
  ['?', 'semnul întrebării'],
  ['!', 'semnul exclamării'],
  [':', 'două puncte'],
  [';', 'punct și virgulă'],
]);

/** The names of the symbols that are spoken only when they are the whole text. */
const LONE_SYMBOL_NAMES = new Map([
  ['-', 'minus'],
  ['–', 'minus'],
  ['—', 'linia de dialog'],
  ['…', 'puncte de suspensie'],
  ['...', 'puncte de suspensie'],
  ['„”', 'ghilimele'],
  ['(', 'paranteză deschisă'],
  [')', 'paranteză închisă'],
  ['()', 'paranteze rotunde'],
  ['[]', 'paranteze pătrate'],
  ['/', 'bară'],
]);

export function findLoneSymbolName(lineText: string): string | undefined {
  return LONE_SYMBOL_NAMES.get(lineText.replace(/\s/g, ''));
}

export function readSymbol(token: Token): string {
  const {text, previous, next} = token;
  switch (text) {
    case '-':
    case '–':
      return readDash(token);
    case '—':
    case '→':
    case '•':
      return ',';
    case '(':
    case ')':
    case '[':
    case ']':
      return readBracket(token);
    case '…':
    case '...':
      return isDetached(token) ? PAUSE_READING : '…';
    case '/':
      return [previous, next].every(isOperand) &&
        [previous, next].some(isNumeric)
        ? 'supra'
        : ',';
    case '□':
      return readUnknown(token);
    case '?':
      return isUnknown(token) ? readUnknown(token) : readPunctuation(token);
    case ':':
      return isDivision(token) ? 'împărțit la' : readPunctuation(token);
    case '.':
    case ',':
    case '!':
    case ';':
      return readPunctuation(token);
    default:
      return readOperator(token);
  }
}

function readOperator({text, previous, next}: Token): string {
  const comparisonName = COMPARISON_NAMES.get(text);
  if (comparisonName !== undefined) {
    return isOperand(previous) && isOperand(next)
      ? `este ${comparisonName}`
      : comparisonName;
  }
  const operatorName = OPERATOR_NAMES.get(text);
  if (operatorName === undefined) {
    throw new SpeechTextError(
      `The symbol "${text}" has no reading. Replace it, or use <say:${text}|spoken>.`,
    );
  }
  return operatorName;
}

/** Punctuation that stands apart is being talked about, so it is read by its name. */
function readPunctuation(token: Token): string {
  const name = PUNCTUATION_NAMES.get(token.text);
  const isStraySpace = token.next === undefined && isNumeric(token.previous);
  if (name === undefined || !isDetached(token) || isStraySpace) {
    return token.text;
  }
  return getLowerCaseText(token.previous) === 'semnul'
    ? name.replace('semnul ', '')
    : name;
}

function isDivision(token: Token): boolean {
  const isBetweenOperands = isOperand(token.previous) && isOperand(token.next);
  return (
    isOperator(token) &&
    (isBetweenOperands || isNumeric(token.next) || token.lineText.includes('='))
  );
}

/** Whether a question mark stands for a missing number or operator. */
function isUnknown(token: Token): boolean {
  const {previous, next} = token;
  if (isOperator(previous)) {
    return (
      isOperand(previous?.previous) ||
      (isDetached(token) && previous?.text === '=')
    );
  }
  const isListElement =
    (previous?.text === ',' && isNumeric(previous.previous)) ||
    (next?.text === ',' && isNumeric(next.next));
  return (
    (isDetached(token) &&
      (isOperator(next) ||
        next?.text === '/' ||
        isNumeric(next) ||
        isListElement)) ||
    previous?.text === '/'
  );
}

function readUnknown({previous, next}: Token): string {
  if (isOperand(previous) && isNumeric(next)) {
    return PAUSE_READING;
  }
  const [gender] = findNounGenders(next, 'plural');
  if (gender !== undefined) {
    return gender === 'm' ? 'câți' : 'câte';
  }
  return next === undefined ? 'cât ?' : 'cât';
}
