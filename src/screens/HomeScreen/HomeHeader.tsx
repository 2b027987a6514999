import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {AssistantButton} from '../../assistant/AssistantButton';
import type {AssistantController} from '../../assistant/assistantController';
import {SpeechBubble} from '../../assistant/SpeechBubble';
import {useAssistantState} from '../../assistant/useAssistant';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {HeaderPanel} from '../../components/HeaderPanel';
import {IconButton} from '../../components/IconButton';
import {LessonText} from '../../components/LessonText';
import {StatChip} from '../../components/StatChip';
import {usePressHandler} from '../../components/usePressHandler';
import {useWindowLayout} from '../../components/useWindowLayout';
import {formatCalendarDate} from '../../domain/calendarDate';
import {getTotalStars} from '../../domain/course';
import type {Grade} from '../../domain/grade';
import {getVisibleStreak} from '../../domain/streak';
import {useContent} from '../../services/ContentContext';
import {useServices} from '../../services/ServicesContext';
import {useActiveProfile, useActiveProgress} from '../../store/AppStoreContext';
import {homeStrings} from '../../strings/children';
import {commonStrings, gradeNames} from '../../strings/common';
import {colors, hues} from '../../theme/colors';
import {gradeHues} from '../../theme/gradeHues';
import {
  COLUMN_MAXIMUM_WIDTH,
  MINIMUM_TOUCH_SIZE,
  spacing,
} from '../../theme/layout';

/** A longer name is set smaller, so that it does not break inside a word. */
const LONG_NAME_LENGTH = 14;

interface HomeHeaderProps {
  grade: Grade;
  controller: AssistantController;
  /** While another grade is browsed, a back button takes the avatar's position. */
  isBrowsing: boolean;
  onLeave: () => void;
}

function Caption({
  controller,
}: {
  controller: AssistantController;
}): ReactElement | null {
  const caption = useAssistantState(controller, state => state.caption);
  return caption && <LessonText {...caption} />;
}

export function HomeHeader({
  grade,
  controller,
  isBrowsing,
  onLeave,
}: HomeHeaderProps): ReactElement {
  const {catalog} = useContent();
  const {clock} = useServices();
  const profile = useActiveProfile();
  const {stats, results} = useActiveProgress();
  const {isShort, hasLargeText} = useWindowLayout();
  const handleAvatarPress = usePressHandler(onLeave, true);
  const streakCount = getVisibleStreak(
    stats,
    formatCalendarDate(clock.getCurrentTime()),
  );

  return (
    <HeaderPanel
      backgroundColor={hues[gradeHues[grade]].light}
      contentStyle={styles.content}>
      <View style={styles.topRow}>
        {isBrowsing ? (
          <IconButton
            icon="arrow-left"
            label={commonStrings.back}
            onPress={onLeave}
            isThrottled
          />
        ) : (
          <Pressable
            role="button"
            aria-label={homeStrings.switchProfile}
            onPress={handleAvatarPress}
            style={({pressed}) => pressed && styles.pressed}>
            <Avatar
              name={profile.name}
              hue={profile.avatarColor}
              size={MINIMUM_TOUCH_SIZE}
            />
          </Pressable>
        )}
        <View style={styles.stats}>
          <StatChip kind="streak" value={streakCount} />
          <StatChip
            kind="xp"
            value={stats.xp}
            text={commonStrings.formatXp(stats.xp)}
          />
          <StatChip kind="stars" value={getTotalStars(catalog, results)} />
        </View>
      </View>
      <View style={hasLargeText ? styles.assistantStack : styles.assistantRow}>
        <AssistantButton
          controller={controller}
          grade={grade}
          size={isShort ? 96 : 128}
          onPress={() => controller.reportEvent({type: 'jokeRequested'})}
        />
        <SpeechBubble
          tail={hasLargeText ? 'bottom' : 'left'}
          style={hasLargeText ? styles.stackedBubble : styles.bubble}>
          <AppText
            role="heading"
            variant={
              profile.name.length > LONG_NAME_LENGTH ? 'label' : 'heading'
            }
            color={colors.textOnBase}>
            {isBrowsing
              ? gradeNames[grade]
              : homeStrings.formatGreeting(profile.name)}
          </AppText>
          <Caption controller={controller} />
        </SpeechBubble>
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  topRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  pressed: {transform: [{scale: 0.92}]},
  stats: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 6,
  },
  assistantRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: COLUMN_MAXIMUM_WIDTH,
    marginLeft: -spacing.sm,
  },
  assistantStack: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: spacing.md,
  },
  bubble: {flex: 1, minHeight: 120},
  stackedBubble: {alignSelf: 'stretch'},
});
