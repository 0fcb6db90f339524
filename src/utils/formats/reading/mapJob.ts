import { stage, type Job } from '../../job';

/** Runs a job for each item, as one job. */
export function* mapJob<Item, Result>(
  items: readonly Item[],
  jobFor: (item: Item, index: number) => Job<Result>,
): Job<Result[]> {
  const results: Result[] = [];
  for (let i = 0; i < items.length; i++) {
    yield i / items.length;
    results.push(yield* stage(jobFor(items[i], i), i / items.length, (i + 1) / items.length));
  }
  return results;
}
