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
