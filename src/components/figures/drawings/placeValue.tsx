import {Path, Rect} from 'react-native-svg';
import {computeOperationResult} from '../../../domain/content/columnOperation';
import type {FigureOf} from '../../../domain/content/figure';
import {createIndexes} from '../../../domain/shuffle';
import {hues} from '../../../theme/colors';
import {drawBlock} from '../block';
import type {Drawing} from '../drawing';
import {Label} from '../Label';
import {
  arrangeInGrid,
  arrangeInRow,
  centerOnBackground,
  selectBestFit,
} from '../layout';
import {getSeriesHue, INK, OUTLINE, THIN_OUTLINE} from '../palette';
import {QuestionTile} from '../symbols';

const UNIT_SIZE = 10;
const PLACE_LABELS = ['U', 'Z', 'S', 'M', 'ZM', 'SM'];
/** The dimensions of a unit cube, a rod, a plate and a thousand cube. */
const PLACE_BLOCKS = [
  {length: 1, height: 1, depth: 1},
  {length: 1, height: 10, depth: 1},
  {length: 10, height: 10, depth: 1},
  {length: 10, height: 10, depth: 10},
];

/** Returns the digits of `value`, most significant first. Units are at `place` 0. */
function listDigits(value: number): {digit: number; place: number}[] {
  return [...String(value)].map((character, index, characters) => ({
    digit: Number(character),
    place: characters.length - 1 - index,
  }));
}

function drawPlaceBlocks(
  count: number,
  place: number,
  rowCount: number,
): Drawing {
  // Beside several rows of plates, unit cubes at true scale are too small to count.
  const unitSize = place === 0 ? UNIT_SIZE * rowCount : UNIT_SIZE;
  const block = drawBlock({
    ...PLACE_BLOCKS[place],
    unitSize,
    color: getSeriesHue(place).base,
    outlineWidth: 1.5,
    gridWidth: 0.6,
  });
  const columnCount =
    [Math.ceil(count / 5), rowCount === 1 ? count : 5][place] ??
    Math.ceil(count / rowCount);
  return arrangeInGrid(
    createIndexes(count).map(() => block),
    columnCount,
    6 * rowCount,
  );
}

export function drawBaseTen(
  {value}: FigureOf<'baseTen'>,
  boxAspectRatio: number,
): Drawing {
  const digits = listDigits(value).filter(({digit}) => digit > 0);
  const candidates = [1, 2, 3].map(rowCount =>
    arrangeInRow(
      digits.map(({digit, place}) => drawPlaceBlocks(digit, place, rowCount)),
      18 * rowCount,
    ),
  );
  const blocks = selectBestFit(
    value < 100 ? candidates.slice(0, 1) : candidates,
    boxAspectRatio,
  );
  return centerOnBackground(blocks, {
    width: blocks.width,
    height: Math.max(blocks.height, 10 * UNIT_SIZE),
  });
}

const ROD_SPACING = 44;
const BEAD_HEIGHT = 11;
const ROD_HEIGHT = 9 * BEAD_HEIGHT + 7;
const BASE_HEIGHT = 26;

export function drawAbacus({value}: FigureOf<'abacus'>): Drawing {
  const digits = listDigits(value);
  const width = digits.length * ROD_SPACING + 8;
  const getRodX = (index: number): number => 4 + (index + 0.5) * ROD_SPACING;
  return {
    width,
    height: ROD_HEIGHT + BASE_HEIGHT,
    content: (
      <>
        <Path
          d={digits
            .map((_, index) => `M${getRodX(index)} 0 v${ROD_HEIGHT}`)
            .join(' ')}
          {...OUTLINE}
        />
        <Rect
          y={ROD_HEIGHT}
          width={width}
          height={BASE_HEIGHT}
          rx={8}
          {...OUTLINE}
          fill={hues.orange.tint}
        />
        {digits.flatMap(({digit, place}, index) => [
          <Label
            key={place}
            text={PLACE_LABELS[place]}
            x={getRodX(index)}
            y={ROD_HEIGHT + BASE_HEIGHT / 2}
            size={18}
          />,
          ...createIndexes(digit).map(beadIndex => (
            <Rect
              key={`${place}-${beadIndex}`}
              x={getRodX(index) - 15}
              y={ROD_HEIGHT - 1 - (beadIndex + 1) * BEAD_HEIGHT}
              width={30}
              height={BEAD_HEIGHT}
              rx={BEAD_HEIGHT / 2}
              {...THIN_OUTLINE}
              fill={getSeriesHue(place).base}
            />
          )),
        ])}
      </>
    ),
  };
}

const DIGIT_WIDTH = 24;
const DIGIT_SIZE = 34;
const LINE_HEIGHT = 36;

export function drawColumnOperation(
  figure: FigureOf<'columnOperation'>,
): Drawing {
  const {operands, operator, showResult} = figure;
  const numbers = showResult
    ? [...operands, computeOperationResult(figure)]
    : operands;
  const digitsWidth =
    DIGIT_WIDTH * Math.max(...numbers.map(value => String(value).length));
  const rowYs = [LINE_HEIGHT / 2, LINE_HEIGHT * 1.5, LINE_HEIGHT * 2.5 + 10];
  return {
    width: digitsWidth + 34,
    height: 3 * LINE_HEIGHT + 10,
    content: (
      <>
        {numbers.flatMap((value, rowIndex) =>
          listDigits(value).map(({digit, place}) => (
            <Label
              key={`${rowIndex}-${place}`}
              text={digit}
              x={4 + digitsWidth - (place + 0.5) * DIGIT_WIDTH}
              y={rowYs[rowIndex]}
              size={DIGIT_SIZE}
              color={rowIndex === 2 ? hues.green.dark : INK}
            />
          )),
        )}
        <Label
          text={operator === '-' ? '−' : operator}
          x={digitsWidth + 21}
          y={rowYs[0]}
          size={DIGIT_SIZE}
          color={hues.pink.dark}
        />
        <Path
          d={`M0 ${2 * LINE_HEIGHT + 3} h${digitsWidth + 8}`}
          {...OUTLINE}
        />
        {!showResult && (
          <QuestionTile x={4 + digitsWidth / 2} y={rowYs[2]} size={32} />
        )}
      </>
    ),
  };
}
