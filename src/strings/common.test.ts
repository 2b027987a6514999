import {formatCount} from './common';

test.each([
  [0, '0 stele'],
  [1, '1 stea'],
  [19, '19 stele'],
  [20, '20 de stele'],
  [100, '100 de stele'],
  [101, '101 stele'],
  [120, '120 de stele'],
])('a count of %i reads "%s"', (count, expectedText) => {
  expect(formatCount(count, 'stea', 'stele')).toBe(expectedText);
});
