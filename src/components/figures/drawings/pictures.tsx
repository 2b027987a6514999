import {Circle, Rect} from 'react-native-svg';
import {UNKNOWN_MARK, type FigureOf} from '../../../domain/content/figure';
import {createIndexes} from '../../../domain/shuffle';
import {hues} from '../../../theme/colors';
import type {Drawing, PlacedPicture} from '../drawing';
import {arrangeToFit, centerOnBackground, selectBestFit} from '../layout';
import {getSeriesHue, OUTLINE} from '../palette';
import {arrangeWithOperator, drawQuestionTile} from '../symbols';

type Group = Omit<FigureOf<'group'>, 'kind'>;
type Bounds = [x: number, y: number, size: number];

const PICTURE_SIZE = 44;
const CELL_SIZE = 48;
const ROW_LENGTH = 5;
/** Separates two rows of five that stand side by side. */
const BLOCK_GAP = 18;
const MAX_COMPACT_COUNT = 6;
const MAX_COMPACT_ASPECT_RATIO = 1.8;
const FRAME_PADDING = 7;
const ROW_PICTURE_SIZE = 64;
const SCALED_SIZES = {small: 46, medium: 71, large: 100};

function drawPictureGrid(
  {image, count, crossedOut = 0}: Group,
  columnCount: number,
): Drawing {
  const pictures = createIndexes(count).map((index): PlacedPicture => {
    const column = index % columnCount;
    return {
      imageId: image,
      x: column * CELL_SIZE + (column >= ROW_LENGTH ? BLOCK_GAP : 0),
      y: Math.floor(index / columnCount) * CELL_SIZE,
      size: PICTURE_SIZE,
      isCrossedOut: index >= count - crossedOut,
    };
  });
  return {
    width: Math.max(0, ...pictures.map(({x}) => x)) + PICTURE_SIZE,
    height: Math.max(0, ...pictures.map(({y}) => y)) + PICTURE_SIZE,
    pictures,
  };
}

function getCompactColumnCount(count: number): number {
  return count > MAX_COMPACT_COUNT
    ? ROW_LENGTH
    : Math.max(2, Math.ceil(count / 2));
}

function addFrame(
  drawing: Drawing,
  contentHeight: number,
  hueIndex: number,
): Drawing {
  const width = drawing.width + 2 * FRAME_PADDING;
  const height = contentHeight + 2 * FRAME_PADDING;
  const hue = getSeriesHue(hueIndex);
  return centerOnBackground(drawing, {
    width,
    height,
    content: (
      <Rect
        width={width}
        height={height}
        rx={16}
        fill={hue.tint}
        stroke={hue.base}
        strokeWidth={2.5}
      />
    ),
  });
}

export function drawGroup(group: Group, boxAspectRatio: number): Drawing {
  if (group.count === 0) {
    return addFrame({width: 80, height: 0}, 64, 0);
  }
  const columnCounts =
    boxAspectRatio < MAX_COMPACT_ASPECT_RATIO
      ? [getCompactColumnCount(group.count)]
      : [ROW_LENGTH, 2 * ROW_LENGTH];
  return selectBestFit(
    columnCounts.map(columnCount => drawPictureGrid(group, columnCount)),
    boxAspectRatio,
  );
}

export function drawGroups({groups, operator}: FigureOf<'groups'>): Drawing {
  const grids = groups.map(group =>
    drawPictureGrid(group, getCompactColumnCount(group.count)),
  );
  const height = Math.max(...grids.map(grid => grid.height));
  return arrangeWithOperator(
    grids.map((grid, index) => addFrame(grid, height, index)),
    operator,
  );
}

export function drawEqualGroups(
  figure: FigureOf<'equalGroups'>,
  boxAspectRatio: number,
): Drawing {
  const grid = drawPictureGrid(figure, getCompactColumnCount(figure.count));
  const frames = createIndexes(figure.groupCount).map(() =>
    addFrame(grid, grid.height, 0),
  );
  return arrangeToFit(frames, 10, boxAspectRatio);
}

