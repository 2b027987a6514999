import {isTraceCorrect} from '../../../src/domain/exercises/trace';
import {generateWobblyTraces} from '../../../test/support/generateTraces';
import {getGlyphTemplate, listGlyphTemplates} from './getGlyphTemplate';

const CAPITALS = 'AĂÂBCDEFGHIÎJKLMNOPQRSȘTȚUVWXYZ';
const LETTERS = [...CAPITALS, ...CAPITALS.toLowerCase()];
const PATTERNS = [
  'vertical',
  'horizontal',
  'oblique',
  'oval',
  'loop',
  'hook',
  'wave',
  'zigzag',
  'spiral',
];

describe('listGlyphTemplates', () => {
  it.each([
    ['print', [...LETTERS, ...'0123456789']],
    ['cursive', LETTERS],
    ['pattern', PATTERNS],
  ])('has each %s glyph once', (style, expectedGlyphs) => {
    const glyphs = listGlyphTemplates()
      .filter(template => template.style === style)
      .map(template => template.glyph);
    expect(glyphs.sort()).toEqual([...expectedGlyphs].sort());
  });
});

describe('getGlyphTemplate', () => {
  it('orders the print A as left leg, right leg, bar', () => {
    const endpoints = getGlyphTemplate('A', 'print')?.strokePaths.map(
      stroke => [stroke[0], stroke.at(-1)],
    );
    expect(endpoints).toEqual([
      [
        {x: 0.5, y: 0.11},
        {x: 0.204, y: 0.89},
      ],
      [
        {x: 0.5, y: 0.11},
        {x: 0.796, y: 0.89},
      ],
      [
        {x: 0.305, y: 0.625},
        {x: 0.695, y: 0.625},
      ],
    ]);
  });

  it('gives the dot of i one point', () => {
    expect(getGlyphTemplate('i', 'cursive')?.strokePaths[1]).toHaveLength(1);
  });

  it('returns undefined for an unknown glyph', () => {
    expect(getGlyphTemplate('ß', 'print')).toBeUndefined();
  });
});

describe.each(listGlyphTemplates())('$style $glyph', ({strokePaths}) => {
  it('accepts its own strokes', () => {
    expect(isTraceCorrect(strokePaths, strokePaths)).toBe(true);
  });

  it('accepts traces that stray up to 5% of the width', () => {
    const results = generateWobblyTraces(strokePaths, 0.05, 20).map(trace =>
      isTraceCorrect(strokePaths, trace),
    );
    expect(results).not.toContain(false);
  });

  it('rejects a trace with any one stroke missing', () => {
    const results = strokePaths.map(missingStroke =>
      isTraceCorrect(
        strokePaths,
        strokePaths.filter(stroke => stroke !== missingStroke),
      ),
    );
    expect(results).not.toContain(true);
  });
});
