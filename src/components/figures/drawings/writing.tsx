import {G, Path, Rect} from 'react-native-svg';
import {UNKNOWN_MARK, type FigureOf} from '../../../domain/content/figure';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {createPolylinePath} from '../geometry';
import {Label} from '../Label';
import {arrangeInRow, drawCentered} from '../layout';
import {OUTLINE, PAPER} from '../palette';
import {drawQuestionTile} from '../symbols';
import {
  estimateMaxTextWidth,
  estimateTextWidth,
  isCalculation,
  wrapText,
} from '../textMetrics';
import {drawFractionLabel} from './fraction';

const TEXT_SIZE = 40;
const LINE_HEIGHT = 52;
const MAX_LINE_LENGTH = 18;
const WORD_GAP = 6;
const FRACTION_PATTERN = /(\d+)\/(\d+)/;
/** Keeps a line that is wider than its estimate from being clipped. */
const TEXT_WIDTH_TOLERANCE = 1.05;

function drawTextLines(lines: string[]): Drawing {
  return drawCentered(
    Math.max(
      LINE_HEIGHT,
      estimateMaxTextWidth(lines, TEXT_SIZE) * TEXT_WIDTH_TOLERANCE,
    ),
    lines.length * LINE_HEIGHT + 4,
    lines.map((line, index) => (
      <Label
        key={index}
        text={line}
        x={0}
        y={(index - (lines.length - 1) / 2) * LINE_HEIGHT}
        size={TEXT_SIZE}
        color={hues.blue.darkest}
      />
    )),
  );
}

/** A calculation stays on one line, and its fractions are stacked. */
export function drawText({text}: FigureOf<'text'>): Drawing {
  if (!FRACTION_PATTERN.test(text)) {
    return drawTextLines(
      isCalculation(text) ? [text] : wrapText(text, MAX_LINE_LENGTH),
    );
  }
  const words = text.split(' ').map(word => {
    const match = FRACTION_PATTERN.exec(word);
    return match?.[0] === word
      ? drawFractionLabel({
          numerator: Number(match[1]),
          denominator: Number(match[2]),
        })
      : drawTextLines([word]);
  });
  return arrangeInRow(words, WORD_GAP);
}

const TILE_SIZE = 54;
const TILE_TEXT_SIZE = 32;
const TILE_EDGE = 4;

function drawTile(text: string, isMarked: boolean): Drawing {
  if (text === UNKNOWN_MARK) {
    return drawQuestionTile(TILE_SIZE);
  }
  const hue = isMarked ? hues.orange : hues.blue;
  const width = Math.max(
    TILE_SIZE - 6,
    estimateTextWidth(text, TILE_TEXT_SIZE) + 16,
  );
  const face = {
    width,
    height: TILE_SIZE,
    rx: 12,
    stroke: hue.base,
    strokeWidth: 2.5,
  };
  const unmarkedFill = text === '' ? PAPER : hue.tint;
  return {
    width,
    height: TILE_SIZE + TILE_EDGE,
    content: (
      <>
        <Rect {...face} y={TILE_EDGE} fill={hue.base} />
        <Rect {...face} fill={isMarked ? hues.yellow.base : unmarkedFill} />
        <Label
          text={text}
          x={width / 2}
          y={TILE_SIZE / 2}
          size={TILE_TEXT_SIZE}
        />
      </>
    ),
  };
}

export function drawTiles({tiles, marked}: FigureOf<'tiles'>): Drawing {
  return arrangeInRow(
    tiles.map((text, index) => drawTile(text, index + 1 === marked)),
    8,
  );
}

const CANVAS_SIZE = 140;
const GLYPH_MARGIN = 10;

export function drawGlyph({
  strokePaths,
  guideLines,
}: FigureOf<'glyph'>): Drawing {
  const strokes = strokePaths.map(points =>
    points.map(({x, y}) => ({x: x * CANVAS_SIZE, y: y * CANVAS_SIZE})),
  );
  const guideYs = Object.values(guideLines).map(y => y * CANVAS_SIZE);
  const ys = [...guideYs, ...strokes.flat().map(({y}) => y)];
  const top = Math.min(...ys) - GLYPH_MARGIN;
  const halfWidth =
    Math.max(
      40,
      ...strokes.flat().map(({x}) => Math.abs(x - CANVAS_SIZE / 2)),
    ) + GLYPH_MARGIN;
  const left = CANVAS_SIZE / 2 - halfWidth;
  const height = Math.max(...ys) + GLYPH_MARGIN - top;
  return {
    width: 2 * halfWidth,
    height,
    content: (
      <G transform={`translate(${-left} ${-top})`}>
        <Path
          d={guideYs.map(y => `M${left} ${y} h${2 * halfWidth}`).join(' ')}
          stroke={hues.blue.base}
          strokeOpacity={0.5}
        />
        {strokes.map((points, index) => (
          // The trailing segment gives a one-point stroke the length that its round cap needs.
          <Path
            key={index}
            d={`${createPolylinePath(points)} h0.01`}
            {...OUTLINE}
            stroke={hues.blue.darkest}
            strokeWidth={height / 21}
            fill="none"
          />
        ))}
      </G>
    ),
  };
}
