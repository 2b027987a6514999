import {Point} from '../content/glyph';
import {measureDistance, measureLength, resampleStroke} from './strokeGeometry';

/** Distances are fractions of the canvas width. */
const DISTANCE_TOLERANCE = 0.08;
const SAMPLE_SPACING = 0.03;

/** The share of each template stroke that the finger must pass. */
const MIN_COVERED_RATIO = 0.8;
/** The share of the drawn length that must lie on the template. */
const MIN_ON_TEMPLATE_RATIO = 0.8;
/** The longest accepted drawing, as a multiple of the template's length. */
const MAX_LENGTH_RATIO = 2;

function isWithinTolerance(first: Point, second: Point): boolean {
  return measureDistance(first, second) <= DISTANCE_TOLERANCE;
}

function sampleStrokes(strokes: Point[][]): Point[] {
  return strokes.flatMap(stroke => resampleStroke(stroke, SAMPLE_SPACING));
}

/** Returns the index of the sample that completes `strokePath`, or -1. */
function findCompletionIndex(
  strokePath: Point[],
  drawnSamples: Point[],
): number {
  const templatePoints = resampleStroke(strokePath, SAMPLE_SPACING);
  let uncoveredPoints = templatePoints;
  return drawnSamples.findIndex(sample => {
    uncoveredPoints = uncoveredPoints.filter(
      point => !isWithinTolerance(point, sample),
    );
    const coveredCount = templatePoints.length - uncoveredPoints.length;
    return coveredCount / templatePoints.length >= MIN_COVERED_RATIO;
  });
}

/**
 * Returns the index of the template stroke to draw next, or
 * `strokePaths.length` when all are drawn. Only what is drawn after a stroke is
 * complete counts towards the next one, which enforces the order. Direction and
 * finger lifts do not matter.
 */
export function getNextStrokeIndex(
  strokePaths: Point[][],
  drawnStrokes: Point[][],
): number {
  let remainingSamples = sampleStrokes(drawnStrokes);
  for (const [strokeIndex, strokePath] of strokePaths.entries()) {
    const completionIndex = findCompletionIndex(strokePath, remainingSamples);
    if (completionIndex === -1) {
      return strokeIndex;
    }
    remainingSamples = remainingSamples.slice(completionIndex + 1);
  }
  return strokePaths.length;
}

function isWithinLengthLimit(
  strokePaths: Point[][],
  drawnStrokes: Point[][],
): boolean {
  return (
    measureLength(drawnStrokes, DISTANCE_TOLERANCE) <=
    measureLength(strokePaths, DISTANCE_TOLERANCE) * MAX_LENGTH_RATIO
  );
}

function isMostlyOnTemplate(
  strokePaths: Point[][],
  drawnStrokes: Point[][],
): boolean {
  const templatePoints = sampleStrokes(strokePaths);
  const drawnSamples = sampleStrokes(drawnStrokes);
  const onTemplateCount = drawnSamples.filter(sample =>
    templatePoints.some(point => isWithinTolerance(point, sample)),
  ).length;
  return onTemplateCount / drawnSamples.length >= MIN_ON_TEMPLATE_RATIO;
}

/** Both arguments hold one polyline per stroke, in canvas fractions. */
export function isTraceCorrect(
  strokePaths: Point[][],
  drawnStrokes: Point[][],
): boolean {
  return (
    isWithinLengthLimit(strokePaths, drawnStrokes) &&
    getNextStrokeIndex(strokePaths, drawnStrokes) === strokePaths.length &&
    isMostlyOnTemplate(strokePaths, drawnStrokes)
  );
}
