import { z } from 'zod';
import type { Job } from '../../job';
import { Refusal } from '../../refusal';
import { parseTypedNumber } from '../../words';
import type { Change, Report } from './report';

/** Rejecting an entry is slow, and a file with this many bad ones is not a pattern. */
const MAX_UNREADABLE = 10_000;

function unquote(value: unknown): unknown {
  return typeof value === 'string' && value.trim() ? (parseTypedNumber(value) ?? Number(value)) : value;
}

/** A finite number, in quotes or not. */
export const looseNumber = z.preprocess(unquote, z.number());

export const looseBoolean = z.union([z.boolean(), looseNumber.transform(Boolean), z.stringbool()]);

/** A word from a format's vocabulary, in lower case. */
export const keyword = z.string().trim().toLowerCase();

/** An object whose keys may come in any letter case. A null counts as a missing value. */
export function looseObject<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  const spellings = new Map(Object.keys(shape).map(key => [key.toLowerCase(), key]));
  return z.preprocess(input => {
    if (typeof input !== 'object' || input === null || Array.isArray(input)) return input;
    const known: Record<string, unknown> = {};
    for (const [written, value] of Object.entries(input)) {
      const key = spellings.get(written.trim().toLowerCase());
      if (key && value !== null) known[key] = value;
    }
    return known;
  }, z.object(shape));
}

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
    yield i / entries.length;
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
