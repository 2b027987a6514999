import {useEffect, type ReactElement} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Icon, type IconName} from '../../components/Icon';
import {LessonText} from '../../components/LessonText';
import {StatChip} from '../../components/StatChip';
import {useWindowLayout} from '../../components/useWindowLayout';
import type {SpokenText} from '../../domain/content/narration';
import type {Hue} from '../../domain/hue';
import type {ExercisePhase} from '../../domain/lessonSession';
import {playerStrings} from '../../strings/children';
import {commonStrings} from '../../strings/common';
import {hues} from '../../theme/colors';
import {
  COLUMN_MAXIMUM_WIDTH,
  OUTLINE_WIDTH,
  radii,
  spacing,
} from '../../theme/layout';
import {durationsMs} from '../../theme/motion';

const SLIDE_DISTANCE = 40;
const MAXIMUM_HEIGHT_RATIO = 0.7;

export type FeedbackPhase = Exclude<ExercisePhase, 'answering'>;

const PHASE_STYLES: Record<
  FeedbackPhase,
  {hue: Hue; icon: IconName; buttonLabel: string; buttonIcon: IconName}
> = {
  correct: {
    hue: 'green',
    icon: 'check-circle',
    buttonLabel: playerStrings.continue,
    buttonIcon: 'arrow-right-bold',
  },
  hint: {
    hue: 'orange',
    icon: 'lightbulb-on',
    buttonLabel: playerStrings.retry,
    buttonIcon: 'restore',
  },
  answerShown: {
    hue: 'blue',
    icon: 'eye',
    buttonLabel: playerStrings.understood,
    buttonIcon: 'arrow-right-bold',
  },
};

export interface Feedback {
  phase: FeedbackPhase;
  /** The assistant's praise or encouragement. */
  title: SpokenText | null;
  /** The hint or the explanation. */
  message?: SpokenText;
  xp?: number;
  onPress: () => void;
}

interface FeedbackPanelProps extends Feedback {
  onLayout: (event: LayoutChangeEvent) => void;
}

export function FeedbackPanel({
  phase,
  title,
  message,
  xp,
  onPress,
  onLayout,
}: FeedbackPanelProps): ReactElement {
  const {hue, icon, buttonLabel, buttonIcon} = PHASE_STYLES[phase];
  const insets = useSafeAreaInsets();
  const {contentHeight, hasLargeText} = useWindowLayout();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  useEffect(
    () => offset.set(withTiming(0, {duration: durationsMs.fade})),
    [offset],
  );

  const panelStyle = {
    backgroundColor: hues[hue].tint,
    borderColor: hues[hue].base,
    maxHeight: contentHeight * MAXIMUM_HEIGHT_RATIO,
    paddingBottom: insets.bottom + spacing.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Animated.View
      testID="feedback-panel"
      onLayout={onLayout}
      style={[styles.panel, panelStyle, slideStyle]}>
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.texts}>
          <View style={styles.titleRow}>
            <Icon name={icon} size={28} color={hues[hue].dark} />
            <View style={[styles.title, hasLargeText && styles.wideTitle]}>
              {title !== null && (
                <LessonText
                  {...title}
                  variant="heading"
                  color={hues[hue].darkest}
                />
              )}
            </View>
            {xp !== undefined && (
              <StatChip
                kind="xp"
                value={xp}
                text={`+${commonStrings.formatXp(xp)}`}
              />
            )}
          </View>
          {message !== undefined && <LessonText {...message} />}
        </ScrollView>
        <Button
          label={buttonLabel}
          icon={buttonIcon}
          hue={hue}
          onPress={onPress}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    right: -OUTLINE_WIDTH,
    bottom: 0,
    left: -OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
  },
  column: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_MAXIMUM_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
  texts: {gap: spacing.xs, paddingVertical: spacing.md},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: {flex: 1},
  wideTitle: {minWidth: '80%'},
});
