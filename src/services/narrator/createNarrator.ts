import type {
  NarrationLine,
  SpokenSegment,
} from '../../domain/content/narration';
import type {NarratorRate} from '../../domain/settings';
import type {Clip, ClipPlayer, SpeechEngine} from '../types';
import {createPlaybackScope, type PlaybackScope} from './createPlaybackScope';
import {getDisplayedWordIndex, getWordCues} from './wordProgress';

const CLIP_LOAD_TIMEOUT_MS = 2000;
/** Added to the duration of a clip before its completion callback counts as lost. */
const CLIP_TIMEOUT_MARGIN_MS = 1000;
/** Covers the start-up of the speech engine. */
const ENGINE_TIMEOUT_MARGIN_MS = 6000;
/** About twice the time that an engine takes per character at rate 1. */
const ENGINE_TIMEOUT_PER_CHARACTER_MS = 150;

export type NarratorEvent =
  | {type: 'started'; audioId: string; source: 'clip' | 'engine'}
  /** `wordIndex` is the displayed word being spoken, or null in a pause. */
  | {type: 'wordChanged'; audioId: string; wordIndex: number | null}
  | {type: 'ended'; audioId: string}
  /** Neither the clip nor the engine spoke the whole line. It can follow an engine's `started`. */
  | {type: 'failed'; audioId: string};

type NarratorListener = (event: NarratorEvent) => void;

export interface Narrator {
  /**
   * Cancels the current line and speaks `audioId`. Unless it is cancelled in
   * turn, it emits exactly one `ended` or `failed`, never synchronously.
   */
  play(audioId: string, rate: NarratorRate): void;
  /** Cancels the current line, which then emits no event. */
  stop(): void;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: NarratorListener): () => void;
}

interface NarratorDependencies {
  clipPlayer: ClipPlayer;
  speechEngine: SpeechEngine;
  findLine: (audioId: string) => NarrationLine | undefined;
}

interface PlaybackRequest {
  audioId: string;
  rate: NarratorRate;
  line: NarrationLine | undefined;
  scope: PlaybackScope;
}

/** Speaks one line at a time, from its clip or else with the speech engine. */
export function createNarrator({
  clipPlayer,
  speechEngine,
  findLine,
}: NarratorDependencies): Narrator {
  const listeners = new Set<NarratorListener>();
  let currentRequest: PlaybackRequest | null = null;

  function emitEvent(request: PlaybackRequest, event: NarratorEvent): void {
    for (const listener of [...listeners]) {
      // An earlier listener can cancel the request.
      if (request === currentRequest) {
        listener(event);
      }
    }
  }

  function emitWord(request: PlaybackRequest, wordIndex: number | null): void {
    if (!request.scope.isClosed()) {
      const {audioId} = request;
      emitEvent(request, {type: 'wordChanged', audioId, wordIndex});
    }
  }

  function finishRequest(
    request: PlaybackRequest,
    type: 'ended' | 'failed',
  ): void {
    if (!request.scope.isClosed()) {
      request.scope.close();
      emitEvent(request, {type, audioId: request.audioId});
    }
  }

  /** Resolves to null when the load fails or times out. The scope releases even a late clip. */
  function loadClip({audioId, scope}: PlaybackRequest): Promise<Clip | null> {
    return new Promise(resolve => {
      const clearTimer = scope.startTimer(
        () => resolve(null),
        CLIP_LOAD_TIMEOUT_MS,
      );
      clipPlayer
        .loadClip(audioId)
        .then(clip => {
          scope.addCleanup(() => clip.release());
          resolve(clip);
        })
        .catch(() => resolve(null))
        .finally(clearTimer);
    });
  }

  function playClip(request: PlaybackRequest, clip: Clip): Promise<void> {
    const {audioId, rate, line, scope} = request;
    return new Promise(resolve => {
      clip.play(rate, resolve);
      scope.startTimer(
        resolve,
        clip.durationMs / rate + CLIP_TIMEOUT_MARGIN_MS,
      );
      for (const cue of getWordCues(line?.wordTimings ?? [], rate)) {
        scope.startTimer(() => emitWord(request, cue.wordIndex), cue.timeMs);
      }
      emitEvent(request, {type: 'started', audioId, source: 'clip'});
    });
  }

  function speakSegment(
    request: PlaybackRequest,
    segment: SpokenSegment,
  ): Promise<void> {
    const {rate, scope} = request;
    const timeoutMs =
      (segment.text.length * ENGINE_TIMEOUT_PER_CHARACTER_MS) / rate +
      ENGINE_TIMEOUT_MARGIN_MS;
    return new Promise((resolve, reject) => {
      const clearTimer = scope.startTimer(() => {
        speechEngine.stop();
        resolve();
      }, timeoutMs);
      speechEngine
        .speak(segment, rate, characterIndex =>
          emitWord(request, getDisplayedWordIndex(segment, characterIndex)),
        )
        .then(resolve, reject)
        .finally(clearTimer);
    });
  }

  async function speakLine(request: PlaybackRequest): Promise<void> {
    const {audioId, line, scope} = request;
    if (!line) {
      throw new Error(`No loaded pack file has a line for audioId ${audioId}`);
    }
    scope.addCleanup(() => speechEngine.stop());
    emitEvent(request, {type: 'started', audioId, source: 'engine'});
    for (const segment of line.spokenSegments) {
      if (scope.isClosed()) {
        return;
      }
      await speakSegment(request, segment);
      emitWord(request, null);
    }
  }

  async function runRequest(request: PlaybackRequest): Promise<void> {
    const clip = await loadClip(request);
    if (!request.scope.isClosed()) {
      await (clip ? playClip(request, clip) : speakLine(request));
    }
  }

  function stop(): void {
    currentRequest?.scope.close();
    currentRequest = null;
  }

  return {
    play(audioId, rate) {
      stop();
      const line = findLine(audioId);
      const request = {audioId, rate, line, scope: createPlaybackScope()};
      currentRequest = request;
      runRequest(request).then(
        () => finishRequest(request, 'ended'),
        () => finishRequest(request, 'failed'),
      );
    },
    stop,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
