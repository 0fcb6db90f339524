import { mapJob, stage, type Job } from '../../job';
import { toMs } from '../../pattern/precision';
import type { CurvePoint } from '../../pattern/types';
import { inTimeOrder } from '../shapes/curves';
import { readEach } from '../reading/fields';
import type { Report } from '../reading/report';
import { makeControl, type Control, type Move } from './control';
import { curveSchema, dynamicParameterSchema, pointSchema } from './schema';

export interface Controls {
  /** Multiplies the intensity of every event. */
  intensity: Control;
  /** Adds to the sharpness of every event. */
  sharpness: Control;
}

/** A move as the file has it, with point times that count from `start`. */
interface WrittenMove extends Move {
  parameter: string;
  start: number;
}

function repeatsItsStart({ start, points }: WrittenMove): boolean {
  return Math.abs(points[0].time - start) < 0.0001;
}

/**
 * Lofelt's and Meta's converters count point times from the pattern's start, so that each curve's first
 * point repeats the curve's own time. Where only a few of a file's curves do that, it is chance.
 */
function correctAbsoluteTimes(curves: WrittenMove[], report: Report): void {
  const late = curves.filter(curve => toMs(curve.start) > 0 && curve.points.length > 0);
  const absolute = late.filter(repeatsItsStart);
  if (absolute.length * 2 < late.length) return;
  for (const curve of absolute) curve.start = 0;
  report.add('absoluteTimes', absolute.length);
}

function* readCurves(entries: unknown[], report: Report): Job<WrittenMove[]> {
  const written = yield* stage(readEach(entries, curveSchema, report, 'skippedEntry'), 0, 0.1);
  const reading = mapJob(written, function* (curve): Job<WrittenMove> {
    const points = yield* readEach(curve.ParameterCurveControlPoints, pointSchema, report, 'skippedPoint');
    return { isCurve: true, parameter: curve.ParameterID, start: curve.Time, points };
  });
  const curves = yield* stage(reading, 0.1, 1);
  correctAbsoluteTimes(curves, report);
  return curves;
}

function* readDynamicParameters(entries: unknown[], report: Report): Job<WrittenMove[]> {
  const written = yield* readEach(entries, dynamicParameterSchema, report, 'skippedEntry');
  return written.map(({ ParameterID, Time, ParameterValue }) => ({
    isCurve: false,
    parameter: ParameterID,
    start: Time,
    points: [{ time: 0, value: ParameterValue }],
  }));
}

function placed({ start, points }: WrittenMove, min: number, report: Report): CurvePoint[] {
  return inTimeOrder(
    points.map(({ time, value }) => ({ time: start + time, value: report.clamp(value, min) })),
  );
}

export function* readControls(
  curves: unknown[],
  dynamicParameters: unknown[],
  report: Report,
): Job<Controls> {
  const written = [
    ...(yield* stage(readDynamicParameters(dynamicParameters, report), 0, 0.1)),
    ...(yield* stage(readCurves(curves, report), 0.1, 0.9)),
  ];
  const gains: Move[] = [];
  const shifts: Move[] = [];
  for (const move of written) {
    const { isCurve, parameter } = move;
    if (parameter.startsWith('intensity')) gains.push({ isCurve, points: placed(move, 0, report) });
    else if (parameter.startsWith('sharpness')) shifts.push({ isCurve, points: placed(move, -1, report) });
    else report.add('control');
    yield 0.9;
  }
  return { intensity: makeControl(gains, 1), sharpness: makeControl(shifts, 0) };
}
