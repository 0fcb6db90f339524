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
  selection: string;
  handle: string;
}

// Heads are drawn from the top of the stem. They turn from a circle into a diamond, so that
// colour is never the only cue.
const ROUND_HEAD = 'm-20 0a20 20 0 0 1 40 0a20 20 0 0 1 -40 0';
const SOFT_HEAD = 'm-9 -20q9 -9 18 0l11 11q9 9 0 18l-11 11q-9 9 -18 0l-11 -11q-9 -9 0 -18z';
const SHARP_HEAD = 'm0 -30l30 30l-30 30l-30 -30z';
const RING = 'm-44 0a44 44 0 0 1 88 0a44 44 0 0 1 -88 0';

/** With less width than this for each event, heads and outlines would only hide one another. */
const DETAIL_ROOM = 6;

export function eventPaths(
  events: readonly HapticEvent[],
  selection: readonly string[],
  view: Viewport,
  frame: Frame,
): EventPaths {
  'worklet';
  const paths = { ticks: pathPerTint(), bars: pathPerTint(), boxes: '', selection: '', handle: '' };
  const [from, to] = [timeAt(-REACH, view), timeAt(frame.width + REACH, view)];
  const visible = events.filter(event => event.time <= to && event.time + event.duration >= from);
  const isCrowded = visible.length * DETAIL_ROOM > frame.width;
  const marksLightly = isCrowded && selection.length > 1;
  const chosen = new Set(selection);
  const floor = units(frame.floor);

  for (const event of visible) {
    const x = xOf(event.time, view);
    const left = units(x);
    const right = units(x + event.duration * view.scale);
    const y = yOf(event.intensity, frame);
    const top = units(y);
    const tint = tintOf(
      event.sharpness + (event.sharpnessCurve ? valueAt(event.sharpnessCurve, event.duration / 2) : 0),
    );
    let outline: string;

    if (event.type === 'transient') {
      const head = event.sharpness < 1 / 3 ? ROUND_HEAD : event.sharpness < 2 / 3 ? SOFT_HEAD : SHARP_HEAD;
      // In a crowd, a tick is a bar of no width, which leaves only its outline.
      if (isCrowded) paths.bars[tint] += `M${left} ${top}V${floor}`;
      else paths.ticks[tint] += `M${left} ${top}h6V${floor}h-12V${top}z${head}`;
      outline = `M${left} ${top}${RING}`;
    } else {
      const points = intensityPoints(event);
      outline = `M${left} ${floor}V${top}H${right}V${floor}z`;
      paths.bars[tint] += points ? curveArea(points, event.time, frame.floor - y, view, frame) : outline;
      if (points && !isCrowded) paths.boxes += outline;
    }

    if (!chosen.has(event.id)) continue;
    paths.selection += marksLightly ? `M${left - 6} ${top}H${right + 6}` : outline;
    if (selection.length === 1 && event.type === 'continuous') {
      paths.handle = `M${right + units(HANDLE_OFFSET)} ${units(handleY(event.intensity, frame) - 14)}v${units(28)}`;
    }
  }
  return paths;
}
