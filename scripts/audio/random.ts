/** Returns the next uniform value in [minimum, maximum). */
export type RandomGenerator = (minimum: number, maximum: number) => number;

/** Creates a Mulberry32 generator. Equal seeds yield equal sequences. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = seed;
  return (minimum, maximum) => {
    state = (state + 0x6d2b79f5) | 0;
    let hash = Math.imul(state ^ (state >>> 15), state | 1);
    hash ^= hash + Math.imul(hash ^ (hash >>> 7), hash | 61);
    const unitValue = ((hash ^ (hash >>> 14)) >>> 0) / 2 ** 32;
    return minimum + unitValue * (maximum - minimum);
  };
}
