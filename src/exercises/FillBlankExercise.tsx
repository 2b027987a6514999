import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../components/Card';
import {LessonText} from '../components/LessonText';
import type {ExerciseOf} from '../domain/content/exercise';
import {BLANK} from '../domain/content/narration';
import {colors} from '../theme/colors';
import {EDGE_DEPTH, OUTLINE_WIDTH, radii, spacing} from '../theme/layout';
import {getTileGap, selectBest, type LayoutBox} from './layout/geometry';
import {createOptionGrid} from './layout/optionGrid';
import {
  createQuestionCardLayout,
  type QuestionCardLayout,
} from './layout/questionCardLayout';
import {
  LINE_HEIGHT_RATIO,
  measureTextHeight,
  measureTextWidth,
} from './layout/textMetrics';
import type {TileGrid} from './layout/tileGrid';
import {useLayoutBox} from './layout/useLayoutBox';
import {getItemName} from './shared/ItemContent';
import {OptionGrid} from './shared/OptionGrid';
import {QuestionCard} from './shared/QuestionCard';
import {getAnswerStatus, getStatusSurface} from './shared/tileStatus';
import {useAnswerReport} from './shared/useAnswerReport';
import {useOptionSelection} from './shared/useOptionSelection';
import type {ExerciseProps} from './types';

const OPTIONS_SHARE = 0.18;
const BLANK_VERTICAL_INSET = 2 * OUTLINE_WIDTH + EDGE_DEPTH;
const BLANK_MARGIN = 2;
/** Text as wide as the blank's padding, outline and margins. */
const BLANK_PADDING_TEXT = 'oo';

interface FillBlankLayout {
  grid: TileGrid;
  card: QuestionCardLayout;
  /** The blank holds any option at this size, so choosing one never reflows the sentence. */
  blankStyle: {width: number; height: number};
}

function createFillBlankLayout(
  {illustration, payload}: ExerciseOf<'fillBlank'>,
  box: LayoutBox,
): FillBlankLayout {
  const grid = createOptionGrid(
    payload.options,
    box,
    box.height * OPTIONS_SHARE,
  );
  const labels = payload.options.map(getItemName);
  const widestLabel = selectBest(labels, label => [measureTextWidth(label, 1)]);
  const blankText = widestLabel.replace(/ /g, '\u00a0') + BLANK_PADDING_TEXT;
  const card = createQuestionCardLayout(
    {
      illustration,
      text: payload.sentence.replace(BLANK, () => blankText),
      extraTextHeight: BLANK_VERTICAL_INSET + 2 * BLANK_MARGIN,
    },
    box,
    box.height - grid.height - getTileGap(box),
  );
  const {fontSize} = card;
  const labelHeights = labels.map(label =>
    measureTextHeight(label, fontSize, Infinity),
  );
  return {
    grid,
    card,
    blankStyle: {
      width: measureTextWidth(blankText, fontSize) - 2 * BLANK_MARGIN,
      height:
        Math.max(fontSize * LINE_HEIGHT_RATIO, ...labelHeights) +
        BLANK_VERTICAL_INSET,
    },
  };
}

export function FillBlankExercise(
  props: ExerciseProps<'fillBlank'>,
): ReactElement {
  const {exercise, phase, onAnswerChange} = props;
  const {sentence, sentenceAudioId, options, correctIndex} = exercise.payload;
  const box = useLayoutBox(props);
  const {grid, card, blankStyle} = useMemo(
    () => createFillBlankLayout(exercise, box),
    [exercise, box],
  );
  const selection = useOptionSelection(phase, options.length, correctIndex);
  const optionIndex = selection.selectedIndex;
  useAnswerReport(
    optionIndex === null ? null : {type: 'fillBlank', optionIndex},
    onAnswerChange,
  );

  const shownIndex = phase === 'answerShown' ? correctIndex : optionIndex;
  const blank =
    shownIndex === null ? (
      <View style={[styles.blank, styles.emptyBlank, blankStyle]} />
    ) : (
      <Card
        testID="filled-blank"
        surface={getStatusSurface(getAnswerStatus(phase, 'selected'))}
        style={[styles.blank, blankStyle]}>
        <LessonText
          text={getItemName(options[shownIndex])}
          fontSize={card.fontSize}
          maxFontSizeMultiplier={1}
          align="center"
        />
      </Card>
    );

  return (
    <View style={{gap: grid.gap}}>
      <QuestionCard
        layout={card}
        illustration={exercise.illustration}
        line={{text: sentence, audioId: sentenceAudioId}}
        blank={blank}
      />
      <OptionGrid {...props} grid={grid} selection={selection} />
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    justifyContent: 'center',
    margin: BLANK_MARGIN,
    borderRadius: radii.small - spacing.xs,
  },
  emptyBlank: {
    borderWidth: OUTLINE_WIDTH,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    backgroundColor: colors.mutedSurface,
  },
});
