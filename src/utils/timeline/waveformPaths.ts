import type { SampleGrid, Samples } from '../pattern/sampling';
import { pathPerTint, tintOf } from './tints';
import { timeAt, type Viewport } from './viewport';

/** A waveform is drawn this many units a column, and this far above and below 0. */
export const COLUMN = 10;
export const AMPLITUDE = 100;

/** Points a column, over the timeline. */
export const COLUMN_WIDTH = 3;

const PULSE_COLUMNS = 7;

/** The columns of a view. They keep their place in time from one view to the next, or they would shimmer. */
export function columnsOf(view: Viewport, width: number): SampleGrid {
  'worklet';
  const step = COLUMN_WIDTH / view.scale;
  return {
    start: Math.floor(timeAt(0, view) / step) * step,
    step,
    count: Math.ceil(width / COLUMN_WIDTH) + 1,
  };
}

/** Vertical strokes, a path per tint. Columns near `pulse` swell. */
export function waveformPaths(
  { intensity, sharpness }: Samples,
  offset: number,
  pulse: number | null,
): string[] {
  'worklet';
  const paths = pathPerTint();
  const left = Math.round((offset + 0.5) * COLUMN);
  for (let i = 0; i < intensity.length; i++) {
    if (intensity[i] === 0) continue;
    const swell = pulse === null ? 0 : Math.max(0, 1 - Math.abs(i - pulse) / PULSE_COLUMNS);
    const reach = Math.max(3, Math.round(intensity[i] * AMPLITUDE * (1 + 0.25 * swell)));
    paths[tintOf(sharpness[i])] += `M${left + i * COLUMN} -${reach}V${reach}`;
  }
  return paths;
}
