import {useState} from 'react';
import {
  fillEmptySlots,
  isPlacementComplete,
  moveItem,
  type Placement,
} from '../../domain/exercises/placement';
import type {ExercisePhase} from '../../domain/lessonSession';
import {createIndexes} from '../../domain/shuffle';
import type {TileStatus} from '../shared/tileStatus';
import {useRetryReset} from '../shared/useRetryReset';

interface BoardOptions {
  phase: ExercisePhase;
  displayOrder: readonly number[];
  hasTray: boolean;
  checkSlots: (itemIndexes: number[]) => boolean[];
}

interface Board {
  placement: Placement;
  /** The placement once it can be checked, otherwise null. */
  completedPlacement: number[] | null;
  lockedSlots: boolean[];
  /** The tile that waits for a tap on its destination. */
  selectedIndex: number | null;
  getTileStatus: (itemIndex: number) => TileStatus;
  selectTile: (itemIndex: number | null) => void;
  /** Moves a tile to a slot, or to the tray when `slotIndex` is null. */
  moveTile: (itemIndex: number, slotIndex: number | null) => void;
}

/** The draft of an order or dragMatch answer. */
export function useBoard({
  phase,
  displayOrder,
  hasTray,
  checkSlots,
}: BoardOptions): Board {
  const [draft, setDraft] = useState<Placement>(() =>
    displayOrder.map(() => null),
  );
  const [lockedSlots, setLockedSlots] = useState(() =>
    displayOrder.map(() => false),
  );
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  // Without a tray the slots are full from the start, so only a move makes an answer.
  const [hasMoved, setHasMoved] = useState(false);

  const arrangement = hasTray ? draft : fillEmptySlots(draft, displayOrder);
  const correctSlots = isPlacementComplete(arrangement)
    ? checkSlots(arrangement)
    : lockedSlots;
  const placement =
    phase === 'answerShown' ? createIndexes(displayOrder.length) : arrangement;

  useRetryReset(phase, () => {
    setLockedSlots(correctSlots);
    setSelectedIndex(null);
    setHasMoved(false);
    if (hasTray) {
      setDraft(
        arrangement.map((itemIndex, slotIndex) =>
          correctSlots[slotIndex] ? itemIndex : null,
        ),
      );
    }
  });

  function getTileStatus(itemIndex: number): TileStatus {
    const slotIndex = placement.indexOf(itemIndex);
    switch (phase) {
      case 'correct':
      case 'answerShown':
        return 'correct';
      case 'hint':
        return correctSlots[slotIndex] ? 'locked' : 'retry';
      case 'answering':
        if (lockedSlots[slotIndex]) {
          return 'locked';
        }
        return itemIndex === selectedIndex ? 'selected' : 'plain';
    }
  }

  function moveTile(itemIndex: number, slotIndex: number | null): void {
    setSelectedIndex(null);
    const isAllowed =
      slotIndex === null
        ? hasTray
        : !lockedSlots[slotIndex] && arrangement[slotIndex] !== itemIndex;
    if (phase === 'answering' && isAllowed) {
      setDraft(moveItem(arrangement, itemIndex, slotIndex));
      setHasMoved(true);
    }
  }

  return {
    placement,
    completedPlacement:
      hasMoved && isPlacementComplete(arrangement) ? arrangement : null,
    lockedSlots,
    selectedIndex,
    getTileStatus,
    selectTile: setSelectedIndex,
    moveTile,
  };
}
