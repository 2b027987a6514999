import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SpeechBubble} from '../../assistant/SpeechBubble';
import {LessonText} from '../../components/LessonText';
import type {SpokenText} from '../../domain/content/narration';
import {colors} from '../../theme/colors';
import {MINIMUM_ANSWER_SIZE, spacing} from '../../theme/layout';

interface PromptRowProps {
  assistantView: ReactNode;
  prompt: SpokenText;
  /** Puts the bubble above the assistant. */
  isStacked: boolean;
  fontSize?: number;
}

export function PromptRow({
  assistantView,
  prompt,
  isStacked,
  fontSize,
}: PromptRowProps): ReactElement {
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {assistantView}
      <SpeechBubble
        tail={isStacked ? 'bottom' : 'left'}
        outlineColor={colors.border}
        style={[styles.bubble, isStacked ? styles.stackedBubble : styles.fill]}>
        <LessonText {...prompt} fontSize={fontSize} />
      </SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: -spacing.sm,
  },
  stack: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: spacing.md,
  },
  fill: {flex: 1},
  stackedBubble: {alignSelf: 'stretch'},
  bubble: {minHeight: MINIMUM_ANSWER_SIZE + spacing.sm},
});
