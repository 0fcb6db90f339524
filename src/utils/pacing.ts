import type { JobWatcher } from './job';
import { MAX_EVENTS } from './pattern/limits';

/** Works through batches that wait on storage, letting the screen draw between them. False if cancelled. */
export async function workThrough<Batch>(
  batches: readonly Batch[],
  { onProgress, isCancelled }: JobWatcher,
  work: (batch: Batch) => Promise<void>,
): Promise<boolean> {
  for (const [index, batch] of batches.entries()) {
    if (index > 0) await new Promise<void>(resolve => setTimeout(resolve, 0));
    if (isCancelled?.()) return false;
    await work(batch);
    onProgress?.((index + 1) / batches.length);
  }
  return true;
}

/** Runs of items whose weights add up to about `limit`, so that large patterns come in small batches. */
export function batchesByWeight<Item>(
  items: readonly Item[],
  weightOf: (item: Item) => number,
  limit: number,
): Item[][] {
  const batches: Item[][] = [];
  let weight = Infinity;
  for (const item of items) {
    if (weight >= limit) {
      batches.push([]);
      weight = 0;
    }
    batches[batches.length - 1].push(item);
    weight += weightOf(item);
  }
  return batches;
}

/** Patterns in batches that each take about as long to read as one full pattern. */
export function patternBatches<Item>(items: readonly Item[], eventsIn: (item: Item) => number): Item[][] {
  return batchesByWeight(items, item => eventsIn(item) + 1, MAX_EVENTS);
}
