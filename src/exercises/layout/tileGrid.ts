import type {Item} from '../../domain/content/exercise';
import {
  clampValue,
  getCellLength,
  getSpanLength,
  getTileGap,
  type Grid,
  type LayoutBox,
} from './geometry';
import {
  createItemLayout,
  getLegibility,
  measureTileHeight,
  type ItemLayout,
} from './itemLayout';

/** Equal tiles for one set of items. */
export interface TileGrid extends Grid {
  itemLayout: ItemLayout;
  rowCount: number;
  height: number;
  /** See `getLegibility`. */
  legibility: number;
}

interface TileGridOptions {
  columnCount: number;
  /** The height that the grid fills, unless its tiles reach their least or greatest height first. */
  targetHeight: number;
  getMaximumTileHeight: (tileWidth: number) => number;
}

export function createTileGrid(
  items: readonly Item[],
  box: LayoutBox,
  {columnCount, targetHeight, getMaximumTileHeight}: TileGridOptions,
): TileGrid {
  const gap = getTileGap(box);
  const rowCount = Math.ceil(items.length / columnCount);
  const width = getCellLength(box.width, columnCount, gap);
  const height = clampValue(
    getCellLength(targetHeight, rowCount, gap),
    measureTileHeight(items, width, box.fontScale),
    Math.floor(getMaximumTileHeight(width)),
  );
  const itemLayout = createItemLayout(items, {width, height}, box.fontScale);
  return {
    columnCount,
    rowCount,
    gap,
    cellSize: {width, height},
    height: getSpanLength(height, rowCount, gap),
    itemLayout,
    legibility: getLegibility(items, itemLayout, box.fontScale),
  };
}
