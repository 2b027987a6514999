import {G, Path} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {createIndexes} from '../../../domain/shuffle';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {
  createPolylinePath,
  createSectorPath,
  formatPoint,
  getPolarPoint,
} from '../geometry';
import {drawCentered} from '../layout';
import {OUTLINE} from '../palette';

interface LineStyle {
  path: string;
  strokeWidth?: number;
  strokeDasharray?: number[];
  /** End marks and the right-angle mark. */
  marks?: string;
}

const STROKE_WIDTH = 5;
const HORIZONTAL_PATH = 'M-54 0 H54';
const LINES: Record<FigureOf<'line'>['name'], LineStyle> = {
  point: {path: 'M0 0 h0.1', strokeWidth: 16},
  straight: {path: 'M-58 0 H58'},
  ray: {path: 'M-44 0 H58', marks: 'M-44 -10 v20'},
  segment: {path: 'M-44 0 H44', marks: 'M-44 -10 v20 M44 -10 v20'},
  horizontal: {path: HORIZONTAL_PATH},
  vertical: {path: 'M0 -46 V46'},
  oblique: {path: 'M-38 42 L38 -42'},
  broken: {path: 'M-54 26 L-30 -28 L-2 22 L24 -22 L54 24'},
  closedBroken: {path: 'M-50 30 L-36 -36 L2 -12 L46 -38 L50 22 L6 42 Z'},
  curved: {path: 'M-52 26 C-40 -44 36 -48 52 26'},
  closedCurve: {
    path: 'M-50 4 C-54 -34 -22 -46 -2 -28 C14 -14 44 -44 52 -10 C60 26 22 44 -10 38 C-32 34 -48 26 -50 4 Z',
  },
  wavy: {path: 'M-55 0 q11 -34 22 0 t22 0 t22 0 t22 0 t22 0'},
  spiral: {
    path: createPolylinePath(
      createIndexes(109).map(index =>
        getPolarPoint(2 + index * 0.42, index * 10),
      ),
    ),
  },
  dotted: {path: HORIZONTAL_PATH, strokeWidth: 8, strokeDasharray: [0.1, 15.3]},
  thick: {path: 'M-48 0 H48', strokeWidth: 18},
  thin: {path: HORIZONTAL_PATH, strokeWidth: 2},
  parallel: {path: 'M-54 -6 L54 -28 M-54 28 L54 6'},
  perpendicular: {
    path: `${HORIZONTAL_PATH} M0 -46 V46`,
    marks: 'M0 -16 H16 V0',
  },
  intersecting: {path: 'M-54 -24 L54 24 M-54 24 L54 -24'},
};

export function drawLine({name}: FigureOf<'line'>): Drawing {
  const {
    path,
    strokeWidth = STROKE_WIDTH,
    strokeDasharray,
    marks,
  } = LINES[name];
  return drawCentered(
    120,
    100,
    <>
      <Path
        d={path}
        {...OUTLINE}
        stroke={hues.blue.dark}
        strokeWidth={strokeWidth}
        strokeDasharray={strokeDasharray}
        fill="none"
      />
      {marks && (
        <Path
          d={marks}
          {...OUTLINE}
          stroke={hues.pink.dark}
          strokeWidth={4}
          fill="none"
        />
      )}
    </>,
  );
}

const RAY_LENGTH = 90;

export function drawAngle({degrees}: FigureOf<'angle'>): Drawing {
  const end = getPolarPoint(RAY_LENGTH, 90 - degrees);
  const left = Math.min(0, end.x);
  const height = RAY_LENGTH + 4;
  const marker =
    degrees === 90
      ? 'M0 0 H24 V-24 H0 Z'
      : createSectorPath(degrees < 40 ? 48 : 30, 90 - degrees, 90);
  return {
    width: RAY_LENGTH - left + 4,
    height,
    content: (
      <G transform={`translate(${2 - left} ${(height - end.y) / 2})`}>
        <Path
          d={marker}
          {...OUTLINE}
          stroke={hues.orange.dark}
          strokeWidth={2}
          fill={hues.yellow.base}
        />
        <Path
          d={`M${RAY_LENGTH} 0 H0 L${formatPoint(end)}`}
          {...OUTLINE}
          stroke={hues.blue.dark}
          strokeWidth={STROKE_WIDTH}
          fill="none"
        />
      </G>
    ),
  };
}
