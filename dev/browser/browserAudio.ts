import {getClipPath} from '../../src/domain/content/pack';
import {getSoundEffectPath, SOUND_EFFECTS} from '../../src/domain/soundEffect';
import type {
  Clip,
  ClipPlayer,
  SoundEffectPlayer,
  SpeechEngine,
} from '../../src/services/types';
import {readPreviewSettings, throwIfFailing} from './previewSettings';

function playAudio(audio: HTMLAudioElement): void {
  audio.muted = readPreviewSettings().isMuted;
  // A browser refuses sound before the first tap; the narrator's timeout then ends the line.
  audio.play().catch(() => {});
}

function createClip(audio: HTMLAudioElement): Clip {
  return {
    durationMs: audio.duration * 1000,
    play(rate, onEnded) {
      audio.playbackRate = rate;
      audio.onended = onEnded;
      playAudio(audio);
    },
    release() {
      audio.onended = null;
      audio.removeAttribute('src');
      audio.load();
    },
  };
}

export const browserClipPlayer: ClipPlayer = {
  async loadClip(audioId) {
    throwIfFailing('failsClips');
    const audio = new Audio(`/audio/${getClipPath(audioId)}`);
    await new Promise((resolve, reject) => {
      audio.oncanplaythrough = resolve;
      audio.onerror = () =>
        reject(new Error(`No clip for audioId ${audioId}.`));
    });
    return createClip(audio);
  },
};

const audioByEffect = new Map(
  SOUND_EFFECTS.map(effect => [
    effect,
    new Audio(`/audio/${getSoundEffectPath(effect)}`),
  ]),
);

export const browserSoundEffectPlayer: SoundEffectPlayer = {
  playEffect(effect) {
    const audio = audioByEffect.get(effect)!;
    audio.currentTime = 0;
    playAudio(audio);
  },
};

export const browserSpeechEngine: SpeechEngine = {
  async speak({language, text}, rate, onProgress) {
    throwIfFailing('failsEngine');
    const voice = speechSynthesis
      .getVoices()
      .find(
        ({lang, localService}) => localService && lang.startsWith(language),
      );
    if (voice === undefined) {
      throw new Error(
        `The browser has no offline voice for language "${language}".`,
      );
    }
    const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
      voice,
      rate,
      volume: readPreviewSettings().isMuted ? 0 : 1,
    });
    await new Promise((resolve, reject) => {
      utterance.onboundary = event => onProgress(event.charIndex);
      utterance.onend = resolve;
      utterance.onerror = reject;
      speechSynthesis.speak(utterance);
    });
  },
  stop: () => speechSynthesis.cancel(),
};
