import {G, Rect} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {
  getColumnLetter,
  GRID_CELL_COLORS,
} from '../../../domain/content/gridCells';
import {createIndexes} from '../../../domain/shuffle';
import type {Drawing} from '../drawing';
import {Label} from '../Label';
import {NAMED_COLORS, THIN_OUTLINE} from '../palette';
import {SymmetryAxis} from '../symbols';

const CELL_SIZE = 26;
const AXIS_OVERHANG = 6;
const COORDINATE_MARGIN = 24;

export function drawGrid({
  rows,
  axis,
  showCoordinates,
}: FigureOf<'grid'>): Drawing {
  const columns = createIndexes(Math.max(...rows.map(row => row.length)));
  const width = columns.length * CELL_SIZE;
  const height = rows.length * CELL_SIZE;
  const endMargin = axis ? AXIS_OVERHANG : 0;
  const startMargin = showCoordinates ? COORDINATE_MARGIN : endMargin;
  const axisEnd =
    axis === 'vertical'
      ? {x: 0, y: height / 2 + AXIS_OVERHANG}
      : {x: width / 2 + AXIS_OVERHANG, y: 0};
  return {
    width: startMargin + width + endMargin,
    height: startMargin + height + endMargin,
    content: (
      <G transform={`translate(${startMargin} ${startMargin})`}>
        {rows.flatMap((row, rowIndex) =>
          columns.map(column => (
            <Rect
              key={`${rowIndex}-${column}`}
              x={column * CELL_SIZE}
              y={rowIndex * CELL_SIZE}
              width={CELL_SIZE}
              height={CELL_SIZE}
              {...THIN_OUTLINE}
              fill={NAMED_COLORS[GRID_CELL_COLORS[row[column]] ?? 'white']}
            />
          )),
        )}
        {axis && (
          <G transform={`translate(${width / 2} ${height / 2})`}>
            <SymmetryAxis end={axisEnd} />
          </G>
        )}
        {showCoordinates && (
          <>
            {columns.map(column => (
              <Label
                key={column}
                text={getColumnLetter(column)}
                x={(column + 0.5) * CELL_SIZE}
                y={-14}
                size={19}
              />
            ))}
            {rows.map((_, rowIndex) => (
              <Label
                key={rowIndex}
                text={rowIndex + 1}
                x={-14}
                y={(rowIndex + 0.5) * CELL_SIZE}
                size={19}
              />
            ))}
          </>
        )}
      </G>
    ),
  };
}
