import {
  MAX_EVENTS,
  MAX_POINTS,
  MAX_SECONDS,
  TOO_LONG,
  TOO_MANY_EVENTS,
  TOO_MANY_POINTS,
  TRANSIENT_SECONDS,
} from './limits';
import { round3 } from './precision';
import { barSeconds, maxLoopBars } from './tempo';
import type { EventDraft, HapticEvent, Score } from './types';

const MIN_LOOP_SECONDS = 0.1;

export function eventEnd(event: EventDraft): number {
  return round3(event.time + (event.duration ?? 0));
}

/** The length that is shown: the latest end of any event. */
export function patternLength(events: readonly EventDraft[]): number {
  return events.reduce((length, event) => Math.max(length, eventEnd(event)), 0);
}

function lengthWith(events: readonly HapticEvent[], transientSeconds: number): number {
  return round3(
    events.reduce((end, event) => Math.max(end, event.time + (event.duration || transientSeconds)), 0),
  );
}

/** The length that is played, which gives a last transient its time. */
export function playLength(events: readonly HapticEvent[]): number {
  return lengthWith(events, TRANSIENT_SECONDS);
}

/** One pass of a loop. With a tempo it ends on a bar line. */
export function loopLength({ events, tempo }: Score): number {
  if (!tempo) return Math.max(MIN_LOOP_SECONDS, playLength(events));
  const bar = barSeconds(tempo);
  // Times are rounded, so an end within 1 ms of a bar line is on it. A tap on the line opens a new bar.
  const barsUsed = Math.ceil((lengthWith(events, 0.002) - 0.001) / bar);
  return round3(bar * (Math.min(tempo.loopBars, maxLoopBars(tempo)) || Math.max(1, barsUsed)));
}

export function pointCount(events: readonly EventDraft[]): number {
  return events.reduce(
    (sum, event) => sum + (event.intensityCurve?.length ?? 0) + (event.sharpnessCurve?.length ?? 0),
    0,
  );
}

/** The message of the limit that these events pass, if any. */
export function passedLimit(events: readonly EventDraft[]): string | null {
  if (events.length > MAX_EVENTS) return TOO_MANY_EVENTS;
  if (patternLength(events) > MAX_SECONDS) return TOO_LONG;
  return pointCount(events) > MAX_POINTS ? TOO_MANY_POINTS : null;
}
