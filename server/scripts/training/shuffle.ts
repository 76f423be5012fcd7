// Constants of the Park-Miller pseudorandom number generator.
const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;

/** Returns a permutation of 0 to length - 1 that depends only on seed, a positive integer. */
export function shuffleIndices(length: number, seed: number): number[] {
  const indices = Array.from({ length }, (_, index) => index);
  let state = seed;
  for (let index = length - 1; index > 0; index--) {
    state = (state * MULTIPLIER) % MODULUS;
    const swapIndex = state % (index + 1);
    [indices[index], indices[swapIndex]] = [indices[swapIndex], indices[index]];
  }
  return indices;
}
