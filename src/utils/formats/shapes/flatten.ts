import { feltSharpness, mapValues, steady } from '../../pattern/levels';
import { eventEnd } from '../../pattern/measure';
import { intensityPoints, sharpnessPoints } from '../../pattern/shape';
import type { HapticEvent } from '../../pattern/types';
import { mixEvents } from '../../playback/mix/mixEvents';
import type { Buzz } from './buzz';

/** The continuous events, in runs that overlap one another. */
function overlapGroups(events: readonly HapticEvent[]): HapticEvent[][] {
  const groups: HapticEvent[][] = [];
  let end = 0;
  for (const event of events) {
    if (event.type === 'transient') continue;
    if (event.time < end) groups[groups.length - 1].push(event);
    else groups.push([event]);
    end = Math.max(end, eventEnd(event));
  }
  return groups;
}

function buzzOf(event: HapticEvent): Buzz {
  const { time, duration } = event;
  return {
    time,
    duration,
    intensity: mapValues(intensityPoints(event) ?? steady(1, duration), gain => gain * event.intensity),
    sharpness: feltSharpness(event.sharpness, sharpnessPoints(event) ?? steady(0, duration)),
  };
}

/** The drawn waveform without its transients, for a format with no layers. No two buzzes overlap. */
export function flatten(events: readonly HapticEvent[]): Buzz[] {
  return overlapGroups(events).map(group => buzzOf(mixEvents(group)));
}

export function flatteningLosses(events: readonly HapticEvent[]): string[] {
  const count = overlapGroups(events)
    .filter(group => group.length > 1)
    .flat().length;
  return count > 0
    ? [`The file has no layers, so ${count} overlapping events are flattened to the waveform that you see.`]
    : [];
}

export function transientsOf(events: readonly HapticEvent[]): HapticEvent[] {
  return events.filter(event => event.type === 'transient');
}
