import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {enterAnswer, answerExercise} from '../support/answerExercise';
import {getFixtureLesson} from '../support/fixturePack';
import {
  playExercise,
  playExercises,
  playLesson,
  queryButton,
  queryStat,
} from '../support/playLesson';
import {
  advanceTime,
  pressButton,
  renderApp,
  startLesson,
} from '../support/renderApp';

const profiles = [{name: 'Ana'}];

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

test('a passage stays available during the exercises', async () => {
  await renderApp({profiles});
  await startLesson('g1-story');

  await pressButton('Citește textul');

  expect(
    screen.getByText(getFixtureLesson('g1-story').lesson.passage.text),
  ).toBeOnTheScreen();
});
