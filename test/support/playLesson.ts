import {screen} from '@testing-library/react-native';
import {answerExercise} from './answerExercise';
import {pressButton, startLesson} from './renderApp';

/** Plays the exercise on screen to a score of 1, 0.5 or 0, and moves on. */
export async function playExercise(exercise, score = 1) {
  await answerExercise(exercise, score === 1);
  if (score < 1 && exercise.type !== 'memory') {
    await pressButton('Încă o dată');
    await answerExercise(exercise, score > 0);
  }
  await pressButton(/^(Mai departe|Am înțeles)$/);
}

/** Plays `exercises` in order. Those beyond `scores` get `defaultScore`. */
export async function playExercises(exercises, scores = [], defaultScore = 1) {
  for (const [index, exercise] of exercises.entries()) {
    await playExercise(exercise, scores[index] ?? defaultScore);
  }
}

/** Plays a fixture lesson from Home to its result screen, and returns its exercises. */
export async function playLesson(lessonId, scores = [], defaultScore = 1) {
  const exercises = await startLesson(lessonId);
  await playExercises(exercises, scores, defaultScore);
  return exercises;
}

/** Returns the stars, score, XP or streak shown under `name`, or null. */
export function queryStat(name) {
  return screen.queryByRole('img', {name});
}

export function queryButton(name) {
  return screen.queryByRole('button', {name});
}
