import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {statStyles} from '../../components/StatChip';
import {useWindowLayout} from '../../components/useWindowLayout';
import type {LessonOutcome} from '../../domain/lessonOutcome';
import {resultStrings} from '../../strings/children';
import {commonStrings} from '../../strings/common';
import {colors, hues, PLAIN_SURFACE} from '../../theme/colors';
import {spacing} from '../../theme/layout';

const XP_STEP = 5;
const XP_STEP_INTERVAL_MS = 45;

interface StatCardProps {
  icon: IconName;
  color: string;
  value: string;
  caption: string;
  label: string;
}

function StatCard({
  icon,
  color,
  value,
  caption,
  label,
}: StatCardProps): ReactElement {
  return (
    <Card
      accessible
      role="img"
      aria-label={label}
      surface={{...PLAIN_SURFACE, edge: hues.yellow.light}}
      style={styles.card}>
      <View style={styles.valueRow}>
        <Icon name={icon} size={22} color={color} />
        <AppText variant="heading">{value}</AppText>
      </View>
      <AppText variant="caption" color={colors.secondaryText} align="center">
        {caption}
      </AppText>
    </Card>
  );
}

function XpCard({xp}: {xp: number}): ReactElement {
  const [countedXp, setCountedXp] = useState(useReducedMotion() ? xp : 0);
  const isCounting = countedXp < xp;
  useEffect(() => {
    if (isCounting) {
      const interval = setInterval(
        () => setCountedXp(value => Math.min(xp, value + XP_STEP)),
        XP_STEP_INTERVAL_MS,
      );
      return () => clearInterval(interval);
    }
  }, [isCounting, xp]);
  return (
    <StatCard
      {...statStyles.xp}
      value={`+${countedXp}`}
      caption={resultStrings.xp}
      label={`+${commonStrings.formatXp(xp)}`}
    />
  );
}

export function ResultStats({
  outcome: {score, xp, streakCount},
}: {
  outcome: LessonOutcome;
}): ReactElement {
  const {hasLargeText} = useWindowLayout();
  return (
    <View style={[styles.cards, !hasLargeText && styles.row]}>
      <StatCard
        icon="trophy"
        color={hues.green.dark}
        value={String(score)}
        caption={resultStrings.score}
        label={`${resultStrings.score} ${score}`}
      />
      <XpCard xp={xp} />
      <StatCard
        {...statStyles.streak}
        value={String(streakCount)}
        caption={resultStrings.formatStreakCaption(streakCount)}
        label={commonStrings.formatStreak(streakCount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  card: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.xs,
  },
  valueRow: {flexDirection: 'row', alignItems: 'center', gap: 2},
});
