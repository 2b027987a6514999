import type {ReportProblem} from '../problem';
import {getDisplayText} from '../source/displayText';
import {listItems} from '../source/exerciseItems';
import type {ExerciseSource} from '../source/unitSchema';
import {tokenize} from './arithmetic/expression';

const EMPTY_HINT_PATTERN = /^(mai încearcă|încearcă din nou)( o dată)?[.!]?$/i;

/** A hint cannot avoid these words, even when one of them is the answer. */
const FUNCTION_WORDS = new Set(
  'are care cel cea din după dar este fără lui mai sau sub sunt una unu unde când cum'.split(
    ' ',
  ),
);

/** Returns the words and numbers of `source`, lower-cased except for single letters. */
function listTerms(source: string): string[] {
  return tokenize(getDisplayText(source))
    .filter(token => token.kind !== 'punctuation')
    .map(({text}) => (text.length === 1 ? text : text.toLowerCase()));
}

function containsPhrase(source: string, phrase: string): boolean {
  return `|${listTerms(source).join('|')}|`.includes(
    `|${listTerms(phrase).join('|')}|`,
  );
}

/** Returns whether finding `answer` in a hint shows that the hint names it. */
function isDistinctive(answer: string): boolean {
  const text = listTerms(answer).join(' ');
  return (
    /\d|^\p{Lu}$/u.test(text) || (text.length > 2 && !FUNCTION_WORDS.has(text))
  );
}

/** A hint may name the answer when the question does too, or beside a distractor. */
export function checkHint(
  exercise: ExerciseSource,
  report: ReportProblem,
): void {
  if (exercise.type === 'memory') {
    return;
  }
  if (EMPTY_HINT_PATTERN.test(exercise.hint)) {
    report(['hint'], 'the hint gives no method or clue');
  }
  const options = 'distractors' in exercise ? listItems(exercise, []) : [];
  const [answer, ...distractors] =
    exercise.type === 'countTap'
      ? [String(exercise.count)]
      : options.map(({text, say}) => text ?? say ?? '');
  const question =
    'sentence' in exercise
      ? `${exercise.prompt} ${exercise.sentence}`
      : exercise.prompt;
  if (
    answer !== undefined &&
    isDistinctive(answer) &&
    containsPhrase(exercise.hint, answer) &&
    !containsPhrase(question, answer) &&
    !distractors.some(distractor => containsPhrase(exercise.hint, distractor))
  ) {
    report(
      ['hint'],
      `the hint contains the answer "${getDisplayText(answer)}"`,
    );
  }
}
