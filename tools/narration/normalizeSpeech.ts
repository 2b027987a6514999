import {parseMarks} from './normalizer/marks';
import {readSpans} from './normalizer/readSpans';

/** Returns the words spoken for `text`. Throws `SpeechTextError` when they are not certain. */
export function normalizeSpeech(text: string): string {
  return readSpans(parseMarks(text))
    .map(word => word.text)
    .join(' ');
}
