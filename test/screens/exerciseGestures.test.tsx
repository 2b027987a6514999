import {fireEvent, screen} from '@testing-library/react-native';
import {
  answerExercise,
  drawStrokes,
  getCanvas,
  getLabel,
  getTiles,
} from '../support/answerExercise';
import {createDragMatch, createOrder} from '../support/exerciseBuilders';
import {advanceTime, pressButton} from '../support/renderApp';
import {getFixtureExercise, renderExercise} from '../support/renderExercise';
import {fireStroke, fireTouch} from '../support/touchEvents';

function expectCorrectFeedback() {
  expect(screen.getByRole('button', {name: 'Mai departe'})).toBeOnTheScreen();
}

function isScrollEnabled() {
  return screen.getByTestId('player-scroll-view').props.scrollEnabled;
}

function getTile(name) {
  return getTiles().find(tile =>
    new RegExp(`(^|, )${name}(,|$)`).test(getLabel(tile)),
  );
}

async function placeTile(tile, slotName) {
  fireEvent.press(tile);
  await pressButton(new RegExp(`^${slotName}, `));
}

describe('tiles', () => {
  const exercise = createOrder(['unu', 'doi', 'trei']);

  test('the check button waits until every tile is placed', async () => {
    await renderExercise(exercise);
    await placeTile(getTile('unu'), 'Locul 1');
    await placeTile(getTile('doi'), 'Locul 2');
    expect(screen.getByRole('button', {name: 'Verifică'})).toBeDisabled();
  });

  test('a tile put on another sends it back to the tray', async () => {
    await renderExercise(exercise);
    await placeTile(getTile('unu'), 'Locul 1');
    await placeTile(getTile('doi'), 'Locul 1');
    expect(getTiles().map(getLabel).sort()).toEqual([
      'Locul 1, doi',
      'trei',
      'unu',
    ]);
  });

  test('two placed tiles trade places', async () => {
    await renderExercise(exercise);
    await placeTile(getTile('unu'), 'Locul 1');
    await placeTile(getTile('doi'), 'Locul 2');
    await placeTile(getTile('unu'), 'Locul 2');
    expect(getTiles().map(getLabel).sort()).toEqual([
      'Locul 1, doi',
      'Locul 2, unu',
      'trei',
    ]);
  });

  test('a tap on a fixed item receives the selected tile', async () => {
    await renderExercise(
      createDragMatch([
        ['câine', 'dog'],
        ['pisică', 'cat'],
      ]),
    );
    fireEvent.press(getTile('dog'));
    await pressButton('câine');
    expect(getLabel(getTile('dog'))).toBe('Lângă câine, dog');
  });

  test('correct tiles stay locked on the retry, and the others return to the tray', async () => {
    await renderExercise(exercise);
    await answerExercise(exercise, false);
    await pressButton('Încă o dată');
    expect(getTiles().map(getLabel).sort()).toEqual([
      'Locul 3, trei, corect, rămâne aici',
      'doi',
      'unu',
    ]);
    expect(getTile('trei')).toBeDisabled();
  });

  test.each([
    [0, 1],
    [1, 0],
  ])(
    'tiles MA and MA are correct in the order %i, %i',
    async (firstIndex, secondIndex) => {
      await renderExercise(createOrder(['MA', 'MA', 'IA']));
      const equalTiles = screen.getAllByRole('button', {name: 'MA'});
      await placeTile(equalTiles[firstIndex], 'Locul 1');
      await placeTile(equalTiles[secondIndex], 'Locul 2');
      await placeTile(getTile('IA'), 'Locul 3');
      await pressButton('Verifică');
      expectCorrectFeedback();
    },
  );

  test('a drag blocks scrolling until the finger lifts', async () => {
    await renderExercise(exercise);
    await fireTouch(getTile('unu'), 'down', {x: 0, y: 0});
    await fireTouch(getTile('unu'), 'move', {x: 0, y: -60});
    expect(isScrollEnabled()).toBe(false);
    await fireTouch(getTile('unu'), 'up', {x: 0, y: -60});
    expect(isScrollEnabled()).toBe(true);
  });

  test('a tile dropped away from the slots returns to the tray', async () => {
    await renderExercise(exercise);
    await placeTile(getTile('unu'), 'Locul 1');
    await fireStroke(getTile('unu'), [
      {x: 0, y: 0},
      {x: 0, y: 2000},
    ]);
    expect(getLabel(getTile('unu'))).toBe('unu');
  });

  test('a tap by an unsteady finger selects the tile', async () => {
    await renderExercise(exercise);
    await fireStroke(getTile('unu'), [
      {x: 0, y: 0},
      {x: 8, y: 0},
    ]);
    expect(getTile('unu')).toBeSelected();
  });
});

describe('trace', () => {
  const exercise = getFixtureExercise('trace');
  const {strokePaths} = exercise.payload;

  test('acceptance 12: a scribble on A is wrong and plays the hint, and tracing the guide is correct', async () => {
    const {audio} = await renderExercise(exercise);
    await answerExercise(exercise, false);
    await advanceTime(5000);
    expect(getLabel(getCanvas())).toBe('Foaie de scris: A, mai încearcă');
    expect(audio.playedClips.map(clip => clip.audioId)).toContain(
      exercise.hintAudioId,
    );

    await pressButton('Încă o dată');
    await answerExercise(exercise, true);
    expectCorrectFeedback();
  });

  test('strokes in the wrong order are wrong', async () => {
    await renderExercise(exercise);
    await drawStrokes([...strokePaths].reverse());
    await pressButton('Verifică');
    expect(screen.getByText(exercise.hintText)).toBeOnTheScreen();
  });

  test('a tap draws a dot', async () => {
    const dotExercise = {
      ...exercise,
      payload: {
        ...exercise.payload,
        strokePaths: [strokePaths[0], [{x: 0.8, y: 0.2}]],
      },
    };
    await renderExercise(dotExercise);
    await answerExercise(dotExercise, true);
    expectCorrectFeedback();
  });

  test('the clear button erases the strokes', async () => {
    await renderExercise(exercise);
    await drawStrokes(strokePaths);
    await pressButton('Șterge');
    expect(screen.queryAllByTestId('ink-stroke')).toHaveLength(0);
  });

  test('a stroke blocks scrolling until the finger lifts', async () => {
    await renderExercise(exercise);
    await fireTouch(getCanvas(), 'down', {x: 10, y: 10});
    expect(isScrollEnabled()).toBe(false);
    await fireTouch(getCanvas(), 'up', {x: 10, y: 10});
    expect(isScrollEnabled()).toBe(true);
  });

  test('„Arată-mi” shows the hand', async () => {
    await renderExercise(exercise);
    await drawStrokes([strokePaths[0]]);
    expect(
      screen.queryByTestId('gesture-hand', {includeHiddenElements: true}),
    ).toBeNull();
    await pressButton('Arată-mi');
    expect(
      screen.getByTestId('gesture-hand', {includeHiddenElements: true}),
    ).toBeTruthy();
  });

  test('a screen-reader user draws the strokes with buttons', async () => {
    await renderExercise(exercise, {isScreenReaderEnabled: true});
    await pressButton('Linia 1: dreaptă, în jos, spre stânga');
    await pressButton('Linia 2: dreaptă, în jos, spre dreapta');
    await pressButton('Linia 3: dreaptă, spre dreapta');
    await pressButton('Verifică');
    expectCorrectFeedback();
  });

  test('the stroke buttons are absent without a screen reader', async () => {
    await renderExercise(exercise);
    expect(screen.queryByRole('button', {name: /^Linia/})).toBeNull();
  });
});
