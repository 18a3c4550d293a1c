import { setImmediate as letRequestsIn } from 'node:timers/promises';

const BATCH_SIZE = 1000;

/** Works through a long list in short steps, so that neither a statement nor the event loop is held for long. */
export async function inBatches<Item, Result = never>(
  items: readonly Item[],
  work: (batch: Item[]) => Result[] | Promise<Result[]> | Promise<void>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push((await work(items.slice(start, start + BATCH_SIZE))) ?? []);
    await letRequestsIn();
  }
  return results.flat();
}
