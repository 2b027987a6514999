import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Picture} from '../../components/Picture';
import {PressableCard} from '../../components/PressableCard';
import {SpeakerButton} from '../../components/SpeakerButton';
import {useWindowLayout} from '../../components/useWindowLayout';
import type {SpokenText} from '../../domain/content/narration';
import {getTitleLine, type LessonSummary} from '../../domain/content/pack';
import type {Hue} from '../../domain/hue';
import {subjectStrings} from '../../strings/children';
import {joinClitics} from '../../strings/common';
import {
  colors,
  getTintSurface,
  hues,
  MUTED_SURFACE,
  PLAIN_SURFACE,
} from '../../theme/colors';
import {MINIMUM_TOUCH_SIZE, radii, spacing} from '../../theme/layout';

const STAR_NUMBERS = [1, 2, 3];
/** In a narrower row the play icon replaces the picture, to leave room for a long word. */
const TWO_ICON_MINIMUM_WIDTH = 345;

interface LessonRowProps {
  lesson: LessonSummary;
  hue: Hue;
  starCount: number;
  isOpen: boolean;
  isNext: boolean;
  width: number;
  onPress: (lessonId: string, isOpen: boolean) => void;
  onListen: (line: SpokenText) => void;
  /** Receives the row's position in the list while it is the next lesson. */
  onNextRowLayout: (y: number) => void;
}

function UnmemoizedLessonRow({
  lesson,
  hue,
  starCount,
  isOpen,
  isNext,
  width,
  onPress,
  onListen,
  onNextRowLayout,
}: LessonRowProps): ReactElement {
  const {fontScale, hasLargeText} = useWindowLayout();
  const openSurface = isNext ? getTintSurface(hue) : PLAIN_SURFACE;
  const isPlayIconFirst =
    isNext && (hasLargeText || width < TWO_ICON_MINIMUM_WIDTH * fontScale);
  const playIcon = (
    <View style={[styles.circle, {backgroundColor: hues[hue].dark}]}>
      <Icon name="play" size={32} color={colors.textOnDark} />
    </View>
  );
  const lessonIcon = isOpen ? (
    <Picture imageId={lesson.imageId} size={MINIMUM_TOUCH_SIZE} />
  ) : (
    <View style={[styles.circle, styles.lockCircle]}>
      <Icon name="lock" color={colors.secondaryText} />
    </View>
  );
  return (
    <View
      onLayout={
        isNext
          ? event => onNextRowLayout(event.nativeEvent.layout.y)
          : undefined
      }
      style={[styles.row, {width}]}>
      <PressableCard
        aria-label={
          isOpen
            ? subjectStrings.formatOpenLesson(lesson.title, starCount)
            : subjectStrings.formatLockedLesson(lesson.title)
        }
        surface={isOpen ? openSurface : MUTED_SURFACE}
        isThrottled
        onPress={() => onPress(lesson.id, isOpen)}
        style={styles.card}
        contentStyle={[styles.content, hasLargeText && styles.stackedContent]}>
        {isPlayIconFirst ? playIcon : lessonIcon}
        <View style={hasLargeText ? undefined : styles.texts}>
          <AppText
            variant="label"
            color={isOpen ? colors.text : colors.secondaryText}>
            {joinClitics(lesson.title)}
          </AppText>
          {isOpen && (
            <View style={styles.stars}>
              {STAR_NUMBERS.map(number => (
                <Icon
                  key={number}
                  name={number <= starCount ? 'star' : 'star-outline'}
                  color={number <= starCount ? colors.star : colors.mutedIcon}
                />
              ))}
            </View>
          )}
        </View>
        {isNext && !isPlayIconFirst && playIcon}
      </PressableCard>
      <SpeakerButton
        line={getTitleLine(lesson)}
        hue={hue}
        onPress={onListen}
        style={[styles.speaker, hasLargeText && styles.topSpeaker]}
      />
    </View>
  );
}

export const LessonRow = memo(UnmemoizedLessonRow);

const styles = StyleSheet.create({
  row: {justifyContent: 'center'},
  card: {flexGrow: 1},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: MINIMUM_TOUCH_SIZE + spacing.md,
  },
  stackedContent: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingRight: 10,
  },
  texts: {flex: 1},
  stars: {flexDirection: 'row'},
  circle: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  lockCircle: {backgroundColor: colors.border},
  speaker: {position: 'absolute', right: spacing.sm, marginTop: -2},
  topSpeaker: {top: spacing.md},
});
