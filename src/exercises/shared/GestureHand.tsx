import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Picture} from '../../components/Picture';
import type {Point} from '../../domain/content/glyph';
import {hues} from '../../theme/colors';
import {radii} from '../../theme/layout';
import {getCenter, type Rect} from '../layout/geometry';
import {createHandKeyframes} from './handKeyframes';

const HAND_SIZE = 64;
/** The position of the fingertip in the picture. */
const FINGERTIP = {x: 0.39 * HAND_SIZE, y: 0.08 * HAND_SIZE};
const RING_SIZE = 40;
/** The keyframe at which the finger first touches the screen. */
const FIRST_PRESS_INDEX = 3;

interface GestureHandProps {
  /** In the coordinates of the parent view. A stroke of one point is a tap. */
  strokes: Point[][];
  /** True when the child asked for the demonstration: it then plays once, even with reduced motion. */
  isRequested?: boolean;
}

export function createTap(rect: Rect): Point[] {
  return [getCenter(rect)];
}

/** A hand that repeats a gesture. With reduced motion it rests where the gesture starts. */
export function GestureHand({
  strokes,
  isRequested = false,
}: GestureHandProps): ReactElement {
  const {timesMs, xs, ys, pressures, opacities} = createHandKeyframes(strokes);
  const durationMs = timesMs[timesMs.length - 1];
  const isStill = useReducedMotion() && !isRequested;
  const startMs = isStill ? timesMs[FIRST_PRESS_INDEX] : 0;
  const timeMs = useSharedValue(startMs);

  useEffect(() => {
    timeMs.set(startMs);
    if (!isStill) {
      const run = withTiming(durationMs, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      });
      timeMs.set(isRequested ? run : withRepeat(run, -1));
    }
  }, [timeMs, startMs, durationMs, isStill, isRequested]);

  const positionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(timeMs.get(), timesMs, opacities),
    transform: [
      {translateX: interpolate(timeMs.get(), timesMs, xs)},
      {translateY: interpolate(timeMs.get(), timesMs, ys)},
    ],
  }));
  const ringStyle = useAnimatedStyle(() => {
    const pressure = interpolate(timeMs.get(), timesMs, pressures);
    return {opacity: pressure, transform: [{scale: 0.5 + pressure / 2}]};
  });
  const handStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: 10 * (1 - interpolate(timeMs.get(), timesMs, pressures))},
    ],
  }));

  return (
    <Animated.View
      testID="gesture-hand"
      aria-hidden
      style={[styles.anchor, positionStyle]}>
      <Animated.View style={[styles.ring, ringStyle]} />
      <Animated.View style={handStyle}>
        <Picture imageId="backhand_index_pointing_up" size={HAND_SIZE} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: -FINGERTIP.y,
    left: -FINGERTIP.x,
    zIndex: 3,
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    top: FINGERTIP.y - RING_SIZE / 2,
    left: FINGERTIP.x - RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: hues.blue.base,
    backgroundColor: `${hues.blue.base}55`,
  },
});
