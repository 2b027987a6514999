import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {joinClitics} from '../../src/strings/common';
import {colors} from '../../src/theme/colors';
import {answerExercise} from '../support/answerExercise';
import {
  getFixtureAssistant,
  getFixtureCommonLines,
} from '../support/fixturePack';
import {playLesson, queryStat} from '../support/playLesson';
import {
  advanceTime,
  pressButton,
  renderApp,
  setAppState,
  startLesson,
} from '../support/renderApp';
import {
  finishSpeech,
  matchPhrase,
  renderReturningChild,
  startLessonAndListen,
  takePlayedIds,
} from '../support/speech';

const {namedLines} = getFixtureCommonLines();
const IDLE_TIMEOUT_MS = 12000;

describe('interruptions', () => {
  test('the background stops the speech and releases its player', async () => {
    const {audio} = await renderReturningChild();
    expect(audio.getActiveVoiceCount()).toBe(1);

    await setAppState('background');

    expect(audio.getUnreleasedPlayerCount()).toBe(0);
    expect(await finishSpeech(audio)).toHaveLength(1);
  });

  test('the background while a clip loads plays neither the clip nor the engine', async () => {
    const {audio} = await renderReturningChild(
      {},
      {audioBehavior: {loadDelayMs: 300}},
    );

    await setAppState('background');

    expect(await finishSpeech(audio)).toEqual([]);
    expect(audio.spokenSegments).toEqual([]);
  });

  test('a return to the foreground reads the prompt again', async () => {
    const {audio} = await renderReturningChild();
    const [exercise] = await startLessonAndListen(audio, 'g1-ten-exercises');
    await setAppState('background');

    await setAppState('active');

    expect((await finishSpeech(audio))[0]).toBe(exercise.promptAudioId);
  });

  test('a return to the foreground under a hint reads the prompt and the hint', async () => {
    const {audio} = await renderReturningChild();
    const [exercise] = await startLesson('g1-ten-exercises');
    await answerExercise(exercise, false);
    await setAppState('background');
    takePlayedIds(audio);

    await setAppState('active');

    expect(await finishSpeech(audio)).toEqual([
      exercise.promptAudioId,
      exercise.hintAudioId,
      namedLines.retryInstruction.audioId,
    ]);
  });

  test('a return to the foreground under the exit dialog reads the dialog', async () => {
    const {audio} = await renderReturningChild();
    await startLesson('g1-ten-exercises');
    await pressButton('Ieși din lecție');
    await setAppState('background');
    takePlayedIds(audio);

    await setAppState('active');

    expect(takePlayedIds(audio)).toEqual([namedLines.exitQuestion.audioId]);
  });

  test('a return to Home on the next day greets again', async () => {
    const {audio} = await renderReturningChild();
    await setAppState('background');
    takePlayedIds(audio);
    jest.setSystemTime(new Date(2027, 0, 12, 19));

    await setAppState('active');

    expect(takePlayedIds(audio)).toEqual([matchPhrase(1, 'greetingEvening')]);
  });

  test('a screen reader that starts cuts the speech off', async () => {
    const {audio, setScreenReaderEnabled} = await renderReturningChild();

    setScreenReaderEnabled(true);

    expect(audio.getActiveVoiceCount()).toBe(0);
  });

  test('leaving a lesson stops its speech', async () => {
    const {audio} = await renderReturningChild();
    await startLesson('g1-ten-exercises');
    await pressButton('Ieși din lecție');
    takePlayedIds(audio);

    await pressButton('Ies');

    expect(audio.getActiveVoiceCount()).toBe(0);
    expect(await finishSpeech(audio)).toEqual([]);
  });

  test('the muted prompt appears at volume 0 and leaves when the volume rises', async () => {
    const {audio} = await renderReturningChild(
      {},
      {audioBehavior: {volume: 0}},
    );
    await finishSpeech(audio);
    expect(screen.getByText('Dă sunetul mai tare')).toBeOnTheScreen();

    audio.setBehavior({volume: 0.5});
    await advanceTime(1000);

    expect(screen.queryByText('Dă sunetul mai tare')).toBeNull();
  });
});

