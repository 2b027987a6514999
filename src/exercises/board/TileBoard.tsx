import {
  Fragment,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import type {Item} from '../../domain/content/exercise';
import type {Point} from '../../domain/content/glyph';
import {exerciseStrings, formatControlLabel} from '../../strings/exercises';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/layout';
import type {BoardLayout} from '../layout/boardLayout';
import {getCenter, getRectStyle, type Rect} from '../layout/geometry';
import {GestureHand} from '../shared/GestureHand';
import {getItemName, isItemSpoken} from '../shared/ItemContent';
import {Tile} from '../shared/Tile';
import {useAnswerReport} from '../shared/useAnswerReport';
import type {ExerciseProps} from '../types';
import {DraggableTile, type Drag} from './DraggableTile';
import {findDropSlot} from './dropTarget';
import {Slot} from './Slot';
import {TileContent} from './TileContent';
import {useBoard} from './useBoard';

/** A shorter drag is a tap by an unsteady finger. */
const MAXIMUM_TAP_TRAVEL = 14;
/** A press this soon after a drop is the release of the same finger. */
const PRESS_SUPPRESSION_MS = 100;

interface TileBoardProps extends ExerciseProps<'order' | 'dragMatch'> {
  tiles: readonly Item[];
  slotNames: string[];
  layout: BoardLayout;
  checkSlots: (itemIndexes: number[]) => boolean[];
  /** Draws a slot's number or fixed item; `pressSlot` sends a selected tile there. */
  renderSlotLabel: (slotIndex: number, pressSlot: () => void) => ReactNode;
}

/** Tiles that the child puts into slots, by dragging or by tapping a tile and then a slot. */
export function TileBoard({
  exercise,
  displayOrder,
  phase,
  spokenAudioId,
  isDemonstrating,
  onAnswerChange,
  onInteraction,
  tiles,
  slotNames,
  layout: {height, slots, tray},
  checkSlots,
  renderSlotLabel,
}: TileBoardProps): ReactElement {
  const board = useBoard({
    phase,
    displayOrder,
    hasTray: tray !== null,
    checkSlots,
  });
  const {placement, completedPlacement, lockedSlots, selectedIndex} = board;
  useAnswerReport(
    completedPlacement && {
      type: exercise.type,
      itemIndexes: completedPlacement,
    },
    onAnswerChange,
  );

  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const arePressesIgnored = useRef(false);
  const drag = useSharedValue<Drag | null>(null);
  const slotRects = slots.rects;
  const hoveredSlotIndex = useDerivedValue(() => {
    const center = drag.get()?.center;
    const slotIndex =
      center === undefined ? null : findDropSlot(slotRects, center);
    return slotIndex !== null && lockedSlots[slotIndex] ? null : slotIndex;
  });

  function getTileRect(itemIndex: number): Rect {
    const slotIndex = placement.indexOf(itemIndex);
    return tray !== null && slotIndex === -1
      ? tray.rects[displayOrder.indexOf(itemIndex)]
      : slotRects[slotIndex];
  }

  function dropTile(itemIndex: number, slotIndex: number | null): void {
    board.moveTile(itemIndex, slotIndex);
    onInteraction({type: 'tileDropped'});
  }

  /** Selects a tile, or sends the selected tile to the slot of this one. */
  function tapTile(itemIndex: number): void {
    const slotIndex = placement.indexOf(itemIndex);
    if (
      selectedIndex !== null &&
      selectedIndex !== itemIndex &&
      slotIndex !== -1
    ) {
      dropTile(selectedIndex, slotIndex);
    } else {
      board.selectTile(selectedIndex === itemIndex ? null : itemIndex);
    }
  }

  function pressTile(itemIndex: number): void {
    if (arePressesIgnored.current) {
      return;
    }
    if (selectedIndex === null || !placement.includes(itemIndex)) {
      onInteraction({type: 'itemPressed', item: tiles[itemIndex]});
    }
    tapTile(itemIndex);
  }

  function pressSlot(slotIndex: number): void {
    if (!arePressesIgnored.current && selectedIndex !== null) {
      dropTile(selectedIndex, slotIndex);
    }
  }

  function startDrag(itemIndex: number): void {
    arePressesIgnored.current = true;
    setDraggedIndex(itemIndex);
    onInteraction({type: 'gestureStarted'});
    onInteraction({type: 'itemPressed', item: tiles[itemIndex]});
  }

  function endDrag(itemIndex: number, center: Point | null): void {
    setTimeout(() => {
      arePressesIgnored.current = drag.get() !== null;
    }, PRESS_SUPPRESSION_MS);
    setDraggedIndex(null);
    onInteraction({type: 'gestureEnded'});
    if (center === null) {
      return;
    }
    const restCenter = getCenter(getTileRect(itemIndex));
    if (
      Math.hypot(center.x - restCenter.x, center.y - restCenter.y) <=
      MAXIMUM_TAP_TRAVEL
    ) {
      tapTile(itemIndex);
    } else {
      dropTile(itemIndex, findDropSlot(slotRects, center));
    }
  }

  /** Ends on the boundary between two slots, so it points at no answer. */
  function createDemonstrationStroke(): Point[] {
    const movableRects = displayOrder
      .filter(itemIndex => board.getTileStatus(itemIndex) !== 'locked')
      .map(getTileRect);
    const lowestRect = movableRects.reduce(
      (lowest, rect) => (rect.y > lowest.y ? rect : lowest),
      slotRects[1],
    );
    const [first, second] = slotRects.map(getCenter);
    return [
      getCenter(lowestRect),
      {x: (first.x + second.x) / 2, y: (first.y + second.y) / 2},
    ];
  }

  return (
    <View style={{height}}>
      {slotRects.map((rect, slotIndex) => (
        <Fragment key={slotIndex}>
          <Slot
            slotIndex={slotIndex}
            name={slotNames[slotIndex]}
            rect={rect}
            hoveredSlotIndex={hoveredSlotIndex}
            isEmpty={placement[slotIndex] === null}
            isOffered={selectedIndex !== null && placement[slotIndex] === null}
            onPress={() => pressSlot(slotIndex)}
          />
          {renderSlotLabel(slotIndex, () => pressSlot(slotIndex))}
        </Fragment>
      ))}
      {phase === 'answering' &&
        tray?.rects.map((rect, position) => (
          <View
            key={position}
            style={[styles.trayPosition, getRectStyle(rect)]}
          />
        ))}
      {displayOrder.map(itemIndex => {
        const item = tiles[itemIndex];
        const slotIndex = placement.indexOf(itemIndex);
        const status = board.getTileStatus(itemIndex);
        const isMovable = phase === 'answering' && status !== 'locked';
        return (
          <DraggableTile
            key={itemIndex}
            itemIndex={itemIndex}
            rect={getTileRect(itemIndex)}
            drag={drag}
            isDragged={itemIndex === draggedIndex}
            isEnabled={isMovable}
            onDragStart={() => startDrag(itemIndex)}
            onDragEnd={center => endDrag(itemIndex, center)}>
            <Tile
              role="button"
              label={formatControlLabel(
                slotNames[slotIndex],
                getItemName(item),
              )}
              hint={
                tray === null
                  ? exerciseStrings.swapTileHint
                  : exerciseStrings.selectTileHint
              }
              status={status}
              isSelected={status === 'selected'}
              isSpoken={isItemSpoken(item, spokenAudioId)}
              isDisabled={!isMovable}
              onPress={() => pressTile(itemIndex)}
              style={styles.tile}>
              <TileContent
                item={item}
                positions={slotIndex === -1 && tray !== null ? tray : slots}
                isMovable={isMovable}
              />
            </Tile>
          </DraggableTile>
        );
      })}
      {isDemonstrating && (
        <GestureHand strokes={[createDemonstrationStroke()]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  trayPosition: {
    borderRadius: radii.card,
    backgroundColor: colors.mutedSurface,
  },
  tile: {flex: 1},
});
