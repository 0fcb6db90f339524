import { round3 } from '../../pattern/precision';
import type { CurvePoint, HapticEvent } from '../../pattern/types';
import { chainCurve } from '../../playback/coreHaptics/chain';
import type { ExportFormat } from '../types';
import { arrange, arrangingLosses } from './arrange';

/** How long a control takes to return to neutral: too short to feel, but times must increase. */
const RESET_SECONDS = 0.0001;

const CONTROLS = [
  { curve: 'intensityCurve', id: 'HapticIntensityControl', neutral: 1 },
  { curve: 'sharpnessCurve', id: 'HapticSharpnessControl', neutral: 0 },
] as const;

const round4 = (seconds: number): number => Math.round(seconds * 1e4) / 1e4;

function eventEntry({ type, time, duration, intensity, sharpness }: HapticEvent): object {
  return {
    Event: {
      Time: time,
      EventType: type === 'transient' ? 'HapticTransient' : 'HapticContinuous',
      EventDuration: type === 'transient' ? undefined : duration,
      EventParameters: [
        { ParameterID: 'HapticIntensity', ParameterValue: intensity },
        { ParameterID: 'HapticSharpness', ParameterValue: sharpness },
      ],
    },
  };
}

/** A curve's last value would hold, so it returns to neutral: just after its end, or by it if `isTight`. */
function endingAt(neutral: number, points: CurvePoint[], isTight: boolean): CurvePoint[] {
  const last = points[points.length - 1];
  if (last.value === neutral) return points;
  const time = isTight ? round4(last.time - RESET_SECONDS) : last.time;
  return [
    ...points.slice(0, -1),
    { time, value: last.value },
    { time: round4(time + RESET_SECONDS), value: neutral },
  ];
}

function curveEntries(id: string, start: number, points: CurvePoint[]): object[] {
  return chainCurve(start, points, round4).map(link => ({
    ParameterCurve: {
      ParameterID: id,
      Time: link.time,
      ParameterCurveControlPoints: link.points.map(({ time, value }) => ({
        Time: time,
        ParameterValue: value,
      })),
    },
  }));
}

function patternEntries(events: HapticEvent[]): object[] {
  const starts = new Set(events.map(event => event.time));
  const entries: object[] = [];
  for (const event of events) {
    entries.push(eventEntry(event));
    for (const { curve, id, neutral } of CONTROLS) {
      const points = event[curve];
      if (!points) continue;
      const isTight = starts.has(round3(event.time + points[points.length - 1].time));
      entries.push(...curveEntries(id, event.time, endingAt(neutral, points, isTight)));
    }
  }
  return entries;
}

export const ahapFormat: ExportFormat = {
  id: 'ahap',
  label: 'AHAP',
  extension: 'ahap',
  mimeType: 'application/octet-stream',
  usage: 'Add it to your iOS app, and play it with CHHapticEngine.playPattern(from:).',
  write({ name, events }) {
    const file = { Version: 1, Metadata: { Project: name }, Pattern: patternEntries(arrange(events)) };
    return `${JSON.stringify(file, null, 2)}\n`;
  },
  rendition: ({ events }) => ({ events: arrange(events), losses: arrangingLosses(events) }),
};
