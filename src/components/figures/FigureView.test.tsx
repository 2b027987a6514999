import {render, screen} from '@testing-library/react-native';
import {Image} from 'react-native';
import Svg from 'react-native-svg';
import * as v from 'valibot';
import {SAMPLE_FIGURES} from '../../../dev/figures/sampleFigures';
import {figureSchema, type Figure} from '../../domain/content/figure';
import {ServicesContext} from '../../services/ServicesContext';
import type {Services} from '../../services/types';
import {getFigureAspectRatio} from './drawFigure';
import {FigureView} from './FigureView';
import {Label} from './Label';

const services = {
  contentSource: {getImageSource: (uri: string) => ({uri})},
} as Services;

function renderFigure(source: v.InferInput<typeof figureSchema> | Figure) {
  render(
    <ServicesContext.Provider value={services}>
      <FigureView
        figure={v.parse(figureSchema, source)}
        width={300}
        height={130}
      />
    </ServicesContext.Provider>,
  );
}

function listLabels() {
  return screen
    .UNSAFE_queryAllByType(Label)
    .map(label => String(label.props.text));
}

test('the samples cover every kind of figure', () => {
  const kinds = figureSchema.options.map(option => option.entries.kind.literal);

  expect(new Set(SAMPLE_FIGURES.map(figure => figure.kind))).toEqual(
    new Set(kinds),
  );
});

test.each(SAMPLE_FIGURES)(
  'sample %# ($kind) is as large as fits its box',
  figure => {
    renderFigure(figure);

    const {width, height} = screen.UNSAFE_getAllByType(Svg)[0].props;
    expect(Math.max(width / 300, height / 130)).toBeCloseTo(1);
  },
);

test('equal groups show the product of their counts', () => {
  renderFigure({kind: 'equalGroups', image: 'egg', groupCount: 3, count: 4});

  expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(12);
});

test('a number line replaces a hidden label with a question mark', () => {
  renderFigure({kind: 'numberLine', from: 0, to: 3, hidden: [2]});

  expect(listLabels()).toEqual(['0', '1', '3', '?']);
});

test('a number line to 20 labels every tick', () => {
  renderFigure({kind: 'numberLine', from: 0, to: 20});

  expect(listLabels()).toHaveLength(21);
});

test('a column operation writes its computed result', () => {
  renderFigure({
    kind: 'columnOperation',
    operands: [47, 25],
    operator: '+',
    showResult: true,
  });

  expect(listLabels().join('')).toBe('472572+');
});

test('a clock has a square aspect ratio', () => {
  expect(getFigureAspectRatio({kind: 'clock', hour: 3, minute: 0})).toBe(1);
});
