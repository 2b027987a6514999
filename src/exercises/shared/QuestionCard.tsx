import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {IllustrationView} from '../../components/IllustrationView';
import {LessonText} from '../../components/LessonText';
import type {Illustration} from '../../domain/content/exercise';
import type {SpokenText} from '../../domain/content/narration';
import {
  CARD_GAP,
  CARD_PADDING,
  type QuestionCardLayout,
} from '../layout/questionCardLayout';

interface QuestionCardProps {
  layout: QuestionCardLayout;
  illustration: Illustration | undefined;
  line?: SpokenText;
  /** Drawn in place of the blank of `line`. */
  blank?: ReactNode;
}

export function QuestionCard({
  layout,
  illustration,
  line,
  blank,
}: QuestionCardProps): ReactElement {
  return (
    <Card style={[styles.card, {minHeight: layout.height}]}>
      {illustration !== undefined && (
        <IllustrationView
          illustration={illustration}
          {...layout.illustrationSize}
        />
      )}
      {line !== undefined && (
        <View style={styles.text}>
          <LessonText
            {...line}
            blank={blank}
            fontSize={layout.fontSize}
            maxFontSizeMultiplier={1}
            align="center"
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: CARD_GAP,
    paddingHorizontal: CARD_PADDING.horizontal,
    paddingVertical: CARD_PADDING.vertical,
  },
  text: {alignSelf: 'stretch'},
});
