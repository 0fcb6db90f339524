import { z } from 'zod';
import {
  anything,
  keyword,
  list,
  looseBoolean,
  looseNumber,
  looseObject,
  looseSeconds,
} from '../reading/fields';

/** "HapticAttackTime", "attackTime" and "attack_time" are all "attacktime". */
const term = keyword.overwrite(word => word.replace(/^haptic|[\s_-]/g, ''));

/** Curves that aren't entries of `Pattern` are read only to be reported: Core Haptics ignores them too. */
const STRAY_CURVES = { ParameterCurve: 'strayCurves', ParameterCurves: 'strayCurves' } as const;

/** Hand-written files give `{ "HapticIntensity": 1 }` in place of a list. */
const parameterMap = z
  .record(z.string(), z.unknown())
  .transform(map =>
    Object.entries(map).map(([ParameterID, ParameterValue]) => ({ ParameterID, ParameterValue })),
  );

export const fileSchema = looseObject({ Pattern: list, strayCurves: anything }, STRAY_CURVES);

export const entrySchema = looseObject(
  { Event: anything, Parameter: anything, ParameterCurve: anything },
  { DynamicParameter: 'Parameter' },
).refine(entry => Object.keys(entry).length > 0);

export const eventSchema = looseObject(
  {
    EventType: term.pipe(z.enum(['transient', 'continuous', 'audiocontinuous', 'audiocustom'])),
    Time: looseSeconds.optional(),
    EventDuration: looseSeconds.default(0),
    EventParameters: z.union([list, parameterMap]).default([]),
    strayCurves: anything,
  },
  {
    Type: 'EventType',
    RelativeTime: 'Time',
    Duration: 'EventDuration',
    Parameters: 'EventParameters',
    ...STRAY_CURVES,
  },
);

const EVENT_PARAMETERS = [
  'intensity',
  'sharpness',
  'attacktime',
  'decaytime',
  'releasetime',
  'sustained',
] as const;

/** An unknown ID reads as undefined. It is no sign of damage: a file may have one on every event. */
export const eventParameterSchema = looseObject(
  {
    ParameterID: term.transform(id => EVENT_PARAMETERS.find(known => known === id)),
    ParameterValue: z.union([looseNumber, looseBoolean.transform(Number)]),
  },
  { Value: 'ParameterValue' },
);

export const dynamicParameterSchema = looseObject(
  { ParameterID: term, Time: looseSeconds.default(0), ParameterValue: looseNumber },
  { RelativeTime: 'Time', Value: 'ParameterValue' },
);

export const curveSchema = looseObject(
  { ParameterID: term, Time: looseSeconds.default(0), ParameterCurveControlPoints: list },
  { RelativeTime: 'Time', ControlPoints: 'ParameterCurveControlPoints' },
);

export const pointSchema = looseObject(
  { time: looseSeconds, value: looseNumber },
  { RelativeTime: 'time', ParameterValue: 'value' },
);

export type WrittenEvent = z.output<typeof eventSchema>;
export type EventParameters = Partial<Record<(typeof EVENT_PARAMETERS)[number], number>>;
