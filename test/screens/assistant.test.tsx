import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {EXERCISE_TYPES} from '../../src/domain/content/exercise';
import {joinClitics} from '../../src/strings/common';
import {colors} from '../../src/theme/colors';
import {answerExercise, getLabel} from '../support/answerExercise';
import {
  getFixtureAssistant,
  getFixtureCommonLines,
  getFixtureLesson,
} from '../support/fixturePack';
import {playExercise, playLesson, queryStat} from '../support/playLesson';
import {
  advanceTime,
  pressButton,
  renderApp,
  setAppState,
  startLesson,
} from '../support/renderApp';
import {
  finishSpeech,
  getPhraseIds,
  matchPhrase,
  takePlayedIds,
} from '../support/speech';

const {namedLines, numberLines, streakLines} = getFixtureCommonLines();
const IDLE_TIMEOUT_MS = 12000;

/** Renders a child who has met the assistant and all exercise types. */
function renderReturningChild(profile = {}, options = {}) {
  const assistantHistory = {
    introducedGrades: [0, 1, 2, 3, 4],
    demonstratedTypes: EXERCISE_TYPES,
    lastVisitDate: '2027-01-10',
  };
  return renderApp({
    profiles: [{name: 'Ana', assistantHistory, ...profile}],
    ...options,
  });
}

/** Opens a lesson and waits until its first prompt has been read. */
async function startLessonAndListen(audio, lessonId) {
  const exercises = await startLesson(lessonId);
  await finishSpeech(audio);
  return exercises;
}

function getDisplayedOptionIds({payload}) {
  return screen
    .getAllByRole('radio')
    .map(
      radio =>
        payload.options.find(option => getLabel(radio) === option.description)
          .audioId,
    );
}

test('a preparatory child hears everything needed to finish a lesson of all eight types', async () => {
  const {audio} = await renderApp({
    profiles: [{name: 'Ilinca', grade: 0}],
    audioBehavior: {clipDurationMs: 400},
  });
  const {lesson, exercises} = getFixtureLesson('g0-all-types');
  expect(await finishSpeech(audio)).toEqual([
    matchPhrase(0, 'introduction'),
    namedLines.homeInstruction.audioId,
  ]);

  await pressButton(/^Începe: /);
  expect(await finishSpeech(audio)).toEqual([
    lesson.titleAudioId,
    lesson.introAudioId,
    namedLines.startInstruction.audioId,
  ]);
  await pressButton('Începe');

  for (const exercise of exercises) {
    const {type, payload} = exercise;
    const items =
      payload.options ??
      payload.items ??
      (type === 'dragMatch' ? payload.pairs.flatMap(Object.values) : []);
    const truthLines =
      type === 'trueFalse'
        ? [namedLines.trueOption, namedLines.falseOption]
        : [];
    const demonstration = `demonstrate${type[0].toUpperCase()}${type.slice(1)}`;
    expect(await finishSpeech(audio)).toEqual(
      expect.arrayContaining([
        matchPhrase(0, demonstration),
        exercise.promptAudioId,
        payload.sentenceAudioId ?? exercise.promptAudioId,
        ...[...items, ...truthLines].map(({audioId}) => audioId),
      ]),
    );
    if (type !== 'memory') {
      await answerExercise(exercise, false);
      expect((await finishSpeech(audio)).slice(-3)).toEqual([
        matchPhrase(0, 'encouragement'),
        exercise.hintAudioId,
        namedLines.retryInstruction.audioId,
      ]);
      await pressButton('Încă o dată');
    }
    await playExercise(exercise);
  }

  expect(await finishSpeech(audio)).toEqual(
    expect.arrayContaining([
      matchPhrase(0, 'resultOneStar'),
      matchPhrase(0, 'practiceOffer'),
      namedLines.nextLessonInstruction.audioId,
      namedLines.homeButtonInstruction.audioId,
    ]),
  );
});

describe('Home and Subject', () => {
  test('the greeting is not repeated on a return to Home', async () => {
    const {audio} = await renderReturningChild();
    expect(await finishSpeech(audio)).toContainEqual(
      matchPhrase(1, 'greetingMorning'),
    );
    await pressButton(/^Matematică, /);
    await finishSpeech(audio);

    await pressButton('Înapoi');

    expect(await finishSpeech(audio)).toEqual([]);
  });

  test('the introduction is not repeated after a restart', async () => {
    const {storage, unmount} = await renderApp({profiles: [{name: 'Ana'}]});
    unmount();

    const {audio} = await renderApp({storage});

    expect(takePlayedIds(audio)).toEqual([matchPhrase(1, 'greetingMorning')]);
  });

  test('a tap on the assistant shows and says a joke', async () => {
    const {audio} = await renderReturningChild();
    await finishSpeech(audio);

    await pressButton('Vorbește cu Țopi');

    const [playedId] = takePlayedIds(audio);
    expect(
      screen.getByText(
        getFixtureAssistant(1).phrases.joke.find(
          ({audioId}) => audioId === playedId,
        ).text,
      ),
    ).toBeOnTheScreen();
  });

  test('of three speaker buttons tapped within 300 ms only the last is heard', async () => {
    const {audio} = await renderReturningChild(
      {},
      {audioBehavior: {loadDelayMs: 150}},
    );
    await finishSpeech(audio);

    for (const title of ['Română', 'Religie', 'Matematică']) {
      fireEvent.press(screen.getByRole('button', {name: `Ascultă: ${title}`}));
      await advanceTime(100);
    }

    expect(await finishSpeech(audio)).toEqual([
      getFixtureLesson('g1-second').subject.titleAudioId,
    ]);
  });

  test('a locked lesson says how to open it', async () => {
    const {audio} = await renderReturningChild();
    await pressButton(/^Matematică, /);
    await finishSpeech(audio);

    await pressButton(
      `${getFixtureLesson('g1-second').lesson.title}, încuiată`,
    );

    expect(await finishSpeech(audio)).toEqual([matchPhrase(1, 'lockedLesson')]);
  });
});

