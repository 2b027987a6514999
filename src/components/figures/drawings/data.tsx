import {Circle, G, Path, Rect} from 'react-native-svg';
import {UNKNOWN_MARK, type FigureOf} from '../../../domain/content/figure';
import {createIndexes} from '../../../domain/shuffle';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {createPolylinePath, sumValues} from '../geometry';
import {Label} from '../Label';
import {getSeriesHue, INK, OUTLINE, PAPER, THIN_OUTLINE} from '../palette';
import {Arrowhead, QuestionTile} from '../symbols';
import {estimateMaxTextWidth, wrapText} from '../textMetrics';

const CELL_HEIGHT = 34;
const CELL_TEXT_SIZE = 19;
const TABLE_RADIUS = 10;

export function drawTable({rows}: FigureOf<'table'>): Drawing {
  const columnCount = Math.max(...rows.map(row => row.length));
  const columnWidths = createIndexes(columnCount).map(column =>
    Math.max(
      44,
      estimateMaxTextWidth(
        rows.map(row => row[column] ?? ''),
        CELL_TEXT_SIZE,
      ) + 14,
    ),
  );
  const getColumnX = (column: number): number =>
    sumValues(columnWidths.slice(0, column));
  const width = sumValues(columnWidths);
  const height = rows.length * CELL_HEIGHT;
  const rules = [
    ...createIndexes(columnCount - 1).map(
      index => `M${getColumnX(index + 1)} 0 v${height}`,
    ),
    ...createIndexes(rows.length - 1).map(
      index => `M0 ${(index + 1) * CELL_HEIGHT} h${width}`,
    ),
  ];
  return {
    width,
    height,
    content: (
      <>
        <Rect
          width={width}
          height={height}
          rx={TABLE_RADIUS}
          fill={hues.blue.tint}
        />
        <Rect
          y={CELL_HEIGHT}
          width={width}
          height={height - CELL_HEIGHT}
          rx={TABLE_RADIUS}
          fill={PAPER}
        />
        <Rect
          y={CELL_HEIGHT}
          width={width}
          height={TABLE_RADIUS}
          fill={PAPER}
        />
        <Path d={rules.join(' ')} {...THIN_OUTLINE} />
        <Rect
          width={width}
          height={height}
          rx={TABLE_RADIUS}
          {...OUTLINE}
          strokeWidth={2.5}
          fill="none"
        />
        {rows.flatMap((row, rowIndex) =>
          row.map((text, column) => {
            const key = `${rowIndex}-${column}`;
            const center = {
              x: getColumnX(column) + columnWidths[column] / 2,
              y: (rowIndex + 0.5) * CELL_HEIGHT,
            };
            return text === UNKNOWN_MARK ? (
              <QuestionTile key={key} {...center} size={26} />
            ) : (
              <Label
                key={key}
                {...center}
                text={text}
                size={CELL_TEXT_SIZE}
                color={rowIndex === 0 ? hues.blue.darkest : INK}
              />
            );
          }),
        )}
      </>
    ),
  };
}

const CHART_BASELINE = 108;
const CHART_RANGE = 84;
const CHART_TEXT_SIZE = 16;
const BAR_WIDTH = 34;

export function drawChart({style, labels, values}: FigureOf<'chart'>): Drawing {
  const columnWidth = Math.max(
    56,
    estimateMaxTextWidth(labels, CHART_TEXT_SIZE) + 6,
  );
  const width = columnWidth * values.length;
  const scale = CHART_RANGE / Math.max(1, ...values);
  const points = values.map((value, index) => ({
    x: (index + 0.5) * columnWidth,
    y: CHART_BASELINE - value * scale,
  }));
  return {
    width,
    height: CHART_BASELINE + 24,
    content: (
      <>
        {style === 'line' && (
          <Path
            d={createPolylinePath(points)}
            {...OUTLINE}
            stroke={hues.blue.base}
            strokeWidth={4}
            fill="none"
          />
        )}
        {points.map(({x, y}, index) => (
          <G key={index}>
            {style === 'bar' ? (
              <Rect
                x={x - BAR_WIDTH / 2}
                y={y}
                width={BAR_WIDTH}
                height={CHART_BASELINE - y}
                rx={2}
                {...OUTLINE}
                strokeWidth={2}
                fill={getSeriesHue(index).base}
              />
            ) : (
              <>
                <Path
                  d={`M${x} ${y} V${CHART_BASELINE}`}
                  {...THIN_OUTLINE}
                  strokeOpacity={0.3}
                  strokeDasharray={[3, 4]}
                />
                <Circle
                  cx={x}
                  cy={y}
                  r={5.5}
                  {...OUTLINE}
                  strokeWidth={2}
                  fill={hues.orange.base}
                />
              </>
            )}
            <Label
              text={values[index]}
              x={x}
              y={y - 15}
              size={18}
              maxWidth={columnWidth}
            />
            <Label
              text={labels[index]}
              x={x}
              y={CHART_BASELINE + 13}
              size={CHART_TEXT_SIZE}
            />
          </G>
        ))}
        <Path
          d={`M0 4 V${CHART_BASELINE} H${width}`}
          {...OUTLINE}
          strokeWidth={2.5}
          fill="none"
        />
      </>
    ),
  };
}

const TIMELINE_WIDTH = 300;
const TIMELINE_Y = 38;
const EVENT_TEXT_SIZE = 16;
const EVENT_LINE_HEIGHT = 18;

export function drawTimeline({events}: FigureOf<'timeline'>): Drawing {
  const columnWidth = TIMELINE_WIDTH / events.length;
  const textWidth = columnWidth - 4;
  const maxLineLength = Math.floor(columnWidth / 8.5);
  const labelLines = events.map(({label}) =>
    label ? wrapText(label, maxLineLength) : [],
  );
  const labelSizes = labelLines.map(lines =>
    Math.min(EVENT_TEXT_SIZE, textWidth / estimateMaxTextWidth(lines, 1)),
  );
  const lineCount = Math.max(...labelLines.map(lines => lines.length));
  return {
    width: TIMELINE_WIDTH,
    height: TIMELINE_Y + 16 + lineCount * EVENT_LINE_HEIGHT,
    content: (
      <>
        <Path d={`M0 ${TIMELINE_Y} H${TIMELINE_WIDTH - 4}`} {...OUTLINE} />
        <Arrowhead x={TIMELINE_WIDTH} y={TIMELINE_Y} />
        {events.map(({time}, index) => (
          <G
            key={index}
            transform={`translate(${(index + 0.5) * columnWidth} 0)`}>
            <Circle
              cy={TIMELINE_Y}
              r={8}
              {...OUTLINE}
              strokeWidth={2.5}
              fill={getSeriesHue(index).base}
            />
            {time === UNKNOWN_MARK ? (
              <QuestionTile x={0} y={13} size={25} />
            ) : (
              <Label
                text={time}
                x={0}
                y={14}
                size={21}
                maxWidth={textWidth}
                color={getSeriesHue(index).darkest}
              />
            )}
            {labelLines[index].map((line, lineIndex) => (
              <Label
                key={lineIndex}
                text={line}
                x={0}
                y={TIMELINE_Y + 22 + lineIndex * EVENT_LINE_HEIGHT}
                size={labelSizes[index]}
              />
            ))}
          </G>
        ))}
      </>
    ),
  };
}
