import { round3 } from '../../pattern/precision';
import type { Tap, Track } from './track';
import type { Primitive, PrimitivesEffect, VibratorCapabilities } from './types';

/** Roughly each primitive's amplitude beside a click's. Android says only that the ticks are light. */
const STRENGTH: Record<Primitive, number> = { CLICK: 1, TICK: 0.5, LOW_TICK: 0.25 };
/** A motor's driver may refuse a long delay, and an app cannot ask what its limit is. */
const MAX_SPACING_MS = 1000;

interface Strike {
  atMs: number;
  primitive: Primitive;
  scale: number;
}

/** Sharpness picks the primitive, unless only a click is strong enough. */
function strikeFor({ atMs, intensity, sharpness }: Tap): Strike {
  const amplitude = intensity * intensity;
  const closest = sharpness < 1 / 3 ? 'LOW_TICK' : sharpness > 2 / 3 ? 'TICK' : 'CLICK';
  const primitive = amplitude <= STRENGTH[closest] ? closest : 'CLICK';
  return { atMs, primitive, scale: Math.max(0.001, round3(amplitude / STRENGTH[primitive])) };
}

/** The part of the plan that is the same on every phone. Null if primitives cannot play this track. */
export function planStrikes({ taps, bars }: Track): Strike[] | null {
  const hasLongRest = taps.some((tap, i) => tap.atMs - (taps[i - 1]?.atMs ?? 0) > MAX_SPACING_MS);
  return bars.length > 0 || taps.length === 0 || hasLongRest ? null : taps.map(strikeFor);
}

/** Null also if the phone lacks a primitive, which would silence them all, or a tap would start late. */
export function planPrimitives(
  track: Track,
  primitiveMs: VibratorCapabilities['primitiveMs'],
): PrimitivesEffect | null {
  const strikes = planStrikes(track);
  if (!strikes) return null;
  const effect: PrimitivesEffect = { tier: 'primitives', primitives: [], scales: [], delays: [] };
  let endMs = 0;
  for (const { atMs, primitive, scale } of strikes) {
    if (primitiveMs[primitive] === 0 || atMs < endMs) return null;
    effect.primitives.push(primitive);
    effect.scales.push(scale);
    effect.delays.push(atMs - endMs);
    endMs = atMs + primitiveMs[primitive];
  }
  return effect;
}
