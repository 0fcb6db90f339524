import { valueAt } from '../pattern/curve';
import { intensityPoints } from '../pattern/shape';
import type { HapticEvent } from '../pattern/types';
import { curveArea } from './curvePaths';
import { HANDLE_OFFSET, handleY, REACH, units, yOf, type Frame } from './frame';
import { pathPerTint, tintOf } from './tints';
import { timeAt, xOf, type Viewport } from './viewport';

interface EventPaths {
  /** A path per tint. */
  ticks: string[];
  bars: string[];
  /** The faint full-height box behind a shaped bar. */
  boxes: string;
}

/** An event's edges, in `units`. */
type Bounds = Record<'left' | 'right' | 'top' | 'floor', number>;

// Heads are drawn from the top of the stem. They turn from a circle into a diamond, so that
// colour is never the only cue.
const ROUND_HEAD = 'm-20 0a20 20 0 0 1 40 0a20 20 0 0 1 -40 0';
const SOFT_HEAD = 'm-9 -20q9 -9 18 0l11 11q9 9 0 18l-11 11q-9 9 -18 0l-11 -11q-9 -9 0 -18z';
const SHARP_HEAD = 'm0 -30l30 30l-30 30l-30 -30z';
const RING = 'm-44 0a44 44 0 0 1 88 0a44 44 0 0 1 -88 0';

/** With less width than this for each event, heads and outlines would only hide one another. */
const DETAIL_ROOM = 6;

function visibleEvents(events: readonly HapticEvent[], view: Viewport, width: number): HapticEvent[] {
  'worklet';
  const [from, to] = [timeAt(-REACH, view), timeAt(width + REACH, view)];
  return events.filter(event => event.time <= to && event.time + event.duration >= from);
}

export function areCrowded(events: readonly HapticEvent[], view: Viewport, width: number): boolean {
  'worklet';
  return visibleEvents(events, view, width).length * DETAIL_ROOM > width;
}

function boundsOf(event: HapticEvent, view: Viewport, frame: Frame): Bounds {
  'worklet';
  const x = xOf(event.time, view);
  return {
    left: units(x),
    right: units(x + event.duration * view.scale),
    top: units(yOf(event.intensity, frame)),
    floor: units(frame.floor),
  };
}

function boxPath({ left, right, top, floor }: Bounds): string {
  'worklet';
  return `M${left} ${floor}V${top}H${right}V${floor}z`;
}

export function eventPaths(
  events: readonly HapticEvent[],
  view: Viewport,
  frame: Frame,
  isCrowded: boolean,
): EventPaths {
  'worklet';
  const paths = { ticks: pathPerTint(), bars: pathPerTint(), boxes: '' };
  for (const event of visibleEvents(events, view, frame.width)) {
    const bounds = boundsOf(event, view, frame);
    const tint = tintOf(
      event.sharpness + (event.sharpnessCurve ? valueAt(event.sharpnessCurve, event.duration / 2) : 0),
    );
    if (event.type === 'transient') {
      const { left, top, floor } = bounds;
      const head = event.sharpness < 1 / 3 ? ROUND_HEAD : event.sharpness < 2 / 3 ? SOFT_HEAD : SHARP_HEAD;
      // In a crowd, a tick is a bar of no width, which leaves only its outline.
      if (isCrowded) paths.bars[tint] += `M${left} ${top}V${floor}`;
      else paths.ticks[tint] += `M${left} ${top}h6V${floor}h-12V${top}z${head}`;
    } else {
      const points = intensityPoints(event);
      const height = frame.floor - yOf(event.intensity, frame);
      paths.bars[tint] += points ? curveArea(points, event.time, height, view, frame) : boxPath(bounds);
      if (points && !isCrowded) paths.boxes += boxPath(bounds);
    }
  }
  return paths;
}

/** The outlines of the selected events, and the resize handle of a lone bar. */
export function selectionPaths(
  selected: readonly HapticEvent[],
  view: Viewport,
  frame: Frame,
  isCrowded: boolean,
): { outlines: string; handle: string } {
  'worklet';
  const paths = { outlines: '', handle: '' };
  for (const event of visibleEvents(selected, view, frame.width)) {
    const bounds = boundsOf(event, view, frame);
    const { left, right, top } = bounds;
    if (isCrowded && selected.length > 1) paths.outlines += `M${left - 6} ${top}H${right + 6}`;
    else paths.outlines += event.type === 'transient' ? `M${left} ${top}${RING}` : boxPath(bounds);
    if (selected.length === 1 && event.type === 'continuous') {
      paths.handle = `M${right + units(HANDLE_OFFSET)} ${units(handleY(event.intensity, frame) - 14)}v${units(28)}`;
    }
  }
  return paths;
}
