import {Path} from 'react-native-svg';
import {
  UNKNOWN_MARK,
  type FigureColor,
  type FigureOf,
} from '../../../domain/content/figure';
import type {Drawing} from '../drawing';
import {arrangeInRow, drawCentered} from '../layout';
import {NAMED_COLORS, OUTLINE, PAPER} from '../palette';
import {arrangeWithOperator, drawQuestionTile} from '../symbols';

const SPOT_SIZE = 64;
const SPOT_PATH =
  'M-6 -30 C3 -34 7 -25 14 -25 C27 -27 32 -16 28 -7 C26 0 34 6 30 15 C26 23 18 20 12 26 C4 35 -8 31 -12 25 C-17 20 -28 23 -30 12 C-31 5 -26 2 -28 -5 C-33 -17 -24 -23 -17 -23 C-12 -24 -11 -28 -6 -30 Z';

function drawSpot(color: FigureColor): Drawing {
  return drawCentered(
    SPOT_SIZE,
    SPOT_SIZE,
    <>
      <Path
        d={SPOT_PATH}
        {...OUTLINE}
        strokeWidth={2}
        fill={NAMED_COLORS[color]}
      />
      <Path
        d="M-19 -8 Q-17 -16 -8 -18"
        {...OUTLINE}
        stroke={PAPER}
        strokeOpacity={0.6}
        fill="none"
      />
    </>,
  );
}

export function drawColors({colors, isMix}: FigureOf<'colors'>): Drawing {
  const spots = colors.map(color =>
    color === UNKNOWN_MARK ? drawQuestionTile(SPOT_SIZE) : drawSpot(color),
  );
  if (!isMix) {
    return arrangeInRow(spots, 6);
  }
  const ingredients = arrangeWithOperator(spots.slice(0, -1), '+');
  return arrangeWithOperator([ingredients, ...spots.slice(-1)], '=');
}
