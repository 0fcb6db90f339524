import { z } from 'zod';
import { passedLimit } from '../pattern/measure';
import { cleanName } from '../pattern/names';
import { makeEvents } from '../pattern/repair';
import { repairTempo } from '../pattern/tempo';
import type { Pattern, Score } from '../pattern/types';
import { Refusal } from '../refusal';
import { documentFormat, idSchema, stampSchema, type Decoded } from './document';
import { packedEventSchema, packEvent, unpackEvent } from './packedEvents';

const record = documentFormat(
  'thrum-pattern',
  1,
  z.object({
    id: idSchema,
    name: z.string(),
    folderId: idSchema.nullable(),
    createdAt: stampSchema,
    updatedAt: stampSchema,
    deletedAt: stampSchema.nullable(),
    writer: z.string(),
    lineage: z.record(z.string(), stampSchema),
    autoCopy: z.boolean(),
    tempo: z
      .object({
        bpm: z.number(),
        beatsPerBar: z.number(),
        stepsPerBeat: z.number(),
        countIn: z.boolean(),
        loopBars: z.number(),
      })
      .optional(),
    events: z.array(packedEventSchema),
  }),
);

/** A pattern as one line of JSON: the same on the phone, in the cloud and in a backup. */
export function encodePattern({ events, ...fields }: Pattern): string {
  // A record that would not open again must never replace one that does.
  const limit = passedLimit(events);
  if (limit) throw new Refusal(limit);
  return record.encode({ ...fields, events: events.map(packEvent) });
}

export function decodePattern(text: string): Decoded<Pattern> {
  const { value, problem } = record.decode(text);
  if (problem) return { problem };
  const pattern = { ...value, events: makeEvents(value.events.map(unpackEvent)) };
  if (!pattern.deletedAt) pattern.name = cleanName(pattern.name);
  if (pattern.tempo) pattern.tempo = repairTempo(pattern.tempo);
  return passedLimit(pattern.events) ? { problem: 'damaged' } : { value: pattern };
}

/** Equal for two scores that hold the same, whatever their events' ids. */
export function scoreKey({ events, tempo }: Score): string {
  return JSON.stringify([events.map(packEvent), tempo && repairTempo(tempo)]);
}
