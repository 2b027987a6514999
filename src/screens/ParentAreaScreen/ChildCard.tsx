import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {StatChip} from '../../components/StatChip';
import {useWindowLayout} from '../../components/useWindowLayout';
import {formatCalendarDate} from '../../domain/calendarDate';
import {getTotalStars} from '../../domain/course';
import type {Profile} from '../../domain/profile';
import {getVisibleStreak} from '../../domain/streak';
import {useContent} from '../../services/ContentContext';
import {useServices} from '../../services/ServicesContext';
import {useAppStore} from '../../store/AppStoreContext';
import {parentAreaStrings} from '../../strings/adults';
import {commonStrings, gradeNames} from '../../strings/common';
import {colors, hues} from '../../theme/colors';
import {OUTLINE_WIDTH, spacing} from '../../theme/layout';
import {TextButton} from '../adults/TextButton';
import {ChildOptions} from './ChildOptions';
import {PracticeLessons} from './PracticeLessons';
import {SubjectCompletion} from './SubjectCompletion';

interface ChildCardProps {
  profile: Profile;
  isInitiallyExpanded: boolean;
  onEdit: () => void;
}

export function ChildCard({
  profile,
  isInitiallyExpanded,
  onEdit,
}: ChildCardProps): ReactElement {
  const {clock} = useServices();
  const {catalog} = useContent();
  const {hasLargeText} = useWindowLayout();
  const {stats, results} = useAppStore(
    state => state.dataByProfileId[profile.id].progress,
  );
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const currentDate = formatCalendarDate(clock.getCurrentTime());
  const streakCount = getVisibleStreak(stats, currentDate);

  const names = (
    <View>
      <AppText role="heading" variant="heading">
        {profile.name}
      </AppText>
      <AppText variant="caption" color={colors.secondaryText}>
        {gradeNames[profile.grade]}
      </AppText>
      <AppText variant="caption" color={colors.secondaryText}>
        {parentAreaStrings.formatLastLesson(stats.lastActiveDate, currentDate)}
      </AppText>
    </View>
  );

  return (
    <Card role="group" aria-label={profile.name}>
      <View style={styles.summary}>
        <View style={styles.identity}>
          <Avatar name={profile.name} hue={profile.avatarColor} size={56} />
          <View style={styles.fill}>{!hasLargeText && names}</View>
          <IconButton
            icon="pencil"
            label={parentAreaStrings.formatEdit(profile.name)}
            backgroundColor={colors.mutedSurface}
            isThrottled
            onPress={onEdit}
          />
        </View>
        {hasLargeText && names}
        <View style={styles.chips}>
          <StatChip
            kind="stars"
            value={getTotalStars(catalog, results)}
            backgroundColor={hues.yellow.tint}
          />
          <StatChip
            kind="xp"
            value={stats.xp}
            text={commonStrings.formatXp(stats.xp)}
            backgroundColor={hues.violet.tint}
          />
          <StatChip
            kind="streak"
            value={streakCount}
            text={parentAreaStrings.formatDays(streakCount)}
            backgroundColor={
              streakCount > 0 ? hues.orange.tint : colors.mutedSurface
            }
          />
        </View>
      </View>
      <View style={styles.disclosure}>
        <TextButton
          label={parentAreaStrings.details}
          aria-label={parentAreaStrings.formatDetails(profile.name)}
          aria-expanded={isExpanded}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          color={hues.teal.dark}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <View style={styles.details}>
          <SubjectCompletion profile={profile} results={results} />
          <PracticeLessons profile={profile} results={results} />
          <ChildOptions profile={profile} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {gap: spacing.md, padding: spacing.md},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  fill: {flex: 1},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  disclosure: {
    paddingHorizontal: spacing.md,
    borderTopWidth: OUTLINE_WIDTH,
    borderTopColor: colors.mutedSurface,
  },
  details: {
    gap: spacing.screen,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
