import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import type {Hue} from '../domain/hue';
import {
  colors,
  getDarkSurface,
  MUTED_SURFACE,
  PLAIN_SURFACE,
  type SurfaceColors,
} from '../theme/colors';
import {
  MINIMUM_ANSWER_SIZE,
  MINIMUM_TOUCH_SIZE,
  spacing,
} from '../theme/layout';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {PressableCard} from './PressableCard';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Fills a main button. Without it the button is a white, secondary one. */
  hue?: Hue;
  icon?: IconName;
  isDisabled?: boolean;
  /** Turn it off for a tool that neither navigates nor submits. */
  isThrottled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  hue: Hue | undefined,
  isDisabled: boolean,
): {surface: SurfaceColors; textColor: string} {
  if (isDisabled) {
    return {surface: MUTED_SURFACE, textColor: colors.secondaryText};
  }
  return hue === undefined
    ? {surface: PLAIN_SURFACE, textColor: colors.text}
    : {surface: getDarkSurface(hue), textColor: colors.textOnDark};
}

export function Button({
  label,
  onPress,
  hue,
  icon,
  isDisabled = false,
  isThrottled = true,
  style,
}: ButtonProps): ReactElement {
  const {surface, textColor} = getButtonColors(hue, isDisabled);
  const isMain = hue !== undefined;
  return (
    <PressableCard
      aria-label={label}
      disabled={isDisabled}
      isThrottled={isThrottled}
      onPress={onPress}
      surface={surface}
      style={style}
      contentStyle={[styles.content, isMain && styles.mainContent]}>
      {icon !== undefined && (
        <Icon name={icon} size={isMain ? 28 : 24} color={textColor} />
      )}
      <AppText
        variant={isMain ? 'heading' : 'label'}
        color={textColor}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  mainContent: {minHeight: MINIMUM_ANSWER_SIZE},
  label: {flexShrink: 1},
});
