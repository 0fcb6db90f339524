import type { Job } from '../job';

/** Works through `count` items, a block in each step of a job. */
export function* inBlocks(count: number, size: number, work: (from: number, to: number) => void): Job<void> {
  for (let from = 0; from < count; from += size) {
    work(from, Math.min(count, from + size));
    yield from / count;
  }
}
