import {
  createChoice,
  createCountTap,
  createDragMatch,
  createFillBlank,
  createOrder,
  createTrueFalse,
} from '../../../test/support/exerciseBuilders';
import {checkAnswer} from './checkAnswer';
import {checkDragMatchSlots} from './dragMatch';

describe.each([
  ['choice', createChoice(), {optionIndex: 0}, {optionIndex: 2}],
  [
    'fillBlank',
    createFillBlank('El ___ dus.', ['s-a', 'sa']),
    {optionIndex: 0},
    {optionIndex: 1},
  ],
  ['trueFalse', createTrueFalse(false), {value: false}, {value: true}],
  ['countTap', createCountTap(5, 7), {count: 5}, {count: 7}],
  [
    'order',
    createOrder(['1', '2', '3']),
    {itemIndexes: [0, 1, 2]},
    {itemIndexes: [0, 2, 1]},
  ],
  [
    'dragMatch',
    createDragMatch([
      ['a', 'A'],
      ['b', 'B'],
      ['c', 'C'],
    ]),
    {itemIndexes: [0, 1, 2]},
    {itemIndexes: [0, 2, 1]},
  ],
])('%s', (type, exercise, correctFields, wrongFields) => {
  test('accepts the correct answer', () => {
    expect(checkAnswer(exercise, {type, ...correctFields})).toBe(true);
  });

  test('rejects a wrong answer', () => {
    expect(checkAnswer(exercise, {type, ...wrongFields})).toBe(false);
  });

  test('rejects an answer of another type', () => {
    expect(checkAnswer(exercise, {type: 'memory', flipCount: 3})).toBe(false);
  });
});

test('order accepts two equal tiles in either position', () => {
  const exercise = createOrder(['MA', 'MA', 'IA']);
  expect(checkAnswer(exercise, {type: 'order', itemIndexes: [1, 0, 2]})).toBe(
    true,
  );
});

test('dragMatch accepts an item beside either of two equal fixed items', () => {
  const exercise = createDragMatch([
    ['par', '2'],
    ['par', '4'],
    ['impar', '3'],
  ]);
  expect(
    checkAnswer(exercise, {type: 'dragMatch', itemIndexes: [1, 0, 2]}),
  ).toBe(true);
});

test('dragMatch accepts each pair once, so a locked tile never blocks the solution', () => {
  const {payload} = createDragMatch([
    ['A', 'x'],
    ['A', 'y'],
    ['B', 'x'],
  ]);
  expect(checkDragMatchSlots(payload, [0, 2, 1])).toEqual([true, false, false]);
});
