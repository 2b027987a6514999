import fc from 'fast-check';
import {
  getGateAnswer,
  getRemainingLockMs,
  NO_GATE_ATTEMPTS,
  pickGateQuestion,
  recordWrongAnswer,
} from './parentGate';

const randomNumber = fc.double({
  min: 0,
  max: 1,
  maxExcluded: true,
  noNaN: true,
});
const lockTime = new Date('2027-03-10T10:00:00Z');
const addMs = (offsetMs: number) => new Date(lockTime.getTime() + offsetMs);
const recordWrongAnswers = (count: number) =>
  Array<Date>(count).fill(lockTime).reduce(recordWrongAnswer, NO_GATE_ATTEMPTS);

describe('pickGateQuestion', () => {
  it('uses factors from 6 to 9', () => {
    fc.assert(
      fc.property(randomNumber, number => {
        const {leftFactor, rightFactor} = pickGateQuestion(number);
        expect([6, 7, 8, 9]).toEqual(
          expect.arrayContaining([leftFactor, rightFactor]),
        );
      }),
      {seed: 1},
    );
  });

  it('never repeats the previous answer', () => {
    fc.assert(
      fc.property(randomNumber, randomNumber, (firstNumber, secondNumber) => {
        const question = pickGateQuestion(firstNumber);
        expect(
          getGateAnswer(pickGateQuestion(secondNumber, question)),
        ).not.toBe(getGateAnswer(question));
      }),
      {seed: 2},
    );
  });
});

describe('getRemainingLockMs', () => {
  it('is 0 after two wrong answers', () => {
    expect(getRemainingLockMs(recordWrongAnswers(2), lockTime)).toBe(0);
  });

  it.each([
    [0, 30_000],
    [29_999, 1],
    [30_000, 0],
  ])('%i ms after the third wrong answer is %i', (elapsedMs, expectedMs) => {
    expect(getRemainingLockMs(recordWrongAnswers(3), addMs(elapsedMs))).toBe(
      expectedMs,
    );
  });

  it('is at most 30 s for any clock setting', () => {
    fc.assert(
      fc.property(fc.integer(), offsetMs => {
        expect(
          getRemainingLockMs(recordWrongAnswers(3), addMs(offsetMs)),
        ).toBeLessThanOrEqual(30_000);
      }),
      {seed: 3},
    );
  });
});
