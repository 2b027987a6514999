import type {Figure, FigureOf} from '../../domain/content/figure';
import type {Drawing} from './drawing';
import {drawClock} from './drawings/clock';
import {drawCompass} from './drawings/compass';
import {drawCountyMap} from './drawings/countyMap';
import {drawChart, drawTable, drawTimeline} from './drawings/data';
import {drawFraction} from './drawings/fraction';
import {drawGrid} from './drawings/grid';
import {drawBalance, drawRuler, drawThermometer} from './drawings/instruments';
import {drawAngle, drawLine} from './drawings/lines';
import {drawMoney} from './drawings/money';
import {drawRhythm, drawSounds, drawStaff} from './drawings/music';
import {drawNumberLine} from './drawings/numberLine';
import {drawColors} from './drawings/paint';
import {
  drawEqualGroups,
  drawGroup,
  drawGroups,
  drawPosition,
  drawRow,
  drawScaled,
} from './drawings/pictures';
import {
  drawAbacus,
  drawBaseTen,
  drawColumnOperation,
} from './drawings/placeValue';
import {drawSegments} from './drawings/segments';
import {drawShape, drawShapes} from './drawings/shapes';
import {drawCubes, drawNet, drawSolid} from './drawings/solids';
import {drawGlyph, drawText, drawTiles} from './drawings/writing';
import {addMargin} from './layout';

/** The box of an exercise's illustration, for which figures have their natural layout. */
const WIDE_ASPECT_RATIO = 300 / 130;
/** Room for the outer half of a stroke on the edge of a drawing. */
const STROKE_MARGIN = 3;

const DRAW_FUNCTIONS: {
  [Kind in Figure['kind']]: (
    figure: FigureOf<Kind>,
    boxAspectRatio: number,
  ) => Drawing;
} = {
  abacus: drawAbacus,
  angle: drawAngle,
  balance: drawBalance,
  baseTen: drawBaseTen,
  chart: drawChart,
  clock: drawClock,
  colors: drawColors,
  columnOperation: drawColumnOperation,
  compass: drawCompass,
  countyMap: drawCountyMap,
  cubes: drawCubes,
  equalGroups: drawEqualGroups,
  fraction: drawFraction,
  glyph: drawGlyph,
  grid: drawGrid,
  group: drawGroup,
  groups: drawGroups,
  line: drawLine,
  money: drawMoney,
  net: drawNet,
  numberLine: drawNumberLine,
  position: drawPosition,
  rhythm: drawRhythm,
  row: drawRow,
  ruler: drawRuler,
  scaled: drawScaled,
  segments: drawSegments,
  shape: drawShape,
  shapes: drawShapes,
  solid: drawSolid,
  sounds: drawSounds,
  staff: drawStaff,
  table: drawTable,
  text: drawText,
  thermometer: drawThermometer,
  tiles: drawTiles,
  timeline: drawTimeline,
};

/** Lays out `figure`. Kinds with many elements rearrange them for `boxAspectRatio`. */
export function drawFigure<Kind extends Figure['kind']>(
  figure: FigureOf<Kind> & {kind: Kind},
  boxAspectRatio: number,
): Drawing {
  const draw = DRAW_FUNCTIONS[figure.kind as Kind];
  return addMargin(draw(figure, boxAspectRatio), STROKE_MARGIN);
}

/** Returns the largest factor by which `figure` fits a box of `width` × `height`. */
export function getFigureScale(
  figure: Figure,
  width: number,
  height: number,
): number {
  const drawing = drawFigure(figure, width / height);
  return Math.min(width / drawing.width, height / drawing.height);
}

/** Returns the natural width of `figure` divided by its natural height. */
export function getFigureAspectRatio(figure: Figure): number {
  const {width, height} = drawFigure(figure, WIDE_ASPECT_RATIO);
  return width / height;
}
