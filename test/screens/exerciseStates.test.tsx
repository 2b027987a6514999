import {screen} from '@testing-library/react-native';
import {EXERCISE_TYPES} from '../../src/domain/content/exercise';
import {joinClitics} from '../../src/strings/common';
import {answerExercise, enterAnswer} from '../support/answerExercise';
import {createChoice} from '../support/exerciseBuilders';
import {pressButton} from '../support/renderApp';
import {getFixtureExercise, renderExercise} from '../support/renderExercise';

const RETRYABLE_TYPES = EXERCISE_TYPES.filter(type => type !== 'memory');

function getCheckButton() {
  return screen.getByRole('button', {name: /^(Verifică|Gata)$/});
}

describe.each(EXERCISE_TYPES)('%s', type => {
  test('shows its gesture the first time', async () => {
    await renderExercise(getFixtureExercise(type));
    expect(
      screen.getByTestId('gesture-hand', {includeHiddenElements: true}),
    ).toBeTruthy();
  });

  test('a correct first attempt is marked and earns 10 XP', async () => {
    const exercise = getFixtureExercise(type);
    await renderExercise(exercise);
    await answerExercise(exercise, true);
    expect(
      screen.getAllByLabelText(/, (corect|pereche găsită)$/),
    ).not.toHaveLength(0);
    expect(
      screen.getByText('+10 XP', {includeHiddenElements: true}),
    ).toBeTruthy();
  });
});

describe.each(RETRYABLE_TYPES)('%s', type => {
  const exercise = getFixtureExercise(type);

  test('can be checked only once there is an answer', async () => {
    await renderExercise(exercise);
    expect(getCheckButton()).toBeDisabled();
    await enterAnswer(exercise, true);
    expect(getCheckButton()).toBeEnabled();
  });

  test('a wrong first attempt is marked and shows the hint', async () => {
    await renderExercise(exercise);
    await answerExercise(exercise, false);
    expect(screen.getAllByLabelText(/, mai încearcă$/)).not.toHaveLength(0);
    expect(screen.getByText(joinClitics(exercise.hintText))).toBeOnTheScreen();
  });

  test('the retry needs a new answer', async () => {
    await renderExercise(exercise);
    await answerExercise(exercise, false);
    await pressButton('Încă o dată');
    expect(getCheckButton()).toBeDisabled();
  });

  test('a correct second attempt earns 5 XP', async () => {
    await renderExercise(exercise);
    await answerExercise(exercise, false);
    await pressButton('Încă o dată');
    await answerExercise(exercise, true);
    expect(
      screen.getByText('+5 XP', {includeHiddenElements: true}),
    ).toBeTruthy();
  });
});

test.each([
  ['choice', ['albină, corect']],
  ['trueFalse', ['Adevărat, corect']],
  ['countTap', ['Ai numărat 3, corect']],
  [
    'dragMatch',
    ['Lângă avion, A, corect', 'Lângă măr, M, corect', 'Lângă urs, U, corect'],
  ],
  [
    'order',
    ['Locul 1, ou, corect', 'Locul 2, pui, corect', 'Locul 3, găină, corect'],
  ],
  ['fillBlank', ['miere, corect']],
  ['trace', ['Foaie de scris: A, corect']],
])(
  '%s shows the answer after a second wrong attempt',
  async (type, expectedLabels) => {
    const exercise = getFixtureExercise(type);
    await renderExercise(exercise);
    await answerExercise(exercise, false);
    await pressButton('Încă o dată');
    await answerExercise(exercise, false);
    expectedLabels.forEach(label =>
      expect(screen.getByLabelText(label)).toBeOnTheScreen(),
    );
    expect(screen.getByRole('button', {name: 'Am înțeles'})).toBeOnTheScreen();
  },
);

test('each spoken text option shows a speaker icon', async () => {
  await renderExercise(createChoice(['A', 'B', 'C']));
  expect(screen.getAllByTestId('speaker-icon')).toHaveLength(3);
});
