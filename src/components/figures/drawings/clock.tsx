import {Circle, Path} from 'react-native-svg';
import type {FigureOf} from '../../../domain/content/figure';
import {createIndexes} from '../../../domain/shuffle';
import {hues} from '../../../theme/colors';
import type {Drawing} from '../drawing';
import {createPolylinePath, formatPoint, getPolarPoint} from '../geometry';
import {Label} from '../Label';
import {drawCentered} from '../layout';
import {INK, OUTLINE, PAPER} from '../palette';

const RADIUS = 64;
const DIAL_RADIUS = 59;

/** Returns each hand's angle in degrees, clockwise from 12. */
export function getHandAngles(
  hour: number,
  minute: number,
): {hourDegrees: number; minuteDegrees: number} {
  return {
    hourDegrees: (hour % 12) * 30 + minute / 2,
    minuteDegrees: minute * 6,
  };
}

function createTickPath(tickCount: number, length: number): string {
  return createIndexes(tickCount)
    .map(index =>
      createPolylinePath(
        [DIAL_RADIUS - length, DIAL_RADIUS].map(radius =>
          getPolarPoint(radius, (index * 360) / tickCount),
        ),
      ),
    )
    .join(' ');
}

export function drawClock({hour, minute}: FigureOf<'clock'>): Drawing {
  const {hourDegrees, minuteDegrees} = getHandAngles(hour, minute);
  return drawCentered(
    2 * RADIUS,
    2 * RADIUS,
    <>
      <Circle r={RADIUS} {...OUTLINE} strokeWidth={2.5} fill={hues.blue.base} />
      <Circle r={DIAL_RADIUS} fill={PAPER} />
      <Path d={createTickPath(60, 3)} stroke={INK} strokeWidth={0.8} />
      <Path d={createTickPath(12, 5)} stroke={INK} strokeWidth={2} />
      {createIndexes(12).map(index => (
        <Label
          key={index}
          text={index + 1}
          {...getPolarPoint(45, (index + 1) * 30)}
          size={15}
        />
      ))}
      <Path
        d={`M0 0 L${formatPoint(getPolarPoint(24, hourDegrees))}`}
        {...OUTLINE}
        strokeWidth={7}
      />
      <Path
        d={`M0 0 L${formatPoint(getPolarPoint(38, minuteDegrees))}`}
        {...OUTLINE}
        stroke={hues.red.dark}
        strokeWidth={3.5}
      />
      <Circle r={4.5} {...OUTLINE} strokeWidth={2} fill={hues.yellow.base} />
    </>,
  );
}
