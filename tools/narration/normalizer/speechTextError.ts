/** A text that cannot be spoken as written. The message says how to fix it. */
export class SpeechTextError extends Error {
  override name = 'SpeechTextError';
}
