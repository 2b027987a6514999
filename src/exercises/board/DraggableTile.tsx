import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import type {Point} from '../../domain/content/glyph';
import {radii} from '../../theme/layout';
import {durationsMs, springs} from '../../theme/motion';
import {getCenter, type Rect} from '../layout/geometry';
import {useSinglePointerGesture} from '../shared/useSinglePointerGesture';

/** Less than the distance at which either platform's scroll view starts to scroll. */
const ACTIVATION_DISTANCE = 6;

/** The one drag in progress on a board. */
export interface Drag {
  itemIndex: number;
  center: Point;
}

interface DraggableTileProps {
  itemIndex: number;
  /** Where the tile rests. */
  rect: Rect;
  drag: SharedValue<Drag | null>;
  isDragged: boolean;
  isEnabled: boolean;
  onDragStart: () => void;
  /** Receives the tile's centre, or null when the system cancelled the drag. */
  onDragEnd: (center: Point | null) => void;
  children: ReactNode;
}

export function DraggableTile({
  itemIndex,
  rect,
  drag,
  isDragged,
  isEnabled,
  onDragStart,
  onDragEnd,
  children,
}: DraggableTileProps): ReactElement {
  const {width, height} = rect;
  const {x: restX, y: restY} = getCenter(rect);
  const centerX = useSharedValue(restX);
  const centerY = useSharedValue(restY);
  const lift = useSharedValue(0);
  const isSecondFinger = useSharedValue(false);
  /** The finger's window position and the tile's centre when the finger landed. */
  const origin = useSharedValue({
    pointerX: 0,
    pointerY: 0,
    centerX: 0,
    centerY: 0,
  });

  // A very short drag starts and ends within one render, so `isDragged` alone would miss it.
  const [dropCount, setDropCount] = useState(0);

  useEffect(() => {
    lift.set(withTiming(isDragged ? 1 : 0, {duration: durationsMs.fade}));
    if (!isDragged) {
      centerX.set(withSpring(restX, springs.settle));
      centerY.set(withSpring(restY, springs.settle));
    }
  }, [isDragged, dropCount, restX, restY, centerX, centerY, lift]);

  const endDrag = (center: Point | null): void => {
    setDropCount(count => count + 1);
    onDragEnd(center);
  };

  const gesture = useSinglePointerGesture({
    isEnabled,
    activationDistance: ACTIVATION_DISTANCE,
    onPointerDown: ({absoluteX, absoluteY}) => {
      'worklet';
      isSecondFinger.set(drag.get() !== null);
      origin.set({
        pointerX: absoluteX,
        pointerY: absoluteY,
        centerX: centerX.get(),
        centerY: centerY.get(),
      });
    },
    onPointerMove: ({absoluteX, absoluteY}) => {
      'worklet';
      const offsetX = absoluteX - origin.get().pointerX;
      const offsetY = absoluteY - origin.get().pointerY;
      const isStarting =
        !isSecondFinger.get() &&
        drag.get() === null &&
        Math.hypot(offsetX, offsetY) >= ACTIVATION_DISTANCE;
      if (isStarting) {
        scheduleOnRN(onDragStart);
      }
      if (isStarting || drag.get()?.itemIndex === itemIndex) {
        const center = {
          x: origin.get().centerX + offsetX,
          y: origin.get().centerY + offsetY,
        };
        centerX.set(center.x);
        centerY.set(center.y);
        drag.set({itemIndex, center});
      }
    },
    onPointerEnd: isCancelled => {
      'worklet';
      const currentDrag = drag.get();
      if (currentDrag?.itemIndex === itemIndex) {
        drag.set(null);
        scheduleOnRN(endDrag, isCancelled ? null : currentDrag.center);
      }
    },
  });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: centerX.get()},
      {translateY: centerY.get()},
      {scale: 1 + 0.04 * lift.get()},
      {rotate: `${-2.5 * lift.get()}deg`},
    ],
  }));
  const shadowStyle = useAnimatedStyle(() => ({opacity: lift.get()}));

  return (
    <Animated.View
      style={[
        styles.tile,
        {left: -width / 2, top: -height / 2, width, height},
        isDragged && styles.dragged,
        positionStyle,
      ]}>
      <Animated.View style={[styles.shadow, shadowStyle]} />
      <GestureDetector gesture={gesture}>{children}</GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {position: 'absolute', zIndex: 1},
  dragged: {zIndex: 2},
  shadow: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    boxShadow: '0 10px 18px rgba(43, 33, 64, 0.28)',
    pointerEvents: 'none',
  },
});
