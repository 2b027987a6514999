import {useMemo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {checkDragMatchSlots} from '../domain/exercises/dragMatch';
import {exerciseStrings} from '../strings/exercises';
import {colors} from '../theme/colors';
import {TileBoard} from './board/TileBoard';
import {createDragMatchLayout, MATCH_ARROW_WIDTH} from './layout/boardLayout';
import {getRectStyle} from './layout/geometry';
import {createItemLayout} from './layout/itemLayout';
import {hasIllustration} from './layout/itemMetrics';
import {useLayoutBox} from './layout/useLayoutBox';
import {getItemName, isItemSpoken, ItemContent} from './shared/ItemContent';
import {Tile} from './shared/Tile';
import type {ExerciseProps} from './types';

export function DragMatchExercise(
  props: ExerciseProps<'dragMatch'>,
): ReactElement {
  const {exercise, phase, spokenAudioId, onInteraction} = props;
  const {payload} = exercise;
  const box = useLayoutBox(props);
  const layout = useMemo(
    () => createDragMatchLayout(payload, box),
    [payload, box],
  );
  const fixedItems = payload.pairs.map(pair => pair.left);
  // Pale pictures disappear on the tint of a fixed tile.
  const fixedItemStatus = fixedItems.some(hasIllustration) ? 'plain' : 'fixed';
  const fixedItemLayout = createItemLayout(
    fixedItems,
    layout.labelRects[0],
    box.fontScale,
  );

  function renderFixedItem(
    slotIndex: number,
    pressSlot: () => void,
  ): ReactElement {
    const item = fixedItems[slotIndex];
    const rect = layout.labelRects[slotIndex];
    return (
      <>
        <Tile
          role="button"
          label={getItemName(item)}
          status={fixedItemStatus}
          isSpoken={isItemSpoken(item, spokenAudioId)}
          isDisabled={phase !== 'answering'}
          onPress={() => {
            onInteraction({type: 'itemPressed', item});
            pressSlot();
          }}
          style={getRectStyle(rect)}>
          <ItemContent item={item} layout={fixedItemLayout} />
        </Tile>
        <View
          style={[
            styles.link,
            getRectStyle({...rect, x: rect.width, width: MATCH_ARROW_WIDTH}),
          ]}>
          <Icon name="arrow-left-bold" size={18} color={colors.mutedIcon} />
        </View>
      </>
    );
  }

  return (
    <TileBoard
      {...props}
      tiles={payload.pairs.map(pair => pair.right)}
      slotNames={fixedItems.map(item =>
        exerciseStrings.formatMatchSlot(getItemName(item)),
      )}
      layout={layout}
      checkSlots={itemIndexes => checkDragMatchSlots(payload, itemIndexes)}
      renderSlotLabel={renderFixedItem}
    />
  );
}

const styles = StyleSheet.create({
  link: {alignItems: 'center', justifyContent: 'center'},
});
