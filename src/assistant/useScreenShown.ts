import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useIsAppActive} from '../components/useIsAppActive';

/**
 * Calls `onShown` each time the screen comes into view: when it opens, regains
 * focus or returns from the background. A change of `contentKey` counts as opening.
 */
export function useScreenShown(
  onShown: (isFirstTime: boolean) => void,
  contentKey: number = 0,
): void {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const shownKeyRef = useRef<number | null>(null);
  const handleShown = useEffectEvent(onShown);

  useEffect(() => {
    if (isFocused && isAppActive) {
      handleShown(shownKeyRef.current !== contentKey);
      shownKeyRef.current = contentKey;
    }
  }, [contentKey, isAppActive, isFocused]);
}
