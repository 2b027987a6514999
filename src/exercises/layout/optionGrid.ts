import type {Item} from '../../domain/content/exercise';
import {MINIMUM_ANSWER_SIZE} from '../../theme/layout';
import {selectBest, type LayoutBox} from './geometry';
import {canHoldSingleLines} from './itemLayout';
import {hasIllustration, measureIllustrations} from './itemMetrics';
import {createTileGrid, type TileGrid} from './tileGrid';

/** The column counts for each number of options, in order of preference. */
const COLUMN_COUNTS: Record<number, number[]> = {
  2: [2, 1],
  3: [3, 2, 1],
  4: [2, 1, 4],
};
/** Text of this size is easy to read, so a grid that reaches it is not given up for a list. */
const COMFORTABLE_FONT_SIZE = 24;
const MAXIMUM_LIST_ROW_HEIGHT = 84;
const MAXIMUM_TEXT_TILE_HEIGHT = 132;
const MAXIMUM_PICTURE_TILE_RATIO = 1.15;

/**
 * Returns the grid that shows `options` largest within `targetHeight`, or exceeds it least.
 * Text options may grow to `maximumHeight` to avoid wrapped lines and an incomplete row.
 */
export function createOptionGrid(
  options: readonly Item[],
  box: LayoutBox,
  targetHeight: number,
  maximumHeight: number = targetHeight,
): TileGrid {
  const areIllustrated = options.some(hasIllustration);
  const candidates = COLUMN_COUNTS[options.length].map(columnCount => {
    const textTileHeight =
      columnCount === 1 ? MAXIMUM_LIST_ROW_HEIGHT : MAXIMUM_TEXT_TILE_HEIGHT;
    return createTileGrid(options, box, {
      columnCount,
      targetHeight,
      getMaximumTileHeight: tileWidth =>
        areIllustrated
          ? Math.min(tileWidth, box.width / 2) * MAXIMUM_PICTURE_TILE_RATIO
          : textTileHeight,
    });
  });
  return selectBest(candidates, grid => {
    const {legibility, height, itemLayout, columnCount, cellSize} = grid;
    const textScore = [
      Math.min(0, maximumHeight - height),
      Number(canHoldSingleLines(options, cellSize.width, box.fontScale)),
      -Math.max(itemLayout.minimumTileHeight, MINIMUM_ANSWER_SIZE),
      Number(options.length % columnCount === 0),
    ];
    return [
      legibility,
      ...(areIllustrated ? [] : textScore),
      Math.min(0, targetHeight - height),
      // Sizes within one step of 8 dp count as equal.
      Math.round(
        measureIllustrations(options, itemLayout.illustrationSize) / 8,
      ),
      Math.min(itemLayout.fontSize, COMFORTABLE_FONT_SIZE),
    ];
  });
}
