import type {ReactElement} from 'react';
import {Text} from 'react-native-svg';
import {fonts} from '../../theme/typography';
import {INK} from './palette';
import {estimateTextWidth} from './textMetrics';

/** Half the height of a capital or a digit, in em. */
const BASELINE_OFFSET = 0.36;

interface LabelProps {
  text: string | number;
  x: number;
  /** The vertical centre of a capital. */
  y: number;
  size: number;
  /** The font shrinks until the text fits this width. */
  maxWidth?: number;
  color?: string;
  anchor?: 'start' | 'middle' | 'end';
}

export function Label({
  text,
  x,
  y,
  size,
  maxWidth = Infinity,
  color = INK,
  anchor = 'middle',
}: LabelProps): ReactElement {
  const fontSize = Math.min(
    size,
    maxWidth / estimateTextWidth(String(text), 1),
  );
  return (
    <Text
      x={x}
      y={y + fontSize * BASELINE_OFFSET}
      fontFamily={fonts.lesson}
      fontSize={fontSize}
      textAnchor={anchor}
      fill={color}>
      {String(text)}
    </Text>
  );
}
