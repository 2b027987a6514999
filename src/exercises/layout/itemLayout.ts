import type {Item} from '../../domain/content/exercise';
import {
  EDGE_DEPTH,
  MINIMUM_ANSWER_SIZE,
  OUTLINE_WIDTH,
} from '../../theme/layout';
import {clampValue, selectBest, type Size} from './geometry';
import {
  getAspectRatio,
  getLabels,
  hasAnyFigure,
  hasIllustration,
  measureIllustrations,
} from './itemMetrics';
import {
  fitFontSize,
  getMinimumFontSize,
  getSingleLineFontSize,
  LESSON_FONT_SIZE,
  measureTextHeight,
  measureTextWidth,
} from './textMetrics';

/** How the items of one set arrange their illustration and label inside equal tiles. */
interface Arrangement {
  direction: 'row' | 'column';
  fontSize: number;
  illustrationSize: Size;
  /** The least tile height that holds this arrangement. */
  minimumTileHeight: number;
}

export interface ItemLayout extends Arrangement {
  /** The whole set, whose figures share their scale. */
  items: readonly Item[];
}

export const TILE_PADDING = 3;
export const ILLUSTRATION_GAP = 6;
const HORIZONTAL_INSET = 2 * (OUTLINE_WIDTH + TILE_PADDING);
const VERTICAL_INSET = 2 * OUTLINE_WIDTH + EDGE_DEPTH;

const MINIMUM_ILLUSTRATION_SIZE = 36;
const MAXIMUM_PICTURE_SIZE = 150;
const MAXIMUM_ROW_PICTURE_SIZE = 76;
const ROW_PICTURE_MARGIN = 16;
const WRAPPED_LABEL_SHARE = 0.6;
/** The share of a tile that an illustration or an enlarged label fills; the rest is margin. */
const FILL_RATIO = 0.84;
const CAPTION_FONT_SIZE = 23;
const WORD_FONT_SIZE = 28;
const SYMBOL_FONT_SIZE = 44;
const MAXIMUM_SYMBOL_LENGTH = 3;

function measureLabelsHeight(
  labels: string[],
  fontSize: number,
  width: number,
): number {
  return Math.max(
    0,
    ...labels.map(label => measureTextHeight(label, fontSize, width)),
  );
}

function measureMinimumLabelsHeight(
  labels: string[],
  width: number,
  fontScale: number,
): number {
  return measureLabelsHeight(
    labels,
    getMinimumFontSize(labels, width, fontScale),
    width,
  );
}

/** Labels are enlarged while they stay on one line; longer ones wrap at a caption's size. */
function fitLabels(
  labels: string[],
  size: Size,
  maximumSize: number,
  fontScale: number,
): number {
  const singleLineSize = getSingleLineFontSize(labels, size.width * FILL_RATIO);
  const wrappedSize =
    singleLineSize < LESSON_FONT_SIZE * FILL_RATIO ? CAPTION_FONT_SIZE : 0;
  const preferredSize = Math.min(
    maximumSize,
    Math.max(singleLineSize, wrappedSize),
  );
  const paddedSize = {
    width: size.width - 2 * TILE_PADDING,
    height: size.height * FILL_RATIO,
  };
  return Math.max(
    getMinimumFontSize(labels, size.width, fontScale),
    fitFontSize(labels, paddedSize, preferredSize, fontScale),
  );
}

function limitIllustrationSize(
  items: readonly Item[],
  {width, height}: Size,
): Size {
  const hasFigure = hasAnyFigure(items);
  return {
    width,
    height: hasFigure ? height : Math.min(height, MAXIMUM_PICTURE_SIZE),
  };
}

/** For sets in which no item has both a label and an illustration. */
function createSinglePartLayout(
  items: readonly Item[],
  inner: Size,
  fontScale: number,
): Arrangement {
  const labels = getLabels(items);
  const areSymbols = labels.every(
    label => label.length <= MAXIMUM_SYMBOL_LENGTH,
  );
  const pictureMargin = Math.min(inner.width, inner.height) * (1 - FILL_RATIO);
  // A figure's detail, such as a clock's numbers, needs the room more than a picture does.
  const margin = hasAnyFigure(items) ? pictureMargin / 2 : pictureMargin;
  return {
    direction: 'column',
    fontSize: fitLabels(
      labels,
      inner,
      areSymbols ? SYMBOL_FONT_SIZE : WORD_FONT_SIZE,
      fontScale,
    ),
    illustrationSize: limitIllustrationSize(items, {
      width: inner.width - margin,
      height: inner.height - margin,
    }),
    minimumTileHeight:
      measureMinimumLabelsHeight(labels, inner.width, fontScale) +
      VERTICAL_INSET,
  };
}

