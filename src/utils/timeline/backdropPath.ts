import { units, type Frame } from './frame';
import { timeAt, type Viewport } from './viewport';

/** A sound's loudness from 0 to 1, at even steps over its length. */
export interface Backdrop {
  levels: number[];
  seconds: number;
}

const COLUMN_WIDTH = 3;

export function backdropPath({ levels, seconds }: Backdrop, view: Viewport, frame: Frame): string {
  'worklet';
  const indexAt = (x: number): number => Math.floor((timeAt(x, view) / seconds) * levels.length);
  let path = `M0 ${units(frame.floor)}`;
  for (let x = 0; x < frame.width + COLUMN_WIDTH; x += COLUMN_WIDTH) {
    const first = indexAt(x);
    const last = Math.min(levels.length, Math.max(first + 1, indexAt(x + COLUMN_WIDTH)));
    let peak = 0;
    for (let i = Math.max(0, first); i < last; i++) peak = Math.max(peak, levels[i]);
    path += `L${units(x)} ${units(frame.floor - peak * (frame.floor - frame.top))}`;
  }
  return `${path}V${units(frame.floor)}z`;
}
