import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {enterAnswer, answerExercise} from '../support/answerExercise';
import {getFixtureLesson, readFixtureText} from '../support/fixturePack';
import {
  playExercise,
  playExercises,
  playLesson,
  queryStat,
} from '../support/playLesson';
import {
  advanceTime,
  pressButton,
  renderApp,
  setAppState,
  startLesson,
} from '../support/renderApp';

const profiles = [{name: 'Ana'}];
const GRADE_1_LESSON_IDS = [
  'g1-ten-exercises',
  'g1-second',
  'g1-third',
  'g1-fourth',
  'g1-story',
  'g1-religion',
];

function queryButton(name) {
  return screen.queryByRole('button', {name});
}

/** Taps the main button's position three times, whichever button is there by then. */
async function tripleTap(name) {
  for (let tapCount = 0; tapCount < 3; tapCount++) {
    screen
      .queryAllByRole('button', {name})
      .slice(-1)
      .forEach(button => fireEvent.press(button));
    await advanceTime(140);
  }
  await advanceTime(500);
}

async function restartApp({storage, unmount}) {
  unmount();
  await renderApp({storage});
}

describe('repeated taps', () => {
  const MAIN_BUTTON = /^(Verifică|Mai departe|Încă o dată|Am înțeles)$/;

  test('a triple tap on the check button is one attempt', async () => {
    await renderApp({profiles});
    const [exercise] = await startLesson('g1-ten-exercises');
    await enterAnswer(exercise, false);

    await tripleTap(MAIN_BUTTON);

    expect(queryButton('Încă o dată')).toBeOnTheScreen();
  });

  test('a triple tap on Continue skips no exercise', async () => {
    await renderApp({profiles});
    const [exercise] = await startLesson('g1-ten-exercises');
    await answerExercise(exercise, true);

    await tripleTap(MAIN_BUTTON);

    expect(
      screen.getByRole('progressbar', {name: 'Exercițiul 2 din 10'}),
    ).toBeOnTheScreen();
  });

  test('a triple tap on the last Continue awards the XP once', async () => {
    await renderApp({profiles});
    const exercises = await startLesson('g1-ten-exercises');
    await playExercises(exercises.slice(0, -1));
    await answerExercise(exercises[9], true);

    await tripleTap(/^(Mai departe|Lecția următoare)$/);
    await pressButton('Acasă');

    expect(queryStat('100 XP')).toBeOnTheScreen();
  });

  test('a triple tap on a lesson pushes one screen', async () => {
    await renderApp({profiles});
    await pressButton(/^Matematică, /);

    await tripleTap(/^(Adunăm până la 10, |Începe$)/);
    await pressButton('Înapoi');

    expect(screen.getByRole('heading', {name: 'Matematică'})).toBeOnTheScreen();
  });

  test('a double tap on the exit button leaves its dialog open', async () => {
    await renderApp({profiles});
    await startLesson('g1-ten-exercises');

    fireEvent.press(queryButton('Ieși din lecție'));
    await advanceTime(140);
    fireEvent.press(
      screen.getByTestId('dialog-outside', {includeHiddenElements: true}),
    );

    expect(screen.getByText('Ieși din lecție?')).toBeOnTheScreen();
  });
});

