import type {SpokenSegment} from '../domain/content/narration';
import type {NarratorRate} from '../domain/settings';
import type {SoundEffect} from '../domain/soundEffect';

/** Each batch is applied completely or not at all. Every method rejects on failure. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  multiSet(entries: [key: string, value: string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface ContentSource {
  /** Reads the file at `path`, relative to the pack directory. */
  readPackFile(path: string): Promise<string>;
  getImageSource(imageId: string): {uri: string};
}

/** A loaded clip. It plays once, and its owner must release it. */
export interface Clip {
  /** The duration at rate 1. */
  durationMs: number;
  /** `onEnded` is not called after `release`, and a device can lose it. */
  play(rate: NarratorRate, onEnded: () => void): void;
  /** Stops playback and frees the player. */
  release(): void;
}

export interface ClipPlayer {
  /** Rejects when the clip is missing or unreadable. A device can leave it pending. */
  loadClip(audioId: string): Promise<Clip>;
}

export interface SoundEffectPlayer {
  /** Plays over any speech, and ignores failures. */
  playEffect(effect: SoundEffect): void;
}

export interface SpeechEngine {
  /**
   * Speaks with an offline voice of the segment's language, and resolves at the
   * end. Rejects when there is no such voice. After `stop` it can stay pending.
   * `onProgress` receives the offset in `segment.text` of each word as it starts.
   */
  speak(
    segment: SpokenSegment,
    rate: NarratorRate,
    onProgress: (characterIndex: number) => void,
  ): Promise<void>;
  stop(): void;
}

export interface VolumeSource {
  /** Resolves to the media volume, from 0 to 1. */
  getVolume(): Promise<number>;
}

export interface ScreenReaderSource {
  /** Reports whether a screen reader is on, soon and after each change. Returns the unsubscribe function. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}

export interface Clock {
  getCurrentTime(): Date;
}

export interface RandomSource {
  /** Returns a number from 0 (inclusive) to 1 (exclusive). */
  getRandomNumber(): number;
}

export interface Services {
  storage: KeyValueStorage;
  contentSource: ContentSource;
  clipPlayer: ClipPlayer;
  soundEffectPlayer: SoundEffectPlayer;
  speechEngine: SpeechEngine;
  volumeSource: VolumeSource;
  screenReaderSource: ScreenReaderSource;
  clock: Clock;
  randomSource: RandomSource;
}
