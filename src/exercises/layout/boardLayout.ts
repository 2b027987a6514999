import {isCalculation} from '../../components/figures/textMetrics';
import type {ExerciseOf, Item} from '../../domain/content/exercise';
import {createIndexes} from '../../domain/shuffle';
import {MINIMUM_ANSWER_SIZE} from '../../theme/layout';
import {
  clampValue,
  createGridRects,
  getBottom,
  getCellLength,
  getSpanLength,
  getTileGap,
  selectBest,
  type LayoutBox,
  type Rect,
} from './geometry';
import {
  canHoldItems,
  canHoldSingleLines,
  createItemLayout,
  getLegibility,
  measureTileHeight,
  type ItemLayout,
} from './itemLayout';
import {
  hasAnyFigure,
  hasIllustration,
  measureIllustrations,
} from './itemMetrics';
import {createTileGrid, type TileGrid} from './tileGrid';

export interface TilePositions {
  rects: Rect[];
  itemLayout: ItemLayout;
  /** True when the tiles have room for a drag handle beside their content. */
  hasHandle: boolean;
}

/** The slots, each with its label, and a tray of unplaced tiles below. */
export interface BoardLayout {
  height: number;
  labelRects: Rect[];
  slots: TilePositions;
  /** Null when a tray does not fit: the tiles then start in the slots and trade places. */
  tray: TilePositions | null;
}

interface Rows {
  labelWidth: number;
  slotWidth: number;
  minimumHeight: number;
  maximumHeight: number;
}

export const MATCH_ARROW_WIDTH = 24;
export const ORDER_NUMBER_SIZE = 36;
export const HANDLE_WIDTH = 18;
const MAXIMUM_TEXT_ROW_HEIGHT = 80;
const MAXIMUM_ILLUSTRATED_ROW_HEIGHT = 120;
const MAXIMUM_TRAY_TILE_HEIGHT = 96;
/** Figures have detail that a tile of the minimum answer size cannot show. */
const MINIMUM_FIGURE_TILE_HEIGHT = 72;
/** The shares of a dragMatch row that its fixed item may take, in order of preference. */
const FIXED_ITEM_SHARES = [0.5, 0.42, 0.58, 0.33, 0.67];
const FIXED_PICTURE_SHARE = 0.36;

function getMaximumRowHeight(items: readonly Item[]): number {
  return items.some(hasIllustration)
    ? MAXIMUM_ILLUSTRATED_ROW_HEIGHT
    : MAXIMUM_TEXT_ROW_HEIGHT;
}

function getLegibleTileHeight(items: readonly Item[]): number {
  return hasAnyFigure(items) ? MINIMUM_FIGURE_TILE_HEIGHT : MINIMUM_ANSWER_SIZE;
}

/** Returns the tray with the fewest rows that fits below the rows at `rowHeight`, or null. */
function findTrayGrid(
  tiles: readonly Item[],
  box: LayoutBox,
  rowHeight: number,
): TileGrid | null {
  const gap = getTileGap(box);
  const freeHeight =
    box.height - getSpanLength(rowHeight, tiles.length, gap) - 2 * gap;
  const grids = [1, 2, tiles.length].map(rowCount => {
    const evenTileHeight = getCellLength(
      box.height - gap,
      tiles.length + rowCount,
      gap,
    );
    return createTileGrid(tiles, box, {
      columnCount: Math.ceil(tiles.length / rowCount),
      targetHeight: Math.min(
        freeHeight,
        getSpanLength(evenTileHeight, rowCount, gap),
      ),
      getMaximumTileHeight: () =>
        Math.min(getMaximumRowHeight(tiles), MAXIMUM_TRAY_TILE_HEIGHT),
    });
  });
  const calculations = tiles.filter(({label = ''}) => isCalculation(label));
  // Content above this height is a sentence squeezed into a narrow column.
  const maximumContentHeight =
    box.fontScale *
    (tiles.some(hasIllustration)
      ? MAXIMUM_TRAY_TILE_HEIGHT
      : MINIMUM_ANSWER_SIZE);
  const fittingGrid = grids.find(
    ({height, legibility, cellSize, itemLayout}) =>
      height <= freeHeight &&
      legibility === 0 &&
      itemLayout.minimumTileHeight <= maximumContentHeight &&
      canHoldSingleLines(calculations, cellSize.width, box.fontScale) &&
      Math.min(cellSize.width, cellSize.height) >= getLegibleTileHeight(tiles),
  );
  return fittingGrid ?? null;
}

