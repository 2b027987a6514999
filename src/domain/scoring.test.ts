import fc from 'fast-check';
import {computeLessonScore} from './scoring';

const SEED = {seed: 1};
const scoresArbitrary = fc.array(fc.constantFrom(0, 0.5, 1), {
  minLength: 5,
  maxLength: 10,
});

function createScores(firstAttemptCount, secondAttemptCount, wrongCount) {
  return [
    ...Array(firstAttemptCount).fill(1),
    ...Array(secondAttemptCount).fill(0.5),
    ...Array(wrongCount).fill(0),
  ];
}

test.each([
  [[10, 0, 0], {score: 100, starCount: 3, xp: 100}],
  [[9, 0, 1], {score: 90, starCount: 3, xp: 90}],
  [[8, 0, 1], {score: 89, starCount: 2, xp: 80}],
  [[6, 2, 2], {score: 70, starCount: 2, xp: 70}],
  [[5, 1, 2], {score: 69, starCount: 1, xp: 55}],
  [[2, 0, 3], {score: 40, starCount: 1, xp: 20}],
  [[3, 1, 5], {score: 39, starCount: 0, xp: 35}],
  [[0, 0, 5], {score: 0, starCount: 0, xp: 0}],
])(
  'first-attempt, second-attempt and wrong counts %j give %j',
  (counts, expected) => {
    expect(computeLessonScore(createScores(...counts))).toEqual(expected);
  },
);

test('a lesson without exercises is rejected', () => {
  expect(() => computeLessonScore([])).toThrow(RangeError);
});

test('the order of the exercises does not change the result', () => {
  fc.assert(
    fc.property(scoresArbitrary, scores => {
      expect(computeLessonScore([...scores].sort())).toEqual(
        computeLessonScore(scores),
      );
    }),
    SEED,
  );
});

test('a better answer never lowers the score, the stars or the XP', () => {
  fc.assert(
    fc.property(scoresArbitrary, scores => {
      const original = computeLessonScore(scores);
      const improved = computeLessonScore([1, ...scores.slice(1)]);
      expect(improved.score).toBeGreaterThanOrEqual(original.score);
      expect(improved.starCount).toBeGreaterThanOrEqual(original.starCount);
      expect(improved.xp).toBeGreaterThanOrEqual(original.xp);
    }),
    SEED,
  );
});
