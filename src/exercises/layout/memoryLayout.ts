import type {Item} from '../../domain/content/exercise';
import {MINIMUM_ANSWER_SIZE} from '../../theme/layout';
import {selectBest, type LayoutBox} from './geometry';
import {createTileGrid, type TileGrid} from './tileGrid';

const COLUMN_COUNTS = [2, 3, 4, 5, 6];
const MAXIMUM_CARD_RATIO = 1.25;
/** A grid with full rows wins over one whose cards are larger by up to this many dp. */
const FULL_ROWS_BONUS = 10;

export function createMemoryGrid(
  cards: readonly Item[],
  box: LayoutBox,
  targetHeight: number,
): TileGrid {
  const grids = COLUMN_COUNTS.map(columnCount =>
    createTileGrid(cards, box, {
      columnCount,
      targetHeight,
      getMaximumTileHeight: cardWidth => cardWidth * MAXIMUM_CARD_RATIO,
    }),
  );
  return selectBest(
    grids.filter(grid => grid.cellSize.width >= MINIMUM_ANSWER_SIZE),
    ({legibility, height, cellSize, columnCount}) => [
      // Scrolling hides cards from memory, so slightly smaller text is the lesser harm.
      Math.min(0, legibility + 2),
      Math.min(0, targetHeight - height),
      legibility,
      Math.min(cellSize.width, cellSize.height) +
        (cards.length % columnCount === 0 ? FULL_ROWS_BONUS : 0),
    ],
  );
}
