/** Long work in small steps. Each step yields its progress, from 0 to 1. */
export type Job<Result> = Generator<number, Result, void>;

export interface JobWatcher {
  onProgress?: (progress: number) => void;
  isCancelled?: () => boolean;
}

const SLICE_MS = 10;
/** Showing progress takes a render, which after every slice would cost as much as the work. */
const REPORT_MS = 100;

/** Runs a job in slices, so that the screen keeps drawing. Null if it was cancelled. */
export async function runJob<Result>(job: Job<Result>, watcher: JobWatcher = {}): Promise<Result | null> {
  let sliceStart = Date.now();
  let reportedAt = -Infinity;
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    if (Date.now() - sliceStart < SLICE_MS) continue;
    if (Date.now() - reportedAt >= REPORT_MS) {
      reportedAt = Date.now();
      watcher.onProgress?.(step.value);
    }
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    if (watcher.isCancelled?.()) return null;
    sliceStart = Date.now();
  }
}

/** Runs a job in one go, where there is no screen to keep responsive. */
export function finishJob<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** Makes a job one stage of a larger one: `yield* stage(job, 0.2, 0.6)`. */
export function* stage<Result>(job: Job<Result>, from: number, to: number): Job<Result> {
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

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

/** Like `mapJob`, where an item's work is a single step. */
export function mapInSteps<Item, Result>(
  items: readonly Item[],
  work: (item: Item, index: number) => Result,
): Job<Result[]> {
  return mapJob(items, function* (item, index) {
    yield 0;
    return work(item, index);
  });
}
