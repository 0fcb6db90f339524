import { stretchCurve } from '../pattern/curve';
import { fitEnvelope } from '../pattern/envelope';
import { MAX_SECONDS, MIN_DURATION } from '../pattern/limits';
import { clamp, round3 } from '../pattern/precision';
import type { HapticEvent } from '../pattern/types';

/** New values for an event; `shift` moves it by that many seconds. */
export type Adjustment = Partial<Omit<HapticEvent, 'id' | 'type'>> & { shift?: number };

/** Curves stretch with the duration, which is trimmed at the limit. Previews and edits both use this. */
export function adjustEvent(event: HapticEvent, adjustment: Adjustment): HapticEvent {
  'worklet';
  const next = { ...event, ...adjustment };
  next.time = round3(next.time + (adjustment.shift ?? 0));
  if (event.type === 'transient') return next;

  next.duration = round3(clamp(next.duration, MIN_DURATION, Math.max(MIN_DURATION, MAX_SECONDS - next.time)));
  next.envelope = fitEnvelope(next.envelope, next.duration);
  const factor = next.duration / event.duration;
  if (factor !== 1 && next.intensityCurve) next.intensityCurve = stretchCurve(next.intensityCurve, factor);
  if (factor !== 1 && next.sharpnessCurve) next.sharpnessCurve = stretchCurve(next.sharpnessCurve, factor);
  return next;
}
