import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {exerciseStrings} from '../strings/exercises';
import {hues} from '../theme/colors';
import {spacing} from '../theme/layout';
import {
  clampValue,
  createGridRects,
  getCellLength,
  getRectStyle,
  getTileGap,
} from './layout/geometry';
import {createQuestionCardLayout} from './layout/questionCardLayout';
import {useLayoutBox} from './layout/useLayoutBox';
import {createTap, GestureHand} from './shared/GestureHand';
import {QuestionCard} from './shared/QuestionCard';
import {Tile} from './shared/Tile';
import {useAnswerReport} from './shared/useAnswerReport';
import {useOptionSelection} from './shared/useOptionSelection';
import type {ExerciseProps} from './types';

const OPTIONS = [
  {
    value: true,
    label: exerciseStrings.true,
    icon: 'thumb-up',
    color: hues.green.dark,
  },
  {
    value: false,
    label: exerciseStrings.false,
    icon: 'thumb-down',
    color: hues.red.dark,
  },
] as const;

const OPTION_HEIGHT_SHARE = 0.23;
const MINIMUM_OPTION_HEIGHT = 72;
const MAXIMUM_OPTION_HEIGHT = 124;
/** The part of an option that is not its icon: the label, the outline and the margins. */
const LABEL_AREA_HEIGHT = 44;
/** Above this scale „Adevărat” is wider than its half of a small phone. */
const MAXIMUM_LABEL_SCALE = 1.3;

export function TrueFalseExercise(
  props: ExerciseProps<'trueFalse'>,
): ReactElement {
  const {
    exercise,
    phase,
    spokenTruthValue,
    isDemonstrating,
    onAnswerChange,
    onInteraction,
  } = props;
  const {illustration, promptText, promptAudioId, payload} = exercise;
  const box = useLayoutBox(props);
  const gap = getTileGap(box);
  const labelAreaHeight =
    LABEL_AREA_HEIGHT * Math.min(box.fontScale, MAXIMUM_LABEL_SCALE);
  const cellSize = {
    width: getCellLength(box.width, OPTIONS.length, gap),
    height: Math.floor(
      clampValue(
        box.height * OPTION_HEIGHT_SHARE,
        MINIMUM_OPTION_HEIGHT + labelAreaHeight - LABEL_AREA_HEIGHT,
        MAXIMUM_OPTION_HEIGHT,
      ),
    ),
  };
  const iconSize = Math.min(
    cellSize.height - labelAreaHeight,
    cellSize.height * 0.42,
  );
  const rects = createGridRects(
    OPTIONS.length,
    {columnCount: OPTIONS.length, cellSize, gap},
    box.width,
  );
  const cardHeight = box.height - cellSize.height - gap;
  const card = useMemo(
    () =>
      createQuestionCardLayout(
        {illustration, text: promptText},
        box,
        cardHeight,
      ),
    [illustration, promptText, box, cardHeight],
  );

  const correctIndex = OPTIONS.findIndex(
    option => option.value === payload.answer,
  );
  const {selectedIndex, selectOption, getOptionState} = useOptionSelection(
    phase,
    OPTIONS.length,
    correctIndex,
  );
  useAnswerReport(
    selectedIndex === null
      ? null
      : {type: 'trueFalse', value: OPTIONS[selectedIndex].value},
    onAnswerChange,
  );

  return (
    <View style={{gap}}>
      <QuestionCard
        layout={card}
        illustration={illustration}
        line={{text: promptText, audioId: promptAudioId}}
      />
      <View role="radiogroup" style={{height: cellSize.height}}>
        {OPTIONS.map(({value, label, icon, color}, index) => (
          <Tile
            key={label}
            role="radio"
            label={label}
            {...getOptionState(index)}
            isSpoken={value === spokenTruthValue}
            onPress={() => {
              selectOption(index);
              onInteraction({type: 'truthValuePressed', value});
            }}
            style={getRectStyle(rects[index])}>
            <View style={styles.option}>
              <Icon name={icon} size={iconSize} color={color} />
              <AppText
                variant="heading"
                maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}>
                {label}
              </AppText>
            </View>
          </Tile>
        ))}
        {isDemonstrating && <GestureHand strokes={rects.map(createTap)} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {alignItems: 'center', paddingTop: spacing.xs},
});
