const TAPS_COUNTED = 8;
/** A pause this long starts a new count. */
const PAUSE_MS = 3000;

/** The taps that count toward the tempo, after one more at `now`. */
export function withTap(taps: readonly number[], now: number): number[] {
  return now - taps[taps.length - 1] < PAUSE_MS ? [...taps, now].slice(-TAPS_COUNTED) : [now];
}

export function tappedBpm(taps: readonly number[]): number | null {
  const span = taps[taps.length - 1] - taps[0];
  return span > 0 ? Math.round((60_000 * (taps.length - 1)) / span) : null;
}
