import { stage, type Job } from '../job';
import { Refusal } from '../refusal';
import { readAhap } from './ahap/read';
import { patternNameOf } from './fileName';
import { readHaptic } from './haptic/read';
import { readThrumJson } from './json/read';
import { anything, looseObject } from './reading/fields';
import { parseJson } from './reading/parseJson';
import type { Imported } from './types';

const MAX_MEGABYTES = 25;

/** The key at a file's root that gives each format away. */
const markersSchema = looseObject({
  format: anything,
  events: anything,
  Pattern: anything,
  signals: anything,
});

function readerFor(root: unknown): (root: unknown, name: string) => Job<Imported> {
  const markers = markersSchema.safeParse(root).data ?? {};
  if ('Pattern' in markers) return readAhap;
  if ('signals' in markers) return readHaptic;
  if ('format' in markers || 'events' in markers) return readThrumJson;
  throw new Refusal("This file is JSON, but it isn't a Thrum pattern, an AHAP file or a .haptic clip.");
}

/** Call it with a file's size in bytes before reading the file. */
export function refuseIfTooLarge(size: number): void {
  if (size > MAX_MEGABYTES * 1024 * 1024) {
    throw new Refusal(`This file is too large. A pattern file can be up to ${MAX_MEGABYTES} MB.`);
  }
}

/** Reads a pattern file. Its content decides the format; `name` only names what has no name. */
export function* importFile(name: string, bytes: Uint8Array): Job<Imported> {
  refuseIfTooLarge(bytes.length);
  const root = yield* stage(parseJson(bytes), 0, 0.2);
  return yield* stage(readerFor(root)(root, patternNameOf(name)), 0.2, 1);
}
