import type {SpokenSegment} from '../../../src/domain/content/narration';

export interface SpokenWord {
  /** One word with its trailing punctuation, or a pause. */
  text: string;
  language: SpokenSegment['language'];
  /** The offset in the display text of a character that this word voices. */
  offset: number;
}
