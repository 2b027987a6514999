import type {ReportProblem} from '../problem';
import {getDisplayText} from '../source/displayText';
import {listItems} from '../source/exerciseItems';
import type {ItemSource} from '../source/itemSchema';
import type {ExerciseSource, LessonSource} from '../source/unitSchema';
import {
  listLessonTexts,
  type LessonText,
  type LocatedText,
} from './lessonParts';

// docs/lessons.md lists these limits, in displayed characters.
export const TITLE_LIMIT = 44;
const ROLE_LIMITS: Partial<Record<LessonText['role'], number>> = {
  title: TITLE_LIMIT,
  intro: 190,
  passage: 600,
  sentence: 90,
  hint: 100,
  explanation: 110,
};
const DRAG_MATCH_WORD_LIMIT = 12;

export function checkLength(
  {source, keyPath}: LocatedText,
  limit: number,
  report: ReportProblem,
): void {
  const text = getDisplayText(source);
  if (text.length > limit) {
    report(
      keyPath,
      `text too long: ${text.length} characters, limit ${limit}: "${text}"`,
    );
  }
}

function areOptionsCompact(exercise: ExerciseSource, limit: number): boolean {
  return listItems(exercise, []).every(
    ({text, image}) =>
      image === undefined && getDisplayText(text).length <= limit,
  );
}

function getPromptLimit(exercise: ExerciseSource): number {
  if (exercise.type === 'choice') {
    return areOptionsCompact(exercise, 10) ? 160 : 90;
  }
  return exercise.type === 'trueFalse' ? 120 : 75;
}

function getItemLimit(exercise: ExerciseSource, {image}: ItemSource): number {
  const hasImage = image !== undefined;
  switch (exercise.type) {
    case 'choice':
      return hasImage ? 20 : 44;
    case 'dragMatch':
      return hasImage ? 10 : 24;
    case 'order':
      return hasImage ? 32 : 40;
    case 'memory':
      return (exercise.pairs ?? exercise.cards ?? []).length > 6 ? 5 : 9;
    default:
      return 16;
  }
}

export function checkLessonLengths(
  lesson: LessonSource,
  report: ReportProblem,
): void {
  for (const text of listLessonTexts(lesson)) {
    checkLength(text, ROLE_LIMITS[text.role] ?? Infinity, report);
  }
}

/** Checks the limits that depend on the layout of `exercise`. */
export function checkExerciseLayout(
  exercise: ExerciseSource,
  report: ReportProblem,
): void {
  checkLength(
    {source: exercise.prompt, keyPath: ['prompt']},
    getPromptLimit(exercise),
    report,
  );
  const items = listItems(exercise, []);
  for (const item of items) {
    const {text: source = '', keyPath} = item;
    checkLength({source, keyPath}, getItemLimit(exercise, item), report);
    if (exercise.type === 'dragMatch') {
      getDisplayText(source)
        .split(' ')
        .filter(word => word.length > DRAG_MATCH_WORD_LIMIT)
        .forEach(word =>
          report(
            keyPath,
            `word too long: "${word}", limit ${DRAG_MATCH_WORD_LIMIT}`,
          ),
        );
    }
    if (exercise.type === 'fillBlank' && item.image !== undefined) {
      report(keyPath, 'an option of fillBlank is text only');
    }
  }
  if (
    exercise.type === 'choice' &&
    exercise.image !== undefined &&
    items.length > 3 &&
    !areOptionsCompact(exercise, 12)
  ) {
    report(
      ['distractors'],
      'a choice with an image has at most 3 options when one has an image or exceeds 12 characters',
    );
  }
}
