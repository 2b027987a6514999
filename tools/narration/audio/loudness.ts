import {applyBiquad, type Biquad} from './biquad';
import {
  applyGain,
  convertDecibelsToGain,
  convertMsToSamples,
  measureBlockPowers,
  SAMPLE_RATE,
} from './samples';

export const TARGET_LOUDNESS_LUFS = -18;
/** Leaves room for the overshoot of MP3 coding at a low bit rate. */
export const PEAK_CEILING = convertDecibelsToGain(-3);

/** ITU-R BS.1770 uses 400 ms, which is longer than many one-word clips. */
const BLOCK_MS = 100;
const RELATIVE_GATE = 0.1;
const LUFS_OFFSET = -0.691;
const LIMITER_RAMP_MS = 20;

/** The head-related high shelf of BS.1770: +4 dB above 1.7 kHz. */
function createHighShelf(): Biquad {
  const warped = Math.tan((Math.PI * 1682) / SAMPLE_RATE);
  const gain = convertDecibelsToGain(4);
  const damping = Math.SQRT2 * warped;
  const squared = warped ** 2;
  const shelfDamping = Math.sqrt(gain) * damping;
  return {
    numerator: [
      gain + shelfDamping + squared,
      2 * (squared - gain),
      gain - shelfDamping + squared,
    ],
    denominator: [
      1 + damping + squared,
      2 * (squared - 1),
      1 - damping + squared,
    ],
  };
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns gated, K-weighted loudness in LUFS. The weighting omits the 38 Hz high-pass, which speech does not reach. */
export function measureLoudness(samples: Float32Array): number {
  const powers = measureBlockPowers(
    applyBiquad(samples, createHighShelf()),
    convertMsToSamples(BLOCK_MS),
  );
  const gate = getMean(powers) * RELATIVE_GATE;
  return (
    LUFS_OFFSET +
    10 * Math.log10(getMean(powers.filter(power => power >= gate)))
  );
}

/** Returns the gain that brings `samples` to the target loudness. */
export function getLevelingGain(samples: Float32Array): number {
  return convertDecibelsToGain(TARGET_LOUDNESS_LUFS - measureLoudness(samples));
}

/** Keeps peaks within `PEAK_CEILING`, with a gain that ramps down before each peak and up after it. */
function limitPeaks(samples: Float32Array): Float32Array {
  const step = 1 / convertMsToSamples(LIMITER_RAMP_MS);
  const gains = new Float32Array(samples.length);
  let gain = 1;
  for (let index = 0; index < samples.length; index++) {
    gain = Math.min(1, gain + step, PEAK_CEILING / Math.abs(samples[index]));
    gains[index] = gain;
  }
  const output = new Float32Array(samples.length);
  for (let index = samples.length - 1; index >= 0; index--) {
    gain = Math.min(gains[index], gain + step);
    output[index] = samples[index] * gain;
  }
  return output;
}

/** Sets the loudness and limits the peaks. The second pass restores the loudness that limiting removed. */
export function normalizeLoudness(samples: Float32Array): Float32Array {
  const firstPass = limitPeaks(applyGain(samples, getLevelingGain(samples)));
  return limitPeaks(applyGain(firstPass, getLevelingGain(firstPass)));
}
