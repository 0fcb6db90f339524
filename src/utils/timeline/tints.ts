/** Sharpness is drawn in this many colours, so that any pattern is a fixed handful of paths. */
export const TINT_COUNT = 9;

export function tintOf(sharpness: number): number {
  'worklet';
  return Math.max(0, Math.min(TINT_COUNT - 1, Math.round(sharpness * (TINT_COUNT - 1))));
}

export function pathPerTint(): string[] {
  'worklet';
  return new Array<string>(TINT_COUNT).fill('');
}
