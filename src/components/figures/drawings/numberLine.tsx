import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {createIndexes} from '../../../domain/shuffle';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {Label} from '../Label';
import {INK, OUTLINE} from '../palette';
import {Arrowhead, QuestionTile} from '../symbols';
import {estimateTextWidth, groupDigits} from '../textMetrics';

const AXIS_LENGTH = 270;
const MAX_LABEL_SIZE = 17;
const MIN_LABEL_SIZE = 12;
const LABEL_GAP = 5;
const LABEL_Y = 23;
const ROW_HEIGHT = 22;
const QUESTION_SIZE = 22;
const JUMP_HEIGHT = 30;

interface LabelLayout {
  /** The number of ticks from one label to the next. */
  interval: number;
  /** With two rows, consecutive labels alternate between them. */
  rowCount: number;
}

/** In order of preference. */
const LABEL_LAYOUTS: LabelLayout[] = [
  {interval: 1, rowCount: 1},
  {interval: 1, rowCount: 2},
  {interval: 5, rowCount: 1},
  {interval: 10, rowCount: 1},
];
const SPARSEST_LABEL_LAYOUT: LabelLayout = {interval: 10, rowCount: 2};

function selectLabelLayout(
  tickSpacing: number,
  widestLabel: string,
): LabelLayout & {size: number} {
  const getSize = ({interval, rowCount}: LabelLayout): number =>
    (tickSpacing * interval * rowCount - LABEL_GAP) /
    estimateTextWidth(widestLabel, 1);
  const layout =
    LABEL_LAYOUTS.find(candidate => getSize(candidate) >= MIN_LABEL_SIZE) ??
    SPARSEST_LABEL_LAYOUT;
  return {...layout, size: Math.min(MAX_LABEL_SIZE, getSize(layout))};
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
  const ticks = createIndexes(Math.floor((to - from) / step) + 1).map(
    index => from + index * step,
  );
  const tickSpacing = getX(from + step);
  const {interval, rowCount, size} = selectLabelLayout(
    tickSpacing,
    groupDigits(to),
  );
  const getLabelIndex = (value: number): number =>
    (value - from) / step / interval;
  const hasLabel = (value: number): boolean =>
    Number.isInteger(getLabelIndex(value));
  // A hidden number without a label of its own goes in a row below the labels.
  const getLabelY = (value: number): number =>
    LABEL_Y +
    ROW_HEIGHT * (hasLabel(value) ? getLabelIndex(value) % rowCount : rowCount);
  const labeledValues = ticks.filter(
    value => hasLabel(value) && !hidden.includes(value),
  );
  const annotatedValues = [...labeledValues, ...hidden];
  const margin = Math.max(20, estimateTextWidth(groupDigits(to), size) / 2);
  const axisY = jump ? JUMP_HEIGHT + 14 : 12;
  const tickPath = ticks
    .map(value => `M${getX(value)} ${hasLabel(value) ? '-7 v14' : '-4 v8'}`)
    .join(' ');
  const leaderPath = annotatedValues
    .map(value => `M${getX(value)} 0 V${getLabelY(value) - 12}`)
    .join(' ');
  return {
    width: AXIS_LENGTH + 2 * margin,
    height: axisY + Math.max(...annotatedValues.map(getLabelY)) + 12,
    content: (
      <G transform={`translate(${margin} ${axisY})`}>
        <Path d={leaderPath} stroke={INK} strokeOpacity={0.35} />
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
        {labeledValues.map(value => (
          <Label
            key={value}
            text={groupDigits(value)}
            x={getX(value)}
            y={getLabelY(value)}
            size={size}
            color={marked.includes(value) ? hues.orange.dark : INK}
          />
        ))}
        {hidden.map(value => (
          <QuestionTile
            key={value}
            x={getX(value)}
            y={getLabelY(value)}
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
