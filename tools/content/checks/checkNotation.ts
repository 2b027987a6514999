import type {ReportProblem} from '../problem';
import {getDisplayText} from '../source/displayText';
import {NUMBER_PATTERN, parseWholeNumber} from './arithmetic/expression';
import type {LocatedText} from './lessonParts';

const FORBIDDEN_CHARACTERS: [RegExp, string][] = [
  [/[şţŞŢ]/, 'cedilla; write ș and ț with a comma below'],
  [/÷/, 'write division as 12 : 3'],
  [/["“]/, 'write quotation marks as „…”'],
];

/** Without a part-of-speech tagger, only a listed word is known to be a counted noun. */
const COUNTED_NOUNS = `
  albine alune ani animale baloane bani bancnote băieți bețișoare bile bilete
  biscuiți bomboane borcane bucăți caiete castane cărți centimetri cenți cireșe
  copaci copii covrigi creioane cuburi cutii cuvinte elevi euro familii fete
  flori fluturi fructe găini grade grame jetoane jucării județe kilograme
  kilometri lalele lăzi lei litere litri locuitori locuri luni mașini mărgele
  mere metri mii mililitri milimetri milioane mingi minute monede nasturi nuci
  oameni oi ore ouă pagini pași păsări pătrate pătrățele pâini pere persoane
  pești pomi portocale prăjituri prune pui puieți puncte rânduri roșii saci
  săptămâni scaune secunde spectatori stele sticle sute timbre tone trandafiri
  țări unități zeci zile`
  .trim()
  .split(/\s+/);

const COUNTED_NOUN_PATTERN = new RegExp(
  String.raw`(?<![\d/:])(${NUMBER_PATTERN})\s(de\s)?(${COUNTED_NOUNS.join(
    '|',
  )})(?![\p{L}-])`,
  'gu',
);

/** „de” follows a number whose last two digits are 20 to 99 or 00, except 0. */
function needsPreposition(number: number): boolean {
  return number >= 20 && (number % 100 === 0 || number % 100 >= 20);
}

export function checkCharacters(
  {source, keyPath}: LocatedText,
  report: ReportProblem,
): void {
  for (const [pattern, message] of FORBIDDEN_CHARACTERS) {
    if (pattern.test(source)) {
      report(keyPath, message);
    }
  }
}

export function checkCountedNouns(
  {source, keyPath}: LocatedText,
  report: ReportProblem,
): void {
  const matches = getDisplayText(source).matchAll(COUNTED_NOUN_PATTERN);
  for (const [phrase, number, preposition] of matches) {
    const isNeeded = needsPreposition(parseWholeNumber(number));
    if (isNeeded !== (preposition !== undefined)) {
      report(
        keyPath,
        `${isNeeded ? 'missing' : 'superfluous'} „de” in "${phrase}"`,
      );
    }
  }
}
