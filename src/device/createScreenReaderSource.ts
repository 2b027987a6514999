import {AccessibilityInfo} from 'react-native';
import type {ScreenReaderSource} from '../services/types';

export function createScreenReaderSource(): ScreenReaderSource {
  return {
    subscribe(listener) {
      let shouldReportInitialState = true;
      const subscription = AccessibilityInfo.addEventListener(
        'screenReaderChanged',
        isEnabled => {
          shouldReportInitialState = false;
          listener(isEnabled);
        },
      );
      AccessibilityInfo.isScreenReaderEnabled()
        .catch(() => false)
        .then(isEnabled => {
          if (shouldReportInitialState) {
            listener(isEnabled);
          }
        });
      return () => {
        shouldReportInitialState = false;
        subscription.remove();
      };
    },
  };
}
