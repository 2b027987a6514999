import fc from 'fast-check';
import {fillEmptySlots, moveItem} from './placement';

const movesArbitrary = fc.array(fc.tuple(fc.nat(3), fc.option(fc.nat(3))));

test('an item moved to an occupied slot trades places with its item', () => {
  expect(moveItem([0, 1, null], 0, 1)).toEqual([1, 0, null]);
});

test('an item from the tray sends the item of its slot to the tray', () => {
  expect(moveItem([0, 1, null], 2, 1)).toEqual([0, 2, null]);
});

test('empty slots are filled in display order', () => {
  expect(fillEmptySlots([null, 0, null], [2, 0, 1])).toEqual([2, 0, 1]);
});

test('no sequence of moves duplicates or loses an item', () => {
  fc.assert(
    fc.property(movesArbitrary, moves => {
      const placement = moves.reduce(
        (current, [itemIndex, slotIndex]) =>
          moveItem(current, itemIndex, slotIndex),
        [null, null, null, null],
      );
      expect([...fillEmptySlots(placement, [0, 1, 2, 3])].sort()).toEqual([
        0, 1, 2, 3,
      ]);
    }),
    {seed: 1},
  );
});
