import { MIN_STEP_MS, type Tap, type Track } from './track';

const DUCK_MS = 20;
const DUCK_GAIN = 0.5;

/** A level held from `fromMs` up to `toMs`. */
export interface Step {
  fromMs: number;
  toMs: number;
  level: number;
  tap?: Tap;
}

/** How far the samples of one step may spread, by the level that it starts at. */
export type Tolerance = (level: number) => number;

/** The next step is too long to stop at a jump or a silence that is about to come, so cut there instead. */
function snapToEdge(samples: Float32Array, cutMs: number, tolerance: number): number {
  const jump = tolerance + 2 * Math.abs(samples[cutMs] - samples[cutMs - 1]);
  for (let ms = cutMs, before = samples[ms - 1]; ms < cutMs + MIN_STEP_MS; ms++) {
    const sample = samples[ms];
    if (sample - before > jump || before - sample > jump || (sample === 0) !== (before === 0)) return ms;
    before = sample;
  }
  return cutMs;
}

/** Cuts samples into steps of `MIN_STEP_MS` or more, each as long as they stay within tolerance. */
export function cutSteps(samples: Float32Array, startMs: number, endMs: number, toleranceAt: Tolerance): Step[] {
  const steps: Step[] = [];
  for (let ms = startMs; ms < endMs;) {
    const fromMs = ms;
    let low = samples[ms];
    let high = low;
    let sum = 0;
    const tolerance = toleranceAt(low);
    for (; ms < endMs; ms++) {
      const sample = samples[ms];
      if (sample < low) low = sample;
      else if (sample > high) high = sample;
      // Silence has no tolerance: the faintest buzz is still felt.
      if (high - low > (low > 0 ? tolerance : 0) && ms - fromMs >= MIN_STEP_MS) break;
      sum += sample;
    }
    const cutMs = snapToEdge(samples, ms, tolerance);
    const toMs = endMs - cutMs < MIN_STEP_MS ? endMs : cutMs;
    for (; ms < toMs; ms++) sum += samples[ms];
    steps.push({ fromMs, toMs, level: sum / (toMs - fromMs) });
  }
  return steps;
}

/** The level that a tap rises from. */
export function duckedLevel(levels: Float32Array, tap: Tap): number {
  const before = (ms: number): number => levels[Math.max(0, tap.atMs - ms)];
  return DUCK_GAIN * Math.min(tap.intensity, before(1), before(DUCK_MS));
}

/** A tap holds its level, unless the buzz under it swells past that. */
function tapSteps(levels: Float32Array, tap: Tap, tolerance: Tolerance): Step[] {
  const [first, ...rest] = cutSteps(levels, tap.atMs, tap.atMs + tap.lengthMs, tolerance);
  const steps: Step[] = [{ ...first, level: Math.max(first.level, tap.intensity), tap }];
  for (const buzz of rest) {
    const last = steps[steps.length - 1];
    if (buzz.level > last.level) steps.push(buzz);
    else last.toMs = buzz.toMs;
  }
  return steps;
}

/** The track's intensity as steps with no gaps. A tap replaces the buzz, which ducks just before it. */
export function trackSteps({ taps, levels }: Track, tolerance: Tolerance): Step[] {
  const steps: Step[] = [];
  let ms = 0;
  for (const tap of taps) {
    const duckMs = tap.atMs - ms < DUCK_MS + MIN_STEP_MS ? ms : tap.atMs - DUCK_MS;
    steps.push(...cutSteps(levels, ms, duckMs, tolerance));
    if (duckMs < tap.atMs) steps.push({ fromMs: duckMs, toMs: tap.atMs, level: duckedLevel(levels, tap) });
    steps.push(...tapSteps(levels, tap, tolerance));
    ms = tap.atMs + tap.lengthMs;
  }
  // The last step is the track's silent tail.
  return steps.concat(cutSteps(levels, ms, levels.length, tolerance).slice(0, -1));
}
