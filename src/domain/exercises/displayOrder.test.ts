import fc from 'fast-check';
import {
  createChoice,
  createDragMatch,
  createMemory,
  createOrder,
} from '../../../test/support/exerciseBuilders';
import {checkAnswer} from './checkAnswer';
import {createDisplayOrder, getDisplayedItems} from './displayOrder';

function assertForAllDisplayOrders(exercise, assertOrder) {
  fc.assert(
    fc.property(fc.infiniteStream(fc.noBias(fc.nat(999))), numbers => {
      assertOrder(
        createDisplayOrder(exercise, () => numbers.next().value / 1000),
      );
    }),
    {seed: 1, numRuns: 300},
  );
}

test.each([
  ['distinct order items', createOrder(['1', '2', '3'])],
  ['repeated order items', createOrder(['MA', 'MA', 'IA'])],
  ['alternating order items', createOrder(['a', 'b', 'a', 'b'])],
  [
    'two pairs',
    createDragMatch([
      ['a', 'A'],
      ['b', 'B'],
    ]),
  ],
  [
    'pairs with equal fixed items',
    createDragMatch([
      ['par', '2'],
      ['par', '4'],
      ['impar', '3'],
    ]),
  ],
])('%s never start solved', (_name, exercise) => {
  assertForAllDisplayOrders(exercise, itemIndexes => {
    expect(checkAnswer(exercise, {type: exercise.type, itemIndexes})).toBe(
      false,
    );
  });
});

test('a memory deck deals each card once', () => {
  assertForAllDisplayOrders(
    createMemory([
      ['a', 'A'],
      ['b', 'B'],
      ['c', 'C'],
    ]),
    displayOrder => {
      expect(displayOrder.sort()).toEqual([0, 1, 2, 3, 4, 5]);
    },
  );
});

test('options displayed as C, A, B are listed as C, A, B', () => {
  const items = getDisplayedItems(createChoice(['A', 'B', 'C']), [2, 0, 1]);
  expect(items.map(item => item.label)).toEqual(['C', 'A', 'B']);
});

test('dragMatch lists the fixed items, then the tiles in display order', () => {
  const items = getDisplayedItems(
    createDragMatch([
      ['a', 'A'],
      ['b', 'B'],
    ]),
    [1, 0],
  );
  expect(items.map(item => item.label)).toEqual(['a', 'b', 'B', 'A']);
});
