import {createContext} from 'react';

export const PRESS_THROTTLE_MS = 450;

type ThrottlePress = (onPress: () => void) => void;

/**
 * Drops the presses that follow an accepted one too closely. One throttle serves
 * the whole app, because a press often puts another button under the same finger.
 */
export function createPressThrottle(): ThrottlePress {
  let isBlocked = false;
  return onPress => {
    if (isBlocked) {
      return;
    }
    isBlocked = true;
    setTimeout(() => {
      isBlocked = false;
    }, PRESS_THROTTLE_MS);
    onPress();
  };
}

export const PressThrottleContext = createContext<ThrottlePress>(onPress =>
  onPress(),
);
