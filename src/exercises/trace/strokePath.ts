import type {Point} from '../../domain/content/glyph';

/** Returns SVG path data for a stroke on a canvas of side `scale`. With round caps, one point draws a dot. */
export function formatStrokePath(
  stroke: readonly Point[],
  scale: number,
): string {
  'worklet';
  if (stroke.length === 0) {
    return '';
  }
  const coordinates = stroke.map(
    ({x, y}) => `${(x * scale).toFixed(1)} ${(y * scale).toFixed(1)}`,
  );
  return `M${coordinates.join('L')}l0.01 0`;
}

export function scaleStroke(stroke: readonly Point[], scale: number): Point[] {
  return stroke.map(({x, y}) => ({x: x * scale, y: y * scale}));
}
