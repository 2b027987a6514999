import {hasVowel, spellLetterNames, spellSound} from './letters';
import {isNumeric} from './operands';
import {readOrdinal, readRomanNumeral} from './romanNumerals';
import {areAdjacent, findListLabel, type Token} from './tokens';
import {findUnit, isCurrencyWithoutDe} from './units';
import {createWordSet} from './wordSet';

const FIGURE_WORDS = createWordSet(`
  segmentul segmentului segmentele segmentelor dreapta dreptei dreptele
  semidreapta semidreptele latura laturii laturile unghiul unghiului unghiurile
  triunghiul triunghiului pătratul pătratului dreptunghiul dreptunghiului rombul
  rombului paralelogramul paralelogramului`);
const FIGURE_NAME_PATTERN = /^(?!NU$)[A-Z]{2,4}$/;
const ALPHABET_PREFIX_PATTERN = /^AB(?:CD?)?$/;

export function readWord(token: Token): string {
  const {text, previous, next} = token;
  if (text === 'x' && isNumeric(previous) && isNumeric(next)) {
    return 'ori';
  }
  if (isCurrencyWithoutDe(token)) {
    return `de ${text}`;
  }
  if (isFigureName(token)) {
    return spellLetterNames(text);
  }
  return readOrdinal(token) ?? readRomanNumeral(token) ?? readLetters(text);
}

/** Whether `token` is the part of a word beside a blank, as in "c___ine". */
export function isWordFragment(token: Token): boolean {
  const {kind, previous, next} = token;
  return (
    kind === 'word' &&
    ((previous?.kind === 'blank' && areAdjacent(previous, token)) ||
      (next?.kind === 'blank' && areAdjacent(token, next)))
  );
}

/** Whether `token` names a segment, an angle or a polygon by its points. */
function isFigureName(token: Token): boolean {
  if (!FIGURE_NAME_PATTERN.test(token.text)) {
    return false;
  }
  const label = findListLabel(token, ({text}) =>
    FIGURE_NAME_PATTERN.test(text),
  );
  const hasLength =
    token.next?.text === '=' && findUnit(token.next.next?.next) !== undefined;
  return (
    ALPHABET_PREFIX_PATTERN.test(token.text) ||
    FIGURE_WORDS.has(label) ||
    hasLength
  );
}

function readLetters(text: string): string {
  if (/^\p{Lu}\p{Ll}$/u.test(text) && text[0].toLowerCase() === text[1]) {
    // A letter shown in both cases, such as "Mm".
    return spellLetterNames(text[0]);
  }
  const isUpperCase = text === text.toUpperCase();
  if (hasVowel(text) && !/^[âîy]$/i.test(text)) {
    return (isUpperCase ? text.toLowerCase() : text).replaceAll('’', "'");
  }
  if (isUpperCase || text.length <= 2) {
    return spellLetterNames(text);
  }
  // An onomatopoeia without a vowel, such as "brrr".
  return spellSound(text.toLowerCase().replace(/(.)\1+/g, '$1'));
}
