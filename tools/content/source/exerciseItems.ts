import type {KeyPath} from '../problem';
import type {ItemSource} from './itemSchema';
import type {ExerciseSource} from './unitSchema';

export interface LocatedItem extends ItemSource {
  keyPath: KeyPath;
  isDistractor?: boolean;
}

type ItemPair = [LocatedItem, LocatedItem];

/** Returns the pairs of a dragMatch or memory exercise; a card pairs with itself. */
export function listPairs(
  exercise: ExerciseSource,
  keyPath: KeyPath,
): ItemPair[] {
  if (exercise.type === 'memory' && exercise.cards !== undefined) {
    return exercise.cards.map((card, index) => {
      const item = {...card, keyPath: [...keyPath, 'cards', index]};
      return [item, item];
    });
  }
  const pairs = 'pairs' in exercise ? exercise.pairs : undefined;
  return (pairs ?? []).map(([left, right], index) => [
    {...left, keyPath: [...keyPath, 'pairs', index, 0]},
    {...right, keyPath: [...keyPath, 'pairs', index, 1]},
  ]);
}

/** Returns the items of the exercise at `keyPath` in source order, the answer first. */
export function listItems(
  exercise: ExerciseSource,
  keyPath: KeyPath,
): LocatedItem[] {
  switch (exercise.type) {
    case 'choice':
    case 'fillBlank':
      return [
        {...exercise.answer, keyPath: [...keyPath, 'answer']},
        ...exercise.distractors.map((item, index) => ({
          ...item,
          keyPath: [...keyPath, 'distractors', index],
          isDistractor: true,
        })),
      ];
    case 'order':
      return exercise.items.map((item, index) => ({
        ...item,
        keyPath: [...keyPath, 'items', index],
      }));
    case 'dragMatch':
    case 'memory':
      return listPairs(exercise, keyPath).flat();
    case 'trueFalse':
    case 'countTap':
    case 'trace':
      return [];
  }
}

export function isSilent(exercise: ExerciseSource): boolean {
  return 'silent' in exercise && exercise.silent;
}
