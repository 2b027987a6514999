import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {sumValues} from '../geometry';
import {Label} from '../Label';
import {OUTLINE} from '../palette';
import {
  estimateMaxTextWidth,
  estimateTextWidth,
  groupDigits,
} from '../textMetrics';

const MAX_ROW_LENGTH = 190;
const ROW_HEIGHT = 42;
const SEGMENT_Y = 30;
const LABEL_SIZE = 19;

function Segment({
  x,
  length,
  label,
  color,
}: {
  x: number;
  length: number;
  label?: string;
  color: string;
}): ReactElement {
  return (
    <>
      <Rect x={x} y={SEGMENT_Y - 4} width={length} height={8} fill={color} />
      <Path d={`M${x} ${SEGMENT_Y - 8} v16 m${length} 0 v-16`} {...OUTLINE} />
      {label ? (
        <Label
          text={label}
          x={x + length / 2}
          y={SEGMENT_Y - 18}
          size={17}
          maxWidth={length + 12}
        />
      ) : null}
    </>
  );
}

function Total({
  text,
  x,
  bottom,
}: {
  text: string;
  x: number;
  bottom: number;
}): ReactElement {
  const top = 10;
  const middle = (top + bottom) / 2;
  return (
    <>
      <Path
        d={`M${x} ${top} q7 0 7 7 V${middle - 7} q0 7 7 7 q-7 0 -7 7 V${
          bottom - 7
        } q0 7 -7 7`}
        {...OUTLINE}
        stroke={hues.pink.dark}
        fill="none"
      />
      <Label
        text={text}
        x={x + 19}
        y={middle}
        size={LABEL_SIZE}
        anchor="start"
        color={hues.pink.darkest}
      />
    </>
  );
}

export function drawSegments({rows, total}: FigureOf<'segments'>): Drawing {
  const scale =
    MAX_ROW_LENGTH / Math.max(...rows.map(row => sumValues(row.parts)));
  const left =
    estimateMaxTextWidth(
      rows.map(row => row.label ?? ''),
      LABEL_SIZE,
    ) + 8;
  const right = left + MAX_ROW_LENGTH + 8;
  const height = rows.length * ROW_HEIGHT;
  const baseLength = rows[0].parts[0];
  return {
    width:
      right +
      (total ? estimateTextWidth(groupDigits(total), LABEL_SIZE) + 19 : 0),
    height,
    content: (
      <>
        {rows.map(({label, parts, partLabels}, rowIndex) => (
          <G key={rowIndex} transform={`translate(0 ${rowIndex * ROW_HEIGHT})`}>
            {label ? (
              <Label
                text={label}
                x={left - 8}
                y={SEGMENT_Y}
                size={LABEL_SIZE}
                anchor="end"
              />
            ) : null}
            {parts.map((length, index) => (
              <Segment
                key={index}
                x={left + sumValues(parts.slice(0, index)) * scale}
                length={length * scale}
                label={partLabels?.[index]}
                color={
                  length === baseLength ? hues.blue.base : hues.orange.base
                }
              />
            ))}
          </G>
        ))}
        {total ? (
          <Total text={groupDigits(total)} x={right} bottom={height} />
        ) : null}
      </>
    ),
  };
}
