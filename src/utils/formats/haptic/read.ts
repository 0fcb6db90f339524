import { z } from 'zod';
import { stage, type Job } from '../../job';
import { valueAt } from '../../pattern/curve';
import { mapValues } from '../../pattern/levels';
import { round3 } from '../../pattern/precision';
import type { CurvePoint } from '../../pattern/types';
import { Refusal } from '../../refusal';
import { buzzEvent } from '../shapes/buzz';
import { inTimeOrder, refineCurve, sliceUpTo } from '../shapes/curves';
import {
  anything,
  list,
  looseNumber,
  looseObject,
  looseSeconds,
  readEach,
  refuseNewerVersion,
} from '../reading/fields';
import { splitIntoParts, type FileEvent } from '../reading/parts';
import { refuseIfTooDense } from '../reading/pointBudget';
import { Report } from '../reading/report';
import type { Imported } from '../types';

/** A silence this long ends an event. A shorter one is a dip in its curve. */
const PAUSE_SECONDS = 0.1;
/** What Lofelt's and Meta's converters play when a clip gives no frequency. */
const NO_FREQUENCY = [{ time: 0, value: 0 }];
const POINTS_PER_STEP = 32;

const headerSchema = looseObject({
  version: z
    .union([looseObject({ major: anything }).transform(version => version.major), z.unknown()])
    .optional(),
});

const clipSchema = looseObject({
  signals: looseObject({
    continuous: looseObject({ envelopes: looseObject({ amplitude: list, frequency: list.default([]) }) }),
    // Only the format's beta had these.
    impulses: list.catch([]),
  }),
});

const emphasisSchema = looseObject({ amplitude: looseNumber, frequency: looseNumber.optional() });
const pointFields = { time: looseSeconds, value: looseNumber };
const frequencySchema = looseObject(pointFields, { frequency: 'value' });
const amplitudeSchema = looseObject(
  // An emphasis that can't be read is null, which leaves its point usable.
  { ...pointFields, emphasis: emphasisSchema.nullish().catch(null) },
  { amplitude: 'value' },
);

function readTaps(points: z.output<typeof amplitudeSchema>[], report: Report): FileEvent[] {
  return points.flatMap(({ time, emphasis }) => {
    if (emphasis === null) report.add('skippedEvent');
    if (!emphasis) return [];
    if (emphasis.frequency === undefined) report.add('noSharpness');
    const sharpness = report.clamp(emphasis.frequency ?? 0.5);
    const intensity = Math.sqrt(report.clamp(emphasis.amplitude));
    return { type: 'transient', time, duration: 0, intensity, sharpness };
  });
}

/** The stretches in which the envelope sounds. */
function soundingSpans(amplitude: CurvePoint[]): { from: number; to: number }[] {
  const spans: { from: number; to: number }[] = [];
  for (let i = 1; i < amplitude.length; i++) {
    const before = amplitude[i - 1];
    const point = amplitude[i];
    if (before.time === point.time || before.value + point.value === 0) continue;
    const last = spans.at(-1);
    if (last && round3(before.time - last.to) < PAUSE_SECONDS) last.to = point.time;
    else spans.push({ from: before.time, to: point.time });
  }
  return spans;
}

/** Intensity is the root of amplitude, and sharpness of frequency. Under a root, straight lines bend. */
function* root(points: CurvePoint[]): Job<CurvePoint[]> {
  const levels = mapValues(points.slice(0, 1), Math.sqrt);
  for (let first = 0; first < points.length - 1; first += POINTS_PER_STEP) {
    const run = points.slice(first, first + POINTS_PER_STEP + 1);
    levels.push(...refineCurve(mapValues(run, Math.sqrt), time => Math.sqrt(valueAt(run, time))).slice(1));
    refuseIfTooDense(levels.length);
    yield first / points.length;
  }
  return levels;
}

function* readBuzzes(amplitude: CurvePoint[], frequency: CurvePoint[]): Job<FileEvent[]> {
  const intensity = yield* stage(root(amplitude), 0, 0.3);
  const sharpness = yield* stage(root(frequency.length > 0 ? frequency : NO_FREQUENCY), 0.3, 0.6);
  const spans = soundingSpans(amplitude);
  const buzzes: FileEvent[] = [];
  for (const { from, to } of spans) {
    const levels = { intensity: sliceUpTo(intensity, from, to), sharpness: sliceUpTo(sharpness, from, to) };
    buzzes.push(buzzEvent({ time: from, duration: round3(to - from), ...levels }));
    yield 0.6 + (0.4 * buzzes.length) / spans.length;
  }
  return buzzes;
}

function* readPoints<Point extends CurvePoint>(
  entries: unknown[],
  schema: z.ZodType<Point>,
  report: Report,
): Job<Point[]> {
  const points = yield* readEach(entries, schema, report, 'skippedPoint');
  for (const point of points) {
    point.time = report.clamp(point.time, 0, Infinity);
    point.value = report.clamp(point.value);
  }
  yield 1;
  return inTimeOrder(points);
}

export function* readHaptic(file: unknown, name: string): Job<Imported> {
  refuseNewerVersion(headerSchema.parse(file).version);
  const signals = clipSchema.safeParse(file).data?.signals;
  if (!signals)
    throw new Refusal('This .haptic clip has no lists of points under signals.continuous.envelopes.');

  const { envelopes } = signals.continuous;
  const report = new Report();
  report.add('impulses', signals.impulses.length);
  const amplitude = yield* stage(readPoints(envelopes.amplitude, amplitudeSchema, report), 0, 0.3);
  const frequency = yield* stage(readPoints(envelopes.frequency, frequencySchema, report), 0.3, 0.5);
  const buzzes = yield* stage(readBuzzes(amplitude, frequency), 0.5, 0.8);
  const events = buzzes.concat(readTaps(amplitude, report));
  return yield* stage(splitIntoParts(name, { events }, report), 0.8, 1);
}
