import {SpeechTextError} from './speechTextError';
import type {Token} from './tokens';
import {createWordSet} from './wordSet';

/** The full stop of these abbreviations can also end the sentence. */
const TRAILING_ABBREVIATIONS = new Map([
  ['î.hr.', 'înainte de Hristos'],
  ['d.hr.', 'după Hristos'],
  ['etc.', 'etcetera'],
  ['ș.a.', 'și altele'],
]);

const LEADING_ABBREVIATIONS = new Map([
  ['nr.', 'numărul'],
  ['pag.', 'pagina'],
  ['str.', 'strada'],
  ['jud.', 'județul'],
  ['sec.', 'secolul'],
  ['dr.', 'doctor'],
  ['vf.', 'vârful'],
  ['ex.', 'exemplu'],
  ['aprox.', 'aproximativ'],
]);

export const ABBREVIATION_PATTERN =
  /[îd]\. ?Hr\.|etc\.|ș\.a\.|(?:[Ss]f|[Nn]r|[Pp]ag|[Ss]tr|[Jj]ud|[Dd]r|[Vv]f|[Ee]x|aprox)\.|[Ss]ec\.(?= (?:al )?[IVX]+\b)/u;

const MASCULINE_NAMES_IN_A = createWordSet('toma luca mina sava nichita');
const FEMININE_NAMES_NOT_IN_A = createWordSet(
  'vineri miercuri cruce treime liturghie împărtășanie',
);
const PLURAL_TITLES = createWordSet(
  'apostoli arhangheli împărați părinți mucenici',
);

export function readAbbreviation(token: Token): string {
  const abbreviation = token.text.toLowerCase().replace(' ', '');
  const trailingReading = TRAILING_ABBREVIATIONS.get(abbreviation);
  if (trailingReading !== undefined) {
    const endsSentence =
      token.next === undefined || /^\p{Lu}/u.test(token.next.text);
    return endsSentence ? `${trailingReading} .` : trailingReading;
  }
  return LEADING_ABBREVIATIONS.get(abbreviation) ?? readSaintTitle(token);
}

function readSaintTitle(token: Token): string {
  if (token.next?.kind !== 'word') {
    throw new SpeechTextError(`"${token.text}" must be followed by a name.`);
  }
  const name = token.next.text.toLowerCase();
  if (PLURAL_TITLES.has(name)) {
    return 'Sfinții';
  }
  const isFeminine = /[aă]$/.test(name)
    ? !MASCULINE_NAMES_IN_A.has(name)
    : FEMININE_NAMES_NOT_IN_A.has(name);
  return isFeminine ? 'Sfânta' : 'Sfântul';
}
