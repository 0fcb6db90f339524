import { z } from 'zod';

/** An id is also a file name in the cloud. */
export const idSchema = z.string().regex(/^[a-z\d][\w-]{0,63}$/i);

/** In this one form, stamps order as text. */
export const stampSchema = z.iso.datetime({ precision: 3 });

export type Unreadable = 'damaged' | 'newer';

export type Decoded<Value> = { value: Value; problem?: never } | { value?: never; problem: Unreadable };

interface DocumentFormat<Body> {
  encode(body: Body): string;
  decode(text: string): Decoded<Body>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A JSON object that opens with its format and version, so that a newer one is told from a damaged one. */
export function documentFormat<Body extends object>(
  format: string,
  version: number,
  body: z.ZodType<Body>,
): DocumentFormat<Body> {
  const heading = z.object({ format: z.literal(format), version: z.int().positive() });
  return {
    encode: value => JSON.stringify({ format, version, ...value }),
    decode(text) {
      // Trimming also drops a byte order mark.
      const json = parseJson(text.trim());
      const found = heading.safeParse(json).data;
      if (found && found.version > version) return { problem: 'newer' };
      const value = found && body.safeParse(json).data;
      return value ? { value } : { problem: 'damaged' };
    },
  };
}
