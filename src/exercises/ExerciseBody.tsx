import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ChoiceExercise} from './ChoiceExercise';
import {CountTapExercise} from './CountTapExercise';
import {DragMatchExercise} from './DragMatchExercise';
import {FillBlankExercise} from './FillBlankExercise';
import {MemoryExercise} from './MemoryExercise';
import {OrderExercise} from './OrderExercise';
import {TraceExercise} from './TraceExercise';
import {TrueFalseExercise} from './TrueFalseExercise';
import type {ExerciseProps} from './types';

function renderExercise({exercise, ...props}: ExerciseProps): ReactElement {
  switch (exercise.type) {
    case 'choice':
      return <ChoiceExercise exercise={exercise} {...props} />;
    case 'trueFalse':
      return <TrueFalseExercise exercise={exercise} {...props} />;
    case 'countTap':
      return <CountTapExercise exercise={exercise} {...props} />;
    case 'dragMatch':
      return <DragMatchExercise exercise={exercise} {...props} />;
    case 'memory':
      return <MemoryExercise exercise={exercise} {...props} />;
    case 'order':
      return <OrderExercise exercise={exercise} {...props} />;
    case 'fillBlank':
      return <FillBlankExercise exercise={exercise} {...props} />;
    case 'trace':
      return <TraceExercise exercise={exercise} {...props} />;
  }
}

/** Centres an exercise in its box. It holds the draft answer, so give it a `key` per exercise. */
export function ExerciseBody(props: ExerciseProps): ReactElement {
  return (
    <View
      testID="exercise-body"
      style={[styles.body, {width: props.width, minHeight: props.height}]}>
      {renderExercise(props)}
    </View>
  );
}

const styles = StyleSheet.create({
  body: {alignSelf: 'center', justifyContent: 'center', userSelect: 'none'},
});
