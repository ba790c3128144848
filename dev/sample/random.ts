/** Repeatable randomness: the same seed gives the same numbers (Park and Miller's generator). */
export function createRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = (seed % (MODULUS - 1)) + 1;
  function fraction() {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  }
  const between = (min: number, max: number) => min + Math.floor(fraction() * (max - min + 1));

  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)] as T,
    id: () => Array.from({ length: 6 }, () => between(0x100000, 0xffffff).toString(16)).join(''),
  };
}

export type Random = ReturnType<typeof createRandom>;
