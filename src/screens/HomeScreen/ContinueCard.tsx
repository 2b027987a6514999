import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Picture} from '../../components/Picture';
import {PressableCard} from '../../components/PressableCard';
import {useWindowLayout} from '../../components/useWindowLayout';
import type {LessonSummary} from '../../domain/content/pack';
import {homeStrings} from '../../strings/children';
import {joinClitics} from '../../strings/common';
import {colors, getDarkSurface, getTintSurface, hues} from '../../theme/colors';
import {radii} from '../../theme/layout';

/** In a narrower card the picture leaves too little room for a long word. */
const PICTURE_MINIMUM_WIDTH = 320;

interface ContinueCardProps {
  lesson: LessonSummary;
  subjectTitle: string;
  isFirstLesson: boolean;
  onPress: () => void;
}

export function ContinueCard({
  lesson,
  subjectTitle,
  isFirstLesson,
  onPress,
}: ContinueCardProps): ReactElement {
  const {contentWidth, fontScale, hasLargeText} = useWindowLayout();
  const action = isFirstLesson ? homeStrings.start : homeStrings.continue;
  return (
    <PressableCard
      aria-label={`${action}: ${lesson.title}`}
      surface={getDarkSurface('pink')}
      isThrottled
      onPress={onPress}
      contentStyle={hasLargeText ? styles.stack : styles.row}>
      {!hasLargeText && contentWidth >= PICTURE_MINIMUM_WIDTH * fontScale && (
        <View style={styles.pictureBox}>
          <Picture imageId={lesson.imageId} size={48} />
        </View>
      )}
      <View style={!hasLargeText && styles.texts}>
        <AppText
          variant="captionStrong"
          color={colors.textOnDark}>{`${action} · ${subjectTitle}`}</AppText>
        <AppText
          variant="heading"
          color={colors.textOnDark}
          style={styles.title}>
          {joinClitics(lesson.title)}
        </AppText>
      </View>
      <View style={styles.playCircle}>
        <Icon name="play" size={36} color={hues.pink.dark} />
      </View>
    </PressableCard>
  );
}

export function AllCompletedCard(): ReactElement {
  return (
    <Card surface={getTintSurface('yellow')} style={styles.row}>
      <Picture imageId="trophy" size={64} />
      <View style={styles.texts}>
        <AppText variant="heading" color={hues.yellow.darkest}>
          {homeStrings.allCompletedTitle}
        </AppText>
        <AppText color={hues.yellow.darkest}>
          {homeStrings.allCompletedMessage}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
  },
  stack: {gap: 10, padding: 10},
  pictureBox: {
    padding: 6,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
  texts: {flex: 1},
  title: {fontSize: 20, lineHeight: 25},
  playCircle: {
    alignSelf: 'center',
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
