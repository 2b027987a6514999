/** Element `n` is the item in slot `n`, or null while that slot is empty. */
export type Placement = readonly (number | null)[];

export function isPlacementComplete(
  placement: Placement,
): placement is number[] {
  return !placement.includes(null);
}

/**
 * Puts an item into a slot, or back into the tray when `slotIndex` is null.
 * The slot's previous item moves to where the item came from.
 */
export function moveItem(
  placement: Placement,
  itemIndex: number,
  slotIndex: number | null,
): Placement {
  const displacedIndex = slotIndex === null ? null : placement[slotIndex];
  return placement.map((placedIndex, index) => {
    if (index === slotIndex) {
      return itemIndex;
    }
    return placedIndex === itemIndex ? displacedIndex : placedIndex;
  });
}

/** Fills the empty slots with the unplaced items, in display order. */
export function fillEmptySlots(
  placement: Placement,
  displayOrder: readonly number[],
): Placement {
  const unplacedIndexes = displayOrder.filter(
    itemIndex => !placement.includes(itemIndex),
  );
  return placement.map(
    itemIndex => itemIndex ?? unplacedIndexes.shift() ?? null,
  );
}
