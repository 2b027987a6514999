import {createChoice} from '../../../test/support/exerciseBuilders';
import {createOptionGrid} from './optionGrid';

const BOX = {width: 320, height: 350, fontScale: 1};
const SENTENCES = ['Merg la joacă.', 'Îi spun mamei.', 'Stau în pat.'];

function getColumnCount(labels, maximumHeight) {
  return createOptionGrid(
    createChoice(labels).payload.options,
    BOX,
    90,
    maximumHeight,
  ).columnCount;
}

test('numbers share one row', () => {
  expect(getColumnCount(['12', '21', '22'], 250)).toBe(3);
});

test('sentences get a row each', () => {
  expect(getColumnCount(SENTENCES, 250)).toBe(1);
});

test('sentences wrap in columns when a list exceeds the maximum height', () => {
  expect(getColumnCount(SENTENCES, 100)).toBe(3);
});