describe('leaving a lesson', () => {
  test('the system back action asks for confirmation', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({profiles});
    await startLesson('g1-ten-exercises');

    await act(async () => addListener.mock.calls.at(-1)[1]());

    expect(screen.getByText('Ieși din lecție?')).toBeOnTheScreen();
  });

  test('staying keeps the current exercise', async () => {
    await renderApp({profiles});
    const [exercise] = await startLesson('g1-ten-exercises');
    await playExercise(exercise);

    await pressButton('Ieși din lecție');
    await pressButton('Rămân');

    expect(
      screen.getByRole('progressbar', {name: 'Exercițiul 2 din 10'}),
    ).toBeOnTheScreen();
  });

  test('leaving saves no XP', async () => {
    await renderApp({profiles});
    const [exercise] = await startLesson('g1-ten-exercises');
    await playExercise(exercise);

    await pressButton('Ieși din lecție');
    await pressButton('Ies');
    await pressButton('Înapoi');

    expect(queryStat('0 XP')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('an app killed mid-lesson has saved nothing', async () => {
    const app = await renderApp({profiles});
    const exercises = await startLesson('g1-ten-exercises');
    await playExercises(exercises.slice(0, -1));

    await restartApp(app);

    expect(queryStat('0 XP')).toBeOnTheScreen();
  });

  test('an app killed during the confetti has saved the result', async () => {
    const app = await renderApp({profiles});
    const exercises = await startLesson('g1-fourth');
    await playExercises(exercises.slice(0, -1));
    await answerExercise(exercises.at(-1), true);
    fireEvent.press(queryButton('Mai departe'));
    await advanceTime(0);
    expect(
      screen.getByTestId('confetti', {includeHiddenElements: true}),
    ).toBeOnTheScreen();

    await restartApp(app);

    expect(queryStat('3 stele')).toBeOnTheScreen();
  });

  test('a failed write still shows the result', async () => {
    const {storage} = await renderApp({profiles});
    storage.failsWrites = true;

    await playLesson('g1-fourth');

    expect(queryStat('scor 100')).toBeOnTheScreen();
  });
});

describe('the result screen', () => {
  test('Next lesson opens the lesson that was unlocked', async () => {
    await renderApp({profiles});
    await playLesson('g1-ten-exercises');

    await pressButton('Lecția următoare');

    expect(
      screen.getByRole('heading', {
        name: getFixtureLesson('g1-second').lesson.title,
      }),
    ).toBeOnTheScreen();
  });

  test('Next lesson is absent while that lesson is locked', async () => {
    await renderApp({profiles});

    await playLesson('g1-ten-exercises', [], 0);

    expect(queryButton('Lecția următoare')).toBeNull();
    expect(queryButton('Repetă')).toBeOnTheScreen();
  });

  test('Next lesson is absent after the last lesson of a subject', async () => {
    await renderApp({profiles});

    await playLesson('g1-fourth');

    expect(queryButton('Lecția următoare')).toBeNull();
  });

  test('a repeated lesson earns XP again', async () => {
    await renderApp({profiles});
    const exercises = await playLesson('g1-fourth');

    await pressButton('Repetă');
    await playExercises(exercises);
    await pressButton('Acasă');

    expect(queryStat(`${2 * 10 * exercises.length} XP`)).toBeOnTheScreen();
  });

  test('more stars than before are a new best', async () => {
    await renderApp({
      profiles: [{name: 'Ana', results: {'g1-fourth': {bestStars: 1}}}],
    });

    await playLesson('g1-fourth');

    expect(
      screen.getByRole('heading', {name: 'Record nou!'}),
    ).toBeOnTheScreen();
  });
});

describe('mistake practice', () => {
  test('is not offered after a lesson without mistakes', async () => {
    await renderApp({profiles});

    await playLesson('g1-fourth');

    expect(queryButton('Exersează greșelile')).toBeNull();
  });

  test('plays only the exercises with a mistake', async () => {
    await renderApp({profiles});
    const exercises = await playLesson('g1-ten-exercises', [1, 0.5, 1, 0]);

    await pressButton('Exersează greșelile');
    expect(
      screen.getByRole('progressbar', {name: 'Exercițiul 1 din 2'}),
    ).toBeOnTheScreen();
    await playExercises([exercises[1], exercises[3]]);

    expect(queryButton('Acasă')).toBeOnTheScreen();
  });

  test('is offered again after it is left midway', async () => {
    await renderApp({profiles});
    await playLesson('g1-ten-exercises', [0, 0]);
    await pressButton('Exersează greșelile');

    await pressButton('Ieși din lecție');
    await pressButton('Ies');

    expect(queryButton('Exersează greșelile')).toBeOnTheScreen();
  });

  test('is followed by the whole lesson on Repeat', async () => {
    await renderApp({profiles});
    const [exercise] = await playLesson('g1-ten-exercises', [0]);
    await pressButton('Exersează greșelile');
    await playExercise(exercise);

    await pressButton('Repetă');

    expect(
      screen.getByRole('progressbar', {name: 'Exercițiul 1 din 10'}),
    ).toBeOnTheScreen();
  });

  test('changes no score, star or XP', async () => {
    const {storage} = await renderApp({profiles});
    const exercises = await playLesson('g1-ten-exercises', [0, 0]);
    const readProgress = () =>
      ['stats:profile-1', 'results:profile-1'].map(key =>
        storage.values.get(key),
      );
    const expectedProgress = readProgress();

    await pressButton('Exersează greșelile');
    await playExercises(exercises.slice(0, 2));

    expect(queryStat('scor 80')).toBeOnTheScreen();
    expect(readProgress()).toEqual(expectedProgress);
  });
});

describe('Home', () => {
  test('Continue opens the next lesson of the subject played last', async () => {
    await renderApp({
      profiles: [{name: 'Ana', results: {'g1-ten-exercises': {}}}],
    });

    await pressButton(/^Continuă: /);

    expect(
      screen.getByRole('heading', {
        name: getFixtureLesson('g1-second').lesson.title,
      }),
    ).toBeOnTheScreen();
  });

  test('celebrates when every lesson has 3 stars', async () => {
    await renderApp({
      profiles: [
        {
          name: 'Ana',
          results: Object.fromEntries(GRADE_1_LESSON_IDS.map(id => [id, {}])),
        },
      ],
    });

    expect(screen.getByText('Ai toate stelele!')).toBeOnTheScreen();
  });

  test('drops the streak when it returns to the foreground two days later', async () => {
    await renderApp({
      profiles: [
        {name: 'Ana', stats: {streakCount: 4, lastActiveDate: '2027-01-11'}},
      ],
    });
    await setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 13, 10));

    await setAppState('active');

    expect(queryStat('0 zile la rând')).toBeOnTheScreen();
  });

  test('shows a streak of 0 when the last lesson was before yesterday', async () => {
    await renderApp({
      profiles: [
        {name: 'Ana', stats: {streakCount: 4, lastActiveDate: '2027-01-09'}},
      ],
    });

    expect(queryStat('0 zile la rând')).toBeOnTheScreen();
  });
});

