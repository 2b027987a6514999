import type {FigureOf} from '../../../domain/content/figure';
import type {Point} from '../../../domain/content/glyph';
import {createIndexes} from '../../../domain/shuffle';
import {createCirclePath, createPolylinePath, getPolarPoint} from '../geometry';

/** A plane shape whose bounding box is centred on the origin. */
export interface ShapeOutline {
  width: number;
  height: number;
  path: string;
  /** Anticlockwise, starting with the bottom side. Empty for a curved shape. */
  vertices: Point[];
}

function createPolygon(points: Point[]): ShapeOutline {
  const xs = points.map(({x}) => x);
  const ys = points.map(({y}) => y);
  const width = Math.max(...xs) - Math.min(...xs);
  const height = Math.max(...ys) - Math.min(...ys);
  const vertices = points.map(({x, y}) => ({
    x: x - Math.min(...xs) - width / 2,
    y: y - Math.min(...ys) - height / 2,
  }));
  return {width, height, vertices, path: `${createPolylinePath(vertices)} Z`};
}

function createIrregularPolygon(
  ...coordinates: [number, number][]
): ShapeOutline {
  return createPolygon(coordinates.map(([x, y]) => ({x, y})));
}

function createRegularPolygon(sideCount: number, radius: number): ShapeOutline {
  return createPolygon(
    createIndexes(sideCount).map(index =>
      getPolarPoint(radius, 180 + ((0.5 - index) * 360) / sideCount),
    ),
  );
}

function createCurve(
  width: number,
  height: number,
  path: string,
): ShapeOutline {
  return {width, height, path, vertices: []};
}

export const SHAPE_OUTLINES: Record<FigureOf<'shape'>['name'], ShapeOutline> = {
  circle: createCurve(100, 100, createCirclePath(50)),
  semicircle: createCurve(120, 60, 'M-60 30 A60 60 0 0 1 60 30 Z'),
  oval: createCurve(124, 78, 'M-62 0 A62 39 0 0 1 62 0 A62 39 0 0 1 -62 0 Z'),
  heart: createCurve(
    108,
    96,
    'M0 48 C-22 30 -54 10 -54 -19 C-54 -52 -12 -58 0 -28 C12 -58 54 -52 54 -19 C54 10 22 30 0 48 Z',
  ),
  square: createRegularPolygon(4, 66),
  triangle: createRegularPolygon(3, 65),
  pentagon: createRegularPolygon(5, 55),
  hexagon: createRegularPolygon(6, 56),
  rectangle: createIrregularPolygon([0, 72], [130, 72], [130, 0], [0, 0]),
  rightTriangle: createIrregularPolygon([0, 87], [116, 87], [0, 0]),
  rhombus: createIrregularPolygon([36, 108], [72, 54], [36, 0], [0, 54]),
  parallelogram: createIrregularPolygon([0, 64], [100, 64], [130, 0], [30, 0]),
  trapezoid: createIrregularPolygon([0, 72], [128, 72], [98, 0], [30, 0]),
  star: createPolygon(
    createIndexes(10).map(index =>
      getPolarPoint(index % 2 === 0 ? 26 : 57, 180 - index * 36),
    ),
  ),
};
