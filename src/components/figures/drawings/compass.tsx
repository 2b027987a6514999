import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {getPolarPoint} from '../geometry';
import {Label} from '../Label';
import {drawCentered} from '../layout';
import {INK, NAMED_COLORS, PAPER, THIN_OUTLINE} from '../palette';

const CARDINAL_POINTS = Object.entries({N: 0, E: 90, S: 180, V: 270});
const INTERCARDINAL_POINTS = Object.entries({
  NE: 45,
  SE: 135,
  SV: 225,
  NV: 315,
});

function Needle({
  degrees,
  length,
  isMarked,
}: {
  degrees: number;
  length: number;
  isMarked: boolean;
}): ReactElement {
  return (
    <G transform={`rotate(${degrees})`}>
      <Path
        d={`M0 0 L-9 -9 L0 ${-length} Z`}
        {...THIN_OUTLINE}
        fill={isMarked ? NAMED_COLORS.red : PAPER}
      />
      <Path
        d={`M0 0 L9 -9 L0 ${-length} Z`}
        {...THIN_OUTLINE}
        fill={isMarked ? hues.red.dark : hues.blue.base}
      />
    </G>
  );
}

export function drawCompass({
  marked,
  hideLabels,
}: FigureOf<'compass'>): Drawing {
  const allPoints = [...INTERCARDINAL_POINTS, ...CARDINAL_POINTS];
  const isIntercardinalMarked = INTERCARDINAL_POINTS.some(
    ([name]) => name === marked,
  );
  const labeledPoints = isIntercardinalMarked ? allPoints : CARDINAL_POINTS;
  const size = hideLabels ? 102 : 138;
  return drawCentered(
    size,
    size,
    <>
      <Circle
        r={39}
        stroke={hues.yellow.base}
        strokeWidth={3}
        fill={hues.yellow.tint}
      />
      {allPoints.map(([name, degrees]) => (
        <Needle
          key={name}
          degrees={degrees}
          length={degrees % 90 === 0 ? 49 : 40}
          isMarked={name === marked}
        />
      ))}
      <Circle r={4} {...THIN_OUTLINE} fill={hues.yellow.base} />
      {!hideLabels &&
        labeledPoints.map(([name, degrees]) => (
          <Label
            key={name}
            text={name}
            {...getPolarPoint(degrees % 90 === 0 ? 61 : 56, degrees)}
            size={degrees % 90 === 0 ? 20 : 16}
            color={name === marked ? hues.red.dark : INK}
          />
        ))}
    </>,
  );
}
