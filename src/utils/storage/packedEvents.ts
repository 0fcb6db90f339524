import { z } from 'zod';
import { isDefaultEnvelope } from '../pattern/envelope';
import type { CurvePoint, EventDraft, HapticEvent } from '../pattern/types';

const number = z.number();

/** Time, value, time, value and so on. */
const packedCurve = z.array(number).refine(numbers => numbers.length % 2 === 0);

const packedShape = z.object({
  /** Enabled, attack, decay, sustain, release. */
  e: z.tuple([z.boolean(), number, number, number, number]).optional(),
  i: packedCurve.optional(),
  s: packedCurve.optional(),
});

/** Time, intensity and sharpness; a continuous event goes on with its duration and shape. */
export const packedEventSchema = z.tuple([number, number, number, number.optional(), packedShape.optional()]);

type PackedEvent = z.infer<typeof packedEventSchema>;

function packCurve(points?: CurvePoint[]): number[] | undefined {
  return points?.flatMap(({ time, value }) => [time, value]);
}

function unpackCurve(numbers: number[] = []): CurvePoint[] {
  const points: CurvePoint[] = [];
  for (let i = 0; i < numbers.length; i += 2) points.push({ time: numbers[i], value: numbers[i + 1] });
  return points;
}

export function packEvent(event: HapticEvent): PackedEvent {
  const { time, intensity, sharpness, duration, envelope } = event;
  if (event.type === 'transient') return [time, intensity, sharpness];
  const { enabled, attack, decay, sustain, release } = envelope;
  const shape: z.infer<typeof packedShape> = {
    e: isDefaultEnvelope(envelope) ? undefined : [enabled, attack, decay, sustain, release],
    i: packCurve(event.intensityCurve),
    s: packCurve(event.sharpnessCurve),
  };
  return [time, intensity, sharpness, duration, shape];
}

export function unpackEvent([time, intensity, sharpness, duration, shape]: PackedEvent): EventDraft {
  if (duration === undefined) return { type: 'transient', time, intensity, sharpness };
  const { e, i, s } = shape ?? {};
  return {
    type: 'continuous',
    time,
    intensity,
    sharpness,
    duration,
    envelope: e && { enabled: e[0], attack: e[1], decay: e[2], sustain: e[3], release: e[4] },
    intensityCurve: unpackCurve(i),
    sharpnessCurve: unpackCurve(s),
  };
}
