import type {SpokenSegment} from '../../../src/domain/content/narration';
import {groupSentences, splitPhrases} from '../phrases';

type WordCount = {word: string; count: number};

function isCapitalized(word: string): boolean {
  return word !== word.toLowerCase();
}

/**
 * Returns the `limit` most frequent Romanian words and every proper name, in
 * lower case and by falling frequency. A proper name is a word that is
 * capitalized inside a sentence.
 */
export function selectReviewWords(
  lines: SpokenSegment[][],
  limit: number,
): WordCount[] {
  const counts = new Map<string, number>();
  const properNames = new Set<string>();
  for (const sentence of lines.flatMap(segments =>
    groupSentences(splitPhrases(segments)),
  )) {
    const words = sentence
      .filter(phrase => phrase.kind === 'ro')
      .flatMap(phrase => phrase.words);
    words.forEach(({text}, index) => {
      const word = text.toLowerCase();
      counts.set(word, (counts.get(word) ?? 0) + 1);
      if (index > 0 && isCapitalized(text)) {
        properNames.add(word);
      }
    });
  }
  return [...counts]
    .map(([word, count]) => ({word, count}))
    .sort((first, second) => second.count - first.count)
    .filter(({word}, rank) => rank < limit || properNames.has(word));
}
