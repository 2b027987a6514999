import type {ReactElement} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import {colors} from '../theme/colors';
import {textVariants, type TextVariant} from '../theme/typography';

const MAXIMUM_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = colors.text,
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...textProps}
      style={[textVariants[variant], {color, textAlign: align}, style]}
    />
  );
}
