import {packPaths} from '../../src/domain/content/pack';
import type {
  ContentSource,
  ScreenReaderSource,
  Services,
} from '../../src/services/types';
import {
  browserClipPlayer,
  browserSoundEffectPlayer,
  browserSpeechEngine,
} from './browserAudio';
import {browserStorage} from './browserStorage';
import {readPreviewSettings} from './previewSettings';

const contentSource: ContentSource = {
  async readPackFile(path) {
    const response = await fetch(`/pack/${path}`);
    if (!response.ok) {
      throw new Error(
        `Pack file "${path}" returned status ${response.status}.`,
      );
    }
    return response.text();
  },
  getImageSource: imageId => ({
    uri: `/pack/${packPaths.getImagePath(imageId)}`,
  }),
};

const screenReaderSource: ScreenReaderSource = {
  subscribe(listener) {
    const reportSetting = (): void =>
      listener(readPreviewSettings().isScreenReaderEnabled);
    reportSetting();
    window.addEventListener('storage', reportSetting);
    return () => window.removeEventListener('storage', reportSetting);
  },
};

export function createBrowserServices(): Services {
  return {
    storage: browserStorage,
    contentSource,
    clipPlayer: browserClipPlayer,
    soundEffectPlayer: browserSoundEffectPlayer,
    speechEngine: browserSpeechEngine,
    volumeSource: {
      getVolume: async () => (readPreviewSettings().isMuted ? 0 : 1),
    },
    screenReaderSource,
    clock: {
      getCurrentTime: () =>
        new Date(readPreviewSettings().currentTime || Date.now()),
    },
    randomSource: {getRandomNumber: Math.random},
  };
}
