import {fireEvent, screen} from '@testing-library/react-native';
import {answerExercise, getLabel} from '../support/answerExercise';
import {
  getFixtureAssistant,
  getFixtureCommonLines,
  getFixtureLesson,
} from '../support/fixturePack';
import {playExercise, playLesson} from '../support/playLesson';
import {
  advanceTime,
  pressButton,
  renderApp,
  startLesson,
} from '../support/renderApp';
import {
  finishSpeech,
  getPhraseIds,
  matchPhrase,
  renderReturningChild,
  startLessonAndListen,
  takePlayedIds,
} from '../support/speech';

const {namedLines, numberLines, streakLines} = getFixtureCommonLines();
const IDLE_TIMEOUT_MS = 12000;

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
