import type {SpokenSegment} from '../../src/domain/content/narration';
import type {NarratorRate} from '../../src/domain/settings';
import type {SoundEffect} from '../../src/domain/soundEffect';
import type {
  Clip,
  ClipPlayer,
  Services,
  SpeechEngine,
} from '../../src/services/types';

const ENGINE_WORD_DURATION_MS = 100;

export interface FakeAudioBehavior {
  shouldFailClip: boolean;
  shouldFailEngine: boolean;
  /** Neither a clip nor the engine reports its end. */
  shouldLoseCompletion: boolean;
  /** At 0, a load settles without a timer. */
  loadDelayMs: number;
  /** The duration of every clip at rate 1. */
  clipDurationMs: number;
  volume: number;
}

interface FakeAudio {
  services: Pick<
    Services,
    'clipPlayer' | 'speechEngine' | 'soundEffectPlayer' | 'volumeSource'
  >;
  /** Applies to the calls that follow. */
  setBehavior(changes: Partial<FakeAudioBehavior>): void;
  playedClips: {audioId: string; rate: NarratorRate}[];
  spokenSegments: {segment: SpokenSegment; rate: NarratorRate}[];
  playedEffects: SoundEffect[];
  getUnreleasedPlayerCount(): number;
  /** Counts the clips and utterances that are sounding now. */
  getActiveVoiceCount(): number;
}

/** Silent audio services that record their calls and finish on timers. */
export function createFakeAudio(
  initialBehavior: Partial<FakeAudioBehavior> = {},
): FakeAudio {
  const behavior: FakeAudioBehavior = {
    shouldFailClip: false,
    shouldFailEngine: false,
    shouldLoseCompletion: false,
    loadDelayMs: 0,
    clipDurationMs: 1000,
    volume: 1,
    ...initialBehavior,
  };
  const playedClips: FakeAudio['playedClips'] = [];
  const spokenSegments: FakeAudio['spokenSegments'] = [];
  const playedEffects: SoundEffect[] = [];
  const unreleasedClips = new Set<Clip>();
  const activeVoices = new Set<object>();
  const engineStopHandlers: (() => void)[] = [];

  /** Returns a function that silences the voice without calling `onEnded`. */
  function startVoice(durationMs: number, onEnded: () => void): () => void {
    const {shouldLoseCompletion} = behavior;
    const voice = {};
    activeVoices.add(voice);
    const timer = setTimeout(() => {
      activeVoices.delete(voice);
      if (!shouldLoseCompletion) {
        onEnded();
      }
    }, durationMs);
    return () => {
      clearTimeout(timer);
      activeVoices.delete(voice);
    };
  }

  function createClip(audioId: string): Clip {
    let stopVoice: (() => void) | undefined;
    const clip: Clip = {
      durationMs: behavior.clipDurationMs,
      play(rate, onEnded) {
        playedClips.push({audioId, rate});
        stopVoice = startVoice(clip.durationMs / rate, onEnded);
      },
      release() {
        stopVoice?.();
        unreleasedClips.delete(clip);
      },
    };
    unreleasedClips.add(clip);
    return clip;
  }

  const clipPlayer: ClipPlayer = {
    async loadClip(audioId) {
      const {loadDelayMs, shouldFailClip} = behavior;
      if (loadDelayMs > 0) {
        await new Promise<void>(resolve => setTimeout(resolve, loadDelayMs));
      }
      if (shouldFailClip) {
        throw new Error(`shouldFailClip is set; audioId ${audioId}`);
      }
      return createClip(audioId);
    },
  };

  const speechEngine: SpeechEngine = {
    async speak(segment, rate, onProgress) {
      if (behavior.shouldFailEngine) {
        throw new Error(`shouldFailEngine is set; text "${segment.text}"`);
      }
      spokenSegments.push({segment, rate});
      const wordDurationMs = ENGINE_WORD_DURATION_MS / rate;
      const words = [...segment.text.matchAll(/[^ ]+/g)];
      const timers = words.map((word, wordIndex) =>
        setTimeout(
          () => onProgress(word.index ?? 0),
          wordIndex * wordDurationMs,
        ),
      );
      await new Promise<void>(resolve => {
        engineStopHandlers.push(
          startVoice(words.length * wordDurationMs, resolve),
          () => timers.forEach(timer => clearTimeout(timer)),
        );
      });
    },
    stop() {
      engineStopHandlers.splice(0).forEach(handleStop => handleStop());
    },
  };

  return {
    services: {
      clipPlayer,
      speechEngine,
      soundEffectPlayer: {
        playEffect(effect) {
          playedEffects.push(effect);
        },
      },
      volumeSource: {getVolume: async () => behavior.volume},
    },
    setBehavior(changes) {
      Object.assign(behavior, changes);
    },
    playedClips,
    spokenSegments,
    playedEffects,
    getUnreleasedPlayerCount: () => unreleasedClips.size,
    getActiveVoiceCount: () => activeVoices.size,
  };
}
