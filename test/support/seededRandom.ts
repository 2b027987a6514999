const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a repeatable generator of numbers from 0 (inclusive) to 1 (exclusive). */
export function createSeededRandom(seed) {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
