import type {SpokenSegment} from '../../domain/content/narration';

/** A shorter gap between two words does not count as a pause. */
const MIN_PAUSE_MS = 80;

interface WordCue {
  timeMs: number;
  /** Null at the start of a pause. */
  wordIndex: number | null;
}

/** Returns the times at which the spoken word of a clip changes when it plays at `rate`. */
export function getWordCues(
  wordTimings: [number, number][],
  rate: number,
): WordCue[] {
  const voicedWords = wordTimings
    .map(([startMs, endMs], wordIndex) => ({startMs, endMs, wordIndex}))
    .filter(word => word.endMs > word.startMs);

  return voicedWords.flatMap((word, index): WordCue[] => {
    const startCue = {timeMs: word.startMs / rate, wordIndex: word.wordIndex};
    const nextStartMs = voicedWords[index + 1]?.startMs ?? Infinity;
    return nextStartMs - word.endMs < MIN_PAUSE_MS
      ? [startCue]
      : [startCue, {timeMs: word.endMs / rate, wordIndex: null}];
  });
}

/** Returns the displayed word that `segment.text` voices at `characterIndex`. */
export function getDisplayedWordIndex(
  segment: SpokenSegment,
  characterIndex: number,
): number | null {
  const spokenWordIndex =
    segment.text.slice(0, characterIndex).split(' ').length - 1;
  return segment.wordIndexes[spokenWordIndex] ?? null;
}
