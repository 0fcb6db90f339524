import type { Job } from '../../job';
import { simplifyCurve } from '../../pattern/curve';
import { MAX_POINTS } from '../../pattern/limits';
import { pointCount } from '../../pattern/measure';
import type { HapticEvent } from '../../pattern/types';
import { Refusal } from '../../refusal';
import type { Report } from './report';

const FIRST_TOLERANCE = 0.002;
const TOLERANCE_GROWTH = 1.5;
/** Converting multiplies a file's points, so that a small file can ask for more than memory holds. */
const MAX_CONVERTED_POINTS = 1_000_000;

/** Call it with the running total while converting a file's curves. */
export function refuseIfTooDense(points: number): void {
  if (points > MAX_CONVERTED_POINTS) {
    throw new Refusal('This file is too dense to open: its events would need over a million curve points.');
  }
}

function simplifyEvent(event: HapticEvent, tolerance: number): HapticEvent {
  const simpler = { ...event };
  if (event.intensityCurve) simpler.intensityCurve = simplifyCurve(event.intensityCurve, tolerance);
  if (event.sharpnessCurve) simpler.sharpnessCurve = simplifyCurve(event.sharpnessCurve, tolerance);
  return simpler;
}

/** Simplifies one pattern's curves no more than it takes to fit the point limit. */
export function* fitPointBudget(events: HapticEvent[], report: Report): Job<HapticEvent[]> {
  let fitted = events;
  for (let tolerance = FIRST_TOLERANCE; pointCount(fitted) > MAX_POINTS; tolerance *= TOLERANCE_GROWTH) {
    fitted = [];
    for (const event of events) {
      fitted.push(simplifyEvent(event, tolerance));
      yield Math.min(1, tolerance);
    }
  }
  report.add('simplified', pointCount(events) - pointCount(fitted));
  return fitted;
}
