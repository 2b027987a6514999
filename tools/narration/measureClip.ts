import {measureLoudness, TARGET_LOUDNESS_LUFS} from './audio/loudness';
import {convertSamplesToMs, measurePeak} from './audio/samples';
import {findActiveBlocks} from './audio/silence';

export type ClipMeasurement = {
  durationMs: number;
  loudnessLufs: number;
  peakDbfs: number;
  leadingSilenceMs: number;
};

const LOUDNESS_TOLERANCE_LU = 2;
const MAX_LEADING_SILENCE_MS = 80;

export function measureClip(samples: Float32Array): ClipMeasurement {
  return {
    durationMs: convertSamplesToMs(samples.length),
    loudnessLufs: measureLoudness(samples),
    peakDbfs: 20 * Math.log10(measurePeak(samples)),
    leadingSilenceMs: convertSamplesToMs(
      findActiveBlocks(samples)[0] ?? samples.length,
    ),
  };
}

/** Returns the limits that a clip exceeds. */
export function listClipDefects({
  loudnessLufs,
  peakDbfs,
  leadingSilenceMs,
}: ClipMeasurement): string[] {
  const defects: string[] = [];
  if (Math.abs(loudnessLufs - TARGET_LOUDNESS_LUFS) > LOUDNESS_TOLERANCE_LU) {
    defects.push(`loudness of ${loudnessLufs.toFixed(1)} LUFS`);
  }
  if (peakDbfs >= 0) {
    defects.push(`peak of ${peakDbfs.toFixed(1)} dBFS`);
  }
  if (leadingSilenceMs > MAX_LEADING_SILENCE_MS) {
    defects.push(`leading silence of ${leadingSilenceMs} ms`);
  }
  return defects;
}