function drawPicture(imageId: string, size: number): Drawing {
  return {width: size, height: size, pictures: [{imageId, x: 0, y: 0, size}]};
}

export function drawRow({images, operator}: FigureOf<'row'>): Drawing {
  return arrangeWithOperator(
    images.map(image =>
      image === UNKNOWN_MARK
        ? drawQuestionTile(ROW_PICTURE_SIZE)
        : drawPicture(image, ROW_PICTURE_SIZE),
    ),
    operator,
  );
}

/** All sizes stand on one baseline, so that neighbours can be compared by height. */
export function drawScaled(figure: FigureOf<'scaled'>): Drawing {
  const size = SCALED_SIZES[figure.size];
  const margin = SCALED_SIZES.large - size;
  return {
    width: SCALED_SIZES.large,
    height: SCALED_SIZES.large,
    pictures: [{imageId: figure.image, x: margin / 2, y: margin, size}],
  };
}

type PositionLayouts = Record<
  FigureOf<'position'>['relation'],
  {image: Bounds; references: Bounds[]}
>;

const POSITION_LAYOUTS: PositionLayouts = {
  above: {image: [11, 0, 46], references: [[0, 64, 68]]},
  on: {image: [12, 0, 52], references: [[0, 33, 76]]},
  below: {image: [12, 74, 50], references: [[0, 0, 74]]},
  left: {image: [0, 16, 56], references: [[64, 0, 72]]},
  right: {image: [80, 16, 56], references: [[0, 0, 72]]},
  behind: {image: [52, 16, 62], references: [[0, 0, 92]]},
  inFront: {image: [22, 46, 64], references: [[0, 0, 92]]},
  inside: {image: [37, 42, 46], references: [[16, 16, 88]]},
  outside: {image: [126, 58, 50], references: [[16, 16, 88]]},
  between: {
    image: [66, 10, 54],
    references: [
      [0, 0, 64],
      [122, 0, 64],
    ],
  },
};
/** Objects stand on the top or seat of these pictures, and between their legs. */
const FURNITURE_LAYOUTS: Partial<Record<string, Partial<PositionLayouts>>> = {
  table: {
    on: {image: [33, 0, 62], references: [[0, 29, 128]]},
    below: {image: [33, 60, 62], references: [[0, 0, 128]]},
  },
  chair: {
    on: {image: [36, 6, 56], references: [[0, 0, 128]]},
    below: {image: [38, 74, 52], references: [[0, 0, 128]]},
    left: {image: [0, 74, 52], references: [[32, 0, 128]]},
    right: {image: [108, 74, 52], references: [[0, 0, 128]]},
  },
  school_desk: {
    on: {image: [22, 2, 54], references: [[0, 0, 128]]},
    below: {image: [25, 76, 48], references: [[0, 0, 128]]},
  },
};
const ENCLOSURE_RADIUS = 60;

export function drawPosition({
  image,
  relation,
  reference,
}: FigureOf<'position'>): Drawing {
  const layout =
    FURNITURE_LAYOUTS[reference]?.[relation] ?? POSITION_LAYOUTS[relation];
  const placePicture = (
    imageId: string,
    [x, y, size]: Bounds,
  ): PlacedPicture => ({imageId, x, y, size});
  const subject = placePicture(image, layout.image);
  const references = layout.references.map(bounds =>
    placePicture(reference, bounds),
  );
  const pictures =
    relation === 'behind' ? [subject, ...references] : [...references, subject];
  const hasEnclosure = relation === 'inside' || relation === 'outside';
  const minimumSize = hasEnclosure ? 2 * ENCLOSURE_RADIUS : 0;
  return {
    width: Math.max(minimumSize, ...pictures.map(({x, size}) => x + size)),
    height: Math.max(minimumSize, ...pictures.map(({y, size}) => y + size)),
    content: hasEnclosure && (
      <Circle
        cx={ENCLOSURE_RADIUS}
        cy={ENCLOSURE_RADIUS}
        r={ENCLOSURE_RADIUS}
        {...OUTLINE}
        stroke={hues.blue.dark}
        fill={hues.blue.tint}
      />
    ),
    pictures,
  };
}
