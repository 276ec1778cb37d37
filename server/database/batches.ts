/** Keeps a statement's parameters well under both databases' limits. */
const ROWS_PER_STATEMENT = 500;

export const inBatches = <Item>(items: Item[], size = ROWS_PER_STATEMENT): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));
