import {EXERCISE_TYPES} from '../../src/domain/content/exercise';
import {getFixtureAssistant} from './fixturePack';
import {advanceTime, renderApp, startLesson} from './renderApp';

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

/** Renders a child who has met the assistant and all exercise types. */
export function renderReturningChild(profile = {}, options = {}) {
  const assistantHistory = {
    introducedGrades: [0, 1, 2, 3, 4],
    demonstratedTypes: EXERCISE_TYPES,
    lastVisitDate: '2027-01-10',
  };
  return renderApp({
    profiles: [{name: 'Ana', assistantHistory, ...profile}],
    ...options,
  });
}

/** Opens a lesson and waits until its first prompt has been read. */
export async function startLessonAndListen(audio, lessonId) {
  const exercises = await startLesson(lessonId);
  await finishSpeech(audio);
  return exercises;
}
