import {memo, useEffect, type ReactElement} from 'react';
import {Pressable, StyleSheet, type ViewStyle} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import type {Item} from '../../domain/content/exercise';
import {exerciseStrings, formatControlLabel} from '../../strings/exercises';
import {getBaseSurface, hues} from '../../theme/colors';
import {radii} from '../../theme/layout';
import {durationsMs} from '../../theme/motion';
import {getRectStyle, type Rect} from '../layout/geometry';
import {TILE_PADDING, type ItemLayout} from '../layout/itemLayout';
import {getItemName, ItemContent} from '../shared/ItemContent';
import {StatusFrame} from '../shared/StatusFrame';
import {getStatusSurface} from '../shared/tileStatus';

interface MemoryCardProps {
  item: Item;
  position: number;
  rect: Rect;
  itemLayout: ItemLayout;
  isOpen: boolean;
  isMatched: boolean;
  onPress: (position: number) => void;
}

/** `visibility` is 1 for a side that faces the child and 0 for one that faces away. */
function getSideStyle(
  visibility: number,
  direction: 1 | -1,
  isMotionReduced: boolean,
): ViewStyle {
  'worklet';
  if (isMotionReduced) {
    return {opacity: visibility};
  }
  return {
    opacity: visibility < 0.5 ? 0 : 1,
    transform: [
      {perspective: 700},
      {rotateY: `${direction * 180 * (1 - visibility)}deg`},
    ],
  };
}

function UnmemoizedMemoryCard({
  item,
  position,
  rect,
  itemLayout,
  isOpen,
  isMatched,
  onPress,
}: MemoryCardProps): ReactElement {
  const isFaceUp = isOpen || isMatched;
  const isMotionReduced = useReducedMotion();
  const turn = useSharedValue(0);
  useEffect(() => {
    turn.set(
      withTiming(isFaceUp ? 1 : 0, {
        duration: durationsMs.flip,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [turn, isFaceUp]);
  const frontStyle = useAnimatedStyle(() =>
    getSideStyle(turn.get(), -1, isMotionReduced),
  );
  const backStyle = useAnimatedStyle(() =>
    getSideStyle(1 - turn.get(), 1, isMotionReduced),
  );

  return (
    <StatusFrame
      status={isMatched ? 'correct' : 'plain'}
      radius={radii.small}
      style={getRectStyle(rect)}>
      <Pressable
        role="button"
        aria-label={formatControlLabel(
          exerciseStrings.formatCard(position + 1),
          isFaceUp ? getItemName(item) : undefined,
          isMatched ? exerciseStrings.matched : undefined,
        )}
        aria-expanded={isFaceUp}
        disabled={isMatched}
        onPress={() => onPress(position)}
        style={({pressed}) => [styles.fill, pressed && styles.pressed]}>
        <Animated.View style={[StyleSheet.absoluteFill, frontStyle]}>
          <Card
            surface={getStatusSurface(isMatched ? 'correct' : 'selected')}
            style={[styles.fill, styles.side]}>
            <ItemContent item={item} layout={itemLayout} />
          </Card>
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>
          <Card
            surface={getBaseSurface('violet')}
            style={[styles.fill, styles.side, styles.back]}>
            <Icon
              name="cube-outline"
              size={Math.min(rect.width, rect.height) * 0.48}
              color={hues.violet.tint}
            />
          </Card>
        </Animated.View>
      </Pressable>
    </StatusFrame>
  );
}

export const MemoryCard = memo(UnmemoizedMemoryCard);

const styles = StyleSheet.create({
  fill: {flex: 1},
  pressed: {transform: [{scale: 0.96}]},
  side: {
    justifyContent: 'center',
    paddingHorizontal: TILE_PADDING,
    borderRadius: radii.small,
  },
  back: {alignItems: 'center'},
});
