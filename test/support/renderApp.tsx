import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakeAudio} from '../../dev/fakes/createFakeAudio';
import {createMemoryStorage} from '../../dev/fakes/createMemoryStorage';
import {createStorageEntries} from '../../dev/fakes/createStorageEntries';
import {App} from '../../src/App';
import {PRESS_THROTTLE_MS} from '../../src/components/pressThrottle';
import {getFixtureLesson, readFixtureText} from './fixturePack';
import {createSeededRandom} from './seededRandom';

/** Monday 11 January 2027, 10:00 local time. */
const START_TIME = new Date(2027, 0, 11, 10);

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the app on the fixture pack with fake timers, which also drive its clock.
 * Without `profiles` or `storage` it is a fresh install; pass an earlier `storage` to restart.
 */
export async function renderApp({
  profiles = undefined,
  settings = undefined,
  storage = createMemoryStorage(
    profiles && createStorageEntries(profiles, settings),
  ),
  currentTime = START_TIME,
  audioBehavior = {},
  isScreenReaderEnabled = false,
  readPackFile = async filePath => readFixtureText(filePath),
} = {}) {
  jest.useFakeTimers({now: currentTime});
  jest.mocked(AppState.addEventListener).mockClear();
  const audio = createFakeAudio(audioBehavior);
  let screenReaderListener;
  const services = {
    ...audio.services,
    storage,
    contentSource: {readPackFile, getImageSource: imageId => ({uri: imageId})},
    screenReaderSource: {
      subscribe(listener) {
        screenReaderListener = listener;
        listener(isScreenReaderEnabled);
        return () => {};
      },
    },
    clock: {getCurrentTime: () => new Date()},
    randomSource: {getRandomNumber: createSeededRandom(20270111)},
  };
  const {unmount} = render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(0);
  return {
    audio,
    storage,
    unmount,
    setScreenReaderEnabled: isEnabled =>
      act(() => screenReaderListener(isEnabled)),
  };
}

/** Presses a button, then waits until the next press would be accepted. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
  await advanceTime(0);
  await advanceTime(PRESS_THROTTLE_MS);
}

export async function setAppState(state) {
  await act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener)
      .mock.calls) {
      if (eventName === 'change') {
        listener(state);
      }
    }
  });
}

/** Goes from Home to the first exercise of a fixture lesson, and returns the lesson's exercises. */
export async function startLesson(lessonId) {
  const {subject, lesson, exercises} = getFixtureLesson(lessonId);
  await pressButton(new RegExp(`^${subject.title}, `));
  await pressButton(new RegExp(`^${lesson.title}, `));
  while (screen.queryByRole('button', {name: 'Mai departe'})) {
    await pressButton('Mai departe');
  }
  await pressButton('Începe');
  return exercises;
}
