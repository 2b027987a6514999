import romania from '@svg-maps/romania';
import {CAPITAL_NAME, COUNTY_NAMES} from '../../../domain/content/counties';
import {createSectorPath} from '../geometry';
import {groupDigits} from '../textMetrics';
import {getHandAngles} from './clock';
import {getStaffLine} from './music';
import {drawGroup, drawPosition} from './pictures';
import {SHAPE_OUTLINES} from './shapeOutlines';
import {drawText} from './writing';

describe('clock', () => {
  test('the hour hand is halfway between two numerals at half past', () => {
    expect(getHandAngles(3, 30)).toEqual({
      hourDegrees: 105,
      minuteDegrees: 180,
    });
  });

  test('an afternoon hour has the hands of its morning hour', () => {
    expect(getHandAngles(19, 45)).toEqual(getHandAngles(7, 45));
  });
});

describe('sector', () => {
  test('the first quarter runs clockwise from the top to the right', () => {
    expect(createSectorPath(10, 0, 90)).toBe('M0 0 L0 -10 A10 10 0 0 1 10 0 Z');
  });

  test('a whole circle has no radius line', () => {
    expect(createSectorPath(10, 0, 360)).not.toContain('L');
  });
});

test.each([
  ['do', 0],
  ['mi', 1],
  ['fa', 1.5],
  ['sol', 2],
  ['si', 3],
  ['do2', 3.5],
] as const)('the note %s is at staff line %d', (note, expectedLine) => {
  expect(getStaffLine(note)).toBe(expectedLine);
});

test.each(['square', 'triangle', 'rhombus', 'pentagon', 'hexagon'] as const)(
  'a %s has equal sides',
  name => {
    const {vertices} = SHAPE_OUTLINES[name];
    const lengths = vertices.map((start, index) => {
      const end = vertices[(index + 1) % vertices.length];
      return Math.hypot(end.x - start.x, end.y - start.y).toFixed(3);
    });

    expect(new Set(lengths).size).toBe(1);
  },
);

test('the county names are those of the map, with the capital in Romanian', () => {
  const mapNames = romania.locations.map(({name}) =>
    name === 'Bucharest' ? CAPITAL_NAME : name,
  );

  expect([...COUNTY_NAMES].sort()).toEqual(mapNames.sort());
});

test.each([
  [999, '999'],
  [2997, '2 997'],
  [1000000, '1 000 000'],
  ['2400 m', '2 400 m'],
])('%s is labelled %s', (value, expectedText) => {
  expect(groupDigits(value)).toBe(expectedText);
});

describe('text', () => {
  const getHeight = (text: string) => drawText({kind: 'text', text}).height;

  test('a long calculation stays on one line', () => {
    expect(getHeight('60 : [2 + 2 × (9 - 5)]')).toBe(getHeight('60'));
  });

  test('a fraction is stacked', () => {
    expect(getHeight('1/3 > 1/6')).toBeGreaterThan(getHeight('3 < 6'));
  });
});

describe('pictures', () => {
  test('an object below a table is within the outline of the table', () => {
    const {pictures: [table, cat] = []} = drawPosition({
      kind: 'position',
      image: 'cat',
      relation: 'below',
      reference: 'table',
    });

    expect(cat.y + cat.size).toBeLessThanOrEqual(table.y + table.size);
  });

  test('a group of seven has a first row of five', () => {
    const {pictures = []} = drawGroup({image: 'cat', count: 7}, 1);

    expect(pictures.filter(({y}) => y === 0)).toHaveLength(5);
  });

  test('the last pictures of a group are the crossed-out ones', () => {
    const {pictures = []} = drawGroup(
      {image: 'cat', count: 3, crossedOut: 1},
      1,
    );

    expect(pictures.map(picture => picture.isCrossedOut)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test('a picture behind its reference is drawn first', () => {
    const {pictures = []} = drawPosition({
      kind: 'position',
      image: 'cat',
      relation: 'behind',
      reference: 'house',
    });

    expect(pictures.map(picture => picture.imageId)).toEqual(['cat', 'house']);
  });
});
