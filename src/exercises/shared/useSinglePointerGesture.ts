import {
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';

type Pointer = GestureTouchEvent['changedTouches'][number];

/** Every callback is a worklet. */
interface SinglePointerOptions {
  isEnabled: boolean;
  /** The travel after which the gesture takes the touch from presses and from the scroll view. */
  activationDistance: number;
  onPointerDown: (pointer: Pointer) => void;
  onPointerMove: (pointer: Pointer) => void;
  /** Called once per `onPointerDown`. */
  onPointerEnd: (isCancelled: boolean) => void;
}

/**
 * A pan that follows the first finger only. A pan's own coordinates would move to the
 * midpoint of all fingers, so this reads the touch events instead.
 */
export function useSinglePointerGesture({
  isEnabled,
  activationDistance,
  onPointerDown,
  onPointerMove,
  onPointerEnd,
}: SinglePointerOptions): PanGesture {
  const pointerId = useSharedValue<number | null>(null);

  const findPointer = (event: GestureTouchEvent): Pointer | undefined => {
    'worklet';
    return event.changedTouches.find(touch => touch.id === pointerId.get());
  };

  const releasePointer = (isCancelled: boolean): void => {
    'worklet';
    if (pointerId.get() !== null) {
      pointerId.set(null);
      onPointerEnd(isCancelled);
    }
  };

  return usePanGesture({
    enabled: isEnabled,
    minDistance: activationDistance,
    onTouchesDown: event => {
      'worklet';
      if (pointerId.get() === null) {
        pointerId.set(event.changedTouches[0].id);
        onPointerDown(event.changedTouches[0]);
      }
    },
    onTouchesMove: event => {
      'worklet';
      const pointer = findPointer(event);
      if (pointer !== undefined) {
        onPointerMove(pointer);
      }
    },
    onTouchesUp: event => {
      'worklet';
      if (findPointer(event) !== undefined) {
        releasePointer(false);
      }
    },
    onFinalize: event => {
      'worklet';
      releasePointer(event.canceled);
    },
  });
}
