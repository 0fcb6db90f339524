export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function toMs(seconds: number): number {
  'worklet';
  return Math.round(seconds * 1000);
}

/** The model's one rounding: whole milliseconds for times, three decimals for levels. */
export function round3(value: number): number {
  'worklet';
  // Adding 0 turns −0, which JSON cannot carry, into 0.
  return Math.round(value * 1000) / 1000 + 0;
}

/** The nearest time on a grid; a grid of 0 is off. */
export function snapTo(time: number, grid: number): number {
  'worklet';
  return round3(grid > 0 ? Math.round(time / grid) * grid : time);
}
