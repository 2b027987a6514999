import {inflectNoun, requiresDe, type Gender, type Noun} from './numerals';
import {getLowerCaseText, getNumberValue, type Token} from './tokens';
import {createWordSet} from './wordSet';

const UNIT_ROWS: [
  symbol: string,
  singular: string,
  plural: string,
  gender: Gender,
][] = [
  ['mm', 'milimetru', 'milimetri', 'm'],
  ['cm', 'centimetru', 'centimetri', 'm'],
  ['dm', 'decimetru', 'decimetri', 'm'],
  ['m', 'metru', 'metri', 'm'],
  ['dam', 'decametru', 'decametri', 'm'],
  ['hm', 'hectometru', 'hectometri', 'm'],
  ['km', 'kilometru', 'kilometri', 'm'],
  ['cm²', 'centimetru pătrat', 'centimetri pătrați', 'm'],
  ['dm²', 'decimetru pătrat', 'decimetri pătrați', 'm'],
  ['m²', 'metru pătrat', 'metri pătrați', 'm'],
  ['km²', 'kilometru pătrat', 'kilometri pătrați', 'm'],
  ['cm³', 'centimetru cub', 'centimetri cubi', 'm'],
  ['dm³', 'decimetru cub', 'decimetri cubi', 'm'],
  ['m³', 'metru cub', 'metri cubi', 'm'],
  ['km/h', 'kilometru pe oră', 'kilometri pe oră', 'm'],
  ['ml', 'mililitru', 'mililitri', 'm'],
  ['cl', 'centilitru', 'centilitri', 'm'],
  ['dl', 'decilitru', 'decilitri', 'm'],
  ['l', 'litru', 'litri', 'm'],
  ['L', 'litru', 'litri', 'm'],
  ['dal', 'decalitru', 'decalitri', 'm'],
  ['hl', 'hectolitru', 'hectolitri', 'm'],
  ['kl', 'kilolitru', 'kilolitri', 'm'],
  ['mg', 'miligram', 'miligrame', 'n'],
  ['cg', 'centigram', 'centigrame', 'n'],
  ['dg', 'decigram', 'decigrame', 'n'],
  ['g', 'gram', 'grame', 'n'],
  ['dag', 'decagram', 'decagrame', 'n'],
  ['hg', 'hectogram', 'hectograme', 'n'],
  ['kg', 'kilogram', 'kilograme', 'n'],
  ['q', 'chintal', 'chintale', 'n'],
  ['t', 'tonă', 'tone', 'f'],
  ['h', 'oră', 'ore', 'f'],
  ['min', 'minut', 'minute', 'n'],
  ['s', 'secundă', 'secunde', 'f'],
  ['°C', 'grad Celsius', 'grade Celsius', 'n'],
  ['°', 'grad', 'grade', 'n'],
  ['€', 'euro', 'euro', 'm'],
];

const UNITS = new Map<string, Noun>(
  UNIT_ROWS.map(([symbol, singular, plural, gender]) => [
    symbol,
    {singular, plural, gender},
  ]),
);

/** Prices are often written without the "de" that speech requires. */
const CURRENCY_WORDS = createWordSet('lei bani euro');
const SINGULAR_DETERMINERS = createWordSet('un o unui fiecare');
const QUANTITY_QUESTIONS = createWordSet('câți câte');

const NO_BREAK_SPACE = '\u00a0';
const DIGIT_GROUPS_PATTERN = /(?<![\p{L}\d/:])\d{1,3}(?: \d{3})+(?![\d/])/gu;
const SPACE_BEFORE_UNIT_PATTERN = new RegExp(
  `(?<=\\d) (?=(?:${[...UNITS.keys(), '%'].join('|')})(?![\\p{L}\\d-]))`,
  'gu',
);

/** Puts no-break spaces inside large numbers and before unit symbols. */
export function bindNumberSpaces(text: string): string {
  return text
    .replace(DIGIT_GROUPS_PATTERN, digits =>
      digits.replaceAll(' ', NO_BREAK_SPACE),
    )
    .replace(SPACE_BEFORE_UNIT_PATTERN, NO_BREAK_SPACE);
}

/** Returns the unit that `token` stands for. A single letter is a unit only after a quantity. */
export function findUnit(token: Token | undefined): Noun | undefined {
  if (token === undefined || token.markedReading !== undefined) {
    return undefined;
  }
  const isSingleLetter = /^\p{L}$/u.test(token.text);
  return isSingleLetter && !followsQuantity(token)
    ? undefined
    : UNITS.get(token.text);
}

function followsQuantity({previous, lineText}: Token): boolean {
  if (previous === undefined) {
    return false;
  }
  if (previous.text === 'de') {
    const quantity = previous.previous;
    return quantity?.kind === 'number' && requiresDe(getNumberValue(quantity));
  }
  if (previous.kind === 'blank' || previous.text === '?') {
    return /\d/.test(lineText);
  }
  return (
    previous.kind === 'number' ||
    previous.kind === 'fraction' ||
    QUANTITY_QUESTIONS.has(getLowerCaseText(previous))
  );
}

export function readUnit({previous}: Token, unit: Noun): string {
  if (previous?.kind === 'number') {
    return inflectNoun(getNumberValue(previous), unit);
  }
  if (previous?.kind === 'fraction') {
    return `de ${unit.singular}`;
  }
  return SINGULAR_DETERMINERS.has(getLowerCaseText(previous))
    ? unit.singular
    : unit.plural;
}

/** Whether `token` is a currency word that lacks its "de", as in "20 lei". */
export function isCurrencyWithoutDe({text, previous}: Token): boolean {
  return (
    CURRENCY_WORDS.has(text) &&
    previous?.kind === 'number' &&
    requiresDe(getNumberValue(previous))
  );
}
