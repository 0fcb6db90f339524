import { z } from 'zod';
import type { Job } from '../../job';
import { Refusal } from '../../refusal';
import { parseTypedNumber } from '../../words';
import type { Change, Report } from './report';

/** Rejecting an entry is slow, and a file with this many bad ones is not a pattern. */
const MAX_UNREADABLE = 10_000;
const MAX_DIGITS = 64;
const ENTRIES_PER_STEP = 32;

function unquote(value: unknown): unknown {
  if (typeof value !== 'string' || value.length > MAX_DIGITS || !value.trim()) return value;
  return parseTypedNumber(value) ?? Number(value);
}

/** A finite number, in quotes or not. */
export const looseNumber = z.preprocess(unquote, z.number());

/** A time in a file of any length. One of more than eleven days is a mistake, and would defeat rounding. */
export const looseSeconds = z.preprocess(unquote, z.number().min(-1e6).max(1e6));

export const looseBoolean = z.union([z.boolean(), looseNumber.transform(Boolean), z.stringbool()]);

/** A word from a format's vocabulary, in lower case. */
export const keyword = z.string().trim().toLowerCase();

/** An object whose keys may come in any letter case, or under another name. A null counts as missing. */
export function looseObject<Shape extends z.ZodRawShape>(
  shape: Shape,
  otherNames: Record<string, keyof Shape & string> = {},
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const names = [...Object.keys(shape).map(key => [key, key]), ...Object.entries(otherNames)];
  const keys = new Map(names.map(([name, key]) => [name.toLowerCase(), key]));
  return z.preprocess(input => {
    if (typeof input !== 'object' || input === null || Array.isArray(input)) return input;
    const known: Record<string, unknown> = {};
    for (const written in input) {
      const value = input[written as keyof typeof input];
      const key = keys.get(written) ?? keys.get(written.trim().toLowerCase());
      // Where a file has both, the proper spelling wins.
      if (key && value !== null && (written === key || !(key in known))) known[key] = value;
    }
    return known;
  }, z.object(shape));
}

export const anything = z.unknown().optional();

/** A list whose entries are left for `readEach`, so that one bad entry doesn't fail the rest. */
export const list = z.custom<unknown[]>(Array.isArray);

/** The entries that fit the schema. The others are counted in the report as `skipped`. */
export function* readEach<Entry>(
  entries: readonly unknown[],
  schema: z.ZodType<Entry>,
  report: Report,
  skipped: Change,
): Job<Entry[]> {
  const usable: Entry[] = [];
  for (let i = 0; i < entries.length; i++) {
    const entry = schema.safeParse(entries[i]);
    if (entry.success) usable.push(entry.data);
    else if (report.add(skipped) > MAX_UNREADABLE) {
      throw new Refusal("This file is too damaged to open: more than 10,000 of its entries can't be read.");
    }
    if ((i + 1) % ENTRIES_PER_STEP === 0) yield i / entries.length;
  }
  return usable;
}

/** Every format that Thrum reads is at version 1, which a file that names none is taken to be. */
export function refuseNewerVersion(version: unknown = 1): void {
  const number = looseNumber.safeParse(version).data;
  if (number === undefined || number > 1) {
    throw new Refusal(`Unsupported file version${number ? ` ${number}` : ''}. Thrum opens version 1.`);
  }
}
