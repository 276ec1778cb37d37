/** The longest subsequence whose ranks rise strictly: the items that stayed in place. A rank of NaN takes no part. */
export const longestRisingRun = <Item>(items: readonly Item[], rankOf: (item: Item) => number): Item[] => {
  const ranks = items.map(rankOf);
  const previous = new Int32Array(items.length);
  // For each length, the position of the lowest rank that ends a run of that length.
  const ends: number[] = [];

  ranks.forEach((rank, position) => {
    if (Number.isNaN(rank)) {
      return;
    }
    let high = ends.length;
    let low = high > 0 && ranks[ends[high - 1]] < rank ? high : 0;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (ranks[ends[middle]] < rank) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    previous[position] = ends[low - 1] ?? -1;
    ends[low] = position;
  });

  const run: Item[] = [];
  for (let position = ends.at(-1) ?? -1; position >= 0; position = previous[position]) {
    run.push(items[position]);
  }
  return run.reverse();
};