describe('fallbacks', () => {
  test('the engine speaks a line whose clip is missing, with its words highlighted', async () => {
    const {audio} = await renderApp({
      profiles: [{name: 'Ana'}],
      audioBehavior: {shouldFailClip: true},
    });

    await advanceTime(150);

    expect(audio.spokenSegments[0].segment.language).toBe('ro');
    expect(screen.getByTestId('highlighted-word')).toHaveTextContent(
      getFixtureAssistant(1).phrases.introduction[0].text.split(' ')[1],
    );
  });

  test('without a clip or an engine the whole line is highlighted', async () => {
    await renderApp({
      profiles: [{name: 'Ana'}],
      audioBehavior: {shouldFailClip: true, shouldFailEngine: true},
    });

    expect(
      screen.getByText(getFixtureAssistant(1).phrases.introduction[0].text),
    ).toHaveStyle({backgroundColor: colors.translucentHighlight});
  });

  test('without a clip or an engine a lesson can be finished with no error', async () => {
    const logError = jest.spyOn(console, 'error');
    await renderApp({
      profiles: [{name: 'Ilinca', grade: 0}],
      audioBehavior: {shouldFailClip: true, shouldFailEngine: true},
    });

    await playLesson('g0-all-types');

    expect(queryStat('3 stele')).toBeOnTheScreen();
    expect(logError).not.toHaveBeenCalled();
  });
});

describe('settings', () => {
  test.each([0.8, 1, 1.2])(
    'lines play at the stored rate %s',
    async narratorRate => {
      const {audio} = await renderReturningChild(
        {},
        {settings: {narratorRate}},
      );

      expect(audio.playedClips.map(({rate}) => rate)).toEqual([narratorRate]);
    },
  );

  test('with the narrator off nothing speaks by itself', async () => {
    const {audio} = await renderReturningChild({narratorOn: false});

    await playLesson('g1-fourth', [0]);

    expect(await finishSpeech(audio)).toEqual([]);
  });

  test('with the narrator off the replay button still speaks', async () => {
    const {audio} = await renderReturningChild({narratorOn: false});
    const [exercise] = await startLesson('g1-ten-exercises');

    await pressButton('Ascultă din nou');

    expect(takePlayedIds(audio)).toEqual([exercise.promptAudioId]);
  });

  test('with the narrator off a demonstration is shown as text for a while', async () => {
    await renderApp({profiles: [{name: 'Ana', narratorOn: false}]});
    const [{text}] = getFixtureAssistant(1).phrases.demonstrateChoice;

    await startLesson('g1-ten-exercises');
    expect(screen.getByText(joinClitics(text))).toBeOnTheScreen();

    await advanceTime(IDLE_TIMEOUT_MS);
    expect(screen.queryByText(joinClitics(text))).toBeNull();
  });

  test('with a screen reader on a lesson of all eight types is finished without a clip', async () => {
    const {audio} = await renderReturningChild(
      {grade: 0},
      {isScreenReaderEnabled: true},
    );

    await playLesson('g0-all-types');

    expect(queryStat('3 stele')).toBeOnTheScreen();
    expect(audio.playedClips).toEqual([]);
  });

  test('with a screen reader on, the hint is announced through it and not played', async () => {
    const {audio} = await renderReturningChild(
      {},
      {isScreenReaderEnabled: true},
    );
    const [exercise] = await startLesson('g1-ten-exercises');
    takePlayedIds(audio);

    await answerExercise(exercise, false);

    expect(await finishSpeech(audio)).toEqual([]);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(exercise.hintText),
    );
  });

  test('verdicts and the result have sound effects', async () => {
    const {audio} = await renderReturningChild();

    await playLesson('g1-fourth', [0.5]);

    expect(audio.playedEffects).toEqual(
      expect.arrayContaining(['tap', 'retry', 'correct', 'finish', 'star']),
    );
  });

  test('with sound effects off none is played', async () => {
    const {audio} = await renderReturningChild({}, {settings: {sfxOn: false}});

    await playLesson('g1-fourth', [0.5]);

    expect(audio.playedEffects).toEqual([]);
  });
});
