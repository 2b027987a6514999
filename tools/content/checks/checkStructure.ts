import type {ReportProblem} from '../problem';
import type {LessonSource} from '../source/unitSchema';

const MINIMUM_TYPE_COUNT = 3;
const MAXIMUM_TRUE_FALSE_COUNT = 2;

export function checkStructure(
  {exercises}: LessonSource,
  report: ReportProblem,
): void {
  const types = exercises.map(exercise => exercise.type);
  const typeCount = new Set(types).size;
  if (typeCount < MINIMUM_TYPE_COUNT) {
    report(
      ['id'],
      `the lesson has ${typeCount} exercise types; the minimum is ${MINIMUM_TYPE_COUNT}`,
    );
  }
  const trueFalseCount = types.filter(type => type === 'trueFalse').length;
  if (trueFalseCount > MAXIMUM_TRUE_FALSE_COUNT) {
    report(
      ['id'],
      `the lesson has ${trueFalseCount} trueFalse exercises; the maximum is ${MAXIMUM_TRUE_FALSE_COUNT}`,
    );
  }
  exercises.forEach((exercise, index) => {
    if (
      exercise.type === 'trueFalse' &&
      !exercise.answer &&
      exercise.explanation === undefined
    ) {
      report(['exercises', index], 'a false statement needs an explanation');
    }
  });
}
