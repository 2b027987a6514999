import {screen} from '@testing-library/react-native';
import {getFixtureLesson} from '../support/fixturePack';
import {
  playExercise,
  playExercises,
  playLesson,
  queryButton,
  queryStat,
} from '../support/playLesson';
import {pressButton, renderApp} from '../support/renderApp';

const profiles = [{name: 'Ana'}];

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
