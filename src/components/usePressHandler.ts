import {useContext} from 'react';
import {PressThrottleContext} from './pressThrottle';
import {usePlaySoundEffect} from './SoundEffectContext';

/** Wraps `onPress` with the tap sound and, when `isThrottled`, the app-wide press throttle. */
export function usePressHandler(
  onPress: () => void,
  isThrottled: boolean,
): () => void {
  const throttlePress = useContext(PressThrottleContext);
  const playSoundEffect = usePlaySoundEffect();

  function acceptPress(): void {
    playSoundEffect('tap');
    onPress();
  }

  return isThrottled ? () => throttlePress(acceptPress) : acceptPress;
}
