import {formatCount, joinClitics} from './common';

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

test('a clitic is joined to its word', () => {
  expect(joinClitics('S-a dus într-o zi')).toBe(
    'S-\u2060a dus într-\u2060o zi',
  );
});

test('a compound name can still break at its hyphen', () => {
  expect(joinClitics('Bistrița-Năsăud')).toBe('Bistrița-Năsăud');
});