function createBoardLayout(
  tiles: readonly Item[],
  box: LayoutBox,
  rows: Rows,
  trayGrid: TileGrid | null,
): BoardLayout {
  const gap = getTileGap(box);
  const rowsHeight =
    box.height - (trayGrid === null ? 0 : trayGrid.height + 2 * gap);
  const height = clampValue(
    getCellLength(rowsHeight, tiles.length, gap),
    rows.minimumHeight,
    rows.maximumHeight,
  );
  const rowTops = createIndexes(tiles.length).map(
    index => index * (height + gap),
  );
  const slotSize = {width: rows.slotWidth, height};
  const slotRects = rowTops.map(y => ({
    ...slotSize,
    x: box.width - rows.slotWidth,
    y,
  }));
  const narrowedSize = {width: rows.slotWidth - HANDLE_WIDTH, height};
  const hasHandle = canHoldItems(tiles, narrowedSize, box.fontScale);
  const tray = trayGrid && {
    rects: createGridRects(
      tiles.length,
      trayGrid,
      box.width,
      getBottom(slotRects) + 2 * gap,
    ),
    itemLayout: trayGrid.itemLayout,
    hasHandle: false,
  };
  return {
    height: getBottom(tray?.rects ?? slotRects),
    labelRects: rowTops.map(y => ({x: 0, y, width: rows.labelWidth, height})),
    slots: {
      rects: slotRects,
      itemLayout: createItemLayout(
        tiles,
        hasHandle ? narrowedSize : slotSize,
        box.fontScale,
      ),
      hasHandle,
    },
    tray,
  };
}

export function createOrderListLayout(
  items: readonly Item[],
  box: LayoutBox,
): BoardLayout {
  const slotWidth = box.width - ORDER_NUMBER_SIZE - getTileGap(box);
  const minimumHeight = measureTileHeight(items, slotWidth, box.fontScale);
  const rows = {
    labelWidth: ORDER_NUMBER_SIZE,
    slotWidth,
    minimumHeight,
    maximumHeight: getMaximumRowHeight(items),
  };
  const trayGrid = findTrayGrid(
    items,
    box,
    Math.max(minimumHeight, getLegibleTileHeight(items)),
  );
  return createBoardLayout(items, box, rows, trayGrid);
}

export function createDragMatchLayout(
  {pairs}: ExerciseOf<'dragMatch'>['payload'],
  box: LayoutBox,
): BoardLayout {
  const {fontScale} = box;
  const fixedItems = pairs.map(pair => pair.left);
  const tiles = pairs.map(pair => pair.right);
  const items = [...fixedItems, ...tiles];
  const sharedWidth = box.width - MATCH_ARROW_WIDTH;
  const areFixedItemsPictures = fixedItems.every(
    item => item.label === undefined && item.figure === undefined,
  );
  const shares = areFixedItemsPictures
    ? [FIXED_PICTURE_SHARE]
    : FIXED_ITEM_SHARES;

  const candidates = shares.map(share => {
    const labelWidth = Math.floor(sharedWidth * share);
    const slotWidth = sharedWidth - labelWidth;
    const height = Math.max(
      measureTileHeight(fixedItems, labelWidth, fontScale),
      measureTileHeight(tiles, slotWidth, fontScale),
    );
    const measureLegibility = (set: Item[], width: number): number =>
      getLegibility(
        set,
        createItemLayout(set, {width, height}, fontScale),
        fontScale,
      );
    const legibility = Math.min(
      measureLegibility(fixedItems, labelWidth),
      measureLegibility(tiles, slotWidth),
    );
    const illustrationSize =
      measureIllustrations(fixedItems, {
        width: labelWidth,
        height: MINIMUM_FIGURE_TILE_HEIGHT,
      }) +
      measureIllustrations(tiles, {
        width: slotWidth,
        height: MINIMUM_FIGURE_TILE_HEIGHT,
      });
    return {
      labelWidth,
      slotWidth,
      illustrationSize,
      minimumHeight: height,
      maximumHeight: getMaximumRowHeight(items),
      legibility,
    };
  });
  const rows = selectBest(
    candidates,
    ({legibility, minimumHeight, illustrationSize}) => [
      legibility,
      -minimumHeight,
      illustrationSize,
    ],
  );
  const trayGrid = findTrayGrid(
    tiles,
    box,
    Math.max(rows.minimumHeight, getLegibleTileHeight(items)),
  );
  return createBoardLayout(tiles, box, rows, trayGrid);
}
