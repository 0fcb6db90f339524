import { sliceCurve, valueAt } from '../../pattern/curve';
import { MIN_DURATION, TRANSIENT_SECONDS } from '../../pattern/limits';
import { round3, toMs } from '../../pattern/precision';
import { orderEvents } from '../../pattern/repair';
import type { CurvePoint, HapticEvent } from '../../pattern/types';
import { buzzEvent, type Buzz } from '../shapes/buzz';
import { isFlat } from '../shapes/curves';
import { flatten, flatteningLosses, transientsOf } from '../shapes/flatten';

// A curve in an AHAP file shapes everything that sounds under it. So a curve may only run while its own
// event sounds alone: never during a tap.

const TAP_MS = toMs(TRANSIENT_SECONDS);
const SHORTEST_MS = toMs(MIN_DURATION);

/** In milliseconds from a buzz's start. */
interface Span {
  from: number;
  to: number;
}

function spansClearOfTaps(buzz: Buzz, tapTimes: number[]): Span[] {
  const start = toMs(buzz.time);
  const length = toMs(buzz.duration);
  const spans: Span[] = [];
  let from = 0;
  for (let i = 0; i < tapTimes.length && tapTimes[i] - start < length; i++) {
    const tap = tapTimes[i] - start;
    if (tap > from) spans.push({ from, to: tap });
    if (tap + TAP_MS > from) from = tap + TAP_MS;
  }
  return from < length ? [...spans, { from, to: length }] : spans;
}

/** Reaches under the taps beside a span where it, or what it leaves of the buzz, would be too short. */
function widen(clear: Span, length: number): Span {
  const to = Math.min(length, Math.max(clear.to, clear.from + SHORTEST_MS));
  const from = Math.min(clear.from, to - SHORTEST_MS);
  return { from: from < SHORTEST_MS ? 0 : from, to: length - to < SHORTEST_MS ? length : to };
}

function piece(buzz: Buzz, { from, to }: Span, take: (levels: CurvePoint[]) => CurvePoint[]): HapticEvent {
  return buzzEvent({
    time: round3(buzz.time + from / 1000),
    duration: (to - from) / 1000,
    intensity: take(buzz.intensity),
    sharpness: take(buzz.sharpness),
  });
}

/** Its curves cover only the span that is clear of taps. */
function curvedPiece(buzz: Buzz, whole: Span, clear: Span): HapticEvent {
  const lead = (clear.from - whole.from) / 1000;
  return piece(buzz, whole, levels =>
    sliceCurve(levels, clear.from / 1000, clear.to / 1000).map(({ time, value }) => ({
      time: round3(lead + time),
      value,
    })),
  );
}

/** Carries the buzz under taps with no curve, in steps about as long as a tap. */
function steadyPieces(buzz: Buzz, { from, to }: Span): HapticEvent[] {
  const count = Math.ceil((to - from) / TAP_MS);
  const edge = (index: number): number => from + Math.round(((to - from) * index) / count);
  return Array.from({ length: count }, (_, index) =>
    piece(buzz, { from: edge(index), to: edge(index + 1) }, levels => [
      { time: 0, value: valueAt(levels, edge(index + 0.5) / 1000) },
    ]),
  );
}

function cutAroundTaps(buzz: Buzz, tapTimes: number[]): HapticEvent[] {
  const length = toMs(buzz.duration);
  const pieces: HapticEvent[] = [];
  let done = 0;
  for (const clear of spansClearOfTaps(buzz, tapTimes)) {
    const whole = widen(clear, length);
    pieces.push(...steadyPieces(buzz, { from: done, to: whole.from }), curvedPiece(buzz, whole, clear));
    done = whole.to;
  }
  return [...pieces, ...steadyPieces(buzz, { from: done, to: length })];
}

const isShaped = (buzz: Buzz): boolean => !isFlat(buzz.intensity) || !isFlat(buzz.sharpness);

const tapTimesOf = (events: readonly HapticEvent[]): number[] =>
  transientsOf(events).map(tap => toMs(tap.time));

/** The same pattern with no two continuous events overlapping, and no curve running during a transient. */
export function arrange(events: readonly HapticEvent[]): HapticEvent[] {
  const tapTimes = tapTimesOf(events);
  const pieces = flatten(events).flatMap(buzz =>
    isShaped(buzz) ? cutAroundTaps(buzz, tapTimes) : buzzEvent(buzz),
  );
  return orderEvents([...pieces, ...transientsOf(events)]);
}

export function arrangingLosses(events: readonly HapticEvent[]): string[] {
  const tapTimes = tapTimesOf(events);
  const hasTap = ({ time, duration }: Buzz): boolean =>
    tapTimes.some(tap => tap + TAP_MS > toMs(time) && tap < toMs(time + duration));
  const losses = flatteningLosses(events);
  if (flatten(events).filter(isShaped).some(hasTap)) {
    losses.push(
      `A fade holds steady for the ${TAP_MS} ms of each transient in it, so that the transient keeps its strength.`,
    );
  }
  return losses;
}
