import type {Exercise, Item} from '../content/exercise';
import {createIndexes, shuffleElements, type GetRandomNumber} from '../shuffle';
import {isDragMatchCorrect} from './dragMatch';
import {getMemoryCards} from './memory';
import {isOrderCorrect} from './order';

function shuffleIndexes(
  count: number,
  getRandomNumber: GetRandomNumber,
): number[] {
  return shuffleElements(createIndexes(count), getRandomNumber);
}

/** Returns the first rotation of `indexes` that is unsolved, or `indexes` when there is none. */
function rotateUntilUnsolved(
  indexes: number[],
  isSolved: (candidate: number[]) => boolean,
): number[] {
  const rotations = indexes.map((_, offset) => [
    ...indexes.slice(offset),
    ...indexes.slice(0, offset),
  ]);
  return rotations.find(rotation => !isSolved(rotation)) ?? indexes;
}

/** Returns the payload indexes of the options, tiles or cards, in on-screen order. */
export function createDisplayOrder(
  exercise: Exercise,
  getRandomNumber: GetRandomNumber,
): number[] {
  switch (exercise.type) {
    case 'choice':
    case 'fillBlank':
      return shuffleIndexes(exercise.payload.options.length, getRandomNumber);
    case 'dragMatch':
      return rotateUntilUnsolved(
        shuffleIndexes(exercise.payload.pairs.length, getRandomNumber),
        indexes => isDragMatchCorrect(exercise.payload, indexes),
      );
    case 'order':
      return rotateUntilUnsolved(
        shuffleIndexes(exercise.payload.items.length, getRandomNumber),
        indexes => isOrderCorrect(exercise.payload, indexes),
      );
    case 'memory':
      return shuffleIndexes(
        getMemoryCards(exercise.payload).length,
        getRandomNumber,
      );
    case 'trueFalse':
    case 'countTap':
    case 'trace':
      return [];
  }
}

/** Returns the items to read aloud after the prompt, in on-screen order. */
export function getDisplayedItems(
  exercise: Exercise,
  displayOrder: readonly number[],
): Item[] {
  switch (exercise.type) {
    case 'choice':
    case 'fillBlank':
      return displayOrder.map(index => exercise.payload.options[index]);
    case 'dragMatch':
      return [
        ...exercise.payload.pairs.map(pair => pair.left),
        ...displayOrder.map(index => exercise.payload.pairs[index].right),
      ];
    case 'order':
      return displayOrder.map(index => exercise.payload.items[index]);
    case 'trueFalse':
    case 'countTap':
    case 'memory':
    case 'trace':
      return [];
  }
}
