import type {ReportProblem} from '../problem';
import {getDisplayText, listSpans} from '../source/displayText';
import {isSilent} from '../source/exerciseItems';
import {
  isSilentDistractor,
  type LessonText,
  type LocatedText,
} from './lessonParts';

export interface Dictionaries {
  isRomanianWord: (word: string) => boolean;
  isEnglishWord: (word: string) => boolean;
}

/** A shorter run of letters may be a letter group, a syllable or a unit symbol. */
const MINIMUM_WORD_LENGTH = 4;
const MAXIMUM_SYLLABLE_LENGTH = 5;

const TERM_PATTERN = /[\p{L}\d_'’-]+/gu;
/** A number, a blank with its letters, an affix such as „-uleț”, or a Roman numeral. */
const FRAGMENT_PATTERN = /[\d_]|^-|-$|^[IVXLCDM]+(-|$)/;
const BLANK_IN_WORD_PATTERN = /[\p{L}-]_|_[\p{L}-]/u;

function isSpelledCorrectly(
  term: string,
  isWord: (word: string) => boolean,
): boolean {
  return (
    FRAGMENT_PATTERN.test(term) ||
    isWord(term) ||
    isWord(term.replaceAll('-', '')) ||
    term
      .split(/['-]/)
      .every(part => part.length < MINIMUM_WORD_LENGTH || isWord(part))
  );
}

/** Returns whether `text` is a part of a word, or wrong on purpose. */
export function isSpellingExempt(
  text: LessonText,
  {isRomanianWord}: Dictionaries,
): boolean {
  const {role, exercise} = text;
  if (exercise === undefined || (role !== 'item' && role !== 'distractor')) {
    return false;
  }
  if (exercise.type === 'order') {
    const tiles = exercise.items.map(item => getDisplayText(item.text));
    if (isRomanianWord(tiles.join(''))) {
      return true;
    }
  }
  const isSyllable =
    (/silab/i.test(exercise.prompt) || isSilent(exercise)) &&
    getDisplayText(text.source).length <= MAXIMUM_SYLLABLE_LENGTH;
  const completesWord =
    exercise.type === 'fillBlank' &&
    BLANK_IN_WORD_PATTERN.test(exercise.sentence);
  return isSyllable || completesWord || isSilentDistractor(text);
}

/** Checks plain text as Romanian and `<en:…>` as English; other marks are not checked. */
export function checkSpelling(
  {source, keyPath}: LocatedText,
  {isRomanianWord, isEnglishWord}: Dictionaries,
  report: ReportProblem,
): void {
  for (const {kind, displayText} of listSpans(source)) {
    if (kind !== 'plain' && kind !== 'en') {
      continue;
    }
    const [language, isWord] =
      kind === 'en' ? ['English', isEnglishWord] : ['Romanian', isRomanianWord];
    for (const [term] of displayText.matchAll(TERM_PATTERN)) {
      if (!isSpelledCorrectly(term.replaceAll('’', "'"), isWord)) {
        report(
          keyPath,
          `unknown ${language} word "${term}"; correct it, or add it to a file in content/spelling/`,
        );
      }
    }
  }
}
