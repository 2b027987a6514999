import {BLANK} from '../../../src/domain/content/narration';
import type {KeyPath, Problem, ReportProblem} from '../problem';
import {getDisplayText} from '../source/displayText';
import {createReporter} from '../source/readSourceFile';
import type {UnitSourceFile} from '../source/readUnit';
import type {ExerciseSource, LessonSource} from '../source/unitSchema';
import {
  checkExerciseArithmetic,
  checkStatedArithmetic,
} from './checkArithmetic';
import {checkFigures} from './checkFigures';
import {checkHint} from './checkHint';
import {checkItems} from './checkItems';
import {
  checkExerciseLayout,
  checkLength,
  checkLessonLengths,
  TITLE_LIMIT,
} from './checkLengths';
import {checkCharacters, checkCountedNouns} from './checkNotation';
import {checkNumberRange} from './checkNumberRange';
import {
  checkSpelling,
  isSpellingExempt,
  type Dictionaries,
} from './checkSpelling';
import {checkStructure} from './checkStructure';
import {
  isSilentDistractor,
  listLessonTexts,
  type LocatedText,
} from './lessonParts';

/** Returns a reporter for key paths relative to `basePath`. */
function scopeReporter(
  report: ReportProblem,
  basePath: KeyPath,
): ReportProblem {
  return (keyPath, message) => report([...basePath, ...keyPath], message);
}

/** Runs every language check on a text that has no exemption. */
export function checkLanguage(
  text: LocatedText,
  dictionaries: Dictionaries,
  report: ReportProblem,
): void {
  checkCharacters(text, report);
  checkCountedNouns(text, report);
  checkSpelling(text, dictionaries, report);
}

function checkLessonLanguage(
  lesson: LessonSource,
  dictionaries: Dictionaries,
  report: ReportProblem,
): void {
  for (const text of listLessonTexts(lesson)) {
    checkCharacters(text, report);
    if (!isSilentDistractor(text)) {
      checkCountedNouns(text, report);
    }
    if (!isSpellingExempt(text, dictionaries)) {
      checkSpelling(text, dictionaries, report);
    }
  }
}

function checkExercise(exercise: ExerciseSource, report: ReportProblem): void {
  checkItems(exercise, report);
  checkHint(exercise, report);
  checkExerciseLayout(exercise, report);
  checkExerciseArithmetic(exercise, report);
  if (exercise.type === 'fillBlank') {
    const answer = getDisplayText(exercise.answer.text);
    const source = getDisplayText(exercise.sentence).replace(
      BLANK,
      () => answer,
    );
    checkCountedNouns({source, keyPath: ['sentence']}, report);
  }
}

/** Returns the failures of the checks that need no other file. */
export function checkUnit(
  unit: UnitSourceFile,
  dictionaries: Dictionaries,
): Problem[] {
  const problems: Problem[] = [];
  const reportInUnit = createReporter(unit, problems);
  const title = {source: unit.source.title, keyPath: ['title']};
  checkLanguage(title, dictionaries, reportInUnit);
  checkLength(title, TITLE_LIMIT, reportInUnit);

  unit.source.lessons.forEach((lesson, lessonIndex) => {
    const report = scopeReporter(reportInUnit, ['lessons', lessonIndex]);
    checkStructure(lesson, report);
    checkLessonLengths(lesson, report);
    checkLessonLanguage(lesson, dictionaries, report);
    checkFigures(lesson, report);
    checkStatedArithmetic(lesson, report);
    if (unit.subjectId === 'math') {
      checkNumberRange(lesson, unit.grade, report);
    }
    lesson.exercises.forEach((exercise, index) =>
      checkExercise(exercise, scopeReporter(report, ['exercises', index])),
    );
  });
  return problems;
}
