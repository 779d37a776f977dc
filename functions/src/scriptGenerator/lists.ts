/** Takes one item from each list in turn until all are used. */
export function interleaveLists<Item>(...lists: (readonly Item[])[]): Item[] {
  const maxLength = Math.max(0, ...lists.map(list => list.length));
  return Array.from({length: maxLength}, (_, index) =>
    lists.flatMap(list => list.slice(index, index + 1)),
  ).flat();
}

/** Drops a last chunk that would be shorter than `size`. */
export function splitChunks<Item>(
  items: readonly Item[],
  size: number,
): Item[][] {
  return Array.from({length: Math.floor(items.length / size)}, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Merges the lists so that each keeps its order and spreads evenly over the result. */
export function spreadLists<Item>(...lists: (readonly Item[])[]): Item[] {
  return lists
    .flatMap(list =>
      list.map((item, index) => ({
        item,
        position: (index + 0.5) / list.length,
      })),
    )
    .sort((first, second) => first.position - second.position)
    .map(({item}) => item);
}
