import { sliceCurve } from './curve';
import { envelopePoints } from './envelope';
import type { CurvePoint, HapticEvent } from './types';

// An envelope and a drawn curve both become control points here. The waveform, the sound, the plans
// and every exporter read these, so that they cannot disagree about an event's shape.

function spanning(curve: CurvePoint[] | undefined, event: HapticEvent): CurvePoint[] | null {
  'worklet';
  if (!curve || event.type === 'transient') return null;
  const spans = curve[0].time === 0 && curve[curve.length - 1].time === event.duration;
  return spans ? curve : sliceCurve(curve, 0, event.duration);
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
