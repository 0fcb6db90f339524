import { intensityPoints } from '../pattern/shape';
import type { HapticEvent } from '../pattern/types';
import { curveArea } from './curvePaths';
import { HANDLE_OFFSET, handleY, REACH, units, yOf, type Frame } from './frame';
import { pathPerTint, tintOf } from './tints';
import { xOf, type Viewport } from './viewport';

export interface EventPaths {
  /** A path per tint. */
  ticks: string[];
  bars: string[];
  /** The faint full-height box behind a shaped bar. */
  boxes: string;
  selection: string;
  handle: string;
}

// Heads are drawn from the top of the stem. They turn from a circle into a diamond, so that
// colour is never the only cue.
const ROUND_HEAD = 'm-20 0a20 20 0 0 1 40 0a20 20 0 0 1 -40 0';
const SOFT_HEAD = 'm-9 -20q9 -9 18 0l11 11q9 9 0 18l-11 11q-9 9 -18 0l-11 -11q-9 -9 0 -18z';
const SHARP_HEAD = 'm0 -30l30 30l-30 30l-30 -30z';
const RING = 'm-44 0a44 44 0 0 1 88 0a44 44 0 0 1 -88 0';

function box(left: number, right: number, top: number, floor: number): string {
  'worklet';
  return `M${left} ${floor}V${top}H${right}V${floor}z`;
}

export function eventPaths(
  events: readonly HapticEvent[],
  selection: readonly string[],
  view: Viewport,
  frame: Frame,
): EventPaths {
  'worklet';
  const paths = { ticks: pathPerTint(), bars: pathPerTint(), boxes: '', selection: '', handle: '' };
  const chosen = new Set(selection);
  const floor = units(frame.floor);
  for (const event of events) {
    const x = xOf(event.time, view);
    const endX = x + event.duration * view.scale;
    if (endX < -REACH || x > frame.width + REACH) continue;
    const left = units(x);
    const top = units(yOf(event.intensity, frame));
    const tint = tintOf(event.sharpness);

    if (event.type === 'transient') {
      const head = event.sharpness < 1 / 3 ? ROUND_HEAD : event.sharpness < 2 / 3 ? SOFT_HEAD : SHARP_HEAD;
      paths.ticks[tint] += `M${left} ${top}h6V${floor}h-12V${top}z${head}`;
      if (chosen.has(event.id)) paths.selection += `M${left} ${top}${RING}`;
      continue;
    }

    const outline = box(left, units(endX), top, floor);
    const points = intensityPoints(event);
    paths.bars[tint] += points
      ? curveArea(points, event.time, frame.floor - yOf(event.intensity, frame), view, frame)
      : outline;
    if (points) paths.boxes += outline;
    if (!chosen.has(event.id)) continue;
    paths.selection += outline;
    if (selection.length === 1)
      paths.handle = `M${units(endX + HANDLE_OFFSET)} ${units(handleY(event.intensity, frame) - 14)}v${units(28)}`;
  }
  return paths;
}
