import * as v from 'valibot';
import {SAMPLE_FIGURES} from '../../dev/figures/sampleFigures';
import {figureSchema} from '../../src/domain/content/figure';
import {describeFigure} from './describeFigure';

function describeSource(source: unknown) {
  return describeFigure(v.parse(figureSchema, source), () => 'măr');
}

test.each([
  [1, 'măr, o dată'],
  [5, 'măr, de 5 ori'],
  [20, 'măr, de 20 de ori'],
])('a group of %i agrees with its count', (count, expected) => {
  expect(describeSource({kind: 'group', image: 'red_apple', count})).toBe(
    expected,
  );
});

test.each([
  [0, 0, 'ceas cu acul orar la 12, minutarul la 12'],
  [12, 30, 'ceas cu acul orar între 12 și 1, minutarul la 6'],
  [15, 7, 'ceas cu acul orar între 3 și 4, minutarul cu 2 liniuțe după 1'],
])('the clock at %i:%i is described by its hands', (hour, minute, expected) => {
  expect(describeSource({kind: 'clock', hour, minute})).toBe(expected);
});

test('a hidden number is located without being named', () => {
  expect(
    describeSource({kind: 'numberLine', from: 10, to: 20, hidden: [17]}),
  ).toBe(
    'axa numerelor de la 10 la 20, din 1 în 1, lipsește numărul ascuns aflat la 7 pași de început',
  );
});

test('a column operation keeps its hidden result out of the description', () => {
  expect(
    describeSource({
      kind: 'columnOperation',
      operands: [47, 25],
      operator: '+',
    }),
  ).toBe('calcul scris: 47 plus 25');
});

test('every sample figure has a complete description', () => {
  const descriptions = SAMPLE_FIGURES.map(figure =>
    describeFigure(figure, () => 'măr'),
  );

  expect(
    descriptions.filter(text => /^$|undefined|NaN|false/.test(text)),
  ).toEqual([]);
});
