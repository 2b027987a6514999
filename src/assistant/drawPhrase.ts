import type {SpokenText} from '../domain/content/narration';

interface PhraseDraw {
  phrase: SpokenText;
  playedAudioIds: string[];
}

/**
 * Draws one of `phrases` that is not in `playedAudioIds`. Once all have played,
 * a new round starts, with any phrase except the one played last.
 */
export function drawPhrase(
  phrases: SpokenText[],
  playedAudioIds: string[],
  randomNumber: number,
): PhraseDraw {
  function drawFrom(
    candidates: SpokenText[],
    earlierAudioIds: string[],
  ): PhraseDraw {
    const phrase = candidates[Math.floor(randomNumber * candidates.length)];
    return {phrase, playedAudioIds: [...earlierAudioIds, phrase.audioId]};
  }

  const unplayedPhrases = phrases.filter(
    ({audioId}) => !playedAudioIds.includes(audioId),
  );
  if (unplayedPhrases.length > 0) {
    return drawFrom(unplayedPhrases, playedAudioIds);
  }
  const isOwnPhrase = (audioId: string): boolean =>
    phrases.some(phrase => phrase.audioId === audioId);
  const lastAudioId = playedAudioIds.filter(isOwnPhrase).at(-1);
  return drawFrom(
    phrases.length === 1
      ? phrases
      : phrases.filter(({audioId}) => audioId !== lastAudioId),
    playedAudioIds.filter(audioId => !isOwnPhrase(audioId)),
  );
}
