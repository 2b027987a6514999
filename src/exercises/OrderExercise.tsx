import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {checkOrderSlots} from '../domain/exercises/order';
import {exerciseStrings} from '../strings/exercises';
import {hues} from '../theme/colors';
import {radii} from '../theme/layout';
import {TileBoard} from './board/TileBoard';
import {ORDER_NUMBER_SIZE} from './layout/boardLayout';
import {getRectStyle} from './layout/geometry';
import {createOrderLayout} from './layout/orderLayout';
import {useLayoutBox} from './layout/useLayoutBox';
import type {ExerciseProps} from './types';

export function OrderExercise(props: ExerciseProps<'order'>): ReactElement {
  const {payload} = props.exercise;
  const box = useLayoutBox(props);
  const layout = useMemo(
    () => createOrderLayout(payload.items, box),
    [payload, box],
  );

  return (
    <TileBoard
      {...props}
      tiles={payload.items}
      slotNames={payload.items.map((_, index) =>
        exerciseStrings.formatOrderSlot(index + 1),
      )}
      layout={layout}
      checkSlots={itemIndexes => checkOrderSlots(payload, itemIndexes)}
      renderSlotLabel={slotIndex => (
        <View
          aria-hidden
          style={[styles.centered, getRectStyle(layout.labelRects[slotIndex])]}>
          <View style={[styles.centered, styles.number]}>
            <AppText
              variant="heading"
              color={hues.blue.darkest}
              maxFontSizeMultiplier={1}>
              {slotIndex + 1}
            </AppText>
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  number: {
    width: ORDER_NUMBER_SIZE,
    height: ORDER_NUMBER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: hues.blue.tint,
  },
});