function createColumnLayout(
  items: readonly Item[],
  inner: Size,
  fontScale: number,
): Arrangement {
  const labels = getLabels(items);
  const fontSize = fitLabels(
    labels,
    {...inner, height: inner.height / 3},
    CAPTION_FONT_SIZE,
    fontScale,
  );
  const freeHeight =
    inner.height - measureLabelsHeight(labels, fontSize, inner.width);
  return {
    direction: 'column',
    fontSize,
    illustrationSize: limitIllustrationSize(items, {
      width: inner.width * FILL_RATIO,
      height: Math.max(0, freeHeight * FILL_RATIO),
    }),
    minimumTileHeight:
      measureMinimumLabelsHeight(labels, inner.width, fontScale) +
      Math.ceil((MINIMUM_ILLUSTRATION_SIZE * fontScale) / FILL_RATIO) +
      VERTICAL_INSET,
  };
}

/** Reserves `labelShare` of the labels' single-line width; below 1, the labels wrap. */
function createRowLayout(
  items: readonly Item[],
  inner: Size,
  fontScale: number,
  labelShare: number,
): Arrangement {
  const labels = getLabels(items);
  const sharedWidth = inner.width - ILLUSTRATION_GAP;
  const hasFigure = hasAnyFigure(items);
  const height = Math.min(
    inner.height * FILL_RATIO,
    hasFigure ? Infinity : MAXIMUM_ROW_PICTURE_SIZE,
  );
  const singleLineWidth = Math.max(
    ...labels.map(label =>
      measureTextWidth(label, LESSON_FONT_SIZE * fontScale),
    ),
  );
  const width = clampValue(
    Math.floor(sharedWidth - singleLineWidth * labelShare),
    MINIMUM_ILLUSTRATION_SIZE,
    Math.min(
      height * Math.max(...items.map(getAspectRatio)) + ROW_PICTURE_MARGIN,
      sharedWidth * 0.6,
    ),
  );
  const labelSize = {width: sharedWidth - width, height: inner.height};
  return {
    direction: 'row',
    fontSize: fitLabels(labels, labelSize, WORD_FONT_SIZE, fontScale),
    illustrationSize: {width, height},
    minimumTileHeight:
      measureMinimumLabelsHeight(labels, labelSize.width, fontScale) +
      VERTICAL_INSET,
  };
}

/** Returns 0 for a layout whose text has the user's size, otherwise the missing dp as a negative number. */
export function getLegibility(
  items: readonly Item[],
  layout: Arrangement,
  fontScale: number,
): number {
  return getLabels(items).length === 0
    ? 0
    : Math.min(0, layout.fontSize - Math.round(LESSON_FONT_SIZE * fontScale));
}

function createCandidateLayouts(
  items: readonly Item[],
  tileSize: Size,
  fontScale: number,
): Arrangement[] {
  const inner = {
    width: tileSize.width - HORIZONTAL_INSET,
    height: tileSize.height - VERTICAL_INSET,
  };
  const hasCaptions = items.some(
    item => item.label !== undefined && hasIllustration(item),
  );
  return hasCaptions
    ? [
        createColumnLayout(items, inner, fontScale),
        createRowLayout(items, inner, fontScale, 1),
        createRowLayout(items, inner, fontScale, WRAPPED_LABEL_SHARE),
      ]
    : [createSinglePartLayout(items, inner, fontScale)];
}

export function createItemLayout(
  items: readonly Item[],
  tileSize: Size,
  fontScale: number,
): ItemLayout {
  const arrangement = selectBest(
    createCandidateLayouts(items, tileSize, fontScale),
    layout => [
      Math.min(0, tileSize.height - layout.minimumTileHeight),
      getLegibility(items, layout, fontScale),
      measureIllustrations(items, layout.illustrationSize),
    ],
  );
  return {...arrangement, items};
}

/** Returns whether tiles of `tileSize` hold all of `items` at the user's text size. */
export function canHoldItems(
  items: readonly Item[],
  tileSize: Size,
  fontScale: number,
): boolean {
  const layout = createItemLayout(items, tileSize, fontScale);
  return (
    layout.minimumTileHeight <= tileSize.height &&
    getLegibility(items, layout, fontScale) === 0
  );
}

/** Returns whether tiles of `width` hold each label on one line, at the user's text size. */
export function canHoldSingleLines(
  items: readonly Item[],
  width: number,
  fontScale: number,
): boolean {
  return (
    getSingleLineFontSize(getLabels(items), width - HORIZONTAL_INSET) >=
    LESSON_FONT_SIZE * fontScale
  );
}

/** Returns the least height at which tiles of `width` show all of `items` legibly. */
export function measureTileHeight(
  items: readonly Item[],
  width: number,
  fontScale: number,
): number {
  const {minimumTileHeight} = selectBest(
    createCandidateLayouts(
      items,
      {width, height: MINIMUM_ANSWER_SIZE},
      fontScale,
    ),
    layout => [
      getLegibility(items, layout, fontScale),
      -layout.minimumTileHeight,
    ],
  );
  return Math.max(MINIMUM_ANSWER_SIZE, minimumTileHeight);
}
