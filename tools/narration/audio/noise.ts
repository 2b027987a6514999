const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a generator of white noise with unit variance. Its seed is fixed, so builds are reproducible. */
export function createNoiseGenerator(): () => number {
  let state = 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return (state / MODULUS - 0.5) * Math.sqrt(12);
  };
}
