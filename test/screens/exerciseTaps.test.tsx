import {fireEvent, screen, within} from '@testing-library/react-native';
import {MISMATCH_DURATION_MS} from '../../src/exercises/MemoryExercise';
import {answerExercise, getLabel, openCard} from '../support/answerExercise';
import {
  createChoice,
  createCountTap,
  createFillBlank,
  createMemory,
} from '../support/exerciseBuilders';
import {getFixtureCommonLines} from '../support/fixturePack';
import {advanceTime, pressButton} from '../support/renderApp';
import {getFixtureExercise, renderExercise} from '../support/renderExercise';

const INCLUDE_HIDDEN = {includeHiddenElements: true};

describe('options', () => {
  async function retryAfterChoosing(name) {
    fireEvent.press(screen.getByRole('radio', {name}));
    await pressButton('Verifică');
    await pressButton('Încă o dată');
  }

  test('a second tap moves the selection', async () => {
    await renderExercise(createChoice(['A', 'B', 'C']));
    fireEvent.press(screen.getByRole('radio', {name: 'A'}));
    fireEvent.press(screen.getByRole('radio', {name: 'C'}));
    expect(screen.getAllByRole('radio', {checked: true}).map(getLabel)).toEqual(
      ['C'],
    );
  });

  test('they keep their order on the retry', async () => {
    await renderExercise(createChoice(['A', 'B', 'C', 'D']));
    const labels = screen.getAllByRole('radio').map(getLabel);
    await retryAfterChoosing('B');
    expect(screen.getAllByRole('radio').map(getLabel)).toEqual(labels);
  });

  test('the wrong pick of three is disabled on the retry', async () => {
    await renderExercise(createChoice(['A', 'B', 'C']));
    await retryAfterChoosing('B');
    expect(
      screen.getAllByRole('radio', {disabled: true}).map(getLabel),
    ).toEqual(['B']);
  });

  test('the wrong pick of two stays enabled on the retry', async () => {
    await renderExercise(createChoice(['A', 'B']));
    await retryAfterChoosing('B');
    expect(screen.getByRole('radio', {name: 'B'})).toBeEnabled();
  });

  test('hidden labels appear only with the answer', async () => {
    const exercise = getFixtureExercise('choice', 'g0-second');
    await renderExercise(exercise);
    await retryAfterChoosing('vulpe');
    expect(screen.queryByText('melc', INCLUDE_HIDDEN)).toBeNull();
    await answerExercise(exercise, true);
    expect(screen.getByText('melc', INCLUDE_HIDDEN)).toBeTruthy();
  });

  test('a tapped option is read aloud', async () => {
    const exercise = getFixtureExercise('choice');
    const {audio} = await renderExercise(exercise);
    const {label, audioId} = exercise.payload.options[1];
    await pressOption(label);
    expect(audio.playedClips.at(-1).audioId).toBe(audioId);
  });

  test('the chosen word fills the blank', async () => {
    await renderExercise(createFillBlank('Capra ___ întors.', ['s-a', 'sa']));
    await pressOption('sa');
    expect(
      within(screen.getByTestId('filled-blank')).getByText('sa'),
    ).toBeOnTheScreen();
  });

  async function pressOption(name) {
    fireEvent.press(screen.getByRole('radio', {name}));
    await advanceTime(100);
  }
});

describe('countTap', () => {
  function pressObject(index) {
    fireEvent.press(screen.getAllByRole('checkbox')[index]);
  }

  test('it shows displayedObjectCount objects', async () => {
    await renderExercise(createCountTap(5, 8));
    expect(screen.getAllByRole('checkbox')).toHaveLength(8);
  });

  test('a second tap on an object does nothing', async () => {
    await renderExercise(createCountTap(3, 5));
    [0, 0, 4].forEach(pressObject);
    expect(screen.getByLabelText('Ai numărat 2')).toBeOnTheScreen();
  });

  test('the clear button restarts the count', async () => {
    await renderExercise(createCountTap(3, 5));
    [0, 1].forEach(pressObject);
    await pressButton('Șterge');
    pressObject(1);
    expect(
      screen.getAllByRole('checkbox', {checked: true}).map(getLabel),
    ).toEqual(['măr 2, numărat: 1']);
  });

  test('each tap speaks its number', async () => {
    const {audio} = await renderExercise(createCountTap(3, 5));
    for (const index of [3, 1]) {
      pressObject(index);
      await advanceTime(100);
    }
    const expectedIds = getFixtureCommonLines()
      .numberLines.slice(0, 2)
      .map(line => line.audioId);
    expect(audio.playedClips.slice(-2).map(clip => clip.audioId)).toEqual(
      expectedIds,
    );
  });
});

describe('memory', () => {
  const exercise = createMemory(
    ['a', 'b', 'c', 'd'].map(label => [label, label]),
  );

  function getFaceUpCards() {
    return screen.queryAllByRole('button', {name: /^Cartonașul \d+, /});
  }

  /** Opens the first card and a card that differs from it, and returns a closed card's position. */
  function openMismatch() {
    const name = openCard(0);
    const cards = screen.getAllByRole('button', {name: /^Cartonașul/});
    const position = cards.findIndex(
      card => within(card).queryByText(name, INCLUDE_HIDDEN) === null,
    );
    openCard(position);
    return position + 1;
  }

  test('a card tapped twice does not match itself', async () => {
    await renderExercise(exercise);
    [0, 0].forEach(openCard);
    expect(screen.getByText('0 din 4 perechi')).toBeOnTheScreen();
  });

  test('a third card stays closed while two are open', async () => {
    await renderExercise(exercise);
    openCard(openMismatch());
    expect(getFaceUpCards()).toHaveLength(2);
  });

  test('two different cards close by themselves', async () => {
    await renderExercise(exercise);
    openMismatch();
    await advanceTime(MISMATCH_DURATION_MS);
    expect(getFaceUpCards()).toHaveLength(0);
  });

  test('more than two flips per pair earn 5 XP', async () => {
    await renderExercise(exercise);
    await answerExercise(exercise, false);
    expect(screen.getByText('+5 XP', INCLUDE_HIDDEN)).toBeTruthy();
  });
});
