import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import {colors} from '../../src/theme/colors';

/** The smallest screen on which every exercise must fit without scrolling. */
const FRAME = {x: 0, y: 0, width: 360, height: 640};
const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** Lays its children out as if the window were a small phone. */
export function PhoneFrame({
  id,
  children,
}: {
  id: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View id={id} testID="phone-frame" style={styles.frame}>
      <SafeAreaFrameContext value={FRAME}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: FRAME.width,
    height: FRAME.height,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
});
