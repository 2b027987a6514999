import type {Item} from '../../domain/content/exercise';
import {MINIMUM_ANSWER_SIZE} from '../../theme/layout';
import {createOrderListLayout, type BoardLayout} from './boardLayout';
import {createGridRects, getBottom, type LayoutBox} from './geometry';
import {canHoldSingleLines} from './itemLayout';
import {getLabels, hasIllustration} from './itemMetrics';
import {createTileGrid, type TileGrid} from './tileGrid';

const TRAY_GAP = 40;
const MAXIMUM_TILE_HEIGHT = 116;
const MAXIMUM_TILE_RATIO = 1.25;
const SENTENCE_END_PATTERN = /[.!?]$/;

/** Text and the figures that stand for a text or a size are read from left to right. */
function isInlineItem(item: Item): boolean {
  return item.label === undefined
    ? item.figure?.kind === 'text' || item.figure?.kind === 'scaled'
    : !hasIllustration(item);
}

function isOneSentence(labels: string[]): boolean {
  return (
    labels.length > 0 &&
    labels.findIndex(label => SENTENCE_END_PATTERN.test(label)) ===
      labels.length - 1
  );
}

/** Returns the grid that holds `items` in one line, or a sentence in two, above an equal tray. */
function findLineGrid(
  items: readonly Item[],
  box: LayoutBox,
): TileGrid | undefined {
  const targetHeight = (box.height - TRAY_GAP) / 2;
  const lineCounts = isOneSentence(getLabels(items)) ? [1, 2] : [1];
  return lineCounts
    .map(lineCount =>
      createTileGrid(items, box, {
        columnCount: Math.ceil(items.length / lineCount),
        targetHeight,
        getMaximumTileHeight: width =>
          Math.min(width * MAXIMUM_TILE_RATIO, MAXIMUM_TILE_HEIGHT),
      }),
    )
    .find(
      ({cellSize: {width}, height}) =>
        height <= targetHeight &&
        width >= MINIMUM_ANSWER_SIZE &&
        canHoldSingleLines(items, width, box.fontScale),
    );
}

/** Short items get slots from left to right, with the numbers inside; others get a list. */
export function createOrderLayout(
  items: readonly Item[],
  box: LayoutBox,
): BoardLayout {
  const grid = items.every(isInlineItem) ? findLineGrid(items, box) : undefined;
  if (grid === undefined) {
    return createOrderListLayout(items, box);
  }
  const {itemLayout, columnCount, rowCount} = grid;
  // The slots of full rows start the second line at the left, as in a text.
  const slotRects = createGridRects(
    columnCount * rowCount,
    grid,
    box.width,
  ).slice(0, items.length);
  const trayRects = createGridRects(
    items.length,
    grid,
    box.width,
    grid.height + TRAY_GAP,
  );
  return {
    height: getBottom(trayRects),
    labelRects: slotRects,
    slots: {rects: slotRects, itemLayout, hasHandle: false},
    tray: {rects: trayRects, itemLayout, hasHandle: false},
  };
}
