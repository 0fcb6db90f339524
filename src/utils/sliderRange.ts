import { clamp, round3 } from './pattern/precision';

export interface SliderRange {
  min: number;
  max: number;
  /** What a drag rounds to. */
  step: number;
  /** What an arrow key or a screen reader's swipe moves by. */
  stride: number;
  decimals: number;
  /** Above 1, more of the track goes to small values. */
  bias?: number;
  /** Spoken after the value. */
  unit?: string;
}

export const LEVEL_RANGE: SliderRange = { min: 0, max: 1, step: 0.01, stride: 0.05, decimals: 2 };

/** Most patterns last under a second, yet the track must reach 30. */
export function secondsRange(min: number, max: number): SliderRange {
  return { min, max, step: 0.005, stride: 0.05, decimals: 3, bias: max > 2 ? 3 : 1, unit: 'seconds' };
}

export function countRange(min: number, max: number): SliderRange {
  return { min, max, step: 1, stride: 1, decimals: 0 };
}

export function factorRange(min: number, max: number): SliderRange {
  // Puts "times 1" in the middle.
  const bias = Math.log((1 - min) / (max - min)) / Math.log(0.5);
  return { min, max, step: 0.05, stride: 0.05, decimals: 2, bias, unit: 'times' };
}

/** Where a value sits along the track, from 0 to 1. */
export function toPosition(value: number, range: SliderRange): number {
  'worklet';
  return clamp((value - range.min) / (range.max - range.min || 1), 0, 1) ** (1 / (range.bias ?? 1));
}

export function toValue(position: number, range: SliderRange): number {
  'worklet';
  const exact = range.min + clamp(position, 0, 1) ** (range.bias ?? 1) * (range.max - range.min);
  return clamp(round3(Math.round(exact / range.step) * range.step), range.min, range.max);
}

export function stepValue(value: number, direction: number, range: SliderRange): number {
  return clamp(round3(value + direction * range.stride), range.min, range.max);
}
