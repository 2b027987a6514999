import type {ReactNode} from 'react';
import {G} from 'react-native-svg';
import {createIndexes} from '../../domain/shuffle';
import type {Drawing} from './drawing';
import {sumValues} from './geometry';

interface Placement {
  drawing: Drawing;
  x: number;
  y: number;
}

/** Creates a drawing from `content` whose origin is the centre. */
export function drawCentered(
  width: number,
  height: number,
  content: ReactNode,
): Drawing {
  return {
    width,
    height,
    content: (
      <G transform={`translate(${width / 2} ${height / 2})`}>{content}</G>
    ),
  };
}

/** Combines `placements`, of which later ones cover earlier ones. */
function composeDrawings(
  width: number,
  height: number,
  placements: Placement[],
): Drawing {
  return {
    width,
    height,
    content: placements.map(({drawing, x, y}, index) => (
      <G key={index} transform={`translate(${x} ${y})`}>
        {drawing.content}
      </G>
    )),
    pictures: placements.flatMap(({drawing: {pictures = []}, x, y}) =>
      pictures.map(picture => ({
        ...picture,
        x: picture.x + x,
        y: picture.y + y,
      })),
    ),
  };
}

/** Centres `drawing` on `background`, which sets the size. */
export function centerOnBackground(
  drawing: Drawing,
  background: Drawing,
): Drawing {
  const {width, height} = background;
  return composeDrawings(width, height, [
    {drawing: background, x: 0, y: 0},
    {drawing, x: (width - drawing.width) / 2, y: (height - drawing.height) / 2},
  ]);
}

export function addMargin(drawing: Drawing, margin: number): Drawing {
  return centerOnBackground(drawing, {
    width: drawing.width + 2 * margin,
    height: drawing.height + 2 * margin,
  });
}

/** Arranges `drawings` from left to right, centred vertically. */
export function arrangeInRow(drawings: Drawing[], gap: number): Drawing {
  const height = Math.max(0, ...drawings.map(drawing => drawing.height));
  const getOffset = (index: number): number =>
    sumValues(drawings.slice(0, index).map(drawing => drawing.width + gap));
  return composeDrawings(
    Math.max(0, getOffset(drawings.length) - gap),
    height,
    drawings.map((drawing, index) => ({
      drawing,
      x: getOffset(index),
      y: (height - drawing.height) / 2,
    })),
  );
}

/** Arranges `drawings` in reading order, `columnCount` to a row. */
export function arrangeInGrid(
  drawings: Drawing[],
  columnCount: number,
  gap: number,
  alignment: 'left' | 'center' = 'left',
): Drawing {
  const rows = createIndexes(Math.ceil(drawings.length / columnCount)).map(
    index =>
      arrangeInRow(
        drawings.slice(index * columnCount, (index + 1) * columnCount),
        gap,
      ),
  );
  const width = Math.max(0, ...rows.map(row => row.width));
  const getOffset = (index: number): number =>
    sumValues(rows.slice(0, index).map(row => row.height + gap));
  return composeDrawings(
    width,
    Math.max(0, getOffset(rows.length) - gap),
    rows.map((row, index) => ({
      drawing: row,
      x: alignment === 'center' ? (width - row.width) / 2 : 0,
      y: getOffset(index),
    })),
  );
}

/** Returns the candidate that a box of `boxAspectRatio` shows at the largest scale. */
export function selectBestFit(
  candidates: Drawing[],
  boxAspectRatio: number,
): Drawing {
  const getScale = ({width, height}: Drawing): number =>
    Math.min(boxAspectRatio / width, 1 / height);
  return candidates.reduce((best, candidate) =>
    getScale(candidate) > getScale(best) ? candidate : best,
  );
}

/** Arranges `drawings` in as many centred rows as fit `boxAspectRatio` best. */
export function arrangeToFit(
  drawings: Drawing[],
  gap: number,
  boxAspectRatio: number,
): Drawing {
  const rowCounts = createIndexes(Math.max(1, drawings.length)).map(
    index => index + 1,
  );
  return selectBestFit(
    rowCounts.map(rowCount =>
      arrangeInGrid(
        drawings,
        Math.ceil(drawings.length / rowCount) || 1,
        gap,
        'center',
      ),
    ),
    boxAspectRatio,
  );
}
