import {
  WINDOW_COUNT,
  type AcousticModel,
  type Distribution,
  type Stream,
} from './acousticModel';

const VOICING_THRESHOLD = 0.5;

export type TimedLabel = {label: string; stateFrameCounts: number[]};

/** A track holds one value per frame. */
export type SpeechParameters = {
  /** One track per mel-cepstral coefficient. */
  cepstrum: Float64Array[];
  /** The natural logarithm of the pitch in Hz; 0 in an unvoiced frame. */
  logPitch: Float64Array;
  /** One track per frequency band: the share of noise, in dB. */
  aperiodicity: Float64Array[];
};

/** A symmetric pentadiagonal matrix, as its upper diagonals, and a right-hand side. */
type BandedSystem = Record<
  'diagonal' | 'upper1' | 'upper2' | 'rightSide',
  Float64Array
>;

/** Solves `system` in place by Gaussian elimination. */
function solveBandedSystem({
  diagonal,
  upper1,
  upper2,
  rightSide,
}: BandedSystem): Float64Array {
  const size = diagonal.length;
  for (let row = 0; row + 1 < size; row++) {
    const factor1 = upper1[row] / diagonal[row];
    diagonal[row + 1] -= factor1 * upper1[row];
    upper1[row + 1] -= factor1 * upper2[row];
    rightSide[row + 1] -= factor1 * rightSide[row];
    if (row + 2 < size) {
      const factor2 = upper2[row] / diagonal[row];
      diagonal[row + 2] -= factor2 * upper2[row];
      rightSide[row + 2] -= factor2 * rightSide[row];
    }
  }
  for (let row = size - 1; row >= 0; row--) {
    const term1 = row + 1 < size ? upper1[row] * rightSide[row + 1] : 0;
    const term2 = row + 2 < size ? upper2[row] * rightSide[row + 2] : 0;
    rightSide[row] = (rightSide[row] - term1 - term2) / diagonal[row];
  }
  return rightSide;
}

/**
 * Returns the most likely track of one dimension, given each frame's
 * distribution of the value, of its delta (window -0.5, 0, 0.5) and of its
 * delta-delta (window 1, -2, 1).
 */
export function generateTrack(
  frames: Distribution[],
  dimension: number,
  dimensionCount: number,
): Float64Array {
  const diagonal = new Float64Array(frames.length);
  const upper1 = new Float64Array(frames.length);
  const upper2 = new Float64Array(frames.length);
  const rightSide = new Float64Array(frames.length);
  const varianceOffset = WINDOW_COUNT * dimensionCount;
  const deltaIndex = dimension + dimensionCount;
  const accelerationIndex = deltaIndex + dimensionCount;

  for (let index = 0; index < frames.length; index++) {
    const frame = frames[index];
    const precision = 1 / frame[varianceOffset + dimension];
    diagonal[index] += precision;
    rightSide[index] += precision * frame[dimension];
    if (index === 0 || index === frames.length - 1) {
      continue;
    }
    const deltaPrecision = 1 / frame[varianceOffset + deltaIndex];
    const accelerationPrecision = 1 / frame[varianceOffset + accelerationIndex];
    const delta = deltaPrecision * frame[deltaIndex];
    const acceleration = accelerationPrecision * frame[accelerationIndex];
    diagonal[index - 1] += deltaPrecision / 4 + accelerationPrecision;
    diagonal[index] += 4 * accelerationPrecision;
    diagonal[index + 1] += deltaPrecision / 4 + accelerationPrecision;
    upper1[index - 1] -= 2 * accelerationPrecision;
    upper1[index] -= 2 * accelerationPrecision;
    upper2[index - 1] += accelerationPrecision - deltaPrecision / 4;
    rightSide[index - 1] += acceleration - delta / 2;
    rightSide[index] -= 2 * acceleration;
    rightSide[index + 1] += acceleration + delta / 2;
  }
  return solveBandedSystem({diagonal, upper1, upper2, rightSide});
}

function getFrameDistributions(
  stream: Stream,
  labels: TimedLabel[],
): Distribution[] {
  const frames: Distribution[] = [];
  for (const {label, stateFrameCounts} of labels) {
    stream.findDistributions(label).forEach((distribution, state) => {
      for (let count = 0; count < stateFrameCounts[state]; count++) {
        frames.push(distribution);
      }
    });
  }
  return frames;
}

function generateTracks(stream: Stream, labels: TimedLabel[]): Float64Array[] {
  const frames = getFrameDistributions(stream, labels);
  return Array.from({length: stream.dimensionCount}, (_, dimension) =>
    generateTrack(frames, dimension, stream.dimensionCount),
  );
}

/** Generates each run of voiced frames separately. */
function generateLogPitch(stream: Stream, labels: TimedLabel[]): Float64Array {
  const frames = getFrameDistributions(stream, labels);
  const track = new Float64Array(frames.length);
  let runStart = 0;
  for (let index = 0; index <= frames.length; index++) {
    const voicing = frames[index]?.at(-1) ?? 0;
    if (voicing > VOICING_THRESHOLD) {
      continue;
    }
    if (runStart < index) {
      track.set(generateTrack(frames.slice(runStart, index), 0, 1), runStart);
    }
    runStart = index + 1;
  }
  return track;
}

/** Maximum-likelihood parameter generation, as in `hts_engine` without global variance. */
export function generateParameters(
  model: AcousticModel,
  labels: TimedLabel[],
): SpeechParameters {
  return {
    cepstrum: generateTracks(model.cepstrum, labels),
    logPitch: generateLogPitch(model.logPitch, labels),
    aperiodicity: generateTracks(model.aperiodicity, labels),
  };
}
