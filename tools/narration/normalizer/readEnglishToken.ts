import {toCardinal, toOrdinal} from 'n2words/en-GB';
import {SpeechTextError} from './speechTextError';
import {PAUSE_READING} from './spokenWords';
import {getLowerCaseText, getNumberValue, type Token} from './tokens';

const TITLES = new Map([
  ['mr', 'mister'],
  ['mrs', 'missus'],
]);

const SYMBOL_READINGS = new Map([
  ['&', 'and'],
  ['+', 'plus'],
  ['−', 'minus'],
  ['=', 'equals'],
  ['...', '…'],
  ...[...'.,!?:;…'].map((symbol): [string, string] => [symbol, symbol]),
  ...[...'-–—/()→'].map((symbol): [string, string] => [symbol, ',']),
]);

export function readEnglishToken(token: Token): string {
  switch (token.kind) {
    case 'word':
      return readEnglishWord(token.text);
    case 'blank':
      return PAUSE_READING;
    case 'number':
      return toCardinal(getNumberValue(token));
    case 'ordinal':
      return toOrdinal(getNumberValue(token));
    case 'time':
      return readEnglishTime(token.text);
    default:
      return readEnglishSymbol(token);
  }
}

function readEnglishWord(text: string): string {
  const isUpperCaseWord = text.length > 1 && text === text.toUpperCase();
  const word = isUpperCaseWord ? text.toLowerCase() : text;
  return TITLES.get(word.toLowerCase()) ?? word.replaceAll('’', "'");
}

function readEnglishTime(text: string): string {
  const [hour, minute] = text.split(':').map(Number);
  if (minute === 0) {
    return `${toCardinal(hour)} o'clock`;
  }
  return `${toCardinal(hour)} ${minute < 10 ? 'oh ' : ''}${toCardinal(minute)}`;
}

function readEnglishSymbol({text, previous}: Token): string {
  if (text === '.' && TITLES.has(getLowerCaseText(previous))) {
    return '';
  }
  const reading = SYMBOL_READINGS.get(text);
  if (reading === undefined) {
    throw new SpeechTextError(
      `"${text}" has no English reading. Write it in words.`,
    );
  }
  return reading;
}
