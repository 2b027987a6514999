import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import type {Hue} from '../domain/hue';
import {colors, hues} from '../theme/colors';
import {radii} from '../theme/layout';
import {durationsMs} from '../theme/motion';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  hue: Hue;
  /** Without a label the bar is decorative. */
  label?: string;
  height?: number;
  trackColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  hue,
  label,
  height = 10,
  trackColor = colors.border,
  style,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, {duration: durationsMs.fade}),
  }));
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {height, backgroundColor: trackColor}, style]}>
      <Animated.View
        style={[styles.fill, {backgroundColor: hues[hue].base}, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radii.pill, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: radii.pill},
});
