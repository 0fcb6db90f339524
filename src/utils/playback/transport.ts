/** A playback in progress. The playhead is worked out from it, so nothing is dispatched per frame. */
export interface Transport {
  /** Milliseconds since 1970. */
  startedAt: number;
  /** Seconds into the pattern at `startedAt`. */
  from: number;
  length: number;
  loop: boolean;
}

export function positionAt({ startedAt, from, length, loop }: Transport, now: number): number {
  'worklet';
  const position = from + Math.max(0, now - startedAt) / 1000;
  return loop ? position % length : Math.min(position, length);
}
