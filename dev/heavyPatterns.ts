import { MAX_EVENTS, MAX_POINTS } from '../src/utils/pattern/limits';
import { makeEvents } from '../src/utils/pattern/repair';
import type { CurvePoint, HapticEvent } from '../src/utils/pattern/types';
import { seededRandom } from './random';

/** Faint bars with envelopes, all sounding at 1 s. */
export function piledEnvelopes(count: number, seed: number): HapticEvent[] {
  const random = seededRandom(seed);
  return makeEvents(
    Array.from({ length: count }, () => ({
      type: 'continuous',
      time: random(),
      duration: 1.1 + random(),
      intensity: (0.5 + 3 * random()) / count,
      sharpness: random(),
      envelope: { enabled: true, attack: random() / 2, decay: 0.1, sustain: random(), release: random() / 2 },
    })),
  );
}

/** Bars of one length, spread over 30 s, that hold all the curve points a pattern may. */
export function fullOfPoints(duration: number, seed: number, count: number = MAX_EVENTS): HapticEvent[] {
  const random = seededRandom(seed);
  const length = MAX_POINTS / count / 2;
  const curve = (min: number): CurvePoint[] =>
    Array.from({ length }, (_, i) => ({ time: (duration * (i + 0.5)) / length, value: min + random() }));
  return makeEvents(
    Array.from({ length: count }, (_, index) => ({
      type: 'continuous',
      time: ((30 - duration) * index) / count,
      duration,
      intensity: 0.01 + random() / Math.max(1, duration * 8),
      sharpness: random(),
      intensityCurve: curve(0),
      sharpnessCurve: curve(-0.5),
    })),
  );
}
