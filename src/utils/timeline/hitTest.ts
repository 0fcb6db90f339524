import type { HapticEvent } from '../pattern/types';
import { HANDLE_OFFSET, handleY, REACH, yOf, type Frame } from './frame';
import { xOf, type Viewport } from './viewport';

export interface Point {
  x: number;
  y: number;
}

/** All that a touch is judged against. */
export interface Scene {
  events: readonly HapticEvent[];
  selection: readonly string[];
  view: Viewport;
  frame: Frame;
}

interface Hit {
  event: HapticEvent;
  distance: number;
}

/** A touch inside a bar counts as this far from it, so that a tick on top of one can win. */
const INSIDE_BAR = 12;

/** The events under a finger, nearest first. Each can be hit over at least 44 pt both ways. */
export function eventsAt({ x, y }: Point, { events, view, frame }: Scene): Hit[] {
  'worklet';
  const hits: Hit[] = [];
  for (const event of events) {
    if (y < Math.min(yOf(event.intensity, frame) - REACH, frame.height - 2 * REACH)) continue;
    const half = (event.duration * view.scale) / 2;
    const offCentre = Math.abs(x - xOf(event.time, view) - half);
    if (offCentre > Math.max(half, REACH)) continue;
    const distance = Math.max(0, offCentre - half) + Math.min(half, INSIDE_BAR);
    // Of two bars under the finger, the narrower is the harder to hit elsewhere.
    hits.push({ event, distance: distance + half / 1e6 });
  }
  return hits.sort((a, b) => a.distance - b.distance);
}

/** The selected bar's handle, or the end of any other bar, with the distance to it. */
export function barEndAt({ x, y }: Point, { events, selection, view, frame }: Scene): Hit | null {
  'worklet';
  let nearest: Hit | null = null;
  for (const event of events) {
    if (
      event.type === 'transient' ||
      y < Math.min(yOf(event.intensity, frame), handleY(event.intensity, frame) - REACH)
    )
      continue;
    const past = x - xOf(event.time + event.duration, view);
    if (past < -Math.min(HANDLE_OFFSET, (event.duration * view.scale) / 4) || past > 2 * REACH) continue;
    const isSelected = selection.includes(event.id);
    if (isSelected ? selection.length > 1 : past > HANDLE_OFFSET) continue;
    const distance = isSelected ? Math.max(0, past - 2 * HANDLE_OFFSET) : INSIDE_BAR - 1;
    if (!nearest || distance < nearest.distance) nearest = { event, distance };
  }
  return nearest;
}

export function eventsInBox(a: Point, b: Point, { events, view, frame }: Scene): string[] {
  'worklet';
  return events
    .filter(
      event =>
        xOf(event.time, view) <= Math.max(a.x, b.x) &&
        xOf(event.time + event.duration, view) >= Math.min(a.x, b.x) &&
        yOf(event.intensity, frame) <= Math.max(a.y, b.y),
    )
    .map(event => event.id);
}
