import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Path} from 'react-native-svg';
import {INK, OUTLINE, PAPER} from '../palette';

/** The distance between two staff lines, to which every symbol is scaled. */
export const STAFF_SPACE = 12;

interface NoteProps {
  x?: number;
  y?: number;
  isHollow?: boolean;
  isStemDown?: boolean;
  color?: string;
}

/** A note with its head centred on (`x`, `y`). */
export function Note({
  x = 0,
  y = 0,
  isHollow,
  isStemDown,
  color = INK,
}: NoteProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) rotate(${isStemDown ? 180 : 0})`}>
      <Ellipse
        rx={7}
        ry={4.8}
        transform="rotate(-22)"
        stroke={color}
        strokeWidth={2.2}
        fill={isHollow ? PAPER : color}
      />
      <Path d="M6.7 -2 V-38" {...OUTLINE} stroke={color} strokeWidth={2.2} />
    </G>
  );
}

/** A treble clef that curls around the G line at y = 0. */
export function TrebleClef(): ReactElement {
  return (
    <>
      <Path
        d="M-1 6 C-8 2 -5 -10 4 -10 C17 -10 19 11 2 12 C-17 13 -21 -7 -8 -20 C0 -28 9 -34 8 -46 C7.5 -51 6 -54 4 -55 C-2 -50 -4 -41 -2 -31 L7 20 C8 30 -3 32 -7 26"
        {...OUTLINE}
        strokeWidth={2.4}
        fill="none"
      />
      <Path
        d="M-14 2 C-16 -14 6 -25 8 -43 C2 -27 -19 -20 -14 2 Z M-3 -6 C3 -14 15 -9 14 2 C12 -6 3 -10 -3 -6 Z"
        {...OUTLINE}
        strokeWidth={2}
        fill={INK}
      />
      <Circle cx={-4} cy={23.5} r={4.5} fill={INK} />
    </>
  );
}

const REST_LINE = <Path d="M-15 0 H15" {...OUTLINE} strokeWidth={2} />;

/** Each symbol is centred on the origin. */
export const RHYTHM_SYMBOLS = {
  whole: (
    <>
      <Ellipse cy={16} rx={11} ry={7} fill={INK} />
      <Ellipse
        rx={5.5}
        ry={4}
        transform="translate(0 16) rotate(55)"
        fill={PAPER}
      />
    </>
  ),
  half: <Note y={16} isHollow />,
  quarter: <Note y={16} />,
  eighth: (
    <>
      <Note x={-4} y={16} />
      <Path
        d="M2.7 -23 C4 -12 21 -9 13 8 C15 -4 9 -8 2.7 -11 Z"
        {...OUTLINE}
        strokeWidth={1}
        fill={INK}
      />
    </>
  ),
  eighthPair: (
    <>
      <Note x={-12} y={16} />
      <Note x={12} y={16} />
      <Path d="M-6.4 -23 H19.8 v6 H-6.4 Z" fill={INK} />
    </>
  ),
  wholeRest: (
    <>
      {REST_LINE}
      <Path d="M-9 0 h18 v8 h-18 Z" fill={INK} />
    </>
  ),
  halfRest: (
    <>
      {REST_LINE}
      <Path d="M-9 0 h18 v-8 h-18 Z" fill={INK} />
    </>
  ),
  quarterRest: (
    <Path
      d="M-4 -21 L6 -9 C0 -3 0 2 7 10 C-1 7 -4 13 1 21 C-10 14 -9 3 2 6 L-6 -4 C0 -10 0 -14 -4 -21 Z"
      {...OUTLINE}
      strokeWidth={1.2}
      fill={INK}
    />
  ),
  eighthRest: (
    <>
      <Circle cx={-5} cy={-8} r={4.5} fill={INK} />
      <Path
        d="M-6 -5 Q3 -2 8 -11 L0 16"
        {...OUTLINE}
        strokeWidth={2.4}
        fill="none"
      />
    </>
  ),
  barLine: <Path d="M0 -25 V25" {...OUTLINE} strokeWidth={2} />,
  repeat: (
    <>
      <Circle cx={-8} cy={-6} r={2.8} fill={INK} />
      <Circle cx={-8} cy={6} r={2.8} fill={INK} />
      <Path d="M-1 -25 h2 v50 h-2 Z M5 -25 h6 v50 h-6 Z" fill={INK} />
    </>
  ),
};
