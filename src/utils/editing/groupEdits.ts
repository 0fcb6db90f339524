import { stretchCurve } from '../pattern/curve';
import { mapValues } from '../pattern/levels';
import { MAX_EVENTS, TOO_MANY_EVENTS } from '../pattern/limits';
import { eventEnd, patternLength } from '../pattern/measure';
import { round3, snapTo } from '../pattern/precision';
import { intensityPoints } from '../pattern/shape';
import { barSeconds, beatSeconds } from '../pattern/tempo';
import type { CurvePoint, HapticEvent, Tempo } from '../pattern/types';
import { Refusal } from '../refusal';
import { addEvents, changeSelected, EVENT_GAP, selectedEvents, type Edit } from './edits';

interface Span {
  start: number;
  end: number;
}

function spanOf(events: readonly HapticEvent[]): Span {
  return { start: events[0].time, end: patternLength(events) };
}

/** An edit that depends on the selection as a whole. With nothing selected it does nothing. */
function withGroup(edit: (group: HapticEvent[], span: Span) => Edit): Edit {
  return before => {
    const group = selectedEvents(before);
    return group.length === 0 ? before : edit(group, spanOf(group))(before);
  };
}

const movedBy = (event: HapticEvent, seconds: number): HapticEvent => ({
  ...event,
  time: round3(event.time + seconds),
});

export function nudge(seconds: number): Edit {
  return withGroup((_group, { start }) => {
    if (round3(start + seconds) < 0) throw new Refusal("Events can't start before 0 s.");
    return changeSelected(event => movedBy(event, seconds));
  });
}

export function paste(copied: readonly HapticEvent[], time: number): Edit {
  return addEvents(copied.map(event => movedBy(event, time - copied[0].time)));
}

/** The spacing that carries a group's rhythm on: whole beats or bars, or else its own gaps. */
export function naturalPeriod(group: readonly HapticEvent[], tempo: Tempo | undefined): number {
  const { start, end } = spanOf(group);
  const last = group[group.length - 1];
  const endsOnTap = last.time === end;
  if (tempo) {
    const length = end - start + (endsOnTap ? 0.002 : -0.002);
    const unit = length > barSeconds(tempo) / 2 ? barSeconds(tempo) : beatSeconds(tempo);
    return Math.ceil(length / unit) * unit;
  }
  const onsets = new Set(group.map(event => event.time)).size;
  const gap = onsets > 1 ? (last.time - start) / (onsets - 1) : EVENT_GAP;
  return round3(Math.max(end, last.time + gap) - start);
}

function copies(group: readonly HapticEvent[], count: number, period: number): Edit {
  if (group.length * count > MAX_EVENTS) throw new Refusal(TOO_MANY_EVENTS);
  return addEvents(
    Array.from({ length: count }, (_, i) => group.map(event => movedBy(event, (i + 1) * period))).flat(),
  );
}

/** Selects the copy, so that doing it again carries on. */
export function duplicate(tempo: Tempo | undefined): Edit {
  return withGroup(group => copies(group, 1, naturalPeriod(group, tempo)));
}

/** Makes the selection play `times` times in all. */
export function repeat(times: number, period: number): Edit {
  return withGroup(group => before => {
    const { events, selection } = copies(group, times - 1, period)(before);
    return { events, selection: [...before.selection, ...selection] };
  });
}

/** Stretches away from `origin`, which is the selection's own start unless it is given. */
export function stretch(factor: number, origin?: number): Edit {
  if (factor === 1) return before => before;
  return withGroup((_group, span) =>
    changeSelected(({ envelope, intensityCurve, sharpnessCurve, ...event }) => ({
      ...event,
      time: event.time + (event.time - (origin ?? span.start)) * (factor - 1),
      duration: event.duration * factor,
      envelope: envelope.enabled
        ? {
            ...envelope,
            attack: envelope.attack * factor,
            decay: envelope.decay * factor,
            release: envelope.release * factor,
          }
        : envelope,
      intensityCurve: intensityCurve && stretchCurve(intensityCurve, factor),
      sharpnessCurve: sharpnessCurve && stretchCurve(sharpnessCurve, factor),
    })),
  );
}

function mirrored(points: CurvePoint[] | null | undefined, duration: number): CurvePoint[] | undefined {
  return points?.map(({ time, value }) => ({ time: duration - time, value })).reverse();
}

/** An envelope played backwards is no longer one, so it becomes a curve. */
export const reverse: Edit = withGroup((_group, { start, end }) =>
  changeSelected(event => ({
    ...event,
    time: start + end - eventEnd(event),
    envelope: { ...event.envelope, enabled: false },
    intensityCurve: mirrored(
      event.envelope.enabled ? intensityPoints(event) : event.intensityCurve,
      event.duration,
    ),
    sharpnessCurve: mirrored(event.sharpnessCurve, event.duration),
  })),
);

export function quantize(grid: number): Edit {
  return changeSelected(event => {
    if (grid === 0)
      throw new Refusal('There is no grid to quantize to. Set a tempo, or turn on snap in Settings.');
    return { ...event, time: snapTo(event.time, grid) };
  });
}

export function scaleLevels(intensity: number, sharpness: number): Edit {
  return changeSelected(event => ({
    ...event,
    intensity: event.intensity * intensity,
    sharpness: event.sharpness * sharpness,
    sharpnessCurve: event.sharpnessCurve && mapValues(event.sharpnessCurve, value => value * sharpness),
  }));
}
