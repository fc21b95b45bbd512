/** A seeded pseudo-random number generator (Lehmer), so generated inputs are equal on every machine. */
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export interface Random {
  /** Returns a number in `[min, max)`. */
  nextFloat(min: number, max: number): number;
  /** Returns an integer in `[min, max]`. */
  nextInteger(min: number, max: number): number;
  nextBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  let state = (Math.abs(seed) % (MODULUS - 1)) + 1;

  function nextFloat(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function nextInteger(min: number, max: number): number {
    return Math.floor(nextFloat(min, max + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return { nextFloat, nextInteger, pickItem, nextBoolean: (probability) => nextFloat(0, 1) < probability };
}
