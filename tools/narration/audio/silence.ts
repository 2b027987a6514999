import {convertMsToSamples, measureBlockPowers} from './samples';

export const ACTIVITY_BLOCK_LENGTH = convertMsToSamples(5);
/** A block 40 dB below the loudest one is silence. */
const SILENCE_POWER_RATIO = 1e-4;

/** Returns the index of the first sample of each block that is not silent. */
export function findActiveBlocks(samples: Float32Array): number[] {
  const powers = measureBlockPowers(samples, ACTIVITY_BLOCK_LENGTH);
  const threshold =
    powers.reduce((maximum, power) => Math.max(maximum, power), 0) *
    SILENCE_POWER_RATIO;
  return powers.flatMap((power, block) =>
    power > threshold ? [block * ACTIVITY_BLOCK_LENGTH] : [],
  );
}

/** Removes the silence at both ends, and fades the cuts. `offset` is the number of leading samples removed. */
export function trimSilence(samples: Float32Array): {
  samples: Float32Array;
  offset: number;
} {
  const blocks = findActiveBlocks(samples);
  if (blocks.length === 0) {
    return {samples: new Float32Array(0), offset: 0};
  }
  const offset = Math.max(0, blocks[0] - ACTIVITY_BLOCK_LENGTH);
  const trimmed = samples.slice(
    offset,
    blocks[blocks.length - 1] + 2 * ACTIVITY_BLOCK_LENGTH,
  );
  for (let index = 0; index < ACTIVITY_BLOCK_LENGTH; index++) {
    trimmed[index] *= index / ACTIVITY_BLOCK_LENGTH;
    trimmed[trimmed.length - 1 - index] *= index / ACTIVITY_BLOCK_LENGTH;
  }
  return {samples: trimmed, offset};
}
