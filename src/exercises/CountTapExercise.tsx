import {memo, useEffect, useMemo, useState, type ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {LessonText} from '../components/LessonText';
import {Picture} from '../components/Picture';
import type {ExerciseOf} from '../domain/content/exercise';
import {createIndexes} from '../domain/shuffle';
import {exerciseStrings, formatControlLabel} from '../strings/exercises';
import {colors, getTintSurface, hues} from '../theme/colors';
import {MINIMUM_ANSWER_SIZE, radii, spacing} from '../theme/layout';
import {springs} from '../theme/motion';
import {createCountLayout} from './layout/countLayout';
import {
  clampValue,
  getRectStyle,
  getTileGap,
  type Rect,
} from './layout/geometry';
import {useLayoutBox} from './layout/useLayoutBox';
import {createTap, GestureHand} from './shared/GestureHand';
import {StatusFrame} from './shared/StatusFrame';
import {
  getAnswerStatus,
  getStatusSurface,
  statusAppearances,
} from './shared/tileStatus';
import {useAnswerReport} from './shared/useAnswerReport';
import {useRetryReset} from './shared/useRetryReset';
import type {ExerciseProps} from './types';

const COUNTER_HEIGHT_SHARE = 0.15;
const MAXIMUM_COUNTER_HEIGHT = 80;
const MAXIMUM_FIELD_RATIO = 1.15;
const PICTURE_RATIO = 0.84;
const DEMONSTRATED_OBJECT_COUNT = 2;

interface CountedObjectProps {
  payload: ExerciseOf<'countTap'>['payload'];
  index: number;
  rect: Rect;
  /** The number that the object got when it was counted; 0 before that. */
  ordinal: number;
  badgeColor: string;
  isDisabled: boolean;
  onPress: (index: number) => void;
}

function UnmemoizedCountedObject({
  payload,
  index,
  rect,
  ordinal,
  badgeColor,
  isDisabled,
  onPress,
}: CountedObjectProps): ReactElement {
  const isCounted = ordinal > 0;
  const haloScale = useSharedValue(0);
  useEffect(() => {
    haloScale.set(isCounted ? withSpring(1, springs.bounce) : 0);
  }, [haloScale, isCounted]);
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{scale: haloScale.get()}],
  }));
  const badgeSize = clampValue(rect.width * 0.36, 24, 32);

  return (
    <Pressable
      role="checkbox"
      aria-checked={isCounted}
      aria-label={formatControlLabel(
        exerciseStrings.formatObject(payload.objectDescription, index + 1),
        isCounted ? exerciseStrings.formatCounted(ordinal) : undefined,
      )}
      disabled={isDisabled}
      onPress={() => onPress(index)}
      style={({pressed}) => [
        styles.centered,
        getRectStyle(rect),
        pressed && styles.pressed,
      ]}>
      <Animated.View style={[styles.halo, haloStyle]} />
      <Picture
        imageId={payload.objectImageId}
        size={rect.width * PICTURE_RATIO}
      />
      {isCounted && (
        <View
          style={[
            styles.badge,
            styles.centered,
            {width: badgeSize, height: badgeSize, backgroundColor: badgeColor},
          ]}>
          <AppText
            variant="label"
            color={colors.textOnDark}
            maxFontSizeMultiplier={1}
            style={{fontSize: badgeSize * 0.6}}>
            {ordinal}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

const CountedObject = memo(UnmemoizedCountedObject);

export function CountTapExercise(
  props: ExerciseProps<'countTap'>,
): ReactElement {
  const {exercise, phase, isDemonstrating, onAnswerChange, onInteraction} =
    props;
  const {payload} = exercise;
  const box = useLayoutBox(props);
  const gap = getTileGap(box);
  const counterHeight = Math.floor(
    clampValue(
      box.height * COUNTER_HEIGHT_SHARE,
      MINIMUM_ANSWER_SIZE,
      MAXIMUM_COUNTER_HEIGHT,
    ),
  );
  const {fieldHeight, objectRects} = useMemo(
    () =>
      createCountLayout(payload.displayedObjectCount ?? payload.count, {
        width: box.width,
        height: Math.min(
          box.height - counterHeight - gap,
          box.width * MAXIMUM_FIELD_RATIO,
        ),
      }),
    [payload, box, counterHeight, gap],
  );

  const [countedIndexes, setCountedIndexes] = useState<number[]>([]);
  useRetryReset(phase, () => setCountedIndexes([]));
  const count = countedIndexes.length;
  useAnswerReport(
    count === 0 ? null : {type: 'countTap', count},
    onAnswerChange,
  );

  const countObject = useLatestCallback((index: number): void => {
    if (!countedIndexes.includes(index)) {
      setCountedIndexes([...countedIndexes, index]);
      onInteraction({type: 'objectCounted', count: count + 1});
    }
  });

  function clearCount(): void {
    setCountedIndexes([]);
    onInteraction({type: 'cleared'});
  }

  const shownIndexes =
    phase === 'answerShown' ? createIndexes(payload.count) : countedIndexes;
  const status = getAnswerStatus(phase, 'plain');
  const appearance = statusAppearances[status];
  const hue = appearance?.hue ?? 'teal';

  return (
    <View style={{gap}}>
      <StatusFrame status={status} style={{height: fieldHeight}}>
        <Card surface={getTintSurface(hue)} style={StyleSheet.absoluteFill} />
        {objectRects.map((rect, index) => (
          <CountedObject
            key={index}
            payload={payload}
            index={index}
            rect={rect}
            ordinal={shownIndexes.indexOf(index) + 1}
            badgeColor={hues[hue].dark}
            isDisabled={phase !== 'answering'}
            onPress={countObject}
          />
        ))}
        {isDemonstrating && (
          <GestureHand
            strokes={objectRects
              .slice(0, DEMONSTRATED_OBJECT_COUNT)
              .map(createTap)}
          />
        )}
      </StatusFrame>
      <View style={[styles.footer, styles.centered]}>
        <Card
          accessible
          role="status"
          aria-live="polite"
          aria-label={formatControlLabel(
            exerciseStrings.formatCounter(shownIndexes.length),
            appearance?.label,
          )}
          surface={getStatusSurface(
            getAnswerStatus(phase, count === 0 ? 'plain' : 'selected'),
          )}
          style={[
            styles.centered,
            {width: counterHeight * 1.5, height: counterHeight},
          ]}>
          <LessonText
            text={String(shownIndexes.length)}
            fontSize={counterHeight * 0.62}
            maxFontSizeMultiplier={1}
          />
        </Card>
        <Button
          label={exerciseStrings.clear}
          icon="eraser"
          isDisabled={phase !== 'answering' || count === 0}
          isThrottled={false}
          onPress={clearCount}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  pressed: {transform: [{scale: 0.92}]},
  halo: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  badge: {position: 'absolute', top: -3, right: -3, borderRadius: radii.pill},
  footer: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
