import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Picture} from '../../components/Picture';
import {PressableCard} from '../../components/PressableCard';
import {ProgressBar} from '../../components/ProgressBar';
import {SpeakerButton} from '../../components/SpeakerButton';
import {useWindowLayout} from '../../components/useWindowLayout';
import type {SpokenText} from '../../domain/content/narration';
import {getTitleLine, type Subject} from '../../domain/content/pack';
import type {Completion} from '../../domain/course';
import {childStrings} from '../../strings/children';
import {colors, getTintSurface} from '../../theme/colors';
import {spacing} from '../../theme/layout';

interface SubjectTileProps {
  subject: Subject;
  completion: Completion;
  onPress: () => void;
  onListen: (line: SpokenText) => void;
}

export function SubjectTile({
  subject,
  completion,
  onPress,
  onListen,
}: SubjectTileProps): ReactElement {
  const {isTablet} = useWindowLayout();
  const progressText = childStrings.formatLessonProgress(
    completion.completedCount,
    completion.lessonCount,
  );
  return (
    <View style={styles.card}>
      <PressableCard
        aria-label={`${subject.title}, ${progressText}`}
        surface={getTintSurface(subject.hue)}
        isThrottled
        onPress={onPress}
        style={styles.card}
        contentStyle={styles.content}>
        <Picture imageId={subject.icon} size={isTablet ? 88 : 60} />
        <AppText variant={isTablet ? 'heading' : 'label'} style={styles.title}>
          {subject.title}
        </AppText>
        <ProgressBar
          fraction={completion.percentage / 100}
          hue={subject.hue}
          trackColor={colors.card}
        />
      </PressableCard>
      <SpeakerButton
        line={getTitleLine(subject)}
        hue={subject.hue}
        onPress={onListen}
        style={styles.speaker}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  content: {gap: spacing.xs, padding: spacing.md},
  title: {flexGrow: 1},
  speaker: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
