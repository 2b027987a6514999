import {spellCardinal} from './numerals';
import {SpeechTextError} from './speechTextError';
import {getLowerCaseText, type Token} from './tokens';
import {createWordSet} from './wordSet';

const MONTHS = `ianuarie februarie martie aprilie mai iunie iulie august
  septembrie octombrie noiembrie decembrie`.split(/\s+/);
const DATE_PREPOSITIONS = createWordSet('pe de la în din');
const COMPARED_WORDS = createWordSet(
  'mult multe mulți puțin puține puțini mare mari mic mică mici',
);
const YEAR_PREPOSITIONS = createWordSet('în din după până spre');

/** Whether `token` names a month. "mai" is also the adverb of "cu 1 mai mult". */
export function isMonth(token: Token | undefined): boolean {
  if (token?.text !== 'mai') {
    return MONTHS.includes(getLowerCaseText(token));
  }
  return (
    token.next?.kind !== 'word' ||
    (DATE_PREPOSITIONS.has(getLowerCaseText(token.previous?.previous)) &&
      !COMPARED_WORDS.has(getLowerCaseText(token.next))) ||
    token.next.text === 'este'
  );
}

/** Whether `token` is a year: four digits without a space, after a month, a dash or "în". */
export function isYear({text, previous}: Token): boolean {
  const previousText = getLowerCaseText(previous);
  return (
    /^\d{4}$/.test(text) &&
    (YEAR_PREPOSITIONS.has(previousText) ||
      previousText === '–' ||
      isMonth(previous))
  );
}

/** Whether `token` is the hour of a time in words, such as "2 și jumătate". */
export function isHourOfSpokenTime({text, lineText, offset}: Token): boolean {
  return /^ (?:fix|și jumătate|(?:și|fără) un sfert)/.test(
    lineText.slice(offset + text.length),
  );
}

export function spellDayOfMonth(day: number): string {
  return day === 1 ? 'întâi' : spellCardinal(day);
}

/** Hours and minutes take "două" and "douăsprezece", but "unu". */
export function spellClockNumber(value: number): string {
  return spellCardinal(value, 'n');
}

/** Reads `day.month.year`. */
export function readDate({text}: Token): string {
  const [day, month, year] = text.split('.').map(Number);
  if (day < 1 || day > 31 || month < 1 || month > MONTHS.length) {
    throw new SpeechTextError(
      `"${text}" is not a date of the form day.month.year.`,
    );
  }
  return `${spellDayOfMonth(day)} ${MONTHS[month - 1]} ${spellCardinal(year)}`;
}

/** Reads `hour:minute`. */
export function readTime({text}: Token): string {
  const [hour, minute] = text.split(':').map(Number);
  return minute === 0
    ? `${spellClockNumber(hour)} fix`
    : `${spellClockNumber(hour)} și ${spellClockNumber(minute)}`;
}
