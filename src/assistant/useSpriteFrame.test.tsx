import {act, renderHook} from '@testing-library/react-native';
import {createSpeechStore, SpeechStoreContext} from '../services/speechState';
import {getPoseFrame, getSpritePaths} from './spritePaths';
import {useSpriteFrame} from './useSpriteFrame';

beforeEach(() => jest.useFakeTimers());

/** Returns the idle frame at every 50 ms step of `durationMs`. */
function sampleFrames(speechState, durationMs) {
  const speechStore = createSpeechStore();
  speechStore.setState(speechState);
  const {result} = renderHook(() => useSpriteFrame('idle', true), {
    wrapper: ({children}) => (
      <SpeechStoreContext value={speechStore}>{children}</SpeechStoreContext>
    ),
  });
  return Array.from({length: durationMs / 50}, () => {
    act(() => jest.advanceTimersByTime(50));
    return result.current;
  });
}

test('the mouth moves while a word is spoken', () => {
  const mouths = sampleFrames({audioId: 'line', wordIndex: 0}, 1000).map(
    frame => frame.mouth,
  );
  expect(new Set(mouths)).toEqual(new Set(['half', 'open', 'round']));
});

test('the mouth rests in a pause between words', () => {
  const mouths = sampleFrames({audioId: 'line', wordIndex: null}, 1000).map(
    frame => frame.mouth,
  );
  expect(new Set(mouths)).toEqual(new Set(['smile']));
});

test('the eyes blink at irregular intervals', () => {
  const frames = sampleFrames({}, 14000);
  const blinkIndexes = frames.flatMap((frame, index) =>
    frame.eyes === 'closed' && frames[index - 1].eyes === 'open' ? [index] : [],
  );
  const intervals = blinkIndexes
    .slice(1)
    .map((blinkIndex, index) => blinkIndex - blinkIndexes[index]);
  expect(new Set(intervals).size).toBeGreaterThan(2);
});

test('a frame has one path per colour', () => {
  const pathColors = getSpritePaths(0, getPoseFrame('greet')).map(
    path => path.color,
  );
  expect(pathColors).toEqual([...new Set(pathColors)]);
  expect(pathColors).toHaveLength(11);
});

test('the body breathes in and out', () => {
  const breaths = sampleFrames({}, 3000).map(frame => frame.isExhaling);
  expect(new Set(breaths)).toEqual(new Set([false, true]));
});
