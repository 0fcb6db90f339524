import { handleY, REACH } from './frame';
import { barEndAt, eventsAt, type Point, type Scene } from './hitTest';

/** A tap this close to the last one is a second tap on the same spot. */
const SAME_SPOT = 10;

/** What is selected after a tap among the events. Null if it fell on empty space, and so adds one. */
export function selectionAfterTap(
  point: Point,
  lastTap: Point,
  scene: Scene,
  isSelecting: boolean,
): string[] | null {
  'worklet';
  const { selection, frame } = scene;
  const under = eventsAt(point, scene).map(hit => hit.event.id);
  if (isSelecting) {
    if (under.length === 0) return [];
    return selection.includes(under[0]) ? selection.filter(id => id !== under[0]) : [...selection, under[0]];
  }
  if (under.length > 0) {
    const isAgain =
      selection.length === 1 && Math.hypot(point.x - lastTap.x, point.y - lastTap.y) <= SAME_SPOT;
    return [under[isAgain ? (under.indexOf(selection[0]) + 1) % under.length : 0]];
  }
  const end = barEndAt(point, scene);
  const isOnHandle = end?.distance === 0 && Math.abs(point.y - handleY(end.event.intensity, frame)) <= REACH;
  return isOnHandle ? [...selection] : null;
}
