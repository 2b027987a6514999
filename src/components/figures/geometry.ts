import type {Point} from '../../domain/content/glyph';

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the point at `radius` from the origin, `degrees` clockwise from up. */
export function getPolarPoint(radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return {x: radius * Math.sin(radians), y: -radius * Math.cos(radians)};
}

export function formatPoint({x, y}: Point): string {
  return `${Number(x.toFixed(2))} ${Number(y.toFixed(2))}`;
}

export function createPolylinePath(points: Point[]): string {
  return `M${points.map(formatPoint).join(' L')}`;
}

export function createCirclePath(radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M0 ${-radius} ${arc} 0 ${radius} ${arc} 0 ${-radius} Z`;
}

/** Returns a sector centred on the origin, with angles as in `getPolarPoint`. */
export function createSectorPath(
  radius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  const sweepDegrees = endDegrees - startDegrees;
  if (sweepDegrees >= 360) {
    return createCirclePath(radius);
  }
  const start = formatPoint(getPolarPoint(radius, startDegrees));
  const end = formatPoint(getPolarPoint(radius, endDegrees));
  const largeArcFlag = sweepDegrees > 180 ? 1 : 0;
  return `M0 0 L${start} A${radius} ${radius} 0 ${largeArcFlag} 1 ${end} Z`;
}
