import {getItemValue, type ExerciseOf, type Item} from '../content/exercise';

type DragMatchPayload = ExerciseOf<'dragMatch'>['payload'];

export function getPairValue(left: Item, right: Item): string {
  return getItemValue(left) + getItemValue(right);
}

/**
 * Returns, for each left item, whether it forms a pair with the item placed beside it.
 * Each pair is accepted once, so the remaining items can always be matched.
 */
export function checkDragMatchSlots(
  {pairs}: DragMatchPayload,
  itemIndexes: readonly number[],
): boolean[] {
  const unusedValues = pairs.map(({left, right}) => getPairValue(left, right));
  return pairs.map(({left}, slotIndex) => {
    const placedItem = pairs[itemIndexes[slotIndex]].right;
    const valueIndex = unusedValues.indexOf(getPairValue(left, placedItem));
    if (valueIndex === -1) {
      return false;
    }
    unusedValues.splice(valueIndex, 1);
    return true;
  });
}

export function isDragMatchCorrect(
  payload: DragMatchPayload,
  itemIndexes: readonly number[],
): boolean {
  return checkDragMatchSlots(payload, itemIndexes).every(Boolean);
}
