import { z } from 'zod';

// The app and the Cloud Function both hold every report to this schema.
// Keep it closed: a field that takes an error's message or a path would carry pattern names.

export const MAX_FRAMES = 30;
const MAX_MS = 10 * 60 * 1000;

const offset = z.uint32();
const positionSchema = z.strictObject({ line: offset, column: offset });

/** A version or a model, as the system names it: "18.1", "moto g(7) power". */
export const labelSchema = z.string().regex(/^[\w .,()+-]{1,48}$/);

const crashSchema = z.strictObject({
  source: z.enum(['uncaught', 'rejection', 'render', 'listener']),
  type: z.enum(['TypeError', 'RangeError', 'ReferenceError', 'SyntaxError', 'Error', 'other']),
  stack: z.array(positionSchema).max(MAX_FRAMES),
});

const timingSchema = z.strictObject({
  metric: z.enum(['start-up', 'first-play', 'play']),
  ms: z.int().min(0).max(MAX_MS),
});

const common = {
  version: z.literal(1),
  appVersion: labelSchema,
  os: z.enum(['ios', 'android', 'web']),
  osVersion: labelSchema,
  model: labelSchema,
};

export const reportSchema = z.discriminatedUnion('kind', [
  z.strictObject({ ...common, kind: z.literal('crash'), payload: crashSchema }),
  z.strictObject({ ...common, kind: z.literal('performance'), payload: timingSchema }),
]);

export type Position = z.infer<typeof positionSchema>;
export type Crash = z.infer<typeof crashSchema>;
export type Report = z.infer<typeof reportSchema>;
export type Payload<Kind extends Report['kind']> = Extract<Report, { kind: Kind }>['payload'];
