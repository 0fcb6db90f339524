import { eventEnd, patternLength } from '../pattern/measure';
import { clamp, round3, toMs } from '../pattern/precision';
import { sampleContinuous } from '../pattern/sampling';
import { intensityPoints, sharpnessPoints } from '../pattern/shape';
import type { CurvePoint, HapticEvent } from '../pattern/types';
import { feltSharpness, type Buzz } from './buzz';
import { cornersOf, mapValues, refineCurve, steady } from './curves';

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

function alone(event: HapticEvent): Buzz {
  const { time, duration } = event;
  return {
    time,
    duration,
    intensity: mapValues(intensityPoints(event) ?? steady(1, duration), gain => gain * event.intensity),
    sharpness: feltSharpness(event.sharpness, sharpnessPoints(event) ?? steady(0, duration)),
  };
}

/** The milliseconds of a group at which its sum may bend or step. */
function cornerTimes(group: HapticEvent[]): number[] {
  const times = new Set<number>();
  for (const event of group) {
    const start = toMs(event.time - group[0].time);
    const end = start + toMs(event.duration);
    times
      .add(Math.max(0, start - 1))
      .add(start)
      .add(end - 1)
      .add(end);
    for (const curve of [intensityPoints(event), sharpnessPoints(event)]) {
      curve?.forEach(point => times.add(start + toMs(point.time)));
    }
  }
  return [...times].sort((a, b) => a - b);
}

function mixed(group: HapticEvent[]): Buzz {
  const { time } = group[0];
  const duration = round3(patternLength(group) - time);
  const samples = sampleContinuous(group, { start: time, step: 0.001, count: toMs(duration) });
  const corners = cornerTimes(group);
  const trace = (levels: Float32Array): CurvePoint[] => {
    const levelAt = (ms: number): number => clamp(levels[Math.min(ms, levels.length - 1)], 0, 1);
    const points = corners.map(ms => ({ time: ms / 1000, value: levelAt(ms) }));
    return cornersOf(refineCurve(points, seconds => levelAt(toMs(seconds))));
  };
  return { time, duration, intensity: trace(samples.intensity), sharpness: trace(samples.sharpness) };
}

/** The drawn waveform without its transients, for a format with no layers. No two buzzes overlap. */
export function flatten(events: readonly HapticEvent[]): Buzz[] {
  return overlapGroups(events).map(group => (group.length === 1 ? alone(group[0]) : mixed(group)));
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
