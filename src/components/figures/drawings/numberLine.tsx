import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {createRange} from '../geometry';
import {Label} from '../Label';
import {INK, OUTLINE} from '../palette';
import {Arrowhead, QuestionTile} from '../symbols';
import {estimateTextWidth} from '../textMetrics';

const AXIS_LENGTH = 270;
const MAX_LABEL_SIZE = 19;
const MIN_LABEL_SIZE = 11;
const LABEL_GAP = 4;
const LABEL_Y = 25;
const QUESTION_SIZE = 23;
const JUMP_HEIGHT = 30;

/** Returns the number of ticks from one label to the next. */
function getLabelInterval(tickSpacing: number, widestLabel: string): number {
  const requiredSpacing =
    estimateTextWidth(widestLabel, MIN_LABEL_SIZE) + LABEL_GAP;
  const minimumInterval = requiredSpacing / tickSpacing;
  return (
    [1, 2, 5].find(interval => interval >= minimumInterval) ??
    Math.ceil(minimumInterval / 10) * 10
  );
}

function Jump({startX, endX}: {startX: number; endX: number}): ReactElement {
  const y = -11;
  const controlY = y - 2 * JUMP_HEIGHT;
  const controlX = (startX + endX) / 2;
  const endDegrees =
    (Math.atan2(y - controlY, endX - controlX) * 180) / Math.PI;
  return (
    <>
      <Path
        d={`M${startX} ${y} Q${controlX} ${controlY} ${endX} ${y}`}
        {...OUTLINE}
        stroke={hues.pink.dark}
        fill="none"
      />
      <Arrowhead x={endX} y={y} degrees={endDegrees} color={hues.pink.dark} />
    </>
  );
}

export function drawNumberLine(figure: FigureOf<'numberLine'>): Drawing {
  const {from, to, step, marked = [], hidden = [], jump} = figure;
  const getX = (value: number): number =>
    ((value - from) / (to - from)) * AXIS_LENGTH;
  const ticks = createRange(Math.floor((to - from) / step) + 1).map(
    index => from + index * step,
  );
  const tickSpacing = getX(from + step);
  const labelInterval = getLabelInterval(tickSpacing, String(to));
  const labelSize = Math.min(
    MAX_LABEL_SIZE,
    (tickSpacing * labelInterval - LABEL_GAP) /
      estimateTextWidth(String(to), 1),
  );
  const labeledTicks = ticks.filter(
    (value, index) =>
      index % labelInterval === 0 &&
      hidden.every(
        hiddenValue =>
          Math.abs(getX(hiddenValue) - getX(value)) > QUESTION_SIZE * 0.7,
      ),
  );
  const margin = Math.max(20, estimateTextWidth(String(to), labelSize) / 2);
  const axisY = jump ? JUMP_HEIGHT + 14 : 12;
  const tickPath = ticks
    .map(
      (value, index) =>
        `M${getX(value)} ${index % labelInterval === 0 ? '-7 v14' : '-4 v8'}`,
    )
    .join(' ');
  return {
    width: AXIS_LENGTH + 2 * margin,
    height: axisY + LABEL_Y + 14,
    content: (
      <G transform={`translate(${margin} ${axisY})`}>
        <Path
          d={`M${from === 0 ? 0 : -12} 0 H${AXIS_LENGTH + 14}`}
          {...OUTLINE}
          stroke={hues.blue.dark}
        />
        <Arrowhead x={AXIS_LENGTH + 19} y={0} color={hues.blue.dark} />
        <Path
          d={tickPath}
          {...OUTLINE}
          strokeWidth={Math.min(2.5, tickSpacing / 3)}
        />
        {labeledTicks.map(value => (
          <Label
            key={value}
            text={value}
            x={getX(value)}
            y={LABEL_Y}
            size={labelSize}
            color={marked.includes(value) ? hues.orange.dark : INK}
          />
        ))}
        {hidden.map(value => (
          <QuestionTile
            key={value}
            x={getX(value)}
            y={LABEL_Y}
            size={QUESTION_SIZE}
          />
        ))}
        {marked.map(value => (
          <Circle
            key={value}
            cx={getX(value)}
            r={7}
            {...OUTLINE}
            strokeWidth={2}
            fill={hues.orange.base}
          />
        ))}
        {jump && <Jump startX={getX(jump[0])} endX={getX(jump[1])} />}
      </G>
    ),
  };
}
