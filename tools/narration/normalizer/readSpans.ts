import type {Span} from './marks';
import type {SpokenWord} from './spokenWords';

export function readSpans(spans: Span[]): SpokenWord[] {
  const words: SpokenWord[] = [];
  let offset = 0;
  for (const span of spans) {
    const language = span.kind === 'en' ? 'en' : 'ro';
    for (const match of span.displayText.matchAll(
      /[\p{L}\d][\p{L}\d'-]*[.,!?:;…]?|___/gu,
    )) {
      const text = match[0] === '___' ? '…' : match[0];
      words.push({text, language, offset: offset + match.index});
    }
    offset += span.displayText.length;
  }
  return words;
}
