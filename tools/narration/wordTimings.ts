import type {WordSpan} from './assembleSpeech';
import type {WordTiming} from './clipManifest';

const RESOLUTION_MS = 10;

function roundTime(timeMs: number): number {
  return Math.round(timeMs / RESOLUTION_MS) * RESOLUTION_MS;
}

/**
 * Returns one timing per displayed word, which covers all the spoken words that
 * voice it. A displayed word that is not spoken has a zero-length span at the
 * end of the previous word.
 */
export function createWordTimings(
  spans: WordSpan[],
  displayedWordCount: number,
): WordTiming[] {
  const timings: WordTiming[] = [];
  for (let index = 0; index < displayedWordCount; index++) {
    const wordSpans = spans.filter(span => span.displayedIndex === index);
    const previousEndMs = timings.at(-1)?.[1] ?? 0;
    const startMs = Math.max(
      previousEndMs,
      roundTime(wordSpans[0]?.startMs ?? 0),
    );
    const endMs = Math.max(startMs, roundTime(wordSpans.at(-1)?.endMs ?? 0));
    timings.push([startMs, endMs]);
  }
  return timings;
}
