import { valueAt } from '../../pattern/curve';
import { mapValues, steady } from '../../pattern/levels';
import { round3 } from '../../pattern/precision';
import { orderEvents } from '../../pattern/repair';
import type { CurvePoint, HapticEvent } from '../../pattern/types';
import { countOf } from '../../words';
import { buzzEvent, type Buzz } from '../shapes/buzz';
import { refineCurve } from '../shapes/curves';
import { flatten, flatteningLosses, transientsOf } from '../shapes/flatten';
import type { ExportFormat } from '../types';

/** Players need 40 ms after the last emphasis. One more keeps their float arithmetic from finding 39.9. */
const TAIL_SECONDS = 0.041;

interface AmplitudePoint {
  time: number;
  amplitude: number;
  emphasis?: { amplitude: number; frequency: number };
}

/** Six decimals hold the square of any level. */
const round6 = (value: number): number => Math.round(value * 1e6) / 1e6;
const square = (level: number): number => round6(level * level);

/** Amplitude is the square of intensity, and frequency of sharpness. Squared, straight lines bend. */
function squared(levels: CurvePoint[], start: number): CurvePoint[] {
  const points = refineCurve(mapValues(levels, square), time => square(valueAt(levels, time)), Math.sqrt);
  return points.map(({ time, value }) => ({ time: round3(start + time), value }));
}

/** Silent from time 0, between the buzzes, and until the last tap has had its tail. */
function amplitudeCurve(buzzes: Buzz[], taps: HapticEvent[]): CurvePoint[] {
  const curve = [{ time: 0, value: 0 }];
  const add = (point: CurvePoint): void => {
    const last = curve[curve.length - 1];
    if (point.time > last.time || point.value !== last.value) curve.push(point);
  };
  for (const { time, duration, intensity } of buzzes) {
    add({ time, value: 0 });
    squared(intensity, time).forEach(add);
    add({ time: round3(time + duration), value: 0 });
  }
  add({ time: round3((taps.at(-1)?.time ?? 0) + TAIL_SECONDS), value: 0 });
  return curve;
}

/**
 * An emphasis may not be weaker than its point. So that a soft tap keeps its strength and the buzz keeps
 * its shape, the envelope dips to the tap and returns within the same instant.
 */
function tapPoints({ time, intensity, sharpness }: HapticEvent, curve: CurvePoint[]): AmplitudePoint[] {
  const plain = { time, amplitude: round6(valueAt(curve, time)) };
  const emphasis = { amplitude: square(intensity), frequency: sharpness };
  if (emphasis.amplitude >= plain.amplitude) return [{ ...plain, emphasis }];
  return [plain, { time, amplitude: emphasis.amplitude, emphasis }, plain];
}

function amplitudeEnvelope(buzzes: Buzz[], taps: HapticEvent[]): AmplitudePoint[] {
  const curve = amplitudeCurve(buzzes, taps);
  return curve
    .map(({ time, value }): AmplitudePoint => ({ time, amplitude: value }))
    .concat(taps.flatMap(tap => tapPoints(tap, curve)))
    .sort((a, b) => a.time - b.time);
}

function buriedTapLosses(buzzes: Buzz[], taps: HapticEvent[]): string[] {
  const curve = amplitudeCurve(buzzes, taps);
  const count = taps.filter(tap => tapPoints(tap, curve).length > 1).length;
  if (count === 0) return [];
  return [
    `A transient is an accent on the vibration here, so a player may lose the ${countOf(count, 'that is', 'that are')} softer than it.`,
  ];
}

export const hapticFormat: ExportFormat = {
  id: 'haptic',
  label: '.haptic',
  extension: 'haptic',
  mimeType: 'application/octet-stream',
  usage: "For Unity, Unreal and Quest: import it as a clip with Meta's Haptics SDK or Nice Vibrations.",
  write({ name, events }) {
    const buzzes = flatten(events);
    const amplitude = amplitudeEnvelope(buzzes, transientsOf(events));
    const frequencies =
      buzzes.length > 0
        ? buzzes.flatMap(buzz => squared(buzz.sharpness, buzz.time))
        : steady(0, amplitude[amplitude.length - 1].time);
    const frequency = frequencies.map(({ time, value }) => ({ time, frequency: value }));
    const clip = {
      version: { major: 1, minor: 0, patch: 0 },
      metadata: { editor: 'Thrum', project: name },
      signals: { continuous: { envelopes: { amplitude, frequency } } },
    };
    return `${JSON.stringify(clip, null, 2)}\n`;
  },
  rendition({ events }) {
    const buzzes = flatten(events);
    const taps = transientsOf(events);
    return {
      events: orderEvents([...buzzes.map(buzzEvent), ...taps]),
      losses: [...flatteningLosses(events), ...buriedTapLosses(buzzes, taps)],
    };
  },
};
