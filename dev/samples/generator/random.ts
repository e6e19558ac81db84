const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

export interface Random {
  /** Returns an integer from `min` to `max`, inclusive. */
  nextInteger(min: number, max: number): number;
  /** Returns true with the given probability. */
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The Park–Miller generator. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  if (!Number.isSafeInteger(seed) || seed < 0) {
    throw new RangeError(`seed must be a non-negative integer, received ${seed}`);
  }
  let state = (seed % (MODULUS - 1)) + 1;

  function nextFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  const nextInteger = (min: number, max: number) =>
    min + Math.floor(nextFraction() * (max - min + 1));

  return {
    nextInteger,
    nextBoolean: probability => nextFraction() < probability,
    pickItem: items => items[nextInteger(0, items.length - 1)]!,
  };
}
