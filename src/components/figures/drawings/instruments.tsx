import type {ReactElement} from 'react';
import {Circle, G, Path, Rect} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {createIndexes} from '../../../domain/shuffle';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {Label} from '../Label';
import {INK, NAMED_COLORS, OUTLINE, PAPER, THIN_OUTLINE} from '../palette';
import {estimateMaxTextWidth} from '../textMetrics';

const CENTIMETER = 26;
const RULER_MARGIN = 14;
const RULER_TOP = 30;
const RULER_HEIGHT = 52;

function Pencil({length}: {length: number}): ReactElement {
  const bodyLength = length - 16;
  return (
    <>
      <Path
        d={`M0 0 H${bodyLength} V20 H0 Z`}
        {...OUTLINE}
        strokeWidth={2}
        fill={hues.pink.base}
      />
      <Path
        d={`M0 7 H${bodyLength} M0 13 H${bodyLength}`}
        stroke={hues.pink.dark}
      />
      <Path
        d={`M${bodyLength} 0 L${length} 10 L${bodyLength} 20 Z`}
        {...OUTLINE}
        strokeWidth={2}
        fill={hues.orange.tint}
      />
      <Path d={`M${length} 10 l-7 -4.4 v8.8 Z`} fill={INK} />
      <Path
        d={`M0 20 V${RULER_TOP} M${length} 10 V${RULER_TOP}`}
        {...THIN_OUTLINE}
        strokeDasharray={[2, 3]}
      />
    </>
  );
}

export function drawRuler({length}: FigureOf<'ruler'>): Drawing {
  const lastMark = length > 10 ? 12 : 10;
  const width = lastMark * CENTIMETER + 2 * RULER_MARGIN;
  const ticks = createIndexes(2 * lastMark + 1).map(
    index =>
      `M${(index * CENTIMETER) / 2} ${RULER_TOP} v${index % 2 === 0 ? 12 : 6}`,
  );
  return {
    width,
    height: RULER_TOP + RULER_HEIGHT,
    content: (
      <>
        <Rect
          y={RULER_TOP}
          width={width}
          height={RULER_HEIGHT}
          rx={6}
          {...OUTLINE}
          strokeWidth={2.5}
          fill={hues.yellow.base}
        />
        <G transform={`translate(${RULER_MARGIN} 0)`}>
          <Pencil length={length * CENTIMETER} />
          <Path d={ticks.join(' ')} {...THIN_OUTLINE} />
          {createIndexes(lastMark + 1).map(mark => (
            <Label
              key={mark}
              text={mark}
              x={mark * CENTIMETER}
              y={RULER_TOP + 23}
              size={17}
            />
          ))}
          <Label text="cm" x={-5} y={RULER_TOP + 40} size={14} anchor="start" />
        </G>
      </>
    ),
  };
}

const LOAD_TEXT_SIZE = 22;
const BEAM_Y = 76;
const BEAM_TILT = 13;
const BALANCE_HEIGHT = 116;

/** A pan whose support meets the beam at (`x`, `y`). */
function Pan({
  text,
  x,
  y,
  width,
  color,
}: {
  text: string;
  x: number;
  y: number;
  width: number;
  color: string;
}): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={8 - width / 2}
        y={-61}
        width={width - 16}
        height={37}
        rx={9}
        {...OUTLINE}
        strokeWidth={2.5}
        fill={color}
      />
      <Label text={text} x={0} y={-43} size={LOAD_TEXT_SIZE} />
      <Path d="M0 0 V-14" {...OUTLINE} strokeWidth={4} />
      <Path
        d={`M${-width / 2} -24 h${width} q-4 11 -16 11 H${
          16 - width / 2
        } q-12 0 -16 -11 Z`}
        {...OUTLINE}
        strokeWidth={2.5}
        fill={hues.yellow.base}
      />
    </G>
  );
}

export function drawBalance({
  left,
  right,
  heavier,
}: FigureOf<'balance'>): Drawing {
  const panWidth = Math.max(
    68,
    estimateMaxTextWidth([left, right], LOAD_TEXT_SIZE) + 28,
  );
  const width = 2 * panWidth + 24;
  const leftDrop = heavier ? {left: BEAM_TILT, right: -BEAM_TILT}[heavier] : 0;
  const leftEnd = {x: panWidth / 2, y: BEAM_Y + leftDrop};
  const rightEnd = {x: width - panWidth / 2, y: BEAM_Y - leftDrop};
  return {
    width,
    height: BALANCE_HEIGHT,
    content: (
      <>
        <Path
          d={`M${width / 2} ${BEAM_Y} L${
            width / 2 + 24
          } ${BALANCE_HEIGHT} h-48 Z`}
          {...OUTLINE}
          fill={hues.teal.base}
        />
        <Path
          d={`M${leftEnd.x} ${leftEnd.y} L${rightEnd.x} ${rightEnd.y}`}
          {...OUTLINE}
          strokeWidth={6}
        />
        <Circle
          cx={width / 2}
          cy={BEAM_Y}
          r={6}
          {...OUTLINE}
          fill={hues.yellow.base}
        />
        <Pan {...leftEnd} text={left} width={panWidth} color={hues.blue.tint} />
        <Pan
          {...rightEnd}
          text={right}
          width={panWidth}
          color={hues.pink.tint}
        />
      </>
    ),
  };
}

const SCALE_BOTTOM = 108;
const SCALE_HEIGHT = 96;

export function drawThermometer({degrees}: FigureOf<'thermometer'>): Drawing {
  const [maximum, tickStep] = degrees > 40 ? [100, 10] : [40, 5];
  const getY = (value: number): number =>
    SCALE_BOTTOM - (value / maximum) * SCALE_HEIGHT;
  const ticks = createIndexes(maximum / tickStep + 1).map(
    index => index * tickStep,
  );
  const isLabeled = (value: number): boolean => value % (2 * tickStep) === 0;
  return {
    width: 92,
    height: 140,
    content: (
      <>
        <Path
          d="M28 9 a9 9 0 0 1 18 0 V116 a13.5 13.5 0 1 1 -18 0 Z"
          {...OUTLINE}
          strokeWidth={2.5}
          fill={PAPER}
        />
        <Rect
          x={32}
          y={getY(degrees)}
          width={10}
          height={126 - getY(degrees)}
          fill={NAMED_COLORS.red}
        />
        <Circle cx={37} cy={126} r={9.5} fill={NAMED_COLORS.red} />
        <Path
          d={ticks
            .map(value => `M42 ${getY(value)} h${isLabeled(value) ? 14 : 9}`)
            .join(' ')}
          {...THIN_OUTLINE}
        />
        {ticks.filter(isLabeled).map(value => (
          <Label
            key={value}
            text={value}
            x={60}
            y={getY(value)}
            size={17}
            anchor="start"
          />
        ))}
        <Label text="°C" x={11} y={12} size={17} color={hues.blue.dark} />
      </>
    ),
  };
}
