import {Path} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {hues} from '../../../theme/colors';
import {drawBlock, Highlight, Shadow} from '../block';
import type {Drawing} from '../drawing';
import {createCirclePath, createSectorPath} from '../geometry';
import {drawCentered} from '../layout';
import {NAMED_COLORS, OUTLINE, THIN_OUTLINE} from '../palette';

const SOLID_PATHS = {
  sphere: {
    silhouette: createCirclePath(52),
    highlight:
      'M-36 -18 A40 40 0 0 1 -10 -40 A12 12 0 0 1 -10 -26 A26 26 0 0 0 -23 -15 A8 8 0 0 1 -36 -18 Z',
    shadow: 'M36.8 -36.8 A52 52 0 0 1 -36.8 36.8 A58 58 0 0 0 36.8 -36.8 Z',
    visibleEdges: '',
    guides: 'M-52 0 A52 15 0 0 0 52 0 A52 15 0 0 0 -52 0',
  },
  cylinder: {
    silhouette: 'M-38 -39 A38 13 0 0 1 38 -39 V39 A38 13 0 0 1 -38 39 Z',
    highlight: 'M-38 -39 A38 13 0 0 1 38 -39 A38 13 0 0 1 -38 -39 Z',
    shadow: 'M38 -39 V39 A38 13 0 0 1 19 50.3 V-27.7 A38 13 0 0 0 38 -39 Z',
    visibleEdges: 'M-38 -39 A38 13 0 0 0 38 -39',
    guides: 'M-38 39 A38 13 0 0 1 38 39',
  },
  cone: {
    silhouette: 'M0 -52 L44 38 A44 14 0 0 1 -44 38 Z',
    highlight: 'M0 -52 L-31 48 L-18 50.8 Z',
    shadow: 'M0 -52 L44 38 A44 14 0 0 1 22 50.1 Z',
    visibleEdges: '',
    guides: 'M-44 38 A44 14 0 0 1 44 38',
  },
  pyramid: {
    silhouette: 'M0 -52 L54 26 L24 52 H-54 Z',
    highlight: 'M0 -52 L-54 52 H-42 Z',
    shadow: 'M0 -52 L54 26 L24 52 Z',
    visibleEdges: 'M0 -52 L24 52',
    guides: 'M-54 52 L-24 26 H54 M-24 26 L0 -52',
  },
};
const BLOCK_DIMENSIONS = {
  cube: {length: 1, height: 1, depth: 1, unitSize: 76},
  cuboid: {length: 2, height: 1, depth: 1, unitSize: 56},
};

export function drawSolid({name, color}: FigureOf<'solid'>): Drawing {
  const fill = NAMED_COLORS[color];
  if (name === 'cube' || name === 'cuboid') {
    return drawBlock({
      ...BLOCK_DIMENSIONS[name],
      color: fill,
      outlineWidth: 3,
      gridWidth: 0,
    });
  }
  const {silhouette, highlight, shadow, visibleEdges, guides} =
    SOLID_PATHS[name];
  return drawCentered(
    108,
    106,
    <>
      <Path d={silhouette} fill={fill} />
      <Highlight path={highlight} />
      <Shadow path={shadow} />
      <Path
        d={guides}
        {...THIN_OUTLINE}
        strokeOpacity={0.55}
        strokeDasharray={[4, 5]}
        fill="none"
      />
      <Path d={`${silhouette} ${visibleEdges}`} {...OUTLINE} fill="none" />
    </>,
  );
}

export function drawCubes({length, width, height}: FigureOf<'cubes'>): Drawing {
  return drawBlock({
    length,
    height,
    depth: width,
    unitSize: 28,
    color: hues.teal.base,
    outlineWidth: 2.5,
    gridWidth: 1.8,
  });
}

function createRectanglePath(
  x: number,
  y: number,
  width: number,
  height: number,
): string {
  return `M${x} ${y} h${width} v${height} H${x} Z`;
}

/** Returns a circle below (`direction` 1) or above (-1) the point (0, `y`), tangent there. */
function createTangentCirclePath(
  y: number,
  radius: number,
  direction: 1 | -1,
): string {
  const arc = `a${radius} ${radius} 0 0 1 0`;
  return `M0 ${y} ${arc} ${2 * radius * direction} ${arc} ${
    -2 * radius * direction
  } Z`;
}

/** A net whose bounding box starts at (-`width` / 2, `top`). */
interface Net {
  width: number;
  height: number;
  top: number;
  sides: string[];
  bases: string[];
}

function createBoxNet(length: number, depth: number, height: number): Net {
  const left = -length - depth;
  return {
    width: 2 * (length + depth),
    height: height + 2 * depth,
    top: -depth,
    sides: [
      createRectanglePath(left, 0, depth, height),
      createRectanglePath(-length, 0, length, height),
      createRectanglePath(0, 0, depth, height),
      createRectanglePath(depth, 0, length, height),
    ],
    bases: [-depth, height].map(y =>
      createRectanglePath(-length, y, length, depth),
    ),
  };
}

// The lateral faces match their base: 2π × 17 for the cylinder, 120° of radius 69 for the cone.
const NETS: Record<FigureOf<'net'>['name'], Net> = {
  cube: createBoxNet(34, 34, 34),
  cuboid: createBoxNet(54, 20, 36),
  cylinder: {
    width: 108,
    height: 112,
    top: 0,
    sides: [createRectanglePath(-53.4, 34, 106.8, 44)],
    bases: [
      createTangentCirclePath(34, 17, -1),
      createTangentCirclePath(78, 17, 1),
    ],
  },
  cone: {
    width: 120,
    height: 115,
    top: 0,
    sides: [createSectorPath(69, 120, 240)],
    bases: [createTangentCirclePath(69, 23, 1)],
  },
  pyramid: {
    width: 116,
    height: 116,
    top: -58,
    sides: ['M-20 -20 L0 -58 L20 -20 L58 0 L20 20 L0 58 L-20 20 L-58 0 Z'],
    bases: [createRectanglePath(-20, -20, 40, 40)],
  },
};

export function drawNet({name}: FigureOf<'net'>): Drawing {
  const {width, height, top, sides, bases} = NETS[name];
  const transform = `translate(${width / 2} ${-top})`;
  return {
    width,
    height,
    content: (
      <>
        <Path
          d={sides.join(' ')}
          transform={transform}
          {...OUTLINE}
          fill={hues.teal.base}
        />
        <Path
          d={bases.join(' ')}
          transform={transform}
          {...OUTLINE}
          fill={hues.yellow.base}
        />
      </>
    ),
  };
}
