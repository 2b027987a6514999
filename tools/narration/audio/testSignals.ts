import {concatenateSamples, convertMsToSamples, SAMPLE_RATE} from './samples';

/** Returns a 1 kHz tone with `silenceMs` of silence on each side, for tests. */
export function createTone(
  durationMs: number,
  amplitude: number,
  silenceMs: number = 0,
): Float32Array {
  const silence = new Float32Array(convertMsToSamples(silenceMs));
  const tone = Float32Array.from(
    {length: convertMsToSamples(durationMs)},
    (_, index) =>
      amplitude * Math.sin((2 * Math.PI * 1000 * index) / SAMPLE_RATE),
  );
  return concatenateSamples([silence, tone, silence]);
}
