import { MAX_SECONDS, MIN_DURATION } from '../pattern/limits';
import { passedLimit, patternLength, pointCount } from '../pattern/measure';
import { clamp } from '../pattern/precision';
import { DEFAULT_DURATION, makeEvents, orderEvents, repairEvent } from '../pattern/repair';
import type { EventDraft, EventType, HapticEvent } from '../pattern/types';
import { Refusal } from '../refusal';
import { adjustEvent, type Adjustment } from './adjust';

export interface Arrangement {
  events: HapticEvent[];
  /** Event ids. */
  selection: string[];
}

/** One undo step. It throws a `Refusal`, and so changes nothing, if it would pass a limit. */
export type Edit = (before: Arrangement) => Arrangement;

function refusePastLimits(events: readonly EventDraft[]): void {
  const message = passedLimit(events);
  if (message) throw new Refusal(message);
}

export function selectedEvents({ events, selection }: Arrangement): HapticEvent[] {
  'worklet';
  const ids = new Set(selection);
  return events.filter(event => ids.has(event.id));
}

export function sameEvents(a: readonly HapticEvent[], b: readonly HapticEvent[]): boolean {
  return (
    a.length === b.length &&
    a.every((event, i) => event === b[i] || JSON.stringify(event) === JSON.stringify(b[i]))
  );
}

/** How many curve points were dropped because a shortened event left them under 1 ms apart. */
export function pointsSqueezedOut(before: readonly HapticEvent[], after: readonly HapticEvent[]): number {
  const old = new Map(before.map(event => [event.id, event]));
  return after.reduce((lost, event) => {
    const was = old.get(event.id);
    return was && event.duration > 0 && event.duration < was.duration
      ? lost + pointCount([was]) - pointCount([event])
      : lost;
  }, 0);
}

/** The events with more among them, which are selected. */
export function withAdded(events: readonly HapticEvent[], drafts: readonly EventDraft[]): Arrangement {
  const added = makeEvents(drafts, events);
  return { events: orderEvents([...events, ...added]), selection: added.map(event => event.id) };
}

export function addEvents(drafts: readonly EventDraft[]): Edit {
  return ({ events }) => {
    refusePastLimits([...events, ...drafts]);
    return withAdded(events, drafts);
  };
}

export function addEvent(type: EventType, time: number): Edit {
  const duration = type === 'transient' ? 0 : clamp(MAX_SECONDS - time, MIN_DURATION, DEFAULT_DURATION);
  return addEvents([{ type, time, duration }]);
}

/** The room after a last event, enough to feel the next as a second one. */
export const EVENT_GAP = 0.1;

export function appendEvent(type: EventType): Edit {
  return before =>
    addEvent(type, before.events.length > 0 ? patternLength(before.events) + EVENT_GAP : 0)(before);
}

export function changeSelected(change: (event: HapticEvent) => EventDraft): Edit {
  return ({ events, selection }) => {
    const ids = new Set(selection);
    const drafts = events.map(event => (ids.has(event.id) ? change(event) : event));
    refusePastLimits(drafts);
    const repaired = events.map((event, i) =>
      drafts[i] === event ? event : repairEvent(drafts[i], event.id),
    );
    return { events: orderEvents(repaired), selection };
  };
}

/** Adjusts these events and selects them. */
export function adjust(ids: string[], adjustment: Adjustment): Edit {
  return ({ events }) => changeSelected(event => adjustEvent(event, adjustment))({ events, selection: ids });
}

export function changeType(type: EventType): Edit {
  return changeSelected(event => (event.type === type ? event : { ...event, type, duration: undefined }));
}

export const deleteSelected: Edit = ({ events, selection }) => {
  const ids = new Set(selection);
  return { events: events.filter(event => !ids.has(event.id)), selection: [] };
};
