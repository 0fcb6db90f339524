/** Where the parts of the timeline lie, in points from its top. */
export interface Frame {
  width: number;
  height: number;
  /** The waveform ends and the ruler begins. */
  rulerTop: number;
  rulerBottom: number;
  /** Intensity 1. */
  top: number;
  /** Intensity 0. */
  floor: number;
}

/** Half of a 44 pt touch target. */
export const REACH = 22;
/** From a bar's end to the middle of its resize handle. */
export const HANDLE_OFFSET = 8;
/** Paths are written in whole quarter points, as integers turn into text several times faster. */
const UNITS = 4;

export function frameOf(width: number, height: number): Frame {
  const rulerTop = Math.round(height * 0.29);
  const rulerBottom = rulerTop + 24;
  return { width, height, rulerTop, rulerBottom, top: rulerBottom + 16, floor: height - 12 };
}

/** Even a silent event keeps some height, to be seen and touched. */
export function yOf(level: number, frame: Frame): number {
  'worklet';
  return frame.floor - Math.max(4, level * (frame.floor - frame.top));
}

export function handleY(level: number, frame: Frame): number {
  'worklet';
  return Math.min(frame.floor - 16, (yOf(level, frame) + frame.floor) / 2);
}

export function units(points: number): number {
  'worklet';
  return Math.round(points * UNITS);
}
