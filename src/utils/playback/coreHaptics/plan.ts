import { chunks } from '../../chunks';
import { steady } from '../../pattern/levels';
import { round3 } from '../../pattern/precision';
import { intensityPoints, sharpnessPoints } from '../../pattern/shape';
import type { HapticEvent } from '../../pattern/types';
import { mixEvents } from '../mix/mixEvents';
import { arrangeEvents } from './arrange';
import { chainCurve } from './chain';
import type { CoreHapticsPass, Layer, PlannedCurve, PlannedEvent } from './types';

/** Longer patterns are reported to lose events. Apple publishes no limit, so this is a precaution. */
const MAX_LAYER_EVENTS = 128;

const CONTROLS = [
  { parameter: 'intensity', neutral: 1, pointsOf: intensityPoints },
  { parameter: 'sharpness', neutral: 0, pointsOf: sharpnessPoints },
] as const;

function planCurves(events: HapticEvent[]): PlannedCurve[] {
  const curves: PlannedCurve[] = [];
  for (const { parameter, neutral, pointsOf } of CONTROLS) {
    let held: number = neutral;
    for (const event of events) {
      const own = pointsOf(event);
      if (!own && held === neutral) continue;
      // A control keeps its last value, so an event with no curve of its own needs it set back.
      const points = own ?? steady(neutral, event.duration);
      for (const link of chainCurve(event.time, points, round3)) curves.push({ parameter, ...link });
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
