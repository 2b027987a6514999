import {parseNounList} from './nouns';

test('parses one noun a line, skipping comments and empty lines', () => {
  expect(parseNounList('# Fructe\nmăr mere n\n\n', 'fruit.txt')).toEqual([
    {singular: 'măr', plural: 'mere', gender: 'n'},
  ]);
});

test('names the file and line of a malformed noun', () => {
  expect(() => parseNounList('măr mere n\npară f', 'fruit.txt')).toThrow(
    'fruit.txt:2',
  );
});
