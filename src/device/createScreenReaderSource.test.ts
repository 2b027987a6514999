import {AccessibilityInfo} from 'react-native';
import {createScreenReaderSource} from './createScreenReaderSource';

function subscribeWithScreenReaderOn() {
  const remove = jest.fn();
  const addEventListener = AccessibilityInfo.addEventListener as jest.Mock;
  addEventListener.mockReset().mockReturnValue({remove});
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  const listener = jest.fn();
  const unsubscribe = createScreenReaderSource().subscribe(listener);
  const [, emitChange] = addEventListener.mock.calls[0];
  return {listener, unsubscribe, emitChange, remove};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reports the initial state and then each change', async () => {
  const {listener, emitChange} = subscribeWithScreenReaderOn();
  await jest.runAllTimersAsync();
  emitChange(false);
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('drops an initial state that arrives after a change', async () => {
  const {listener, emitChange} = subscribeWithScreenReaderOn();
  emitChange(false);
  await jest.runAllTimersAsync();
  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports nothing after unsubscribing', async () => {
  const {listener, unsubscribe, remove} = subscribeWithScreenReaderOn();
  unsubscribe();
  await jest.runAllTimersAsync();
  expect(remove).toHaveBeenCalled();
  expect(listener).not.toHaveBeenCalled();
});
