import {convertRespellingToPhones} from './pronunciation/respelling';
import {brightenPitch, getProsody, getStateFrameCounts} from './prosody';

const DURATIONS = [4, 4, 4, 4, 4];

function countFrames(word, phoneIndex, paceScale = 1) {
  const phone = convertRespellingToPhones(`'${word}`)[phoneIndex];
  return getStateFrameCounts(DURATIONS, phone, word, paceScale).reduce(
    (sum, count) => sum + count,
  );
}

test('scales the total duration of a phone without a rounding bias', () => {
  expect(countFrames('ma', 1, 1.1)).toBe(22);
});

test('shortens the vowel of a letter sound', () => {
  expect(countFrames('mî', 1)).toBeLessThan(countFrames('ma', 1));
});

test('holds a continuant in a letter sound', () => {
  expect(countFrames('sî', 0)).toBeGreaterThan(2 * countFrames('sa', 0));
});

test('does not hold a stop in a letter sound', () => {
  expect(countFrames('pî', 0)).toBe(countFrames('pa', 0));
});

test('speaks more slowly to beginners', () => {
  expect(getProsody({grade: 0}).paceScale).toBeGreaterThan(
    getProsody({grade: 3}).paceScale,
  );
});

describe('bright pitch', () => {
  const [low, unvoiced, high] = brightenPitch(
    Float64Array.of(Math.log(100), 0, Math.log(120)),
  );

  test('is higher', () => {
    expect(Math.exp(low)).toBeGreaterThan(105);
  });

  test('has a wider range', () => {
    expect(Math.exp(high - low)).toBeGreaterThan(1.25);
  });

  test('leaves unvoiced frames unvoiced', () => {
    expect(unvoiced).toBe(0);
  });
});
