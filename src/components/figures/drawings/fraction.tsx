import {Path} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {createIndexes} from '../../../domain/shuffle';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {createSectorPath} from '../geometry';
import {Label} from '../Label';
import {arrangeInRow, arrangeToFit, drawCentered} from '../layout';
import {OUTLINE, PAPER} from '../palette';
import {estimateMaxTextWidth} from '../textMetrics';

type Fraction = FigureOf<'fraction'>;

const WHOLE_SIZES = {
  circle: {width: 112, height: 112},
  bar: {width: 168, height: 64},
  grid: {width: 112, height: 112},
};
const LABEL_SIZE = 40;

/** Returns the column count of the most nearly square grid of `cellCount` cells. */
function getGridColumnCount(cellCount: number): number {
  let columnCount = Math.ceil(Math.sqrt(cellCount));
  while (cellCount % columnCount !== 0) {
    columnCount += 1;
  }
  return columnCount;
}

function createPartPath({shape, denominator}: Fraction, index: number): string {
  const {width, height} = WHOLE_SIZES[shape];
  if (shape === 'circle') {
    return createSectorPath(
      width / 2,
      (360 * index) / denominator,
      (360 * (index + 1)) / denominator,
    );
  }
  const columnCount =
    shape === 'bar' ? denominator : getGridColumnCount(denominator);
  const cellWidth = width / columnCount;
  const cellHeight = height / (denominator / columnCount);
  const x = (index % columnCount) * cellWidth - width / 2;
  const y = Math.floor(index / columnCount) * cellHeight - height / 2;
  return `M${x} ${y} h${cellWidth} v${cellHeight} H${x} Z`;
}

function drawWhole(fraction: Fraction, coloredCount: number): Drawing {
  const {width, height} = WHOLE_SIZES[fraction.shape];
  return drawCentered(
    width,
    height,
    createIndexes(fraction.denominator).map(index => (
      <Path
        key={index}
        d={createPartPath(fraction, index)}
        {...OUTLINE}
        strokeWidth={fraction.denominator > 16 ? 1.2 : 3}
        fill={index < coloredCount ? hues.orange.base : PAPER}
      />
    )),
  );
}

export function drawFractionLabel({
  numerator,
  denominator,
}: Pick<Fraction, 'numerator' | 'denominator'>): Drawing {
  const width =
    estimateMaxTextWidth([numerator, denominator].map(String), LABEL_SIZE) + 16;
  return drawCentered(
    width,
    86,
    <>
      <Label text={numerator} x={0} y={-24} size={LABEL_SIZE} />
      <Path d={`M${-width / 2} 0 h${width}`} {...OUTLINE} strokeWidth={4} />
      <Label text={denominator} x={0} y={24} size={LABEL_SIZE} />
    </>,
  );
}

export function drawFraction(
  fraction: Fraction,
  boxAspectRatio: number,
): Drawing {
  const {numerator, denominator, showLabel} = fraction;
  const wholeCount = Math.max(1, Math.ceil(numerator / denominator));
  const wholes = arrangeToFit(
    createIndexes(wholeCount).map(index =>
      drawWhole(fraction, numerator - index * denominator),
    ),
    12,
    boxAspectRatio,
  );
  return showLabel
    ? arrangeInRow([wholes, drawFractionLabel(fraction)], 24)
    : wholes;
}
