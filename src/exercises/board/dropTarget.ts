import type {Point} from '../../domain/content/glyph';
import type {Rect} from '../layout/geometry';

/** How far above the first row or below the last a tile may be dropped and still land in it. */
const DROP_MARGIN = 16;

/** Returns the slot nearest to `center`, or null when `center` is outside the rows. */
export function findDropSlot(
  slotRects: readonly Rect[],
  center: Point,
): number | null {
  'worklet';
  const rowDistances = slotRects.map(
    ({y, height}) => Math.abs(center.y - y - height / 2) - height / 2,
  );
  const distances = slotRects.map(
    ({x, width}, index) =>
      rowDistances[index] + Math.max(0, x - center.x, center.x - x - width),
  );
  return Math.min(...rowDistances) <= DROP_MARGIN
    ? distances.indexOf(Math.min(...distances))
    : null;
}
