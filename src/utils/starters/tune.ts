import { valueAt } from '../pattern/curve';
import { makeEvents } from '../pattern/repair';
import { repairTempo } from '../pattern/tempo';
import type { CurvePoint, Design, EventDraft } from '../pattern/types';
import type { Starter } from '.';
import type { Contour, Stroke } from './notation';

export interface Dials {
  strength: number;
  sharpness: number;
  speed: number;
}

/** These leave a starter as it was designed. */
export const NEUTRAL_DIALS: Dials = { strength: 1, sharpness: 0, speed: 1 };

export const DIAL_RANGES: Record<keyof Dials, { min: number; max: number }> = {
  strength: { min: 0.25, max: 2 },
  sharpness: { min: -1, max: 1 },
  speed: { min: 0.5, max: 2 },
};

/** How far towards 0 or 1 the ends of the sharpness dial pull. */
const SHARPNESS_PULL = 0.8;

// Both dials bend levels towards a limit and never clip at it, so that accents survive any setting.
const strengthen = (level: number, dial: number): number => (dial <= 1 ? level * dial : level ** (1 / dial));
const sharpen = (level: number, dial: number): number =>
  level + SHARPNESS_PULL * dial * (dial < 0 ? level : 1 - level);

const levelsOf = (contour: Contour): number[] => (typeof contour === 'number' ? [contour] : contour);

function spread(levels: number[], length: number): CurvePoint[] {
  return levels.map((value, i) => ({ time: (length * i) / Math.max(1, levels.length - 1), value }));
}

function draftsOf(stroke: Stroke, dials: Dials): EventDraft[] {
  const seconds = (ms: number): number => ms / 1000 / dials.speed;
  const intensities = levelsOf(stroke.intensity).map(level => strengthen(level, dials.strength));
  const sharpnesses = levelsOf(stroke.sharpness).map(level => sharpen(level, dials.sharpness));

  if (stroke.kind === 'taps') {
    const intensity = spread(intensities, stroke.times.length - 1);
    const sharpness = spread(sharpnesses, stroke.times.length - 1);
    return stroke.times.map((ms, i) => ({
      type: 'transient',
      time: seconds(ms),
      intensity: valueAt(intensity, i),
      sharpness: valueAt(sharpness, i),
    }));
  }

  const duration = seconds(stroke.length);
  const intensity = Math.max(...intensities);
  const sharpness = sharpnesses.reduce((sum, level) => sum + level) / sharpnesses.length;
  const curve = (levels: number[]): CurvePoint[] => (levels.length > 1 ? spread(levels, duration) : []);
  return [
    {
      type: 'continuous',
      time: seconds(stroke.start),
      duration,
      intensity,
      sharpness,
      intensityCurve: curve(intensities.map(level => level / intensity)),
      sharpnessCurve: curve(sharpnesses.map(level => level - sharpness)),
    },
  ];
}

export function tuneStarter({ name, strokes, meter }: Starter, dials: Dials = NEUTRAL_DIALS): Design {
  const events = makeEvents(strokes.flatMap(stroke => draftsOf(stroke, dials)));
  if (!meter) return { name, events };
  return { name, events, tempo: repairTempo({ ...meter, bpm: (60_000 / meter.beatMs) * dials.speed }) };
}
