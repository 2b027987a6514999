import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_MAXIMUM_WIDTH, spacing} from '../theme/layout';

const SHORT_HEIGHT_LIMIT = 700;
const TWO_PANE_MINIMUM_WIDTH = 560;

interface WindowLayout {
  /** The width between the screen margins. */
  contentWidth: number;
  /** The height inside the safe area. */
  contentHeight: number;
  isShort: boolean;
  /** True in landscape, where a screen sets its parts side by side. */
  hasTwoPanes: boolean;
  fontScale: number;
}

export function useWindowLayout(): WindowLayout {
  const {width, height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const contentHeight = height - insets.top - insets.bottom;
  return {
    contentWidth:
      Math.min(width - insets.left - insets.right, CONTENT_MAXIMUM_WIDTH) -
      2 * spacing.screen,
    contentHeight,
    isShort: contentHeight < SHORT_HEIGHT_LIMIT,
    hasTwoPanes: width > height && width >= TWO_PANE_MINIMUM_WIDTH,
    fontScale,
  };
}