test('a passage stays available during the exercises', async () => {
  await renderApp({profiles});
  await startLesson('g1-story');

  await pressButton('Citește textul');

  expect(
    screen.getByText(getFixtureLesson('g1-story').lesson.passage.text),
  ).toBeOnTheScreen();
});

describe('unreadable content', () => {
  test('a damaged unit file gives a friendly screen and a way back', async () => {
    await renderApp({
      profiles,
      readPackFile: async path =>
        readFixtureText(path).slice(
          0,
          path.startsWith('units/') ? 100 : undefined,
        ),
    });

    await pressButton(/^Începe: /);
    expect(screen.getByText('Lecția nu se deschide')).toBeOnTheScreen();
    await pressButton('Înapoi');

    expect(screen.getByText('Bună, Ana!')).toBeOnTheScreen();
  });

  test.each(['catalog.json', 'grades/1.json'])(
    'a failed read of %s can be retried',
    async failingPath => {
      let isFailing = true;
      await renderApp({
        profiles,
        readPackFile: async path =>
          isFailing && path === failingPath ? '' : readFixtureText(path),
      });
      expect(screen.getByText('Lecțiile nu se deschid')).toBeOnTheScreen();

      isFailing = false;
      await pressButton('Încearcă din nou');

      expect(screen.getByText('Bună, Ana!')).toBeOnTheScreen();
    },
  );

  test('an unexpected render error gives a screen that restarts the app', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const withoutSubjects = path =>
      JSON.stringify({...JSON.parse(readFixtureText(path)), subjects: []});
    await renderApp({
      profiles,
      readPackFile: async path => withoutSubjects(path),
    });

    expect(screen.getByText('Hopa, ne-am împiedicat!')).toBeOnTheScreen();
    expect(queryButton('Încearcă din nou')).toBeOnTheScreen();
    logError.mockRestore();
  });
});
