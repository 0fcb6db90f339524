import { tidyCurve } from '../../pattern/curve';
import { DEFAULT_ENVELOPE } from '../../pattern/envelope';
import { mapValues } from '../../pattern/levels';
import { round3 } from '../../pattern/precision';
import type { CurvePoint, HapticEvent } from '../../pattern/types';
import { cornersOf, isFlat } from './curves';

/** A stretch of continuous vibration as the levels that are felt, 0 to 1, at times from its start. */
export interface Buzz {
  time: number;
  duration: number;
  intensity: CurvePoint[];
  sharpness: CurvePoint[];
}

/** The event that plays a buzz: as tall as its peak, with a curve only for a level that moves. */
export function buzzEvent({ time, duration, intensity, sharpness }: Buzz): HapticEvent {
  const peak = intensity.reduce((highest, point) => Math.max(highest, point.value), 0);
  const event: HapticEvent = {
    id: '',
    type: 'continuous',
    time,
    duration,
    intensity: round3(peak),
    sharpness: round3(sharpness[0].value),
    envelope: DEFAULT_ENVELOPE,
  };
  if (!isFlat(intensity)) {
    const gains = mapValues(cornersOf(intensity), value => value / peak);
    event.intensityCurve = tidyCurve(gains, duration, 0);
  }
  if (!isFlat(sharpness)) {
    const shifts = mapValues(cornersOf(sharpness), value => value - event.sharpness);
    event.sharpnessCurve = tidyCurve(shifts, duration, -1);
  }
  return event;
}
