import type {ReactElement} from 'react';
import {Circle, G, Line, Path, Text} from 'react-native-svg';
import type {GlyphTemplate, Point} from '../../domain/content/glyph';
import {colors, hues} from '../../theme/colors';
import {fonts} from '../../theme/typography';
import {formatStrokePath} from './strokePath';

/** Lengths as fractions of the canvas side. */
const RULE_MARGIN = 0.07;
const START_RADIUS = 0.055;
const ARROW_DISTANCE = 0.2;
const ARROW_SIZE = 0.032;

/** Joined-up letters have loops that a wide track would fill. */
export function getTrackWidth({style}: GlyphTemplate, side: number): number {
  return side * (style === 'cursive' ? 0.085 : 0.125);
}

interface TraceGuideProps {
  template: GlyphTemplate;
  side: number;
}

/** The ruled lines and the track of every stroke. */
export function TraceGuide({template, side}: TraceGuideProps): ReactElement {
  const {top, middle, baseline} = template.guideLines;
  const path = template.strokePaths
    .map(stroke => formatStrokePath(stroke, side))
    .join('');
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {[top, middle, baseline].map((y, index) => (
        <Line
          key={index}
          x1={side * RULE_MARGIN}
          x2={side * (1 - RULE_MARGIN)}
          y1={side * y}
          y2={side * y}
          stroke={hues.blue.base}
          strokeOpacity={0.4}
          strokeWidth={2}
          strokeDasharray={y === middle ? '6 7' : undefined}
        />
      ))}
      <Path
        d={path}
        stroke={colors.border}
        strokeWidth={getTrackWidth(template, side)}
      />
      <Path
        d={path}
        stroke={colors.secondaryText}
        strokeOpacity={0.65}
        strokeWidth={2.5}
        strokeDasharray="5 9"
      />
    </G>
  );
}

/** Returns the transform that puts an arrow `distance` along `stroke`, or null when it is shorter. */
function getArrowTransform(
  stroke: Point[],
  distance: number,
  side: number,
): string | null {
  let remainingDistance = distance;
  for (let index = 1; index < stroke.length; index++) {
    const start = stroke[index - 1];
    const offsetX = stroke[index].x - start.x;
    const offsetY = stroke[index].y - start.y;
    const length = Math.hypot(offsetX, offsetY);
    if (length >= remainingDistance) {
      const degrees = (Math.atan2(offsetY, offsetX) * 180) / Math.PI;
      return `translate(${start.x * side} ${
        start.y * side
      }) rotate(${degrees}) translate(${remainingDistance * side} 0)`;
    }
    remainingDistance -= length;
  }
  return null;
}

interface StrokeStartProps {
  stroke: Point[];
  number: number;
  side: number;
}

/** A numbered dot where a stroke starts, and an arrow in its direction. */
export function StrokeStart({
  stroke,
  number,
  side,
}: StrokeStartProps): ReactElement {
  const radius = side * START_RADIUS;
  const arrowSize = side * ARROW_SIZE;
  const arrowTransform = getArrowTransform(stroke, ARROW_DISTANCE, side);
  const x = stroke[0].x * side;
  const y = stroke[0].y * side;
  return (
    <G>
      {arrowTransform !== null && (
        <Path
          d={`M${-arrowSize} ${-arrowSize}L0 0L${-arrowSize} ${arrowSize}`}
          transform={arrowTransform}
          fill="none"
          stroke={hues.green.dark}
          strokeWidth={arrowSize / 2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={hues.green.dark}
        stroke={colors.card}
        strokeWidth={3}
      />
      <Text
        x={x}
        y={y + radius * 0.42}
        fill={colors.textOnDark}
        fontFamily={fonts.title}
        fontSize={radius * 1.35}
        textAnchor="middle">
        {number}
      </Text>
    </G>
  );
}
