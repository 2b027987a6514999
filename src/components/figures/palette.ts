import type {FigureColor} from '../../domain/content/figure';
import {colors, hues, type HueSteps} from '../../theme/colors';

export const INK = colors.textOnBase;
export const PAPER = colors.card;

/** The presentation attributes of every outline. */
export const OUTLINE = {
  stroke: INK,
  strokeWidth: 3,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
export const THIN_OUTLINE = {...OUTLINE, strokeWidth: 1.5} as const;

const SERIES_HUES = [
  'blue',
  'orange',
  'green',
  'pink',
  'violet',
  'teal',
] as const;

/** Returns the hue of the element at `index` in a series, such as a chart's bars. */
export function getSeriesHue(index: number): HueSteps {
  return hues[SERIES_HUES[index % SERIES_HUES.length]];
}

/** Lessons ask for these by name, so they are purer than the theme's hues. */
export const NAMED_COLORS: Record<FigureColor, string> = {
  red: '#F03535',
  orange: '#FF922B',
  yellow: '#FFDD33',
  green: '#37B24D',
  blue: '#2F8CF0',
  violet: '#9351DB',
  pink: '#FF9CC2',
  brown: '#8F562B',
  black: '#17151C',
  white: '#FFFFFF',
  grey: '#A3A7AD',
  lightBlue: '#A9DBFF',
  darkBlue: '#173A8F',
  lightGreen: '#B2F2A5',
  darkGreen: '#185C27',
  darkRed: '#8E1420',
};
