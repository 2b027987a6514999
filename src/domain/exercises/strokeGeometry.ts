import {Point} from '../content/glyph';

export function measureDistance(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/**
 * Returns points `spacing` apart along `stroke`, followed by its last point, so
 * that the result does not depend on the speed of the finger. Movement shorter
 * than `spacing` adds no point.
 */
export function resampleStroke(stroke: Point[], spacing: number): Point[] {
  if (stroke.length < 2) {
    return stroke;
  }
  let sample = stroke[0];
  const samples = [sample];
  for (const point of stroke) {
    let distance = measureDistance(sample, point);
    while (distance > spacing) {
      const ratio = spacing / distance;
      sample = {
        x: sample.x + (point.x - sample.x) * ratio,
        y: sample.y + (point.y - sample.y) * ratio,
      };
      samples.push(sample);
      distance -= spacing;
    }
  }
  return [...samples, stroke[stroke.length - 1]];
}

/** Returns the total length of `strokes`, without tremor below `resolution`. */
export function measureLength(strokes: Point[][], resolution: number): number {
  let length = 0;
  for (const stroke of strokes) {
    const samples = resampleStroke(stroke, resolution);
    for (let index = 1; index < samples.length; index++) {
      length += measureDistance(samples[index - 1], samples[index]);
    }
  }
  return length;
}
