/** Enough clips to spread the start-up cost of ffmpeg and Festival. */
const BATCH_SIZE = 64;

export function splitBatches<Item>(items: Item[]): Item[][] {
  return Array.from(
    {length: Math.ceil(items.length / BATCH_SIZE)},
    (_, index) => items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
