import { DEFAULT_ENVELOPE } from '../pattern/envelope';
import { intensityPoints } from '../pattern/shape';
import type { HapticEvent } from '../pattern/types';
import type { Track } from '../playback/android/track';
import { countOf } from '../words';

// What the formats that drive a single motor will play, and what they lose.

const MOTOR_SHARPNESS = 0.5;
const DISTINCT_TAPS_SECONDS = 0.0295;

/** Flat segments as events: one for each tap, and one with a stepped curve for each stretch of buzz. */
export function segmentEvents({ taps }: Track, timings: number[], intensities: number[]): HapticEvent[] {
  const tapEdges = new Set(taps.flatMap(tap => [tap.atMs, tap.atMs + tap.lengthMs]));
  const events: HapticEvent[] = [];
  let startMs = 0;
  let ms = 0;
  intensities.forEach((value, i) => {
    const fromMs = ms;
    ms += timings[i];
    if (value === 0) return;
    if (!intensities[i - 1] || tapEdges.has(fromMs)) {
      startMs = fromMs;
      events.push({
        id: String(i),
        type: 'continuous',
        time: startMs / 1000,
        duration: 0,
        intensity: 1,
        sharpness: MOTOR_SHARPNESS,
        envelope: DEFAULT_ENVELOPE,
        intensityCurve: [],
      });
    }
    const event = events[events.length - 1];
    event.duration = (ms - startMs) / 1000;
    for (const at of new Set([fromMs, ms - 1]))
      event.intensityCurve?.push({ time: (at - startMs) / 1000, value });
  });
  return events;
}

export function crowdedTapsLoss(events: readonly HapticEvent[]): string[] {
  const taps = events.filter(event => event.type === 'transient' && event.intensity > 0);
  const count = taps.filter((tap, i) => i > 0 && tap.time - taps[i - 1].time < DISTINCT_TAPS_SECONDS).length;
  return count > 0
    ? [`${countOf(count, 'tap is', 'taps are')} too close to the one before to tell apart.`]
    : [];
}

export function tapsOverBuzzLoss({ taps, levels }: Track): string[] {
  const count = taps.filter(tap => levels[tap.atMs] > 0).length;
  const subject = countOf(count, 'tap interrupts the buzz under it', 'taps interrupt the buzz under them');
  return count > 0 ? [`${subject}, instead of adding to it.`] : [];
}

export function steppedFadesLoss({ bars }: Track): string[] {
  return bars.some(intensityPoints) ? ['Fades play as small steps.'] : [];
}
