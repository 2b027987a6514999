import {readAbbreviation} from './abbreviations';
import {readDate, readTime} from './calendar';
import {readFraction} from './fractions';
import {spellLetterNames, spellSound} from './letters';
import {spellCardinal} from './numerals';
import {readEnglishToken} from './readEnglishToken';
import {readNumber} from './readNumber';
import {readSymbol} from './readSymbol';
import {isWordFragment, readWord} from './readWord';
import {readOrdinal} from './romanNumerals';
import {SpeechTextError} from './speechTextError';
import {PAUSE_READING} from './spokenWords';
import {getNumberValue, type Token} from './tokens';
import {findUnit, readUnit} from './units';

/** Returns the reading of a linked token: words and punctuation marks, separated by spaces. */
export function readToken(token: Token): string {
  if (token.markedReading !== undefined) {
    return token.markedReading;
  }
  if (token.language === 'en') {
    return readEnglishToken(token);
  }
  if (isWordFragment(token)) {
    return spellSound(token.text);
  }
  const unit = findUnit(token);
  const reading =
    unit === undefined ? readByKind(token) : readUnit(token, unit);
  if (reading === undefined) {
    throw new SpeechTextError(
      `"${token.text}" has no reading. Write "12 : 3", "10 000" and "1, 2" with spaces, or use <say:${token.text}|spoken>.`,
    );
  }
  return reading;
}

function readByKind(token: Token): string | undefined {
  switch (token.kind) {
    case 'word':
    case 'romanRangeStart':
      return readWord(token);
    case 'number':
      return readNumber(token);
    case 'symbol':
      return readSymbol(token);
    case 'blank':
      return PAUSE_READING;
    case 'fraction':
      return readFraction(token);
    case 'ordinal':
      return readOrdinal(token);
    case 'date':
      return readDate(token);
    case 'time':
      return readTime(token);
    case 'abbreviation':
      return readAbbreviation(token);
    case 'gridCell':
      return `${spellLetterNames(token.text[0])} ${spellCardinal(
        getNumberValue(token),
      )}`;
    case 'compoundUnit':
    case 'malformedNumber':
      return undefined;
  }
}
