import {findDropSlot} from './dropTarget';

const SLOTS_IN_LINE = [0, 110, 220].map(x => ({
  x,
  y: 0,
  width: 100,
  height: 100,
}));

test('a tile lands in the slot under it when slots share a line', () => {
  expect(findDropSlot(SLOTS_IN_LINE, {x: 230, y: 50})).toBe(2);
});

test('a tile dropped far below the slots lands in none', () => {
  expect(findDropSlot(SLOTS_IN_LINE, {x: 230, y: 150})).toBeNull();
});
