/** The sample rate of narration clips, in Hz. */
export const SAMPLE_RATE = 16000;

export function convertMsToSamples(milliseconds: number): number {
  return Math.round((milliseconds * SAMPLE_RATE) / 1000);
}

export function convertSamplesToMs(sampleCount: number): number {
  return (sampleCount * 1000) / SAMPLE_RATE;
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function measurePeak(samples: Float32Array): number {
  let peak = 0;
  for (let index = 0; index < samples.length; index++) {
    peak = Math.max(peak, Math.abs(samples[index]));
  }
  return peak;
}

export function applyGain(samples: Float32Array, gain: number): Float32Array {
  const output = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    output[index] = samples[index] * gain;
  }
  return output;
}

export function concatenateSamples(parts: Float32Array[]): Float32Array {
  const output = new Float32Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    output.set(part, offset);
    offset += part.length;
  }
  return output;
}

/** Returns the mean square of each block of `blockLength` samples; the last block is zero-padded. */
export function measureBlockPowers(
  samples: Float32Array,
  blockLength: number,
): number[] {
  const powers: number[] = [];
  for (let start = 0; start < samples.length; start += blockLength) {
    const end = Math.min(samples.length, start + blockLength);
    let energy = 0;
    for (let index = start; index < end; index++) {
      energy += samples[index] * samples[index];
    }
    powers.push(energy / blockLength);
  }
  return powers;
}
