import {svgPathProperties as SvgPathProperties} from 'svg-path-properties';

import {GlyphTemplate, Point} from '../../../src/domain/content/glyph';
import {GlyphSource} from './readGlyphSources';

/** In design units. */
const TOP_LINE = 0;
const BASELINE = 100;
const SAMPLE_SPACING = 2.5;

/** The fraction of the canvas that the longer side of a glyph fills. */
const CANVAS_FILL = 0.78;
/** Canvas fractions per design unit. It keeps a short letter smaller than its capital. */
const MAX_SCALE = 0.01;

/** Samples `svgPath` at equal arc lengths. A path of length 0 gives one point. */
function sampleStroke(svgPath: string): Point[] {
  const properties = new SvgPathProperties(svgPath);
  const length = properties.getTotalLength();
  const segmentCount = Math.ceil(length / SAMPLE_SPACING);
  const spacing = length / Math.max(segmentCount, 1);
  return Array.from({length: segmentCount + 1}, (_, index) =>
    properties.getPointAtLength(index * spacing),
  );
}

function slantPoint({x, y}: Point, slantDegrees: number): Point {
  return {x: x + (BASELINE - y) * Math.tan((slantDegrees * Math.PI) / 180), y};
}

function measureRange(values: number[]): {center: number; size: number} {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return {center: (minimum + maximum) / 2, size: maximum - minimum};
}

/**
 * Scales and centres the strokes of `source` on the canvas. The top line of a
 * letter without an ascender can fall above the canvas, at a negative y.
 */
export function buildGlyphTemplate(source: GlyphSource): GlyphTemplate {
  const strokes = source.svgPaths.map(svgPath =>
    sampleStroke(svgPath).map(point => slantPoint(point, source.slantDegrees)),
  );
  const points = strokes.flat();
  const xRange = measureRange(points.map(({x}) => x));
  const yRange = measureRange(points.map(({y}) => y));
  const scale = Math.min(
    CANVAS_FILL / Math.max(xRange.size, yRange.size),
    MAX_SCALE,
  );
  const convertToFraction = (value: number, center: number): number =>
    Number((0.5 + (value - center) * scale).toFixed(3));

  return {
    glyph: source.glyph,
    style: source.style,
    strokePaths: strokes.map(stroke =>
      stroke.map(({x, y}) => ({
        x: convertToFraction(x, xRange.center),
        y: convertToFraction(y, yRange.center),
      })),
    ),
    guideLines: {
      top: convertToFraction(TOP_LINE, yRange.center),
      middle: convertToFraction(source.middleLine, yRange.center),
      baseline: convertToFraction(BASELINE, yRange.center),
    },
  };
}
