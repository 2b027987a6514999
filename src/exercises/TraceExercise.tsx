import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {useScreenReaderEnabled} from '../components/useScreenReaderEnabled';
import type {Point} from '../domain/content/glyph';
import {getNextStrokeIndex} from '../domain/exercises/trace';
import {exerciseStrings} from '../strings/exercises';
import {colors} from '../theme/colors';
import {EDGE_DEPTH, MINIMUM_TOUCH_SIZE} from '../theme/layout';
import {getTileGap, type LayoutBox} from './layout/geometry';
import {useLayoutBox} from './layout/useLayoutBox';
import {GestureHand} from './shared/GestureHand';
import {StatusFrame} from './shared/StatusFrame';
import {getAnswerStatus, getStatusSurface} from './shared/tileStatus';
import {useAnswerReport} from './shared/useAnswerReport';
import {useRetryReset} from './shared/useRetryReset';
import {StrokeButtons} from './trace/StrokeButtons';
import {scaleStroke} from './trace/strokePath';
import {TraceCanvas} from './trace/TraceCanvas';
import {StrokeStart} from './trace/TraceGuide';
import type {ExerciseProps} from './types';

const TOOL_HEIGHT = MINIMUM_TOUCH_SIZE + EDGE_DEPTH;
const TOOL_WIDTH = 132;
const MINIMUM_SIDE = 220;

/** The tools go beside the canvas when that leaves it larger than having them below. */
function createTraceLayout(box: LayoutBox): {
  side: number;
  areToolsBeside: boolean;
} {
  const gap = getTileGap(box);
  const height = box.height - EDGE_DEPTH;
  const sideAboveTools = Math.min(
    box.width,
    Math.max(MINIMUM_SIDE, height - TOOL_HEIGHT - gap),
  );
  const sideBesideTools = Math.min(
    height,
    box.width - TOOL_WIDTH * box.fontScale - gap,
  );
  return {
    side: Math.max(sideAboveTools, sideBesideTools),
    areToolsBeside: sideBesideTools > sideAboveTools,
  };
}

export function TraceExercise(props: ExerciseProps<'trace'>): ReactElement {
  const {exercise, phase, isDemonstrating, onAnswerChange, onInteraction} =
    props;
  const {strokePaths} = exercise.payload;
  const box = useLayoutBox(props);
  const gap = getTileGap(box);
  const {side, areToolsBeside} = createTraceLayout(box);
  const isScreenReaderEnabled = useScreenReaderEnabled();

  const [drawnStrokes, setDrawnStrokes] = useState<Point[][]>([]);
  /** Each press of „Arată-mi” raises it and so restarts the hand; 0 hides the hand. */
  const [demonstrationKey, setDemonstrationKey] = useState(0);
  useRetryReset(phase, () => setDrawnStrokes([]));
  useAnswerReport(
    drawnStrokes.length === 0 ? null : {type: 'trace', drawnStrokes},
    onAnswerChange,
  );

  const isAnswering = phase === 'answering';
  const nextStrokeIndex = useMemo(
    () => getNextStrokeIndex(strokePaths, drawnStrokes),
    [strokePaths, drawnStrokes],
  );
  const nextStroke: Point[] | undefined = strokePaths[nextStrokeIndex];
  const handStrokes = strokePaths.map(stroke => scaleStroke(stroke, side));
  const status = getAnswerStatus(phase, 'plain');

  function addStroke(stroke: Point[]): void {
    setDrawnStrokes(strokes => [...strokes, stroke]);
  }

  function renderHand(): ReactElement | null {
    if (isAnswering && demonstrationKey > 0) {
      return (
        <GestureHand key={demonstrationKey} strokes={handStrokes} isRequested />
      );
    }
    return isDemonstrating || phase === 'answerShown' ? (
      <GestureHand strokes={handStrokes} />
    ) : null;
  }

  return (
    <View style={{gap}}>
      <View style={[styles.workspace, areToolsBeside && styles.row, {gap}]}>
        <StatusFrame
          status={status}
          style={{width: side, height: side + EDGE_DEPTH}}>
          <Card
            surface={{...getStatusSurface(status), face: colors.card}}
            style={StyleSheet.absoluteFill}
          />
          <TraceCanvas
            template={exercise.payload}
            side={side}
            strokes={phase === 'answerShown' ? strokePaths : drawnStrokes}
            status={status}
            isEnabled={isAnswering}
            onStrokeStart={() => {
              setDemonstrationKey(0);
              onInteraction({type: 'gestureStarted'});
            }}
            onStrokeEnd={stroke => {
              addStroke(stroke);
              onInteraction({type: 'gestureEnded'});
            }}>
            {isAnswering && nextStroke !== undefined && (
              <StrokeStart
                stroke={nextStroke}
                number={nextStrokeIndex + 1}
                side={side}
              />
            )}
          </TraceCanvas>
          {renderHand()}
        </StatusFrame>
        <View style={[!areToolsBeside && styles.toolRow, {gap}]}>
          <Button
            label={exerciseStrings.showMe}
            icon="eye"
            isDisabled={!isAnswering}
            isThrottled={false}
            onPress={() => setDemonstrationKey(demonstrationKey + 1)}
            style={!areToolsBeside && styles.tool}
          />
          <Button
            label={exerciseStrings.clear}
            icon="eraser"
            isDisabled={!isAnswering || drawnStrokes.length === 0}
            isThrottled={false}
            onPress={() => {
              setDrawnStrokes([]);
              onInteraction({type: 'cleared'});
            }}
            style={!areToolsBeside && styles.tool}
          />
        </View>
      </View>
      {isScreenReaderEnabled && (
        <StrokeButtons
          strokePaths={strokePaths}
          drawnStrokes={drawnStrokes}
          isDisabled={!isAnswering}
          onStrokeDrawn={addStroke}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row'},
  toolRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  tool: {minWidth: TOOL_WIDTH},
});
