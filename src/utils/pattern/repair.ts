import { tidyCurve } from './curve';
import { DEFAULT_ENVELOPE, fitEnvelope } from './envelope';
import { MAX_ENVELOPE_STAGE, MAX_SECONDS, MIN_DURATION } from './limits';
import { clamp, round3 } from './precision';
import type { Envelope, EventDraft, HapticEvent } from './types';

export const DEFAULT_DURATION = 0.25;
const DEFAULT_LEVEL = 0.5;

const level = (value: number): number => round3(clamp(value, 0, 1));
const stageTime = (seconds: number): number => round3(clamp(seconds, 0, MAX_ENVELOPE_STAGE));

function repairEnvelope({ enabled, attack, decay, sustain, release }: Envelope, duration: number): Envelope {
  return fitEnvelope(
    {
      enabled,
      attack: stageTime(attack),
      decay: stageTime(decay),
      sustain: level(sustain),
      release: stageTime(release),
    },
    duration,
  );
}

/** The one door into the model: edited, stored, synced and imported events all pass here. */
export function repairEvent(draft: EventDraft, id: string): HapticEvent {
  const isContinuous = draft.type === 'continuous';
  const time = round3(clamp(draft.time, 0, MAX_SECONDS - (isContinuous ? MIN_DURATION : 0)));
  const event: HapticEvent = {
    id,
    type: draft.type,
    time,
    duration: 0,
    intensity: level(draft.intensity ?? DEFAULT_LEVEL),
    sharpness: level(draft.sharpness ?? DEFAULT_LEVEL),
    envelope: DEFAULT_ENVELOPE,
  };
  if (!isContinuous) return event;

  const { envelope, intensityCurve, sharpnessCurve } = draft;
  event.duration = round3(clamp(draft.duration ?? DEFAULT_DURATION, MIN_DURATION, MAX_SECONDS - time));
  if (envelope) event.envelope = repairEnvelope(envelope, event.duration);
  if (intensityCurve?.length) event.intensityCurve = tidyCurve(intensityCurve, event.duration, 0);
  if (sharpnessCurve?.length) event.sharpnessCurve = tidyCurve(sharpnessCurve, event.duration, -1);
  return event;
}

export function orderEvents(events: readonly HapticEvent[]): HapticEvent[] {
  return [...events].sort((a, b) => a.time - b.time);
}

/** Repairs and orders drafts, with ids that none of the `existing` events has. */
export function makeEvents(
  drafts: readonly EventDraft[],
  existing: readonly HapticEvent[] = [],
): HapticEvent[] {
  const lastId = existing.reduce((highest, event) => Math.max(highest, Number(event.id)), 0);
  const events = orderEvents(drafts.map(draft => repairEvent(draft, '')));
  events.forEach((event, index) => (event.id = String(lastId + index + 1)));
  return events;
}
