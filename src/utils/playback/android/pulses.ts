import { MIN_STEP_MS, type Track } from './track';
import type { PulsesEffect } from './types';

// A motor that is only on or off is slow to spin up, so its taps are longer, and time stands in for strength.
const FAINT_TAP_MS = 30;
const STRONG_TAP_MS = 50;
const MIN_PULSE_MS = 20;
const BUZZ_PERIOD_MS = 60;
const REST_BEFORE_TAP_MS = 30;

export function planPulses({ taps, levels }: Track): PulsesEffect {
  const timings: number[] = [];
  let endMs = 0;

  function addPulse(atMs: number, lengthMs: number): void {
    if (atMs === endMs && timings.length > 0) timings[timings.length - 1] += lengthMs;
    else timings.push(atMs - endMs, lengthMs);
    endMs = atMs + lengthMs;
  }

  /** In each period the motor is on for a share of the time that equals the intensity. */
  function addBuzzUntil(limitMs: number): void {
    for (let ms = endMs; ms <= limitMs - MIN_PULSE_MS;) {
      if (levels[ms] === 0) {
        ms++;
        continue;
      }
      const atMs = ms;
      const periodEndMs = Math.min(limitMs, atMs + BUZZ_PERIOD_MS);
      let sum = 0;
      while (ms < periodEndMs && levels[ms] > 0) sum += levels[ms++];
      const isNearlySolid = ms - atMs - sum < MIN_STEP_MS;
      addPulse(atMs, Math.max(MIN_PULSE_MS, isNearlySolid ? ms - atMs : Math.round(sum)));
      ms = Math.max(ms, endMs);
    }
  }

  for (const { atMs, roomMs, intensity } of taps) {
    addBuzzUntil(atMs - REST_BEFORE_TAP_MS);
    addPulse(atMs, Math.min(roomMs, Math.round(FAINT_TAP_MS + (STRONG_TAP_MS - FAINT_TAP_MS) * intensity)));
  }
  addBuzzUntil(levels.length);
  return { tier: 'pulses', timings };
}
