import {parseMarks, type Span} from '../../narration/normalizer/marks';

export function joinSpans(spans: Span[]): string {
  return spans.map(span => span.displayText).join('');
}

/** Returns no span for malformed marks, which the compiler reports. */
export function listSpans(source: string): Span[] {
  try {
    return parseMarks(source);
  } catch {
    return [];
  }
}

/** Returns `source` without its speech marks. */
export function getDisplayText(source: string | undefined): string {
  return joinSpans(listSpans(source ?? ''));
}
