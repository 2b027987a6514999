import {createHash} from 'node:crypto';
import {
  splitDisplayedWords,
  type SpokenSegment,
} from '../../src/domain/content/narration';
import {joinDisplayText, parseMarks} from './normalizer/marks';
import {readSpans} from './normalizer/readSpans';
import type {SpokenWord} from './normalizer/spokenWords';

export {SpeechTextError} from './normalizer/speechTextError';

export type Tone = 'neutral' | 'bright';

interface CompiledSpeech {
  /** The display text, without speech marks. */
  text: string;
  audioId: string;
  spokenSegments: SpokenSegment[];
}

const AUDIO_ID_LENGTH = 12;

/**
 * Compiles a text with speech marks into its display text and its spoken words.
 * Throws `SpeechTextError` when the reading of `source` is not certain.
 */
export function compileSpeech(
  source: string,
  tone: Tone = 'neutral',
): CompiledSpeech {
  const spans = parseMarks(source);
  const text = joinDisplayText(spans);
  const spokenSegments = groupIntoSegments(readSpans(spans), text);
  return {text, audioId: computeAudioId(spokenSegments, tone), spokenSegments};
}

/** Starts a segment at each change of language, and around each letter. */
function groupIntoSegments(words: SpokenWord[], text: string): SpokenSegment[] {
  const segments: SpokenSegment[] = [];
  for (const [index, word] of words.entries()) {
    const previousWord = words[index - 1];
    const isLetterBoundary =
      (word.isLetter || previousWord?.isLetter) &&
      word.offset !== previousWord?.offset;
    const wordIndex =
      splitDisplayedWords(text.slice(0, word.offset + 1)).length - 1;
    const segment = segments.at(-1);
    if (segment?.language === word.language && !isLetterBoundary) {
      segment.text += ` ${word.text}`;
      segment.wordIndexes.push(wordIndex);
    } else {
      segments.push({
        language: word.language,
        text: word.text,
        wordIndexes: [wordIndex],
      });
    }
  }
  return segments;
}

function computeAudioId(segments: SpokenSegment[], tone: Tone): string {
  return createHash('sha256')
    .update(JSON.stringify([tone, segments]).toLowerCase())
    .digest('hex')
    .slice(0, AUDIO_ID_LENGTH);
}
