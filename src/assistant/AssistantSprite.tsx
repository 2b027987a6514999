import {memo, useEffect, type ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import type {Grade} from '../domain/grade';
import {getSpritePaths, SPRITE_CELL_COUNT, type Pose} from './spritePaths';
import {useSpriteFrame} from './useSpriteFrame';

const JUMP_DURATION_MS = 190;
const JUMP_HEIGHT_RATIO = 0.14;
const JUMP_COUNT = 2;

interface AssistantSpriteProps {
  grade: Grade;
  size: number;
  pose?: Pose;
  /** Breathes, blinks, jumps and moves its mouth with the narrator. */
  isAnimated?: boolean;
}

/** Returns the size nearest to `size` at which a cell is a whole number of device pixels. */
function snapSizeToPixels(size: number): number {
  const cellPixels = Math.max(
    1,
    Math.round((size * PixelRatio.get()) / SPRITE_CELL_COUNT),
  );
  return (cellPixels * SPRITE_CELL_COUNT) / PixelRatio.get();
}

function UnmemoizedAssistantSprite({
  grade,
  size,
  pose = 'idle',
  isAnimated = false,
}: AssistantSpriteProps): ReactElement {
  const frame = useSpriteFrame(pose, isAnimated);
  const drawnSize = snapSizeToPixels(size);

  const jump = useSharedValue(0);

  useEffect(() => {
    if (isAnimated && pose === 'celebrate') {
      const rise = withTiming(1, {
        duration: JUMP_DURATION_MS,
        easing: Easing.out(Easing.quad),
      });
      const fall = withTiming(0, {
        duration: JUMP_DURATION_MS,
        easing: Easing.in(Easing.quad),
      });
      jump.set(withRepeat(withSequence(rise, fall), JUMP_COUNT));
    }
  }, [isAnimated, jump, pose]);

  const motionStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -jump.get() * JUMP_HEIGHT_RATIO * drawnSize}],
  }));

  return (
    <View aria-hidden style={[styles.box, {width: size, height: size}]}>
      <Animated.View style={motionStyle}>
        <Svg
          width={drawnSize}
          height={drawnSize}
          viewBox={`0 0 ${SPRITE_CELL_COUNT} ${SPRITE_CELL_COUNT}`}>
          {getSpritePaths(grade, frame).map(({color, data}, index) => (
            <Path key={index} fill={color} d={data} />
          ))}
        </Svg>
      </Animated.View>
    </View>
  );
}

export const AssistantSprite = memo(UnmemoizedAssistantSprite);

const styles = StyleSheet.create({
  box: {alignItems: 'center', justifyContent: 'flex-end'},
});
