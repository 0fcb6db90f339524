import { sliceCurve } from './curve';
import { DEFAULT_ENVELOPE } from './envelope';
import { eventEnd } from './measure';
import { round3 } from './precision';
import { intensityPoints, sharpnessPoints } from './shape';
import type { HapticEvent } from './types';

function cut(event: HapticEvent, start: number, end: number): HapticEvent {
  const { intensityCurve, sharpnessCurve, ...plain } = event;
  const part: HapticEvent = { ...plain, duration: round3(end - start), envelope: DEFAULT_ENVELOPE };
  const intensity = intensityPoints(event);
  const sharpness = sharpnessPoints(event);
  if (intensity) part.intensityCurve = sliceCurve(intensity, start, end);
  if (sharpness) part.sharpnessCurve = sliceCurve(sharpness, start, end);
  return part;
}

/**
 * What plays from `from` up to (not including) `to`, counted from `from`. A cut event keeps its shape
 * as curves. It is not repaired, so it may be shorter than a stored event can be.
 */
export function sliceEvents(events: readonly HapticEvent[], from: number, to: number): HapticEvent[] {
  const parts: HapticEvent[] = [];
  for (const event of events) {
    const end = eventEnd(event);
    if (event.time >= to || (event.time < from && end <= from)) continue;
    const isWhole = event.time >= from && end <= to;
    const part = isWhole
      ? event
      : cut(event, round3(Math.max(0, from - event.time)), round3(Math.min(end, to) - event.time));
    parts.push(from === 0 ? part : { ...part, time: round3(Math.max(0, event.time - from)) });
  }
  return parts;
}
