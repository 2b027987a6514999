import {generateParameters, generateTrack} from './generateParameters';

function createDistribution({
  mean,
  delta = 0,
  variance = 1,
  dynamicVariance = 1,
  voicing = 1,
}) {
  return Float32Array.of(
    mean,
    delta,
    0,
    variance,
    dynamicVariance,
    dynamicVariance,
    voicing,
  );
}

function roundTrack(track) {
  return [...track].map(value => Number(value.toFixed(2)));
}

test('follows the means when the deltas are unconstrained', () => {
  const frames = [1, 5, 2, 3].map(mean =>
    createDistribution({mean, dynamicVariance: 1e9}),
  );
  expect(roundTrack(generateTrack(frames, 0, 1))).toEqual([1, 5, 2, 3]);
});

test('follows the deltas when they are the more certain', () => {
  const frames = Array(5).fill(
    createDistribution({mean: 10, delta: 2, dynamicVariance: 1e-6}),
  );
  expect(roundTrack(generateTrack(frames, 0, 1))).toEqual([6, 8, 10, 12, 14]);
});

test('generates pitch only in voiced states', () => {
  const stream = {
    dimensionCount: 1,
    findDistributions: () => [
      createDistribution({mean: 5}),
      createDistribution({mean: 9, voicing: 0.2}),
      createDistribution({mean: 4}),
    ],
  };
  const model = {cepstrum: stream, logPitch: stream, aperiodicity: stream};
  const {logPitch} = generateParameters(model, [
    {label: '', stateFrameCounts: [3, 1, 2]},
  ]);
  expect(roundTrack(logPitch)).toEqual([5, 5, 5, 0, 4, 4]);
});
