import { envelopePoints } from './envelope';
import type { CurvePoint, HapticEvent } from './types';

// An envelope and a drawn curve both become control points here. The waveform, the sound, the plans
// and every exporter read these, so that they cannot disagree about an event's shape.

/** A curve lies inside its event, and holds its end values out to the event's ends. */
function spanning(curve: CurvePoint[] | undefined, event: HapticEvent): CurvePoint[] | null {
  'worklet';
  if (!curve || event.type === 'transient') return null;
  const first = curve[0];
  const last = curve[curve.length - 1];
  const fromStart = first.time > 0 ? [{ time: 0, value: first.value }].concat(curve) : curve;
  return last.time < event.duration
    ? fromStart.concat({ time: event.duration, value: last.value })
    : fromStart;
}

/** What multiplies the event's intensity, from 0 to its duration. Null if it is flat. */
export function intensityPoints(event: HapticEvent): CurvePoint[] | null {
  'worklet';
  return event.type === 'continuous' && event.envelope.enabled
    ? envelopePoints(event.envelope, event.duration)
    : spanning(event.intensityCurve, event);
}

/** What adds to the event's sharpness, from 0 to its duration. Null if it is flat. */
export function sharpnessPoints(event: HapticEvent): CurvePoint[] | null {
  'worklet';
  return spanning(event.sharpnessCurve, event);
}
