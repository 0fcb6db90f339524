import { toMs } from './precision';
import type { CurvePoint, Envelope } from './types';

export const DEFAULT_ENVELOPE: Envelope = Object.freeze({
  enabled: false,
  attack: 0.05,
  decay: 0.05,
  sustain: 0.7,
  release: 0.1,
});

export function isDefaultEnvelope(envelope: Envelope): boolean {
  return (Object.keys(DEFAULT_ENVELOPE) as (keyof Envelope)[]).every(
    key => envelope[key] === DEFAULT_ENVELOPE[key],
  );
}

function stagesMs({ attack, decay, release }: Envelope): number {
  'worklet';
  return toMs(attack) + toMs(decay) + toMs(release);
}

export function envelopeFits(envelope: Envelope, duration: number): boolean {
  'worklet';
  return !envelope.enabled || stagesMs(envelope) <= toMs(duration);
}

/** Scales an enabled envelope's stages down together, in integers, until they fit. */
export function fitEnvelope(envelope: Envelope, duration: number): Envelope {
  'worklet';
  if (envelopeFits(envelope, duration)) return envelope;
  const scale = (stage: number): number =>
    Math.floor((toMs(stage) * toMs(duration)) / stagesMs(envelope)) / 1000;
  return {
    ...envelope,
    attack: scale(envelope.attack),
    decay: scale(envelope.decay),
    release: scale(envelope.release),
  };
}

/** A fitted envelope as multipliers: 0, 1, sustain, sustain, 0, at strictly increasing times. */
export function envelopePoints(envelope: Envelope, duration: number): CurvePoint[] {
  'worklet';
  const end = toMs(duration);
  const peak = toMs(envelope.attack);
  const fade = end - toMs(envelope.release);
  // With no decay, the drop to the sustain level is a 1 ms step.
  const settled = peak + Math.max(1, toMs(envelope.decay));
  const tailAt = (ms: number): number => envelope.sustain * (ms > fade ? (end - ms) / (end - fade) : 1);

  const points: CurvePoint[] = peak > 0 ? [{ time: 0, value: 0 }] : [];
  points.push({ time: peak / 1000, value: 1 });
  let last = peak;
  for (const ms of [settled, fade, end]) {
    if (ms <= last || ms > end) continue;
    points.push({ time: ms / 1000, value: tailAt(ms) });
    last = ms;
  }
  return points;
}

/** The shape that an envelope has, or would have if it were turned on. */
export function envelopeShape(envelope: Envelope, duration: number): CurvePoint[] {
  return envelopePoints(fitEnvelope({ ...envelope, enabled: true }, duration), duration);
}
