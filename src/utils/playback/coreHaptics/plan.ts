import { chunks } from '../../chunks';
import { round3 } from '../../pattern/precision';
import { intensityPoints, sharpnessPoints } from '../../pattern/shape';
import type { CurvePoint, HapticEvent } from '../../pattern/types';
import { arrangeEvents } from './arrange';
import { mixEvents } from './mix';
import type { CoreHapticsPass, Layer, PlannedCurve, PlannedEvent } from './types';

const MAX_CURVE_POINTS = 16;
/** Longer patterns are reported to lose events. Apple publishes no limit, so this is a precaution. */
const MAX_LAYER_EVENTS = 128;

const CONTROLS = [
  { parameter: 'intensity', neutral: 1, pointsOf: intensityPoints },
  { parameter: 'sharpness', neutral: 0, pointsOf: sharpnessPoints },
] as const;

/** Any number of points as curves end to end, each starting on the last point of the one before. */
function chain(parameter: PlannedCurve['parameter'], start: number, points: CurvePoint[]): PlannedCurve[] {
  if (points.length <= MAX_CURVE_POINTS) return [{ parameter, time: start, points }];
  const curves: PlannedCurve[] = [];
  for (let first = 0; first < points.length - 1; first += MAX_CURVE_POINTS - 1) {
    const offset = points[first].time;
    curves.push({
      parameter,
      time: round3(start + offset),
      points: points
        .slice(first, first + MAX_CURVE_POINTS)
        .map(({ time, value }) => ({ time: round3(time - offset), value })),
    });
  }
  return curves;
}

function planCurves(events: HapticEvent[]): PlannedCurve[] {
  const curves: PlannedCurve[] = [];
  for (const { parameter, neutral, pointsOf } of CONTROLS) {
    let held: number = neutral;
    for (const event of events) {
      const own = pointsOf(event);
      if (!own && held === neutral) continue;
      // A control keeps its last value, so an event with no curve of its own needs it set back.
      const points = own ?? [0, event.duration].map(time => ({ time, value: neutral }));
      curves.push(...chain(parameter, event.time, points));
      held = points[points.length - 1].value;
    }
  }
  return curves.sort((a, b) => a.time - b.time);
}

function planEvent({ type, time, duration, intensity, sharpness }: HapticEvent): PlannedEvent {
  return { type, time, duration, intensity, sharpness };
}

/** Compiles ordered events for Core Haptics. Playback and the Swift export both only translate this. */
export function planCoreHaptics(events: readonly HapticEvent[], duration: number): CoreHapticsPass {
  const { plain, lanes } = arrangeEvents(events);
  const layers = [plain, ...lanes.map(lane => lane.map(mixEvents))]
    .flatMap(group => chunks(group, MAX_LAYER_EVENTS))
    .map((part): Layer => ({ events: part.map(planEvent), curves: planCurves(part) }));
  return { duration, layers };
}
