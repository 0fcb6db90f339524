import { MIN_DURATION } from '../../pattern/limits';
import type { WrittenEvent } from './schema';

/**
 * The share of its intensity that each event keeps. One that is widened over the start of the next gives
 * way to it, or a sound written as 5 ms frames would play twice as strong.
 */
export function sharesAfterWidening(events: readonly WrittenEvent[]): number[] {
  const starts = events
    .filter(event => event.EventType === 'continuous')
    .map(event => event.Time ?? 0)
    .sort((a, b) => a - b);
  const roomAt = new Map(starts.map((start, i) => [start, (starts[i + 1] ?? Infinity) - start]));
  return events.map(({ EventType, Time = 0, EventDuration }) =>
    EventType === 'continuous'
      ? Math.min(1, Math.max(EventDuration, roomAt.get(Time) ?? 0) / MIN_DURATION)
      : 1,
  );
}
