import type {ReactElement} from 'react';
import {
  StyleSheet,
  Text,
  useWindowDimensions,
  type TextProps,
  type TextStyle,
} from 'react-native';
import {colors} from '../theme/colors';
import {textVariants, type TextVariant} from '../theme/typography';
import {createLineStyle} from './createLineStyle';

const MAXIMUM_FONT_SCALE = 2;
/** Large type grows less than body text, so that a long word still fits a line of a small phone. */
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  label: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
  maxFontSizeMultiplier?: number;
}

/**
 * Applies the system font scale itself. Android ignores `maxFontSizeMultiplier` for
 * `lineHeight`, and from version 14 scales `lineHeight` less than `fontSize`.
 */
export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  allowFontScaling = true,
  maxFontSizeMultiplier = MAXIMUM_FONT_SCALES[variant] ?? MAXIMUM_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const textStyle = {
    ...textVariants[variant],
    color,
    textAlign: align,
    ...StyleSheet.flatten(style),
  };
  const scale = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier)
    : 1;
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[textStyle, createLineStyle(textStyle, scale)]}
    />
  );
}
