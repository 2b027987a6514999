import * as v from 'valibot';

const spokenSegmentSchema = v.object({
  language: v.picklist(['ro', 'en']),
  /** Plain words and punctuation, ready for a speech engine. */
  text: v.string(),
  /** For each space-separated word of `text`, the index of the displayed word that it voices. */
  wordIndexes: v.array(v.number()),
});
export type SpokenSegment = v.InferOutput<typeof spokenSegmentSchema>;

/** Besides its own fields, each pack file has `lines`: the lines that it refers to, by audio id. */
export const narrationLineSchema = v.object({
  text: v.string(),
  spokenSegments: v.array(spokenSegmentSchema),
  /** `[startMs, endMs]` of each displayed word at rate 1; null when the line has no clip. */
  wordTimings: v.nullable(v.array(v.tuple([v.number(), v.number()]))),
});
export type NarrationLine = v.InferOutput<typeof narrationLineSchema>;

export const spokenTextSchema = v.object({
  text: v.string(),
  audioId: v.string(),
});
export type SpokenText = v.InferOutput<typeof spokenTextSchema>;

/** The blank in a fillBlank sentence. */
export const BLANK = '___';

/**
 * Splits display text into the words that `wordIndexes` and `wordTimings` count.
 * A no-break space does not separate words, so "10 000" is one word.
 */
export function splitDisplayedWords(text: string): string[] {
  return text.split(/[ \n]+/).filter(word => word !== '');
}
