import {createContext, useContext} from 'react';
import {createStore, useStore, type StoreApi} from 'zustand';

export interface SpeechState {
  /** The line in progress. */
  audioId: string | null;
  /** The displayed word being spoken; null in a pause. */
  wordIndex: number | null;
  /** Neither the clip nor the engine can speak the line, so its whole text is highlighted. */
  isVoiceless: boolean;
}

export function createSpeechStore(): StoreApi<SpeechState> {
  return createStore<SpeechState>(() => ({
    audioId: null,
    wordIndex: null,
    isVoiceless: false,
  }));
}

/** The default store stays silent, for text and sprites shown before the narrator exists. */
export const SpeechStoreContext = createContext(createSpeechStore());

export function useSpeechState<Selection>(
  selector: (state: SpeechState) => Selection,
): Selection {
  return useStore(useContext(SpeechStoreContext), selector);
}
