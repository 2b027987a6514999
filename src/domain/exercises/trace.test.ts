import {
  generateScribbles,
  generateWobblyTraces,
} from '../../../test/support/generateTraces';
import {Point} from '../content/glyph';
import {resampleStroke} from './strokeGeometry';
import {getNextStrokeIndex, isTraceCorrect} from './trace';

function createLine(fromX: number, fromY: number, toX: number, toY: number) {
  return resampleStroke(
    [
      {x: fromX, y: fromY},
      {x: toX, y: toY},
    ],
    0.02,
  );
}

const leftLeg = createLine(0.5, 0.11, 0.204, 0.89);
const rightLeg = createLine(0.5, 0.11, 0.796, 0.89);
const bar = createLine(0.305, 0.625, 0.695, 0.625);
const letterA = [leftLeg, rightLeg, bar];

const stem = createLine(0.5, 0.4, 0.5, 0.9);
const dot = [{x: 0.5, y: 0.15}];

function countCorrectTraces(traces: Point[][][]) {
  return traces.filter(trace => isTraceCorrect(letterA, trace)).length;
}

describe('isTraceCorrect', () => {
  it('accepts at least 98% of 1,000 traces that stray up to 5% of the width', () => {
    const traces = generateWobblyTraces(letterA, 0.05, 1000);
    expect(countCorrectTraces(traces)).toBeGreaterThanOrEqual(980);
  });

  it('rejects all of 1,000 scribbles', () => {
    expect(countCorrectTraces(generateScribbles(1000))).toBe(0);
  });

  it.each([
    ['the left leg is missing', [rightLeg, bar]],
    ['the right leg is missing', [leftLeg, bar]],
    ['the bar is missing', [leftLeg, rightLeg]],
    ['the legs are swapped', [rightLeg, leftLeg, bar]],
    ['the bar comes first', [bar, leftLeg, rightLeg]],
    ['the bar comes second', [leftLeg, bar, rightLeg]],
  ])('rejects all of 1,000 traces in which %s', (_, strokes) => {
    const traces = generateWobblyTraces(strokes, 0.05, 1000);
    expect(countCorrectTraces(traces)).toBe(0);
  });

  it('accepts a finger lift in the middle of a stroke', () => {
    const strokes = [leftLeg.slice(0, 20), leftLeg.slice(22), rightLeg, bar];
    expect(isTraceCorrect(letterA, strokes)).toBe(true);
  });

  it('accepts two strokes joined without a finger lift', () => {
    const strokes = [leftLeg, [...rightLeg, ...bar]];
    expect(isTraceCorrect(letterA, strokes)).toBe(true);
  });

  it('accepts strokes drawn backwards', () => {
    const strokes = letterA.map(stroke => [...stroke].reverse());
    expect(isTraceCorrect(letterA, strokes)).toBe(true);
  });

  it.each([1, 0.1, 0.001])(
    'accepts touch points %d of the width apart',
    spacing => {
      const strokes = letterA.map(stroke => resampleStroke(stroke, spacing));
      expect(isTraceCorrect(letterA, strokes)).toBe(true);
    },
  );

  it.each([
    [0.07, true],
    [0.09, false],
  ])(
    'grades a line %d of the width beside the template as %s',
    (offset, expected) => {
      const line = stem.map(({x, y}) => ({x: x + offset, y}));
      expect(isTraceCorrect([stem], [line])).toBe(expected);
    },
  );

  it('rejects a stroke that stops halfway', () => {
    expect(isTraceCorrect([stem], [createLine(0.5, 0.4, 0.5, 0.65)])).toBe(
      false,
    );
  });

  it('rejects a complete trace with a long line off the template', () => {
    const strokes = [...letterA, createLine(0.02, 0, 0.02, 1)];
    expect(isTraceCorrect(letterA, strokes)).toBe(false);
  });

  it('rejects a drawing three times as long as the template', () => {
    expect(isTraceCorrect([stem], [stem, stem, stem])).toBe(false);
  });

  it('accepts a tap for a dot', () => {
    expect(isTraceCorrect([stem, dot], [stem, [{x: 0.53, y: 0.18}]])).toBe(
      true,
    );
  });

  it('rejects a missing dot', () => {
    expect(isTraceCorrect([stem, dot], [stem])).toBe(false);
  });

  it('rejects an empty canvas', () => {
    expect(isTraceCorrect(letterA, [])).toBe(false);
  });
});

describe('getNextStrokeIndex', () => {
  it.each([0, 1, 2, 3])('advances past %d completed strokes', count => {
    expect(getNextStrokeIndex(letterA, letterA.slice(0, count))).toBe(count);
  });

  it('stays on a half-drawn stroke', () => {
    expect(getNextStrokeIndex(letterA, [leftLeg, rightLeg.slice(0, 20)])).toBe(
      1,
    );
  });

  it('ignores a stroke drawn out of order', () => {
    expect(getNextStrokeIndex(letterA, [rightLeg, leftLeg])).toBe(1);
  });
});
