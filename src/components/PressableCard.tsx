import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {PLAIN_SURFACE, type SurfaceColors} from '../theme/colors';
import {EDGE_DEPTH, OUTLINE_WIDTH, radii} from '../theme/layout';
import {durationsMs} from '../theme/motion';
import {usePressHandler} from './usePressHandler';

interface PressableCardProps
  extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress: () => void;
  surface?: SurfaceColors;
  radius?: number;
  /** Set it on a control that navigates, so that a burst of taps counts once. */
  isThrottled?: boolean;
  /** Sizes and positions the card. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the children. */
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A card whose face sinks onto its bottom edge while pressed. */
export function PressableCard({
  onPress,
  surface = PLAIN_SURFACE,
  radius = radii.card,
  isThrottled = false,
  contentStyle,
  children,
  ...pressableProps
}: PressableCardProps): ReactElement {
  const handlePress = usePressHandler(onPress, isThrottled);
  const depth = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    transform: [{translateY: depth.get()}],
  }));
  const faceStyle = {
    backgroundColor: surface.face,
    borderColor: surface.outline,
    borderRadius: radius,
  };

  function animateDepth(target: number): void {
    depth.set(withTiming(target, {duration: durationsMs.press}));
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => animateDepth(EDGE_DEPTH)}
      onPressOut={() => animateDepth(0)}>
      <View
        style={[
          styles.edge,
          {backgroundColor: surface.edge, borderRadius: radius},
        ]}
      />
      <Animated.View
        style={[styles.face, faceStyle, contentStyle, pressedStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  edge: {position: 'absolute', top: EDGE_DEPTH, right: 0, bottom: 0, left: 0},
  face: {flexGrow: 1, marginBottom: EDGE_DEPTH, borderWidth: OUTLINE_WIDTH},
});
