export interface Random {
  /** From 0 up to, but not including, 1. */
  getFraction: () => number;
  /** Includes both ends. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  /** A `skew` above 1 favours the first items. */
  pickItem: <Item>(items: readonly Item[], skew?: number) => Item;
}

/** Returns a generator whose sequence depends only on `seed`: a counter passed through an integer hash. */
export function createRandom(seed: number): Random {
  let counter = seed;

  function getFraction(): number {
    counter = (counter + 0x9e3779b9) | 0;
    let hash = Math.imul(counter ^ (counter >>> 16), 0x21f0aaad);
    hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
    return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
  }

  return {
    getFraction,
    getInteger: (min, max) => min + Math.floor(getFraction() * (max - min + 1)),
    getBoolean: (probability) => getFraction() < probability,
    pickItem(items, skew = 1) {
      const item = items[Math.floor(getFraction() ** skew * items.length)];
      if (item === undefined) throw new RangeError('items must not be empty');
      return item;
    },
  };
}
