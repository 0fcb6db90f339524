import type { Adjustment } from '../editing/adjust';
import { MAX_SECONDS } from '../pattern/limits';
import { clamp, round3, snapTo } from '../pattern/precision';
import { REACH, type Frame } from './frame';
import { barEndAt, eventsAt, type Point, type Scene } from './hitTest';

/** A drag of events. Each frame is worked out from these starting values and the total offset. */
export type EventDrag =
  | { kind: 'move'; ids: string[]; time: number; least: number; most: number }
  | { kind: 'resize'; ids: string[]; time: number; duration: number };

export type Drag = EventDrag | { kind: 'scroll' } | { kind: 'seek' } | { kind: 'box' };

/** How much nearer another event must be to be dragged instead of a selected one. */
const SELECTED_LEAD = 8;
const EDGE = 32;
const EDGE_SPEED = 14;

function isOnRuler(y: number, frame: Frame): boolean {
  'worklet';
  return y < frame.rulerBottom && y >= frame.rulerBottom - 2 * REACH;
}

/** What a drag that began at `point` does. */
export function beginDrag(point: Point, scene: Scene, isSelecting: boolean): Drag {
  'worklet';
  const { events, selection, frame } = scene;
  if (point.y < frame.rulerBottom) return { kind: isOnRuler(point.y, frame) ? 'seek' : 'scroll' };

  const hits = eventsAt(point, scene);
  const chosen = new Set(selection);
  const selectedHit = hits.find(
    hit => chosen.has(hit.event.id) && hit.distance <= hits[0].distance + SELECTED_LEAD,
  );
  const hit = isSelecting ? selectedHit : (selectedHit ?? hits[0]);
  const end = isSelecting ? null : barEndAt(point, scene);
  if (end && (!hit || end.distance <= hit.distance)) {
    return { kind: 'resize', ids: [end.event.id], time: end.event.time, duration: end.event.duration };
  }
  if (!hit) return { kind: isSelecting ? 'box' : 'scroll' };

  const group = selectedHit ? events.filter(event => chosen.has(event.id)) : [hit.event];
  const groupEnd = Math.max(...group.map(event => event.time + event.duration));
  return {
    kind: 'move',
    ids: group.map(event => event.id),
    time: hit.event.time,
    least: -group[0].time,
    most: MAX_SECONDS - groupEnd,
  };
}

/** The grabbed start or end lands on the grid, and nothing leaves the pattern's 30 s. */
export function dragAdjustment(drag: EventDrag, offset: number, grid: number): Adjustment {
  'worklet';
  return drag.kind === 'move'
    ? { shift: round3(clamp(snapTo(drag.time + offset, grid) - drag.time, drag.least, drag.most)) }
    : { duration: round3(snapTo(drag.time + drag.duration + offset, grid) - drag.time) };
}

/** Points a second to scroll by while a finger is near an edge that it has moved toward. */
export function edgeSpeed(x: number, fromX: number, width: number): number {
  'worklet';
  if (x < EDGE && x < fromX) return (x - EDGE) * EDGE_SPEED;
  return x > width - EDGE && x > fromX ? (x - width + EDGE) * EDGE_SPEED : 0;
}
