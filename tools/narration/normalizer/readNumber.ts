import {
  findFollowingGenders,
  findNeighbourGenders,
  findOmittedNounGenders,
  getNounCandidate,
  precedesUnknownNoun,
} from './agreement';
import {
  isHourOfSpokenTime,
  isMonth,
  isYear,
  spellClockNumber,
  spellDayOfMonth,
} from './calendar';
import {
  dependsOnGender,
  spellAsPronoun,
  spellBeforeNoun,
  spellCardinal,
  spellDigits,
  type Gender,
} from './numerals';
import {SpeechTextError} from './speechTextError';
import {
  findListLabel,
  getLowerCaseText,
  getNumberValue,
  type Token,
} from './tokens';
import {createWordSet} from './wordSet';

/** A numeral after one of these words names something and counts nothing. */
const LABEL_WORDS = createWordSet(`
  numărul numărului numerele numerelor nr. cifra cifrei cifrele cifrelor anul
  anului anii pagina pag. nota etajul locul rândul coloana linia figura pasul
  punctul nivelul exercițiul numitorul numărătorul factorul termenul`);
const HOUR_WORDS = createWordSet('ora orei orele');

const EMERGENCY_NUMBER = '112';
const EMERGENCY_CONTEXT_PATTERN = /\b(?:sun[aăi]|apel|urgenț)/i;

export function readNumber(token: Token): string {
  const value = getNumberValue(token);
  if (isMonth(token.next)) {
    return spellDayOfMonth(value);
  }
  if (isDigitSequence(token)) {
    return spellDigits(token.text.replace(/\D/g, ''));
  }
  if (!dependsOnGender(value)) {
    return spellCardinal(value);
  }
  const label = findLabel(token);
  if (HOUR_WORDS.has(label) || isHourOfSpokenTime(token)) {
    return spellClockNumber(value);
  }
  if (LABEL_WORDS.has(label) || isYear(token)) {
    return spellCardinal(value);
  }
  return readAgreeingNumber(token);
}

function isDigitSequence({text, lineText}: Token): boolean {
  return (
    /^0\d/.test(text) ||
    (text === EMERGENCY_NUMBER && EMERGENCY_CONTEXT_PATTERN.test(lineText))
  );
}

/** A numeral that counts a noun does not share the label of a list before it. */
function findLabel(token: Token): string {
  const countsNoun = findFollowingGenders(token).length > 0;
  return countsNoun
    ? getLowerCaseText(token.previous)
    : findListLabel(token, ({kind}) => kind === 'number');
}

function readAgreeingNumber(token: Token): string {
  const followingGenders = findFollowingGenders(token);
  if (followingGenders.length > 0) {
    return spellUnambiguously(token, followingGenders, spellBeforeNoun);
  }
  const neighbourGenders = findNeighbourGenders(token);
  if (neighbourGenders.length > 0) {
    return spellUnambiguously(token, neighbourGenders, spellAsPronoun);
  }
  if (precedesUnknownNoun(token)) {
    throw new SpeechTextError(
      `The gender of ${token.text} before "${
        getNounCandidate(token)?.text
      }" is unknown. ` +
        `Add the noun to a file in content/nouns/ as "singular plural m|f|n", or use <say:${token.text}|spoken>.`,
    );
  }
  const omittedGenders = findOmittedNounGenders(token);
  return omittedGenders.length > 0
    ? spellUnambiguously(token, omittedGenders, spellAsPronoun)
    : spellCardinal(getNumberValue(token));
}

function spellUnambiguously(
  token: Token,
  genders: Gender[],
  spellNumber: (value: number, gender: Gender) => string,
): string {
  const readings = [
    ...new Set(
      genders.map(gender => spellNumber(getNumberValue(token), gender)),
    ),
  ];
  if (readings.length > 1) {
    throw new SpeechTextError(
      `${token.text} could be read as "${readings.join('" or "')}". Use <say:${
        token.text
      }|spoken>.`,
    );
  }
  return readings[0];
}
