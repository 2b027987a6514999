import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {commonStrings} from '../strings/common';
import {colors, hues} from '../theme/colors';
import {radii, spacing} from '../theme/layout';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

type StatKind = 'streak' | 'xp' | 'stars';

export const statStyles: Record<
  StatKind,
  {icon: IconName; color: string; formatLabel: (value: number) => string}
> = {
  streak: {
    icon: 'fire',
    color: colors.flame,
    formatLabel: commonStrings.formatStreak,
  },
  xp: {
    icon: 'lightning-bolt',
    color: hues.violet.dark,
    formatLabel: commonStrings.formatXp,
  },
  stars: {
    icon: 'star',
    color: colors.star,
    formatLabel: commonStrings.formatStars,
  },
};

interface StatChipProps {
  kind: StatKind;
  value: number;
  /** Replaces the bare number. */
  text?: string;
  backgroundColor?: string;
}

export function StatChip({
  kind,
  value,
  text = String(value),
  backgroundColor = colors.card,
}: StatChipProps): ReactElement {
  const {icon, color, formatLabel} = statStyles[kind];
  const isUnlit = kind === 'streak' && value === 0;
  return (
    <View
      accessible
      role="img"
      aria-label={formatLabel(value)}
      style={[styles.chip, {backgroundColor}]}>
      <Icon name={icon} size={22} color={isUnlit ? colors.mutedIcon : color} />
      <AppText variant="label">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
});
