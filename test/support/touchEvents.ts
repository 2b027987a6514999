import {act, fireEvent} from '@testing-library/react-native';

/** The values of gesture-handler's TouchEventType, which the package does not export. */
const TOUCH_EVENT_TYPES = {down: 1, move: 2, up: 3};

function findGestureDetector(element) {
  return element.props.handlerTags === undefined
    ? findGestureDetector(element.parent)
    : element;
}

/**
 * Sends one finger's touch event to the gesture around `element`, as its native detector
 * does. gesture-handler's `fireGestureHandler` cannot send touch events.
 */
export async function fireTouch(element, type, {x, y}, pointerId = 0) {
  const detector = findGestureDetector(element);
  const touches = [{id: pointerId, x, y, absoluteX: x, absoluteY: y}];
  await act(async () => {
    fireEvent(detector, 'gestureHandlerTouchEvent', {
      nativeEvent: {
        handlerTag: detector.props.handlerTags[0],
        eventType: TOUCH_EVENT_TYPES[type],
        changedTouches: touches,
        allTouches: touches,
      },
    });
    await jest.advanceTimersByTimeAsync(0);
  });
}

export async function fireStroke(element, points) {
  await fireTouch(element, 'down', points[0]);
  for (const point of points.slice(1)) {
    await fireTouch(element, 'move', point);
  }
  await fireTouch(element, 'up', points[points.length - 1]);
}