describe('in a lesson', () => {
  test('options are read in the order in which they are displayed', async () => {
    const {audio} = await renderReturningChild({grade: 0});
    const [exercise] = await startLessonAndListen(audio, 'g0-all-types');

    await pressButton('Ascultă din nou');

    expect(await finishSpeech(audio)).toEqual([
      exercise.promptAudioId,
      ...getDisplayedOptionIds(exercise),
    ]);
  });

  test('a tap on an option reads it', async () => {
    const {audio} = await renderReturningChild();
    const [exercise] = await startLessonAndListen(audio, 'g1-ten-exercises');

    fireEvent.press(screen.getAllByRole('radio')[1]);

    expect(await finishSpeech(audio)).toEqual([
      getDisplayedOptionIds(exercise)[1],
    ]);
  });

  test('each counted object speaks its number', async () => {
    const {audio} = await renderReturningChild({grade: 0});
    const exercises = await startLesson('g0-all-types');
    await playExercise(exercises[0]);
    await playExercise(exercises[1]);
    await finishSpeech(audio);

    for (const object of screen.getAllByRole('checkbox').slice(0, 2)) {
      fireEvent.press(object);
      await advanceTime(500);
    }

    expect(takePlayedIds(audio)).toEqual([
      numberLines[0].audioId,
      numberLines[1].audioId,
    ]);
  });

  test('the second wrong attempt says the answer', async () => {
    const {audio} = await renderReturningChild();
    const [exercise] = await startLesson('g1-ten-exercises');
    await answerExercise(exercise, false);
    await pressButton('Încă o dată');

    await answerExercise(exercise, false);

    const {options, correctIndex} = exercise.payload;
    expect((await finishSpeech(audio)).slice(-3, -1)).toEqual([
      matchPhrase(1, 'answerShown'),
      options[correctIndex].audioId,
    ]);
  });

  test('an idle child is nudged twice at most', async () => {
    const {audio} = await renderReturningChild();
    await startLessonAndListen(audio, 'g1-ten-exercises');

    await advanceTime(10 * IDLE_TIMEOUT_MS);

    expect(takePlayedIds(audio)).toEqual([
      matchPhrase(1, 'idleNudge'),
      matchPhrase(1, 'idleNudge'),
    ]);
  });

  test('an idle child who has chosen an option is told to press the button', async () => {
    const {audio} = await renderReturningChild();
    await startLesson('g1-ten-exercises');
    fireEvent.press(screen.getAllByRole('radio')[0]);
    await finishSpeech(audio);

    expect(await finishSpeech(audio)).toEqual([
      namedLines.continueInstruction.audioId,
    ]);
  });

  test('a child who used up the nudges is still reminded to leave the feedback', async () => {
    const {audio} = await renderReturningChild();
    const [exercise] = await startLesson('g1-ten-exercises');
    await advanceTime(10 * IDLE_TIMEOUT_MS);
    await answerExercise(exercise, false);
    await finishSpeech(audio);

    expect(await finishSpeech(audio)).toEqual([
      namedLines.retryInstruction.audioId,
    ]);
  });

  test('the exit dialog is read', async () => {
    const {audio} = await renderReturningChild();
    await startLessonAndListen(audio, 'g1-ten-exercises');

    await pressButton('Ieși din lecție');

    const {exitQuestion, exitWarning, exitInstruction} = namedLines;
    expect(await finishSpeech(audio)).toEqual([
      exitQuestion.audioId,
      exitWarning.audioId,
      exitInstruction.audioId,
    ]);
  });

  test('the result announces the stars, the finished unit and the streak', async () => {
    const {audio} = await renderReturningChild({
      stats: {streakCount: 4, lastActiveDate: '2027-01-10'},
    });

    await playLesson('g1-fourth');

    expect((await finishSpeech(audio)).slice(-5, -2)).toEqual([
      matchPhrase(1, 'resultThreeStars'),
      matchPhrase(1, 'unitFinished'),
      streakLines[4].audioId,
    ]);
  });

  test('a lesson of ten right answers repeats no praise', async () => {
    const {audio} = await renderReturningChild();

    await playLesson('g1-ten-exercises');

    const praiseIds = [
      ...getPhraseIds(1, 'praise'),
      ...getPhraseIds(1, 'praiseThreeInARow'),
    ];
    expect(
      new Set(
        takePlayedIds(audio).filter(audioId => praiseIds.includes(audioId)),
      ).size,
    ).toBe(10);
  });
});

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
