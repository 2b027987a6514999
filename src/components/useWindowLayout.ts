import {useWindowDimensions} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  COLUMN_MAXIMUM_WIDTH,
  CONTENT_MAXIMUM_WIDTH,
  spacing,
} from '../theme/layout';

const SHORT_HEIGHT_LIMIT = 700;
const LARGE_FONT_SCALE = 1.4;
const TWO_PANE_MINIMUM_WIDTH = 560;

interface WindowLayout {
  /** The width between the screen margins. */
  contentWidth: number;
  /** The height inside the safe area. */
  contentHeight: number;
  isShort: boolean;
  isTablet: boolean;
  /** True in landscape, where a screen sets its parts side by side. */
  hasTwoPanes: boolean;
  fontScale: number;
  /** True at a font scale where text needs the full width. */
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const {fontScale} = useWindowDimensions();
  const {width, height} = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const contentHeight = height - insets.top - insets.bottom;
  const contentWidth =
    Math.min(width - insets.left - insets.right, CONTENT_MAXIMUM_WIDTH) -
    2 * spacing.screen;
  const isShort = contentHeight < SHORT_HEIGHT_LIMIT;
  return {
    contentWidth,
    contentHeight,
    isShort,
    isTablet: contentWidth > COLUMN_MAXIMUM_WIDTH && !isShort,
    hasTwoPanes: width > height && width >= TWO_PANE_MINIMUM_WIDTH,
    fontScale,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
