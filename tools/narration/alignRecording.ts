import type {Speech} from './assembleSpeech';
import {normalizeLoudness} from './audio/loudness';
import {convertSamplesToMs} from './audio/samples';
import {
  ACTIVITY_BLOCK_LENGTH,
  findActiveBlocks,
  trimSilence,
} from './audio/silence';
import type {Phrase} from './phrases';

/**
 * Trims and levels a recording, and estimates its word spans: the words share
 * the time that is not silent in proportion to their letters. Returns null for
 * a recording without sound.
 */
export function alignRecording(
  recording: Float32Array,
  phrases: Phrase[],
): Speech | null {
  const trimmed = trimSilence(recording).samples;
  if (trimmed.length === 0) {
    return null;
  }
  const samples = normalizeLoudness(trimmed);
  const blocks = findActiveBlocks(samples);
  const words = phrases
    .filter(phrase => phrase.kind !== 'blank')
    .flatMap(phrase => phrase.words);
  const blocksPerLetter =
    blocks.length / words.reduce((sum, word) => sum + word.text.length, 0);
  let letterCount = 0;
  const spans = words.map(({text, displayedIndex}) => {
    const firstBlock = Math.floor(letterCount * blocksPerLetter);
    letterCount += text.length;
    const lastBlock = Math.max(
      firstBlock,
      Math.floor(letterCount * blocksPerLetter) - 1,
    );
    return {
      displayedIndex,
      startMs: convertSamplesToMs(blocks[firstBlock]),
      endMs: convertSamplesToMs(blocks[lastBlock] + ACTIVITY_BLOCK_LENGTH),
    };
  });
  return {samples, spans};
}
