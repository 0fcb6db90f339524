import { mapJob, stage, type Job } from '../../job';
import { MIN_DURATION } from '../../pattern/limits';
import { eventEnd } from '../../pattern/measure';
import { round3 } from '../../pattern/precision';
import { Refusal } from '../../refusal';
import { readEach } from '../reading/fields';
import { refuseIfTooManyEvents, splitIntoParts, type FileEvent } from '../reading/parts';
import { refuseIfTooDense } from '../reading/pointBudget';
import { Report } from '../reading/report';
import type { Imported } from '../types';
import { bake, builtInEnvelope } from './bake';
import { pointsBetween } from './control';
import { readControls, type Controls } from './readControls';
import {
  entrySchema,
  eventParameterSchema,
  eventSchema,
  fileSchema,
  type EventParameters,
  type WrittenEvent,
} from './schema';
import { sharesAfterWidening } from './widen';

function* readEvent(written: WrittenEvent, share: number, report: Report): Job<FileEvent> {
  const given = yield* readEach(written.EventParameters, eventParameterSchema, report, 'skippedParameter');
  const parameters: EventParameters = {};
  for (const { ParameterID, ParameterValue } of given) {
    if (ParameterID) parameters[ParameterID] = ParameterValue;
    else report.add('unknownParameter');
  }
  if (written.Time === undefined) report.add('noTime');
  if (parameters.intensity === undefined) report.add('noIntensity');
  if (parameters.sharpness === undefined) report.add('noSharpness');
  if (written.strayCurves) report.add('strayCurves');

  const start = report.clamp(written.Time ?? 0, 0, Infinity);
  const time = round3(start);
  const intensity = share * report.clamp(parameters.intensity ?? 1);
  const sharpness = report.clamp(parameters.sharpness ?? 0.5);
  if (written.EventType === 'transient')
    return { type: 'transient', time, duration: 0, intensity, sharpness };

  // Rounding the end, not the duration, keeps events that touch from overlapping.
  const length = round3(round3(start + written.EventDuration) - time);
  if (length < MIN_DURATION) report.add('widened');
  const held = Math.max(MIN_DURATION, length);
  const intensityCurve = builtInEnvelope(parameters, held, report);
  return {
    type: 'continuous',
    time,
    duration: intensityCurve?.at(-1)?.time ?? held,
    intensity,
    sharpness,
    intensityCurve,
  };
}

function* readEvents(entries: unknown[], report: Report): Job<FileEvent[]> {
  refuseIfTooManyEvents(entries.length);
  const written = yield* stage(readEach(entries, eventSchema, report, 'skippedEvent'), 0, 0.4);
  const haptic = written.filter(event => !event.EventType.startsWith('audio'));
  report.add('audio', written.length - haptic.length);
  const shares = sharesAfterWidening(haptic);
  const reading = mapJob(haptic, (event, index) => readEvent(event, shares[index], report));
  return yield* stage(reading, 0.4, 1);
}

function* bakeEach(events: FileEvent[], controls: Controls, report: Report): Job<FileEvent[]> {
  const baked: FileEvent[] = [];
  let points = 0;
  for (const [index, event] of events.entries()) {
    const end = eventEnd(event);
    points +=
      pointsBetween(controls.intensity, event.time, end) + pointsBetween(controls.sharpness, event.time, end);
    refuseIfTooDense(points);
    for (const piece of bake(event, controls, report)) baked.push(piece);
    yield index / events.length;
  }
  return baked;
}

export function* readAhap(root: unknown, name: string): Job<Imported> {
  const file = fileSchema.safeParse(root).data;
  if (!file) throw new Refusal('The "Pattern" of this AHAP file isn\'t a list.');

  const report = new Report();
  if (file.strayCurves) report.add('strayCurves');
  const entries = yield* stage(readEach(file.Pattern, entrySchema, report, 'skippedEntry'), 0, 0.1);
  const all = (kind: keyof (typeof entries)[number]): unknown[] =>
    entries.flatMap(entry => entry[kind] ?? []);
  const written = yield* stage(readEvents(all('Event'), report), 0.1, 0.4);
  const controls = yield* stage(readControls(all('ParameterCurve'), all('Parameter'), report), 0.4, 0.7);
  const events = yield* stage(bakeEach(written, controls, report), 0.7, 0.85);
  return yield* stage(splitIntoParts(name, { events }, report), 0.85, 1);
}
