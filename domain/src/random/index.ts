import seedrandom from 'seedrandom';

/** Returns the next number in [0, 1). */
export type Random = () => number;

/** The same `seed` gives the same sequence on every platform. Not for secrets. */
export function createRandom(seed: string | number): Random {
  return seedrandom.alea(String(seed));
}

export function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)];
}

export function pickNumber(min: number, max: number, random: Random): number {
  return min + random() * (max - min);
}

export function shuffleItems<Item>(
  items: readonly Item[],
  random: Random,
): Item[] {
  return items
    .map(item => ({item, sortKey: random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({item}) => item);
}
