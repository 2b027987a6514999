import {Platform, type EmitterSubscription} from 'react-native';
import Tts, {type Voice} from 'react-native-tts';
import type {SpokenSegment} from '../domain/content/narration';
import type {NarratorRate} from '../domain/settings';
import type {SpeechEngine} from '../services/types';

const INITIALIZATION_TIMEOUT_MS = 3000;

/** The library's scale, on which 0.5 is the normal rate. */
const ENGINE_RATES: Record<NarratorRate, number> = {
  0.8: 0.4,
  1: 0.5,
  1.2: 0.55,
};

/** iOS lists its novelty and screen-reader voices with the same quality as the natural ones. */
const ROBOTIC_VOICE_ID_PATTERN = /^com\.apple\.(speech\.synthesis|eloquence)\./;

type UtteranceId = string | number;

interface UtteranceEvent {
  utteranceId: UtteranceId;
  /** The character offset of a progress event on Android. */
  start?: number;
  /** The character offset of a progress event on iOS. */
  location?: number;
}

/** On Android, `getInitStatus` stays pending when the engine never starts. */
function waitForEngine(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(
            `The speech engine did not start within ${INITIALIZATION_TIMEOUT_MS} ms`,
          ),
        ),
      INITIALIZATION_TIMEOUT_MS,
    );
    Tts.getInitStatus()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

function selectOfflineVoice(
  voices: Voice[],
  language: SpokenSegment['language'],
): Voice {
  const [bestVoice] = voices
    .filter(
      voice =>
        voice.language.split('-')[0] === language &&
        !voice.networkConnectionRequired &&
        !voice.notInstalled &&
        !ROBOTIC_VOICE_ID_PATTERN.test(voice.id),
    )
    .sort((first, second) => second.quality - first.quality);
  if (!bestVoice) {
    throw new Error(`No offline voice is installed for language "${language}"`);
  }
  return bestVoice;
}

async function configureEngine(
  language: SpokenSegment['language'],
  rate: NarratorRate,
  isCancelled: () => boolean,
): Promise<void> {
  await waitForEngine();
  const voices = await Tts.voices();
  // The voice and the rate are global, so a cancelled request must not set them.
  if (!isCancelled()) {
    await Promise.all([
      Tts.setDefaultVoice(selectOfflineVoice(voices, language).id),
      Tts.setDefaultRate(ENGINE_RATES[rate], false),
    ]);
  }
}

export function createSpeechEngine(): SpeechEngine {
  const subscriptions: EmitterSubscription[] = [];
  let stopCount = 0;

  function removeSubscriptions(): void {
    subscriptions.splice(0).forEach(subscription => subscription.remove());
  }

  function addUtteranceListener(
    eventName: string,
    utteranceId: UtteranceId,
    listener: (event: UtteranceEvent) => void,
  ): void {
    subscriptions.push(
      Tts.addListener(eventName, (event: UtteranceEvent) => {
        if (event.utteranceId === utteranceId) {
          listener(event);
        }
      }),
    );
  }

  /** Ignores `tts-cancel`: on Android, a replay has the id of the utterance that it replaces. */
  function waitForUtterance(
    utteranceId: UtteranceId,
    onProgress: (characterIndex: number) => void,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      addUtteranceListener('tts-progress', utteranceId, event =>
        onProgress(event.start ?? event.location ?? 0),
      );
      addUtteranceListener('tts-finish', utteranceId, () => {
        removeSubscriptions();
        resolve();
      });
      if (Platform.OS === 'android') {
        addUtteranceListener('tts-error', utteranceId, () => {
          removeSubscriptions();
          reject(new Error(`tts-error for utteranceId ${utteranceId}`));
        });
      }
    });
  }

  function stop(): void {
    stopCount += 1;
    removeSubscriptions();
    // Android rejects while it has no engine, and then nothing is speaking.
    Tts.stop(false).catch(() => {});
  }

  return {
    async speak(segment, rate, onProgress) {
      // The native engines queue utterances.
      stop();
      const initialStopCount = stopCount;
      const isCancelled = (): boolean => stopCount !== initialStopCount;

      await configureEngine(segment.language, rate, isCancelled);
      if (isCancelled()) {
        return;
      }
      // Despite its typings, `speak` returns a promise.
      const utteranceId = await Tts.speak(segment.text);
      if (!isCancelled()) {
        await waitForUtterance(utteranceId, onProgress);
      }
    },
    stop,
  };
}
