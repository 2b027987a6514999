/** Returns a number in [0, 1). */
export type GetRandomNumber = () => number;

/** Returns `[0, 1, …, count - 1]`. */
export function createIndexes(count: number): number[] {
  return Array.from({length: count}, (_, index) => index);
}

/** Returns a copy of `elements` in uniformly random order (Fisher-Yates). */
export function shuffleElements<Element>(
  elements: readonly Element[],
  getRandomNumber: GetRandomNumber,
): Element[] {
  const shuffled = [...elements];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(getRandomNumber() * (index + 1));
    [shuffled[index], shuffled[otherIndex]] = [
      shuffled[otherIndex],
      shuffled[index],
    ];
  }
  return shuffled;
}
