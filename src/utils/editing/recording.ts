import { simplifyCurve, tidyCurve } from '../pattern/curve';
import { MAX_SECONDS } from '../pattern/limits';
import { round3 } from '../pattern/precision';
import { DEFAULT_ENVELOPE } from '../pattern/envelope';
import { beatSeconds } from '../pattern/tempo';
import type { CurvePoint, EventDraft, HapticEvent, Tempo } from '../pattern/types';

/** A touch that lasts this long is a hold. */
export const HOLD_SECONDS = 0.16;
/** A finger that is meant to be still wanders by about this much. */
const WANDER = 0.025;

export interface PadTouch {
  finger: string;
  phase: 'down' | 'move' | 'up';
  /** When the screen sensed it, in milliseconds on a clock of its own. */
  timestamp: number;
  intensity: number;
  sharpness: number;
}

/** Where a finger was on the pad, at a time in the pattern. */
export interface PadSample {
  time: number;
  intensity: number;
  sharpness: number;
}

/** One touch, from landing to lifting, as an event. */
export function strokeToEvent(stroke: readonly PadSample[]): EventDraft {
  const [first] = stroke;
  const time = round3(first.time);
  const duration = round3(Math.min(MAX_SECONDS, stroke[stroke.length - 1].time) - time);
  if (duration < HOLD_SECONDS) return { type: 'transient', ...first, time };

  const curve = (valueOf: (sample: PadSample) => number, min: number): CurvePoint[] | undefined => {
    if (stroke.every(sample => Math.abs(valueOf(sample) - valueOf(first)) <= WANDER)) return undefined;
    const points = stroke.map(sample => ({ time: sample.time - first.time, value: valueOf(sample) }));
    return simplifyCurve(tidyCurve(points, duration, min), WANDER);
  };
  const intensity = stroke.reduce((peak, sample) => Math.max(peak, sample.intensity), WANDER);
  return {
    type: 'continuous',
    time,
    duration,
    intensity,
    sharpness: first.sharpness,
    intensityCurve: curve(sample => sample.intensity / intensity, 0),
    sharpnessCurve: curve(sample => sample.sharpness - first.sharpness, -1),
  };
}

/** A click on every beat between two times, counted from the first. That time is negative in a count-in. */
export function metronome(tempo: Tempo, from: number, to: number): HapticEvent[] {
  const beat = beatSeconds(tempo);
  const clicks: HapticEvent[] = [];
  for (let count = Math.ceil((from - 0.001) / beat); count * beat < to - 0.001; count++) {
    const level = count % tempo.beatsPerBar === 0 ? 1 : 0.6;
    const time = Math.max(0, round3(count * beat - from));
    clicks.push({
      id: `click ${count}`,
      type: 'transient',
      time,
      duration: 0,
      intensity: level,
      sharpness: level,
      envelope: DEFAULT_ENVELOPE,
    });
  }
  return clicks;
}
