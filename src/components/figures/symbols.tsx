import type {ReactElement} from 'react';
import {Path, Rect} from 'react-native-svg';
import {UNKNOWN_MARK, type FigureOf} from '../../domain/content/figure';
import type {Point} from '../../domain/content/glyph';
import {hues} from '../../theme/colors';
import type {Drawing} from './drawing';
import {Label} from './Label';
import {arrangeInRow, drawCentered} from './layout';
import {INK, OUTLINE} from './palette';

type Operator = NonNullable<FigureOf<'row'>['operator']>;

const OPERATOR_PATHS = {
  '+': 'M-9 0 H9 M0 -9 V9',
  '-': 'M-9 0 H9',
  '=': 'M-9 -5 H9 M-9 5 H9',
  '<': 'M8 -9 L-8 0 L8 9',
  '>': 'M-8 -9 L8 0 L-8 9',
  arrow: 'M-10 0 H10 M3 -7 L10 0 L3 7',
};

/** A dashed square with a question mark, centred on (`x`, `y`). */
export function QuestionTile({
  x,
  y,
  size,
}: Point & {size: number}): ReactElement {
  return (
    <>
      <Rect
        x={x - size / 2}
        y={y - size / 2}
        width={size}
        height={size}
        rx={size / 4}
        fill={hues.yellow.tint}
        stroke={hues.orange.base}
        strokeWidth={size / 18}
        strokeDasharray={[size / 7, size / 10]}
      />
      <Label
        text={UNKNOWN_MARK}
        x={x}
        y={y}
        size={size * 0.68}
        color={hues.orange.darkest}
      />
    </>
  );
}

/** An arrowhead with its tip at (`x`, `y`), `degrees` clockwise from pointing right. */
export function Arrowhead({
  x,
  y,
  degrees = 0,
  color = INK,
}: Point & {degrees?: number; color?: string}): ReactElement {
  return (
    <Path
      d="M0 0 L-9 -5 V5 Z"
      transform={`translate(${x} ${y}) rotate(${degrees})`}
      {...OUTLINE}
      strokeWidth={2}
      stroke={color}
      fill={color}
    />
  );
}

/** A dashed candidate axis of symmetry, from `-end` to `end`. */
export function SymmetryAxis({end}: {end: Point}): ReactElement {
  const path = `M${-end.x} ${-end.y} L${end.x} ${end.y}`;
  return (
    <>
      <Path d={path} {...OUTLINE} stroke={hues.yellow.tint} strokeWidth={6} />
      <Path
        d={path}
        {...OUTLINE}
        stroke={hues.pink.dark}
        strokeDasharray={[6, 7]}
      />
    </>
  );
}

export function drawQuestionTile(size: number): Drawing {
  return drawCentered(
    size,
    size,
    <QuestionTile x={0} y={0} size={size * 0.88} />,
  );
}

function drawOperator(operator: Operator): Drawing {
  return operator === UNKNOWN_MARK
    ? drawQuestionTile(36)
    : drawCentered(
        26,
        26,
        <Path
          d={OPERATOR_PATHS[operator]}
          {...OUTLINE}
          strokeWidth={4}
          fill="none"
        />,
      );
}

/** Arranges `drawings` in a row with `operator`, if any, between each two. */
export function arrangeWithOperator(
  drawings: Drawing[],
  operator?: Operator,
): Drawing {
  const elements = drawings.flatMap((drawing, index) =>
    operator && index > 0 ? [drawOperator(operator), drawing] : [drawing],
  );
  return arrangeInRow(elements, 6);
}
