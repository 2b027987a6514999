import {getFixtureAssistant} from './fixturePack';
import {advanceTime} from './renderApp';

/** Longer than any one event's speech with the fake clips, and shorter than the idle timeout. */
const SPEECH_DURATION_MS = 11500;

/** Returns the audio ids played since the previous call. */
export function takePlayedIds(audio) {
  return audio.playedClips.splice(0).map(({audioId}) => audioId);
}

/** Lets the current speech finish, and returns the audio ids played since the previous call. */
export async function finishSpeech(audio) {
  await advanceTime(SPEECH_DURATION_MS);
  return takePlayedIds(audio);
}

export function getPhraseIds(grade, phraseEvent) {
  return getFixtureAssistant(grade).phrases[phraseEvent].map(
    ({audioId}) => audioId,
  );
}

/** Matches the audio id of any of the assistant's phrases for `phraseEvent`. */
export function matchPhrase(grade, phraseEvent) {
  return expect.stringMatching(
    new RegExp(`^(${getPhraseIds(grade, phraseEvent).join('|')})$`),
  );
}
