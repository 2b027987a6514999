import * as v from 'valibot';
import {figureSchema} from './figure';
import {listFigureImageIds} from './figureImages';

test.each([
  [
    'more crossed-out pictures than pictures',
    {kind: 'group', image: 'cat', count: 2, crossedOut: 3},
    'crossedOut (3) exceeds count (2)',
  ],
  [
    'a number line that ends between two ticks',
    {kind: 'numberLine', from: 0, to: 10, step: 3},
    'whole steps of 3',
  ],
  [
    'a jump beyond the number line',
    {kind: 'numberLine', from: 0, to: 10, jump: [8, 12]},
    '12 is outside the range',
  ],
  [
    'a chart label without a value',
    {kind: 'chart', labels: ['a', 'b', 'c'], values: [1, 2]},
    'same length',
  ],
  [
    'a negative difference',
    {kind: 'columnOperation', operands: [2, 5], operator: '-'},
    'negative',
  ],
  [
    'a marked tile that does not exist',
    {kind: 'tiles', tiles: ['a', 'b'], marked: 3},
    'marked (3)',
  ],
  [
    'a county without its diacritics',
    {kind: 'countyMap', counties: ['Brasov']},
    'Brasov',
  ],
])('the figure schema rejects %s', (_title, source, expectedMessage) => {
  expect(() => v.parse(figureSchema, source)).toThrow(expectedMessage);
});

test('a row lists each picture once, without its question tile', () => {
  expect(
    listFigureImageIds({kind: 'row', images: ['cat', 'dog', 'cat', '?']}),
  ).toEqual(['cat', 'dog']);
});

test('a position lists its reference picture too', () => {
  expect(
    listFigureImageIds({
      kind: 'position',
      image: 'cat',
      relation: 'on',
      reference: 'bed',
    }),
  ).toEqual(['cat', 'bed']);
});
