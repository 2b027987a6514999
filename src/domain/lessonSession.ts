import type {Exercise} from './content/exercise';
import type {Answer} from './exercises/answer';
import {checkAnswer} from './exercises/checkAnswer';
import {getMemoryScore} from './exercises/memory';
import type {ExerciseScore} from './scoring';

interface SessionProgress {
  exercises: readonly Exercise[];
  /** The current exercise; the last one once the lesson is finished. */
  index: number;
  /** The number of answers submitted for the current exercise. */
  attemptsOnCurrent: number;
  /** One score per decided exercise, including the current one in 'correct' and 'answerShown'. */
  exerciseScores: readonly ExerciseScore[];
}

export type LessonSession = SessionProgress &
  (
    | {phase: 'answering'}
    | {phase: 'correct'; score: ExerciseScore}
    | {phase: 'hint'}
    | {phase: 'answerShown'}
    | {phase: 'finished'}
  );

/** The phases in which an exercise is on screen. */
export type ExercisePhase = Exclude<LessonSession['phase'], 'finished'>;

export type LessonAction =
  | {type: 'answerSubmitted'; answer: Answer}
  | {type: 'retryRequested'}
  | {type: 'continueRequested'};

const MAXIMUM_ATTEMPT_COUNT = 2;

export function createLessonSession(
  exercises: readonly Exercise[],
): LessonSession {
  return {
    phase: 'answering',
    exercises,
    index: 0,
    attemptsOnCurrent: 0,
    exerciseScores: [],
  };
}

function scoreCorrectAnswer(
  exercise: Exercise,
  answer: Answer,
  attemptCount: number,
): ExerciseScore {
  if (exercise.type === 'memory' && answer.type === 'memory') {
    return getMemoryScore(exercise.payload, answer.flipCount);
  }
  return attemptCount === 1 ? 1 : 0.5;
}

function submitAnswer(session: SessionProgress, answer: Answer): LessonSession {
  const exercise = session.exercises[session.index];
  const attemptsOnCurrent = session.attemptsOnCurrent + 1;
  if (checkAnswer(exercise, answer)) {
    const score = scoreCorrectAnswer(exercise, answer, attemptsOnCurrent);
    const exerciseScores = [...session.exerciseScores, score];
    return {
      ...session,
      phase: 'correct',
      score,
      attemptsOnCurrent,
      exerciseScores,
    };
  }
  if (attemptsOnCurrent < MAXIMUM_ATTEMPT_COUNT) {
    return {...session, phase: 'hint', attemptsOnCurrent};
  }
  return {
    ...session,
    phase: 'answerShown',
    attemptsOnCurrent,
    exerciseScores: [...session.exerciseScores, 0],
  };
}

function advanceSession({
  exercises,
  index,
  exerciseScores,
}: SessionProgress): LessonSession {
  const progress = {exercises, attemptsOnCurrent: 0, exerciseScores};
  return index === exercises.length - 1
    ? {...progress, phase: 'finished', index}
    : {...progress, phase: 'answering', index: index + 1};
}

/** Returns `session` itself for an action that its phase does not accept, such as a repeated tap. */
export function reduceLessonSession(
  session: LessonSession,
  action: LessonAction,
): LessonSession {
  switch (action.type) {
    case 'answerSubmitted':
      return session.phase === 'answering'
        ? submitAnswer(session, action.answer)
        : session;
    case 'retryRequested':
      return session.phase === 'hint'
        ? {...session, phase: 'answering'}
        : session;
    case 'continueRequested':
      return session.phase === 'correct' || session.phase === 'answerShown'
        ? advanceSession(session)
        : session;
  }
}
