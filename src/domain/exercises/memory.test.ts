import {createMemory} from '../../../test/support/exerciseBuilders';
import {INITIAL_MEMORY_GAME, openMemoryCard} from './memory';

function openCards(
  cardIndexes,
  labelPairs = [
    ['a', 'A'],
    ['b', 'B'],
    ['c', 'C'],
  ],
) {
  const {payload} = createMemory(labelPairs);
  return cardIndexes.reduce(
    (game, cardIndex) => openMemoryCard(payload, game, cardIndex),
    INITIAL_MEMORY_GAME,
  );
}

test('the two cards of a pair match in one flip', () => {
  expect(openCards([1, 0])).toEqual({
    openIndexes: [],
    matchedIndexes: [1, 0],
    flipCount: 1,
  });
});

test('a card opened twice does not match itself', () => {
  expect(
    openCards(
      [0, 0],
      [
        ['a', 'a'],
        ['b', 'b'],
        ['c', 'c'],
      ],
    ),
  ).toEqual({openIndexes: [0], matchedIndexes: [], flipCount: 0});
});

test('a third card stays closed while two are open', () => {
  expect(openCards([0, 2, 4]).openIndexes).toEqual([0, 2]);
});

test('a matched card cannot be opened again', () => {
  expect(openCards([0, 1, 0]).openIndexes).toEqual([]);
});

test('a card matches any card that has the value of its partner', () => {
  expect(
    openCards(
      [0, 3],
      [
        ['2 + 2', '4'],
        ['1 + 3', '4'],
        ['1 + 1', '2'],
      ],
    ).matchedIndexes,
  ).toEqual([0, 3]);
});
