import type { HapticEvent } from '../../pattern/types';
import { ROUNDING_NOISE, sumBars } from './stretches';

// The buzz is the mix of the continuous events, with one sample in the middle of each millisecond.

/** The summed intensity, capped at 1. Every bar must end before `lengthMs`. */
export function buzzLevels(bars: readonly HapticEvent[], lengthMs: number): Float32Array {
  const levels = new Float32Array(lengthMs);
  const stretches = sumBars(bars.map(bar => ({ ...bar, sharpnessCurve: undefined })));
  for (const { fromMs, toMs, level, levelSlope } of stretches) {
    if (Math.abs(levelSlope) * lengthMs > ROUNDING_NOISE) {
      for (let ms = fromMs, sum = level + levelSlope / 2; ms < toMs; ms++, sum += levelSlope) {
        levels[ms] = sum < 1 ? sum : 1;
      }
    } else if (level > ROUNDING_NOISE) levels.fill(Math.min(level, 1), fromMs, toMs);
  }
  return levels;
}

/** The mean sharpness, weighted by intensity. A silence has the sharpness of what follows it. */
export function buzzSharpness(bars: readonly HapticEvent[], lengthMs: number): Float32Array {
  const sharpness = new Float32Array(lengthMs);
  let silentFromMs = 0;
  for (const { fromMs, toMs, level, levelSlope, product, productSlope, productBend } of sumBars(bars)) {
    if (level + (levelSlope * (toMs - fromMs)) / 2 <= ROUNDING_NOISE) continue;
    for (let ms = fromMs, t = 0.5; ms < toMs; ms++, t++) {
      const mean = (product + (productSlope + productBend * t) * t) / (level + levelSlope * t);
      sharpness[ms] = mean < 0 ? 0 : mean < 1 ? mean : 1;
    }
    if (silentFromMs < fromMs) sharpness.fill(sharpness[fromMs], silentFromMs, fromMs);
    silentFromMs = toMs;
  }
  return sharpness;
}
