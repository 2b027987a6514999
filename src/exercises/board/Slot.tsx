import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {exerciseStrings, formatControlLabel} from '../../strings/exercises';
import {colors, hues} from '../../theme/colors';
import {OUTLINE_WIDTH, radii} from '../../theme/layout';
import {getRectStyle, type Rect} from '../layout/geometry';

interface SlotProps {
  slotIndex: number;
  name: string;
  rect: Rect;
  hoveredSlotIndex: DerivedValue<number | null>;
  isEmpty: boolean;
  /** True while a selected tile waits for its destination. */
  isOffered: boolean;
  onPress: () => void;
}

export function Slot({
  slotIndex,
  name,
  rect,
  hoveredSlotIndex,
  isEmpty,
  isOffered,
  onPress,
}: SlotProps): ReactElement {
  const hoverStyle = useAnimatedStyle(() => ({
    opacity: hoveredSlotIndex.get() === slotIndex ? 1 : 0,
  }));
  return (
    <Pressable
      role="button"
      aria-label={formatControlLabel(name, exerciseStrings.empty)}
      aria-hidden={!isEmpty}
      // On iOS, aria-hidden covers only a view's children.
      accessible={isEmpty}
      disabled={!isEmpty || !isOffered}
      onPress={onPress}
      style={[styles.slot, isOffered && styles.offered, getRectStyle(rect)]}>
      <Animated.View style={[styles.hover, hoverStyle]} />
    </Pressable>
  );
}

/** The hover outline is larger than the slot, so it also shows around a tile that lies there. */
const HOVER_OUTSET = -3 * OUTLINE_WIDTH;

const styles = StyleSheet.create({
  slot: {
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.mutedIcon,
    backgroundColor: colors.mutedSurface,
  },
  offered: {borderColor: hues.blue.base, backgroundColor: hues.blue.tint},
  hover: {
    position: 'absolute',
    inset: HOVER_OUTSET,
    borderRadius: radii.card + 2 * OUTLINE_WIDTH,
    borderWidth: 3,
    borderColor: hues.blue.base,
    backgroundColor: hues.blue.tint,
    pointerEvents: 'none',
  },
});
