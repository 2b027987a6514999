import {
  measureLoudness,
  normalizeLoudness,
  PEAK_CEILING,
  TARGET_LOUDNESS_LUFS,
} from './loudness';
import {measurePeak} from './samples';
import {createTone} from './testSignals';

test('measures a full-scale 1 kHz tone as -3 LUFS, as ITU-R BS.1770 does', () => {
  expect(measureLoudness(createTone(1000, 1))).toBeCloseTo(-3, 0);
});

test('ignores pauses', () => {
  expect(measureLoudness(createTone(1000, 0.1, 1000))).toBeCloseTo(
    measureLoudness(createTone(1000, 0.1)),
    1,
  );
});

test.each([0.001, 20000])(
  'brings a signal of amplitude %d to the target',
  amplitude => {
    expect(
      measureLoudness(normalizeLoudness(createTone(1000, amplitude))),
    ).toBeCloseTo(TARGET_LOUDNESS_LUFS, 1);
  },
);

test('limits a spike to the ceiling', () => {
  const samples = createTone(1000, 0.1);
  samples[8000] = 2;
  expect(measurePeak(normalizeLoudness(samples))).toBeCloseTo(PEAK_CEILING, 3);
});
