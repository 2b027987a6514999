import type {StoreApi} from 'zustand';
import type {SpokenText} from '../domain/content/narration';
import type {NarratorRate} from '../domain/settings';
import {createRequiredContext} from './createRequiredContext';
import type {Narrator, NarratorEvent} from './narrator/createNarrator';
import type {SpeechState} from './speechState';

const LINE_GAP_MS = 250;
/** A line without a voice stays highlighted for about the time that it takes to read. */
const READING_BASE_MS = 700;
const READING_PER_CHARACTER_MS = 55;

const SILENCE = {audioId: null, wordIndex: null, isVoiceless: false};

interface SpeechRequest {
  lines: SpokenText[];
  rate: NarratorRate;
  onLineStarted(lineIndex: number): void;
  /** Called once, when the last line ends or the request is cancelled. */
  onFinished(): void;
}

export interface SpeechQueue {
  /**
   * Replaces the current request. The returned function cancels this request,
   * and does nothing once another has replaced it.
   */
  playLines(request: SpeechRequest): () => void;
  /** While suspended, every request is cancelled at once. */
  setSuspended(isSuspended: boolean): void;
}

/** Plays a request's lines one after another, and publishes the spoken word in `speechStore`. */
export function createSpeechQueue(
  narrator: Narrator,
  speechStore: StoreApi<SpeechState>,
): SpeechQueue {
  let current: {request: SpeechRequest; lineIndex: number} | null = null;
  let advanceTimer: ReturnType<typeof setTimeout> | undefined;
  let isQueueSuspended = false;

  function finishRequest(): void {
    const request = current?.request;
    current = null;
    clearTimeout(advanceTimer);
    narrator.stop();
    speechStore.setState(SILENCE);
    request?.onFinished();
  }

  function startLine(request: SpeechRequest, lineIndex: number): void {
    current = {request, lineIndex};
    if (isQueueSuspended || lineIndex === request.lines.length) {
      finishRequest();
      return;
    }
    const {audioId} = request.lines[lineIndex];
    speechStore.setState({...SILENCE, audioId});
    request.onLineStarted(lineIndex);
    narrator.play(audioId, request.rate);
  }

  function handleNarratorEvent(event: NarratorEvent): void {
    if (current === null) {
      return;
    }
    const {request, lineIndex} = current;
    const startNextLine = (): void => startLine(request, lineIndex + 1);
    if (event.type === 'wordChanged') {
      speechStore.setState({wordIndex: event.wordIndex});
    } else if (event.type === 'ended') {
      speechStore.setState({wordIndex: null});
      advanceTimer = setTimeout(startNextLine, LINE_GAP_MS);
    } else if (event.type === 'failed') {
      const readingMs =
        READING_BASE_MS +
        request.lines[lineIndex].text.length * READING_PER_CHARACTER_MS;
      speechStore.setState({wordIndex: null, isVoiceless: true});
      advanceTimer = setTimeout(startNextLine, readingMs / request.rate);
    }
  }

  narrator.subscribe(handleNarratorEvent);

  return {
    playLines(request) {
      finishRequest();
      startLine(request, 0);
      return () => {
        if (current?.request === request) {
          finishRequest();
        }
      };
    },
    setSuspended(isSuspended) {
      isQueueSuspended = isSuspended;
      if (isSuspended) {
        finishRequest();
      }
    },
  };
}

export const [SpeechQueueContext, useSpeechQueue] =
  createRequiredContext<SpeechQueue>('SpeechQueueContext');
