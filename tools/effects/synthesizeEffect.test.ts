import {SOUND_EFFECTS} from '../../src/domain/soundEffect';
import {measurePeak} from '../narration/audio/samples';
import {EFFECT_SAMPLE_RATE, synthesizeEffect} from './synthesizeEffect';

describe.each(SOUND_EFFECTS)('the %s effect', effect => {
  const samples = synthesizeEffect(effect);

  test('lasts less than 1.5 seconds', () => {
    expect(samples.length / EFFECT_SAMPLE_RATE).toBeLessThan(1.5);
  });

  test('is audible and peaks below half of full scale', () => {
    expect(measurePeak(samples)).toBeGreaterThan(0.1);
    expect(measurePeak(samples)).toBeLessThan(0.5);
  });

  test('starts and ends without a click', () => {
    expect(measurePeak(samples.subarray(0, 4))).toBeLessThan(0.002);
    expect(measurePeak(samples.subarray(-4))).toBeLessThan(0.002);
  });
});
