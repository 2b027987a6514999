import type {Point} from '../../domain/content/glyph';
import {measureLength} from '../../domain/exercises/strokeGeometry';
import {exerciseStrings, formatControlLabel} from '../../strings/exercises';

/** Ratios of the distance between a stroke's ends to its length. */
const MINIMUM_STRAIGHT_RATIO = 0.97;
const MAXIMUM_CLOSED_RATIO = 0.1;
const LENGTH_RESOLUTION = 0.01;

/** Returns the shape and direction of a stroke in words, for a screen reader. */
export function describeStroke(stroke: Point[]): string {
  const {strokeShapes, strokeDirections} = exerciseStrings;
  if (stroke.length === 1) {
    return strokeShapes.dot;
  }
  const offsetX = stroke[stroke.length - 1].x - stroke[0].x;
  const offsetY = stroke[stroke.length - 1].y - stroke[0].y;
  const ratio =
    Math.hypot(offsetX, offsetY) / measureLength([stroke], LENGTH_RESOLUTION);
  if (ratio <= MAXIMUM_CLOSED_RATIO) {
    return strokeShapes.closed;
  }
  // An offset under a fifth of the other one does not make the stroke oblique.
  const threshold = Math.max(Math.abs(offsetX), Math.abs(offsetY)) / 5;
  const [signX, signY] = [offsetX, offsetY].map(offset =>
    Math.abs(offset) < threshold ? 0 : Math.sign(offset),
  );
  const octant = Math.round(Math.atan2(signY, signX) / (Math.PI / 4));
  return formatControlLabel(
    ratio >= MINIMUM_STRAIGHT_RATIO ? strokeShapes.straight : strokeShapes.bent,
    strokeDirections[
      (octant + strokeDirections.length) % strokeDirections.length
    ],
  );
}
