/** Rows in one statement; well within every database's limit on parameters. */
export const BATCH_SIZE = 250;

/** A list in pieces of `BATCH_SIZE`. */
export const inBatches = items =>
  Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)
  );
