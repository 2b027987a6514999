import {measureBlockPowers} from '../audio/samples';
import {Vocoder} from './vocoder';

const FRAME_COUNT = 100;

/** Synthesizes half a second with a constant envelope and one band without noise. */
function synthesizeSteady({pitch, cepstrum = [0, 0, 0], equalizer = []}) {
  const model = {
    sampleRate: 24000,
    frameSeconds: 0.005,
    allPassConstant: 0.466,
    cepstrum: {dimensionCount: 3},
  };
  const createTrack = value => new Float64Array(FRAME_COUNT).fill(value);
  return new Vocoder({model, bandFilters: [[1]], equalizer}).synthesize({
    cepstrum: cepstrum.map(createTrack),
    logPitch: createTrack(pitch ? Math.log(pitch) : 0),
    aperiodicity: [createTrack(-100)],
  });
}

function measurePower(samples) {
  return measureBlockPowers(samples, samples.length)[0];
}

test('places one pulse in each pitch period', () => {
  const pulseIndexes = [...synthesizeSteady({pitch: 125}).entries()]
    .filter(([, sample]) => sample > 5)
    .map(([index]) => index);
  expect(pulseIndexes.slice(0, 4)).toEqual([0, 128, 256, 384]);
});

test('gives voiced and unvoiced frames the same power', () => {
  expect(measurePower(synthesizeSteady({pitch: 0}))).toBeCloseTo(
    measurePower(synthesizeSteady({pitch: 125})),
    1,
  );
});

test('takes the gain from the first cepstral coefficient', () => {
  expect(
    measurePower(synthesizeSteady({pitch: 125, cepstrum: [Math.log(3), 0, 0]})),
  ).toBeCloseTo(9, 0);
});

test('applies the equalizer', () => {
  const equalizer = [{numerator: [2, 0, 0], denominator: [1, 0, 0]}];
  expect(measurePower(synthesizeSteady({pitch: 125, equalizer}))).toBeCloseTo(
    4,
    0,
  );
});
