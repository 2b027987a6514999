import type {Grade} from '../../../src/domain/grade';
import type {ReportProblem} from '../problem';
import {getDisplayText} from '../source/displayText';
import type {LessonSource} from '../source/unitSchema';
import {tokenize} from './arithmetic/expression';
import {listLessonTexts} from './lessonParts';

const MAXIMUM_NUMBERS: Record<Grade, number> = {
  0: 31,
  1: 100,
  2: 1000,
  3: 10_000,
  4: 1_000_000,
};

const YEAR_PATTERN = /^(19|20)\d\d$/;

/** A distractor is exempt, because children do write 203 for 23. */
export function checkNumberRange(
  lesson: LessonSource,
  grade: Grade,
  report: ReportProblem,
): void {
  const maximum = MAXIMUM_NUMBERS[grade];
  const texts = listLessonTexts(lesson).filter(
    ({role}) => role !== 'distractor',
  );
  for (const {source, keyPath} of texts) {
    for (const token of tokenize(getDisplayText(source))) {
      if (
        token.kind === 'number' &&
        token.value > maximum &&
        !YEAR_PATTERN.test(token.text)
      ) {
        report(
          keyPath,
          `${token.text} is above ${maximum}, the limit of grade ${grade}`,
        );
      }
    }
  }
}
