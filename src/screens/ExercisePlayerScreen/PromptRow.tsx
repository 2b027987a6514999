import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SpeechBubble} from '../../assistant/SpeechBubble';
import {LessonText} from '../../components/LessonText';
import type {SpokenText} from '../../domain/content/narration';
import {colors, hues} from '../../theme/colors';
import {MINIMUM_ANSWER_SIZE, spacing} from '../../theme/layout';

interface PromptRowProps {
  assistantView: ReactNode;
  prompt: SpokenText;
  /** Covers the prompt without moving anything. */
  aside: SpokenText | null;
  /** Puts the bubble above the assistant. */
  isStacked: boolean;
  fontSize?: number;
}

export function PromptRow({
  assistantView,
  prompt,
  aside,
  isStacked,
  fontSize,
}: PromptRowProps): ReactElement {
  const tail = isStacked ? 'bottom' : 'left';
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      {assistantView}
      <View style={isStacked ? styles.stackedBubbleBox : styles.bubbleBox}>
        <SpeechBubble
          tail={tail}
          outlineColor={colors.border}
          style={styles.bubble}>
          <LessonText {...prompt} fontSize={fontSize} />
        </SpeechBubble>
        {aside !== null && (
          <SpeechBubble
            tail={tail}
            outlineColor={hues.blue.base}
            style={styles.aside}>
            <LessonText {...aside} fontSize={fontSize} />
          </SpeechBubble>
        )}
      </View>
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
  bubbleBox: {flex: 1},
  stackedBubbleBox: {alignSelf: 'stretch'},
  bubble: {minHeight: MINIMUM_ANSWER_SIZE + spacing.sm},
  aside: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    minHeight: '100%',
    boxShadow: '0 4px 12px rgba(43, 33, 64, 0.18)',
    pointerEvents: 'none',
  },
});
