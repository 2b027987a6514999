import fc from 'fast-check';

import {Point} from '../../src/domain/content/glyph';
import {resampleStroke} from '../../src/domain/exercises/strokeGeometry';

const SEED = 1;
const POINT_SPACING = 0.01;

function createRangeArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.nat(1000)).map(step => min + ((max - min) * step) / 1000);
}

/** `strokePath` displaced by a wave on each axis, by at most `maxOffset`. */
function createWobblyStrokeArbitrary(
  strokePath: Point[],
  maxOffset: number,
): fc.Arbitrary<Point[]> {
  const wave = fc.record({
    phase: createRangeArbitrary(0, 2 * Math.PI),
    radiansPerPoint: createRangeArbitrary(0, 0.3),
  });
  const points = resampleStroke(strokePath, POINT_SPACING);
  return fc.tuple(wave, wave).map(waves =>
    points.map(({x, y}, index) => {
      const [offsetX, offsetY] = waves.map(({phase, radiansPerPoint}) =>
        Math.sin(phase + index * radiansPerPoint),
      );
      const scale = maxOffset / Math.max(1, Math.hypot(offsetX, offsetY));
      return {x: x + offsetX * scale, y: y + offsetY * scale};
    }),
  );
}

export function generateWobblyTraces(
  strokePaths: Point[][],
  maxOffset: number,
  count: number,
): Point[][][] {
  const strokes = strokePaths.map(strokePath =>
    createWobblyStrokeArbitrary(strokePath, maxOffset),
  );
  return fc.sample(fc.tuple(...strokes), {seed: SEED, numRuns: count});
}

/** Each scribble has 1 to 3 strokes through 3 to 30 random points. */
export function generateScribbles(count: number): Point[][][] {
  const coordinate = createRangeArbitrary(0.1, 0.9);
  const stroke = fc.array(fc.record({x: coordinate, y: coordinate}), {
    minLength: 3,
    maxLength: 30,
  });
  return fc.sample(fc.array(stroke, {minLength: 1, maxLength: 3}), {
    seed: SEED,
    numRuns: count,
  });
}
