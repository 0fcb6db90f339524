import { z } from 'zod';
import { mapJob, stage, type Job } from '../../job';
import { envelopeFits } from '../../pattern/envelope';
import { MAX_ENVELOPE_STAGE, MAX_EVENTS, MAX_SECONDS, MIN_DURATION } from '../../pattern/limits';
import { cleanName } from '../../pattern/names';
import { round3 } from '../../pattern/precision';
import { makeEvents } from '../../pattern/repair';
import { repairTempo } from '../../pattern/tempo';
import type { CurvePoint, Envelope, EventDraft, Tempo } from '../../pattern/types';
import { Refusal } from '../../refusal';
import {
  anything,
  keyword,
  list,
  looseBoolean,
  looseNumber,
  looseObject,
  readEach,
  refuseNewerVersion,
} from '../reading/fields';
import { fitPointBudget } from '../reading/pointBudget';
import { Report } from '../reading/report';
import type { Imported } from '../types';
import { FORMAT_MARKER } from './write';

const fileSchema = looseObject({
  format: keyword.catch(''),
  version: anything,
  name: z.union([z.string(), z.number().transform(String)]).catch(''),
  events: list.optional().catch(undefined),
  tempo: anything,
});

const eventSchema = looseObject({
  type: keyword.pipe(z.enum(['transient', 'continuous'])),
  time: looseNumber,
  duration: looseNumber.default(0),
  intensity: looseNumber,
  sharpness: looseNumber,
  envelope: looseObject({
    enabled: looseBoolean,
    attack: looseNumber,
    decay: looseNumber,
    sustain: looseNumber,
    release: looseNumber,
  }).optional(),
  intensityCurve: list.default([]),
  sharpnessCurve: list.default([]),
}).refine(event => event.type === 'transient' || event.duration > 0);

type WrittenEvent = z.output<typeof eventSchema>;

const pointSchema = looseObject({ time: looseNumber, value: looseNumber });

const tempoSchema = looseObject({
  bpm: looseNumber,
  beatsPerBar: looseNumber.optional(),
  stepsPerBeat: looseNumber.optional(),
  countIn: looseBoolean.optional(),
  loopBars: looseNumber.optional(),
});

function readTempo(written: unknown, report: Report): { tempo?: Tempo } {
  if (written === undefined) return {};
  const draft = tempoSchema.safeParse(written).data;
  if (!draft) {
    report.add('tempo');
    return {};
  }
  const tempo = repairTempo(draft);
  for (const [key, value] of Object.entries(draft)) {
    if (typeof value === 'number' && round3(value) !== tempo[key as keyof Tempo]) report.add('clamped');
  }
  return { tempo };
}

function readEnvelope(written: Envelope, duration: number, report: Report): Envelope {
  const envelope = { ...written, sustain: report.clamp(written.sustain) };
  for (const key of ['attack', 'decay', 'release'] as const) {
    envelope[key] = report.clamp(written[key], 0, MAX_ENVELOPE_STAGE);
  }
  if (!envelopeFits(envelope, duration)) report.add('scaledEnvelope');
  return envelope;
}

function* readCurve(entries: unknown[], min: number, report: Report): Job<CurvePoint[]> {
  const points = yield* readEach(entries, pointSchema, report, 'skippedPoint');
  return points.map(({ time, value }) => ({
    time: report.clamp(time, -MAX_SECONDS, MAX_SECONDS),
    value: report.clamp(value, min),
  }));
}

function* readEvent(event: WrittenEvent, report: Report): Job<EventDraft> {
  const { type, time, envelope } = event;
  const draft = {
    type,
    time,
    intensity: report.clamp(event.intensity),
    sharpness: report.clamp(event.sharpness),
  };
  if (type === 'transient') return draft;

  if (round3(time + event.duration) > MAX_SECONDS) report.add('trimmed');
  if (round3(event.duration) < MIN_DURATION) report.add('widened');
  const duration = Math.min(event.duration, MAX_SECONDS - time);
  return {
    ...draft,
    duration,
    envelope: envelope && readEnvelope(envelope, duration, report),
    intensityCurve: yield* readCurve(event.intensityCurve, 0, report),
    sharpnessCurve: yield* readCurve(event.sharpnessCurve, -1, report),
  };
}

function withinLimits(events: WrittenEvent[], report: Report): WrittenEvent[] {
  const inTime = events.filter(({ type, time }) => {
    const earliestEnd = type === 'continuous' ? time + MIN_DURATION : time;
    return round3(time) >= 0 && round3(earliestEnd) <= MAX_SECONDS;
  });
  const kept = inTime.sort((a, b) => a.time - b.time).slice(0, MAX_EVENTS);
  report.add('outsideTime', events.length - inTime.length);
  report.add('overCount', inTime.length - kept.length);
  return kept;
}

export function* readThrumJson(root: unknown, fallbackName: string): Job<Imported> {
  const file = fileSchema.parse(root);
  if (file.format !== FORMAT_MARKER) {
    throw new Refusal(`This isn't a Thrum pattern: its "format" isn't "${FORMAT_MARKER}".`);
  }
  refuseNewerVersion(file.version);
  if (!file.events) throw new Refusal('This pattern file has no list of "events".');

  const report = new Report();
  const written = yield* stage(readEach(file.events, eventSchema, report, 'skippedEvent'), 0, 0.2);
  const reading = mapJob(withinLimits(written, report), event => readEvent(event, report));
  const drafts = yield* stage(reading, 0.2, 0.8);
  if (file.events.length > 0 && drafts.length === 0) throw report.nothingUsable();

  const name = cleanName(file.name.trim() || fallbackName);
  if (name.includes('\uFFFD')) report.add('garbledName');
  const events = yield* stage(fitPointBudget(makeEvents(drafts), report), 0.8, 1);
  const design = { name, events, ...readTempo(file.tempo, report) };
  return { designs: [design], folderName: null, notes: report.notes() };
}
