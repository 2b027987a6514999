import {getItemValue, type ExerciseOf} from '../content/exercise';

type OrderPayload = ExerciseOf<'order'>['payload'];

/** Returns, for each position, whether the item placed there has the expected value. */
export function checkOrderSlots(
  {items}: OrderPayload,
  itemIndexes: readonly number[],
): boolean[] {
  return items.map(
    (item, slotIndex) =>
      getItemValue(items[itemIndexes[slotIndex]]) === getItemValue(item),
  );
}

export function isOrderCorrect(
  payload: OrderPayload,
  itemIndexes: readonly number[],
): boolean {
  return checkOrderSlots(payload, itemIndexes).every(Boolean);
}
