import {createIndexes} from '../../domain/shuffle';
import {EDGE_DEPTH, MINIMUM_TOUCH_SIZE} from '../../theme/layout';
import {
  clampValue,
  createGridRects,
  getCellLength,
  selectBest,
  type Rect,
  type Size,
} from './geometry';

interface CountLayout {
  fieldHeight: number;
  objectRects: Rect[];
}

const FIELD_PADDING = 8;
const MAXIMUM_OBJECT_SIZE = 112;
/** The share of its cell that an object fills; the rest lets it stray from the grid. */
const OBJECT_CELL_RATIO = 0.9;
/** Up to this many objects are scattered; more stay in rows, where they are easier to count. */
const MAXIMUM_SCATTERED_COUNT = 10;

/** Returns an irregular but repeatable number in [0, 1). */
function getScatter(index: number, step: number): number {
  return ((index + 1) * step) % 1;
}

/** Each object stays inside a grid cell of its own, so no two overlap. */
export function createCountLayout(
  objectCount: number,
  field: Size,
): CountLayout {
  const width = field.width - 2 * FIELD_PADDING;
  const height = field.height - 2 * FIELD_PADDING - EDGE_DEPTH;
  const grids = createIndexes(objectCount).map(index => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(objectCount / columnCount);
    const cellSize = {
      width: getCellLength(width, columnCount, 0),
      height: Math.max(MINIMUM_TOUCH_SIZE, getCellLength(height, rowCount, 0)),
    };
    return {columnCount, rowCount, cellSize, gap: 0};
  });
  const grid = selectBest(
    grids.filter(({cellSize}) => cellSize.width >= MINIMUM_TOUCH_SIZE),
    ({cellSize, rowCount, columnCount}) => [
      Math.min(0, height - rowCount * cellSize.height),
      Math.min(cellSize.width, cellSize.height),
      -rowCount * columnCount,
    ],
  );
  const cellSide = Math.min(grid.cellSize.width, grid.cellSize.height);
  const size = clampValue(
    Math.floor(cellSide * OBJECT_CELL_RATIO),
    MINIMUM_TOUCH_SIZE,
    MAXIMUM_OBJECT_SIZE,
  );
  const isScattered = objectCount <= MAXIMUM_SCATTERED_COUNT;
  return {
    fieldHeight: Math.max(
      field.height,
      grid.rowCount * grid.cellSize.height + field.height - height,
    ),
    objectRects: createGridRects(
      objectCount,
      grid,
      field.width,
      FIELD_PADDING,
    ).map((cell, index) => ({
      x:
        cell.x +
        (cell.width - size) * (isScattered ? getScatter(index, 0.618) : 0.5),
      y:
        cell.y +
        (cell.height - size) * (isScattered ? getScatter(index, 0.414) : 0.5),
      width: size,
      height: size,
    })),
  };
}
