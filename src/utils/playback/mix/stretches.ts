import { feltSharpness, steady } from '../../pattern/levels';
import { toMs } from '../../pattern/precision';
import { intensityPoints, sharpnessPoints } from '../../pattern/shape';
import type { HapticEvent } from '../../pattern/types';

// Sampling 256 long bars at each millisecond would hold up Play. Their sum is worked out at the bars'
// own points instead, so its cost follows their number. Times in this file are whole milliseconds.

/**
 * `t` ms after some moment, the summed intensity is `level + levelSlope·t`, and the summed product of
 * intensity and sharpness is `product + productSlope·t + productBend·t²`.
 */
interface Sum {
  level: number;
  levelSlope: number;
  product: number;
  productSlope: number;
  productBend: number;
}

/** A time in which no bar starts, turns or ends. Its sum counts from `fromMs`. */
export interface Stretch extends Sum {
  fromMs: number;
  toMs: number;
}

/** What is left of a sum once its bars have ended is smaller than this. */
export const ROUNDING_NOISE = 1e-7;

/** The stretch that starts at a moment. Until the bars are summed, it holds only what changes there. */
function stretchAt(stretches: Map<number, Stretch>, ms: number): Stretch {
  let stretch = stretches.get(ms);
  if (!stretch) {
    stretch = { fromMs: ms, toMs: ms, level: 0, levelSlope: 0, product: 0, productSlope: 0, productBend: 0 };
    stretches.set(ms, stretch);
  }
  return stretch;
}

/** Records how the bar changes the sum at each moment where its intensity or its sharpness turns. */
function addChanges(stretches: Map<number, Stretch>, bar: HapticEvent): void {
  const gains = intensityPoints(bar) ?? steady(1, bar.duration);
  const shifts = sharpnessPoints(bar);
  const sharps = shifts ? feltSharpness(bar.sharpness, shifts) : steady(bar.sharpness, bar.duration);
  const { intensity, time: start } = bar;
  let level = intensity * gains[0].value;
  let sharp = sharps[0].value;
  let change = stretchAt(stretches, toMs(start));
  change.level += level;
  change.product += level * sharp;
  for (let time = 0, g = 1, s = 1; g < gains.length;) {
    const gainEnd = gains[g].time;
    const sharpEnd = sharps[s].time;
    const levelSlope = (intensity * gains[g].value - level) / (gainEnd - time) / 1000;
    const sharpSlope = (sharps[s].value - sharp) / (sharpEnd - time) / 1000;
    change.levelSlope += levelSlope;
    change.productSlope += level * sharpSlope + levelSlope * sharp;
    change.productBend += levelSlope * sharpSlope;

    time = gainEnd < sharpEnd ? gainEnd : sharpEnd;
    if (time === gainEnd) g++;
    if (time === sharpEnd) s++;
    const { fromMs } = change;
    change = stretchAt(stretches, toMs(start + time));
    level += levelSlope * (change.fromMs - fromMs);
    sharp += sharpSlope * (change.fromMs - fromMs);
    change.levelSlope -= levelSlope;
    change.productSlope -= level * sharpSlope + levelSlope * sharp;
    change.productBend -= levelSlope * sharpSlope;
  }
  change.level -= level;
  change.product -= level * sharp;
}

/** The uncapped sum of continuous events, with no gaps from the first one's start to the last one's end. */
export function sumBars(bars: readonly HapticEvent[]): Stretch[] {
  const byStart = new Map<number, Stretch>();
  for (const bar of bars) addChanges(byStart, bar);
  const stretches = Array.from(Int32Array.from(byStart.keys()).sort(), ms => stretchAt(byStart, ms));
  for (let i = 1; i < stretches.length; i++) {
    const before = stretches[i - 1];
    const stretch = stretches[i];
    const t = stretch.fromMs - before.fromMs;
    before.toMs = stretch.fromMs;
    stretch.level += before.level + before.levelSlope * t;
    stretch.levelSlope += before.levelSlope;
    stretch.product += before.product + (before.productSlope + before.productBend * t) * t;
    stretch.productSlope += before.productSlope + 2 * before.productBend * t;
    stretch.productBend += before.productBend;
  }
  return stretches.slice(0, -1);
}
