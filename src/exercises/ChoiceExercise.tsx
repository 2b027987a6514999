import {useMemo, type ReactElement} from 'react';
import {View} from 'react-native';
import type {ExerciseOf} from '../domain/content/exercise';
import {getTileGap, type LayoutBox} from './layout/geometry';
import {hasIllustration} from './layout/itemMetrics';
import {createOptionGrid} from './layout/optionGrid';
import {
  createQuestionCardLayout,
  type QuestionCardLayout,
} from './layout/questionCardLayout';
import type {TileGrid} from './layout/tileGrid';
import {useLayoutBox} from './layout/useLayoutBox';
import {OptionGrid} from './shared/OptionGrid';
import {QuestionCard} from './shared/QuestionCard';
import {isAnswerRevealed} from './shared/tileStatus';
import {useAnswerReport} from './shared/useAnswerReport';
import {useOptionSelection} from './shared/useOptionSelection';
import type {ExerciseProps} from './types';

/** The share of the height that the options take below an illustration. */
const ILLUSTRATED_OPTIONS_SHARE = 0.42;
const TEXT_OPTIONS_SHARE = 0.25;
/** The height that a list of sentences must leave to the card; a figure has detail to read. */
const MINIMUM_PICTURE_CARD_HEIGHT = 96;
const MINIMUM_FIGURE_CARD_HEIGHT = 144;

function createChoiceLayout(
  {illustration, payload: {options}}: ExerciseOf<'choice'>,
  box: LayoutBox,
): {grid: TileGrid; card: QuestionCardLayout | null} {
  if (illustration === undefined) {
    return {grid: createOptionGrid(options, box, box.height), card: null};
  }
  const share = options.some(hasIllustration)
    ? ILLUSTRATED_OPTIONS_SHARE
    : TEXT_OPTIONS_SHARE;
  const minimumCardHeight =
    illustration.figure === undefined
      ? MINIMUM_PICTURE_CARD_HEIGHT
      : MINIMUM_FIGURE_CARD_HEIGHT;
  const grid = createOptionGrid(
    options,
    box,
    box.height * share,
    box.height - minimumCardHeight * box.fontScale,
  );
  const cardHeight = box.height - grid.height - getTileGap(box);
  return {
    grid,
    card: createQuestionCardLayout({illustration, text: ''}, box, cardHeight),
  };
}

export function ChoiceExercise(props: ExerciseProps<'choice'>): ReactElement {
  const {exercise, phase, onAnswerChange} = props;
  const {options, correctIndex, areLabelsHidden} = exercise.payload;
  const box = useLayoutBox(props);
  const {grid, card} = useMemo(
    () => createChoiceLayout(exercise, box),
    [exercise, box],
  );
  const selection = useOptionSelection(phase, options.length, correctIndex);
  const optionIndex = selection.selectedIndex;
  useAnswerReport(
    optionIndex === null ? null : {type: 'choice', optionIndex},
    onAnswerChange,
  );

  return (
    <View style={{gap: grid.gap}}>
      {card !== null && (
        <QuestionCard layout={card} illustration={exercise.illustration} />
      )}
      <OptionGrid
        {...props}
        grid={grid}
        selection={selection}
        areLabelsHidden={areLabelsHidden && !isAnswerRevealed(phase)}
      />
    </View>
  );
}
