import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';
import {
  UNKNOWN_MARK,
  type FigureColor,
  type FigureOf,
} from '../../../domain/content/figure';
import type {Point} from '../../../domain/content/glyph';
import type {Drawing} from '../drawing';
import {Label} from '../Label';
import {arrangeInRow, drawCentered} from '../layout';
import {NAMED_COLORS, OUTLINE} from '../palette';
import {drawQuestionTile, SymmetryAxis} from '../symbols';
import {estimateTextWidth} from '../textMetrics';
import {SHAPE_OUTLINES, type ShapeOutline} from './shapeOutlines';

type Shape = FigureOf<'shape'>;
type SideLabel = Point & {text: string; halfWidth: number};

const MINIMUM_SIZE = 108;
const AXIS_OVERHANG = 11;
const LABEL_SIZE = 20;
const LABEL_GAP = 5;
const ROW_SCALE = 0.5;
const DEFAULT_COLORS: Record<Shape['name'], FigureColor> = {
  circle: 'red',
  semicircle: 'lightBlue',
  oval: 'pink',
  square: 'blue',
  rectangle: 'green',
  triangle: 'yellow',
  rightTriangle: 'lightGreen',
  rhombus: 'violet',
  parallelogram: 'brown',
  trapezoid: 'darkGreen',
  pentagon: 'darkBlue',
  hexagon: 'grey',
  star: 'orange',
  heart: 'darkRed',
};

function getAxisEnd(
  {width, height}: ShapeOutline,
  axis: NonNullable<Shape['axis']>,
): Point {
  const x = axis === 'vertical' ? 0 : width / 2;
  const y = axis === 'horizontal' ? 0 : -height / 2;
  const extension = 1 + AXIS_OVERHANG / Math.hypot(x, y);
  return {x: x * extension, y: y * extension};
}

/** Centres each label outside its side. A curved shape uses the sides of its bounding box. */
function placeSideLabels(
  {vertices, width, height}: ShapeOutline,
  texts: string[],
): SideLabel[] {
  const corners =
    vertices.length > 0
      ? vertices
      : [
          [-1, 1],
          [1, 1],
          [1, -1],
          [-1, -1],
        ].map(([x, y]) => ({x: (x * width) / 2, y: (y * height) / 2}));
  return texts.slice(0, corners.length).map((text, index) => {
    const start = corners[index];
    const end = corners[(index + 1) % corners.length];
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const normal = {
      x: (start.y - end.y) / length,
      y: (end.x - start.x) / length,
    };
    const halfWidth = estimateTextWidth(text, LABEL_SIZE) / 2;
    const distance =
      LABEL_GAP +
      Math.abs(normal.x) * halfWidth +
      (Math.abs(normal.y) * LABEL_SIZE) / 2;
    return {
      text,
      halfWidth,
      x: (start.x + end.x) / 2 + normal.x * distance,
      y: (start.y + end.y) / 2 + normal.y * distance,
    };
  });
}

function FilledShape({
  name,
  color,
  strokeWidth,
}: Pick<Shape, 'name' | 'color'> & {strokeWidth: number}): ReactElement {
  return (
    <Path
      d={SHAPE_OUTLINES[name].path}
      {...OUTLINE}
      strokeWidth={strokeWidth}
      fill={NAMED_COLORS[color]}
    />
  );
}

export function drawShape({
  name,
  color,
  axis,
  sideLabels = [],
}: Shape): Drawing {
  const outline = SHAPE_OUTLINES[name];
  const labels = placeSideLabels(outline, sideLabels);
  const overhang = axis ? 2 * AXIS_OVERHANG : 0;
  return drawCentered(
    Math.max(
      MINIMUM_SIZE,
      outline.width + overhang,
      ...labels.map(({x, halfWidth}) => 2 * (Math.abs(x) + halfWidth)),
    ),
    Math.max(
      MINIMUM_SIZE,
      outline.height + overhang,
      ...labels.map(({y}) => 2 * Math.abs(y) + LABEL_SIZE),
    ),
    <>
      <FilledShape name={name} color={color} strokeWidth={3.5} />
      {axis && <SymmetryAxis end={getAxisEnd(outline, axis)} />}
      {labels.map(({text, x, y}, index) => (
        <Label key={index} text={text} x={x} y={y} size={LABEL_SIZE} />
      ))}
    </>,
  );
}

export function drawShapes({names, colors}: FigureOf<'shapes'>): Drawing {
  const size = MINIMUM_SIZE * ROW_SCALE;
  const shapes = names.map((name, index) =>
    name === UNKNOWN_MARK
      ? drawQuestionTile(size)
      : drawCentered(
          SHAPE_OUTLINES[name].width * ROW_SCALE,
          size,
          <G transform={`scale(${ROW_SCALE})`}>
            <FilledShape
              name={name}
              color={colors?.[index] ?? DEFAULT_COLORS[name]}
              strokeWidth={5}
            />
          </G>,
        ),
  );
  return arrangeInRow(shapes, 10);
}
