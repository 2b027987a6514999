import {createContext, useContext} from 'react';
import type {SoundEffect} from '../domain/soundEffect';

type PlaySoundEffect = (effect: SoundEffect) => void;

/** Provides a player that follows the sound effects setting. */
export const SoundEffectContext = createContext<PlaySoundEffect>(() => {});

export function usePlaySoundEffect(): PlaySoundEffect {
  return useContext(SoundEffectContext);
}
