import type {ReactElement} from 'react';
import {Path} from 'react-native-svg';
import {createIndexes} from '../../domain/shuffle';
import type {Drawing} from './drawing';
import {INK, OUTLINE, PAPER} from './palette';

/** The horizontal and vertical offset of one unit of depth, in the oblique projection. */
const DEPTH_RATIO = 0.38;

interface BlockOptions {
  /** The dimensions, in unit cubes. */
  length: number;
  height: number;
  depth: number;
  unitSize: number;
  color: string;
  outlineWidth: number;
  /** The width of the lines between unit cubes. */
  gridWidth: number;
}

export function Highlight({path}: {path: string}): ReactElement {
  return <Path d={path} fill={PAPER} fillOpacity={0.45} />;
}

export function Shadow({path}: {path: string}): ReactElement {
  return <Path d={path} fill={INK} fillOpacity={0.2} />;
}

export function drawBlock(options: BlockOptions): Drawing {
  const {length, height, depth, unitSize, color, outlineWidth, gridWidth} =
    options;
  const right = length * unitSize;
  const frontHeight = height * unitSize;
  const offset = depth * unitSize * DEPTH_RATIO;
  const recedingEdge = `l${offset} ${-offset}`;
  const front = `M0 ${offset} h${right} v${frontHeight} H0 Z`;
  const top = `M0 ${offset} ${recedingEdge} h${right} L${right} ${offset} Z`;
  const side = `M${right} ${offset} ${recedingEdge} v${frontHeight} L${right} ${
    offset + frontHeight
  } Z`;
  const gridLines = [
    ...createIndexes(length).map(
      index =>
        `M${index * unitSize} ${
          offset + frontHeight
        } V${offset} ${recedingEdge}`,
    ),
    ...createIndexes(height).map(
      index => `M0 ${offset + index * unitSize} H${right} ${recedingEdge}`,
    ),
    ...createIndexes(depth).map(index => {
      const shift = index * unitSize * DEPTH_RATIO;
      return `M${shift} ${offset - shift} h${right} v${frontHeight}`;
    }),
  ];
  const faces = [front, top, side].join(' ');
  return {
    width: right + offset,
    height: frontHeight + offset,
    content: (
      <>
        <Path d={faces} fill={color} />
        <Highlight path={top} />
        <Shadow path={side} />
        <Path
          d={gridLines.join(' ')}
          {...OUTLINE}
          strokeWidth={gridWidth}
          fill="none"
        />
        <Path d={faces} {...OUTLINE} strokeWidth={outlineWidth} fill="none" />
      </>
    ),
  };
}
