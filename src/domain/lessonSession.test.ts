import fc from 'fast-check';
import {
  createMemory,
  createTrueFalse,
} from '../../test/support/exerciseBuilders';
import {createLessonSession, reduceLessonSession} from './lessonSession';

const CORRECT = {
  type: 'answerSubmitted',
  answer: {type: 'trueFalse', value: true},
};
const WRONG = {
  type: 'answerSubmitted',
  answer: {type: 'trueFalse', value: false},
};
const RETRY = {type: 'retryRequested'};
const CONTINUE = {type: 'continueRequested'};
const EXERCISES = Array(3).fill(createTrueFalse(true));

function runActions(actions, exercises = EXERCISES) {
  return actions.reduce(reduceLessonSession, createLessonSession(exercises));
}

test('a correct first attempt scores 1', () => {
  expect(runActions([CORRECT])).toMatchObject({
    phase: 'correct',
    exerciseScores: [1],
  });
});

test('a wrong first attempt gives a hint and no score', () => {
  expect(runActions([WRONG])).toMatchObject({
    phase: 'hint',
    exerciseScores: [],
  });
});

test('a correct second attempt scores 0.5', () => {
  expect(runActions([WRONG, RETRY, CORRECT])).toMatchObject({
    phase: 'correct',
    exerciseScores: [0.5],
  });
});

test('a wrong second attempt shows the answer and scores 0', () => {
  expect(runActions([WRONG, RETRY, WRONG])).toMatchObject({
    phase: 'answerShown',
    exerciseScores: [0],
  });
});

test('the next exercise starts with no attempts', () => {
  expect(runActions([WRONG, RETRY, WRONG, CONTINUE])).toMatchObject({
    phase: 'answering',
    index: 1,
    attemptsOnCurrent: 0,
  });
});

test('continuing after the last exercise finishes the lesson', () => {
  expect(runActions([CORRECT, CONTINUE], EXERCISES.slice(0, 1)).phase).toBe(
    'finished',
  );
});

test.each([
  [6, 1],
  [7, 0.5],
])(
  'three memory pairs found in %i flips score %d',
  (flipCount, expectedScore) => {
    const memory = createMemory([
      ['a', 'A'],
      ['b', 'B'],
      ['c', 'C'],
    ]);
    const action = {
      type: 'answerSubmitted',
      answer: {type: 'memory', flipCount},
    };
    expect(runActions([action], [memory])).toMatchObject({
      phase: 'correct',
      exerciseScores: [expectedScore],
    });
  },
);

describe('for any sequence of actions', () => {
  const actionArbitrary = fc.constantFrom(CORRECT, WRONG, RETRY, CONTINUE);
  const actionsArbitrary = fc.array(actionArbitrary, {
    maxLength: 60,
    size: 'max',
  });

  test('repeating an action changes nothing', () => {
    fc.assert(
      fc.property(actionsArbitrary, actionArbitrary, (actions, action) => {
        const session = runActions([...actions, action]);
        expect(reduceLessonSession(session, action)).toBe(session);
      }),
      {seed: 1},
    );
  });

  test('each decided exercise has exactly one score', () => {
    fc.assert(
      fc.property(actionsArbitrary, actions => {
        const {phase, index, exerciseScores} = runActions(actions);
        const isUndecided = phase === 'answering' || phase === 'hint';
        expect(exerciseScores).toHaveLength(isUndecided ? index : index + 1);
      }),
      {seed: 1},
    );
  });

  test('an exercise gets at most two attempts', () => {
    fc.assert(
      fc.property(actionsArbitrary, actions => {
        expect(runActions(actions).attemptsOnCurrent).toBeLessThanOrEqual(2);
      }),
      {seed: 1},
    );
  });
});
