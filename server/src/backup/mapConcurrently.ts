import noop from 'lodash/noop.js';

const CONCURRENCY = 8;

/** Yields results in order. Unlike `Readable.map`, it ends only once every call has settled, so a clean-up can follow a failure. */
export async function* mapConcurrently<Item, Result>(
  items: AsyncIterable<Item>,
  mapItem: (item: Item) => Promise<Result>,
): AsyncIterable<Result> {
  const pendingResults: Promise<Result>[] = [];
  try {
    for await (const item of items) {
      const result = mapItem(item);
      // The rejection is thrown when the result's turn comes.
      result.catch(noop);
      pendingResults.push(result);
      if (pendingResults.length === CONCURRENCY)
        yield* pendingResults.splice(0, 1);
    }
    yield* pendingResults;
  } finally {
    await Promise.allSettled(pendingResults);
  }
}
