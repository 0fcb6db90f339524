import { playLength } from '../../pattern/measure';
import { clamp, round3, toMs } from '../../pattern/precision';
import type { HapticEvent } from '../../pattern/types';
import { buzzLevels } from '../mix/samples';

const ROUND_TAP_MS = 36;
const SHARP_TAP_MS = 20;
/** Room after the last event for it to die away in any tier. */
const TAIL_MS = 100;

/** The shortest time for which a motor can usefully hold a level. */
export const MIN_STEP_MS = 10;

export interface Tap {
  atMs: number;
  lengthMs: number;
  /** The longest that it could last and still leave a gap before the next tap. */
  roomMs: number;
  /** Never less than the buzz that it starts on. */
  intensity: number;
  sharpness: number;
}

/** A pattern for a motor that plays one thing at a time. Every tier is made from it. */
export interface Track {
  taps: Tap[];
  bars: HapticEvent[];
  /** The intensity of the bars in each millisecond, ending in silence. */
  levels: Float32Array;
}

type Hit = Pick<Tap, 'atMs' | 'intensity' | 'sharpness'>;

/** Transients on one millisecond add up, as they are drawn. */
function mergeHits(transients: readonly HapticEvent[], latestMs: number): Hit[] {
  const hits: Hit[] = [];
  for (const { time, intensity, sharpness } of transients) {
    const atMs = Math.min(toMs(time), latestMs);
    const last = hits[hits.length - 1];
    if (last?.atMs === atMs) {
      last.intensity += intensity;
      last.sharpness += ((sharpness - last.sharpness) * intensity) / last.intensity;
    } else hits.push({ atMs, intensity, sharpness });
  }
  return hits;
}

/** The gap gives way before the tap does. */
function roomWithin(spacingMs: number): number {
  return Math.max(spacingMs - MIN_STEP_MS, clamp(spacingMs - 1, 1, MIN_STEP_MS));
}

/** A loop's next pass cuts the motor off at `cutOffMs`, so a tap just before that is brought forward. */
export function makeTrack(events: readonly HapticEvent[], cutOffMs: number = Infinity): Track {
  const felt = events.filter(event => event.intensity > 0);
  const bars = felt.filter(event => event.type === 'continuous');
  const levels = buzzLevels(bars, toMs(playLength(felt)) + TAIL_MS);
  const hits = mergeHits(
    felt.filter(event => event.type === 'transient'),
    Math.max(0, cutOffMs - SHARP_TAP_MS),
  );
  const taps = hits.map(({ atMs, intensity, sharpness }, index): Tap => {
    const roomMs = roomWithin((hits[index + 1]?.atMs ?? Infinity) - atMs);
    const lengthMs = Math.min(roomMs, Math.round(ROUND_TAP_MS + (SHARP_TAP_MS - ROUND_TAP_MS) * sharpness));
    return { atMs, lengthMs, roomMs, intensity: clamp(intensity, levels[atMs], 1), sharpness: round3(sharpness) };
  });
  return { taps, bars, levels };
}
