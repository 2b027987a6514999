import {Circle, Ellipse, Rect} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import type {Drawing} from '../drawing';
import {Label} from '../Label';
import {arrangeToFit, drawCentered} from '../layout';
import {INK, OUTLINE, PAPER} from '../palette';

const BRASS = '#EBC75A';
const COPPER = '#E39B6D';
const SILVER = '#D5DAE0';
const LEI_COLORS = {
  1: '#9ADBA6',
  5: '#C9A8EE',
  10: '#F8A5B4',
  20: '#BFCB7C',
  50: '#FBE072',
  100: '#8FC3F2',
  200: '#F2B06F',
  500: '#B5B6D6',
};
const BANI_COLORS = {1: BRASS, 5: COPPER, 10: SILVER, 50: BRASS};
const EURO_NOTE_COLORS = {
  5: '#C2CBC4',
  10: '#F29B97',
  20: '#93BCEB',
  50: '#F9B877',
  100: '#9BD49B',
  200: '#EFDB82',
};
const COIN_RADIUS = 30;

function drawNote(value: number, unit: string, color: string): Drawing {
  return drawCentered(
    112,
    62,
    <>
      <Rect
        x={-56}
        y={-31}
        width={112}
        height={62}
        rx={6}
        {...OUTLINE}
        strokeWidth={2.5}
        fill={color}
      />
      <Rect
        x={-50}
        y={-25}
        width={100}
        height={50}
        rx={3}
        stroke={PAPER}
        strokeOpacity={0.8}
        strokeWidth={1.5}
        fill="none"
      />
      <Ellipse cx={-31} rx={12} ry={17} fill={PAPER} fillOpacity={0.7} />
      <Circle cx={-31} r={5} fill={color} />
      <Label text={value} x={15} y={-8} size={31} />
      <Label text={unit} x={15} y={15} size={16} />
    </>,
  );
}

function drawCoin(
  value: number,
  unit: string,
  color: string,
  rimColor: string = color,
): Drawing {
  return drawCentered(
    2 * COIN_RADIUS,
    2 * COIN_RADIUS,
    <>
      <Circle r={COIN_RADIUS} {...OUTLINE} strokeWidth={2.5} fill={rimColor} />
      <Circle
        r={COIN_RADIUS - 5.5}
        stroke={INK}
        strokeOpacity={0.25}
        fill={color}
      />
      <Label text={value} x={0} y={-7} size={25} />
      <Label text={unit} x={0} y={11} size={14} />
    </>,
  );
}

export function drawMoney(
  {lei = [], bani = [], euro = [], cents = []}: FigureOf<'money'>,
  boxAspectRatio: number,
): Drawing {
  const pieces = [
    ...lei.map(value =>
      drawNote(value, value === 1 ? 'leu' : 'lei', LEI_COLORS[value]),
    ),
    ...bani.map(value =>
      drawCoin(value, value === 1 ? 'ban' : 'bani', BANI_COLORS[value]),
    ),
    ...euro.map(value => {
      switch (value) {
        case 1:
          return drawCoin(value, 'euro', SILVER, BRASS);
        case 2:
          return drawCoin(value, 'euro', BRASS, SILVER);
        default:
          return drawNote(value, 'euro', EURO_NOTE_COLORS[value]);
      }
    }),
    ...cents.map(value =>
      drawCoin(
        value,
        value === 1 ? 'cent' : 'cenți',
        value < 10 ? COPPER : BRASS,
      ),
    ),
  ];
  return arrangeToFit(pieces, 8, boxAspectRatio);
}
