import fc from 'fast-check';
import {createCountLayout} from './countLayout';

const layoutArbitrary = fc
  .tuple(
    fc.integer({min: 1, max: 20}),
    fc.record({
      width: fc.integer({min: 280, max: 620}),
      height: fc.integer({min: 130, max: 600}),
    }),
  )
  .map(([objectCount, field]) => ({
    ...createCountLayout(objectCount, field),
    fieldWidth: field.width,
  }));

function assertForAllLayouts(assertLayout) {
  fc.assert(fc.property(layoutArbitrary, assertLayout), {
    seed: 1,
    numRuns: 300,
  });
}

function areOverlapping(first, second) {
  return (
    Math.abs(first.x - second.x) < first.width &&
    Math.abs(first.y - second.y) < first.height
  );
}

test('objects never overlap', () => {
  assertForAllLayouts(({objectRects}) => {
    const overlapping = objectRects.filter((rect, index) =>
      objectRects.slice(0, index).some(other => areOverlapping(rect, other)),
    );
    expect(overlapping).toEqual([]);
  });
});

test('objects are at least 48 dp wide', () => {
  assertForAllLayouts(({objectRects}) => {
    expect(objectRects.filter(rect => rect.width < 48)).toEqual([]);
  });
});

test('objects stay inside the field', () => {
  assertForAllLayouts(({objectRects, fieldWidth, fieldHeight}) => {
    const outside = objectRects.filter(
      ({x, y, width, height}) =>
        x < 0 || y < 0 || x + width > fieldWidth || y + height > fieldHeight,
    );
    expect(outside).toEqual([]);
  });
});
