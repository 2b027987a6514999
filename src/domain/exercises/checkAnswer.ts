import type {Exercise} from '../content/exercise';
import type {Answer} from './answer';
import {isDragMatchCorrect} from './dragMatch';
import {isOptionCorrect} from './options';
import {isOrderCorrect} from './order';
import {isTraceCorrect} from './trace';

/** Returns whether `answer` solves `exercise`. An answer of another type never does. */
export function checkAnswer(exercise: Exercise, answer: Answer): boolean {
  switch (exercise.type) {
    case 'choice':
    case 'fillBlank':
      return (
        answer.type === exercise.type &&
        isOptionCorrect(exercise.payload, answer.optionIndex)
      );
    case 'trueFalse':
      return (
        answer.type === 'trueFalse' && answer.value === exercise.payload.answer
      );
    case 'countTap':
      return (
        answer.type === 'countTap' && answer.count === exercise.payload.count
      );
    case 'dragMatch':
      return (
        answer.type === 'dragMatch' &&
        isDragMatchCorrect(exercise.payload, answer.itemIndexes)
      );
    case 'memory':
      return answer.type === 'memory';
    case 'order':
      return (
        answer.type === 'order' &&
        isOrderCorrect(exercise.payload, answer.itemIndexes)
      );
    case 'trace':
      return (
        answer.type === 'trace' &&
        isTraceCorrect(exercise.payload.strokePaths, answer.drawnStrokes)
      );
  }
}
