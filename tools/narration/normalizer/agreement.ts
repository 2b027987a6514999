import {isNonNoun} from './nonNouns';
import {findGenders} from './nouns';
import {requiresDe, type Gender} from './numerals';
import {isOperand, isOperator} from './operands';
import {getLowerCaseText, getNumberValue, type Token} from './tokens';
import {findUnit} from './units';
import {createWordSet} from './wordSet';

const FEMININE_DETERMINERS = createWordSet(
  'cele alte aceste acele primele ultimele celelalte toate următoarele',
);
const MASCULINE_DETERMINERS = createWordSet(
  'cei alți acești acei primii ultimii ceilalți toți următorii',
);
const FEMININE_FOLLOWERS = [
  'mai multe',
  'mai puține',
  'dintre ele',
  'din ele',
  'dintre acestea',
];
const MASCULINE_FOLLOWERS = [
  'mai mulți',
  'mai puțini',
  'dintre ei',
  'din ei',
  'dintre aceștia',
];

/** Links two numerals that count the same noun: "2 din 4 părți". */
const NUMERAL_CONNECTORS = createWordSet('din dintre sau –');

/** Next to these words, a numeral counts a noun named earlier: "Are 5 mere. Mănâncă 2." */
const WORDS_BEFORE_COUNT = createWordSet(`
  încă câte doar numai are ai am avea dă dai dat dăruiește dăruit ia iei luat
  mănâncă mănânci mâncat primește primești primit pierde pierzi pierdut cumpără
  cumpărat vinde vândut aduce adus culege cules folosește folosit colorează
  colorat sparge sparg spart rămân rămas vin venit pleacă plecat zboară zburat
  cad căzut coboară urcă`);
const WORDS_AFTER_COUNT = createWordSet(
  'sunt erau au s-au se pleacă zboară cad vin coboară urcă',
);

/** Returns the token where the noun of `numeral` would stand, after any "de". */
export function getNounCandidate(numeral: Token): Token | undefined {
  const {next} = numeral;
  return getLowerCaseText(next) === 'de' && requiresDe(getNumberValue(numeral))
    ? next?.next
    : next;
}

/** Returns the genders of `token` as a unit or a listed noun; none when it is neither. */
export function findNounGenders(
  token: Token | undefined,
  form: 'singular' | 'plural',
): Gender[] {
  const unit = findUnit(token);
  if (unit !== undefined) {
    return [unit.gender];
  }
  if (
    token === undefined ||
    token.language === 'en' ||
    isMultiplicationWord(token)
  ) {
    return [];
  }
  return findGenders((token.markedReading ?? token.text).toLowerCase(), form);
}

/** Distinguishes "2 ori 3" from the noun of "de 2 ori". */
function isMultiplicationWord({text, previous}: Token): boolean {
  const wordsAroundNumeral = [previous, previous?.previous].map(
    getLowerCaseText,
  );
  return (
    text === 'ori' &&
    !wordsAroundNumeral.includes('de') &&
    wordsAroundNumeral[1] !== 'câte'
  );
}

/** Returns the genders of the noun that directly follows `numeral`. */
export function findFollowingGenders(numeral: Token): Gender[] {
  return findNounGenders(
    getNounCandidate(numeral),
    getNumberValue(numeral) === 1 ? 'singular' : 'plural',
  );
}

/** Returns the genders that the neighbours of `numeral` show, when no listed noun follows it. */
export function findNeighbourGenders(numeral: Token): Gender[] {
  const {previous, next} = numeral;
  const previousWord = getLowerCaseText(previous);
  const nextWords = `${getLowerCaseText(next)} ${getLowerCaseText(next?.next)}`;
  if (
    FEMININE_DETERMINERS.has(previousWord) ||
    FEMININE_FOLLOWERS.includes(nextWords)
  ) {
    return ['f'];
  }
  if (
    MASCULINE_DETERMINERS.has(previousWord) ||
    MASCULINE_FOLLOWERS.includes(nextWords)
  ) {
    return ['m'];
  }
  const isStepPhrase = nextWords === `în ${numeral.text}`;
  if (!isStepPhrase && !NUMERAL_CONNECTORS.has(getLowerCaseText(next))) {
    return [];
  }
  const linkedToken = /^(?:cele|cei)$/.test(getLowerCaseText(next?.next))
    ? next?.next?.next
    : next?.next;
  return linkedToken?.kind === 'number'
    ? findFollowingGenders(linkedToken)
    : findNounGenders(linkedToken, 'plural');
}

/** Returns the genders of the nouns counted earlier, when `numeral` omits one of them. */
export function findOmittedNounGenders(numeral: Token): Gender[] {
  const {previous, next} = numeral;
  const isCount =
    WORDS_BEFORE_COUNT.has(getLowerCaseText(previous)) ||
    WORDS_AFTER_COUNT.has(getLowerCaseText(next));
  if (!isCount || isOperator(previous) || isOperator(next)) {
    return [];
  }
  const genders: Gender[] = [];
  for (let token = previous; token !== undefined; token = token.previous) {
    if (token.kind === 'number') {
      genders.push(...findFollowingGenders(token));
    }
  }
  return genders;
}

/** Whether an unlisted word, or a blank that may hide a noun, follows `numeral`. */
export function precedesUnknownNoun(numeral: Token): boolean {
  const candidate = getNounCandidate(numeral);
  if (candidate?.kind === 'blank') {
    return numeral.previous?.kind === 'word' && !isOperand(candidate.next);
  }
  return (
    candidate?.kind === 'word' &&
    candidate.markedReading === undefined &&
    candidate.language === 'ro' &&
    !isNonNoun(getLowerCaseText(candidate))
  );
}
