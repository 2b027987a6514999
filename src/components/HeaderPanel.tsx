import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors} from '../theme/colors';
import {CONTENT_MAXIMUM_WIDTH, radii, spacing} from '../theme/layout';

interface HeaderPanelProps {
  backgroundColor: string;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The rounded, patterned panel at the top of a screen. */
export function HeaderPanel({
  backgroundColor,
  contentStyle,
  children,
}: HeaderPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.panel, {backgroundColor}, safeAreaStyle]}>
      <View style={[styles.square, styles.smallSquare]} />
      <View style={[styles.square, styles.largeSquare]} />
      <View style={[styles.square, styles.bottomSquare]} />
      <View style={[styles.content, contentStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: 'hidden',
  },
  content: {
    width: '100%',
    maxWidth: CONTENT_MAXIMUM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.lg,
  },
  square: {
    position: 'absolute',
    borderRadius: 8,
    backgroundColor: colors.headerPattern,
  },
  smallSquare: {top: 10, right: 68, width: 30, height: 30},
  largeSquare: {top: 24, right: -10, width: 70, height: 70},
  bottomSquare: {bottom: -14, left: '31%', width: 44, height: 44},
});
