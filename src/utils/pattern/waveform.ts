import { valueAt } from './curve';
import { TRANSIENT_SECONDS } from './limits';
import { firstSampleFrom, settle, sumContinuous, type SampleGrid, type Samples } from './sampling';
import { intensityPoints } from './shape';
import type { HapticEvent } from './types';

// The waveform as it is drawn: sample `i` is the column from its time to the next. A transient is a
// falling 30 ms spike, and an event narrower than a column still shows in it.

/** The strongest moment of the brief events in each column. */
interface Peaks extends Samples {
  /** Seconds into the column. */
  moment: Float32Array;
}

/** Some events' share of a waveform, as uncapped sums, so that another share can be joined to it. */
interface WaveformPart {
  grid: SampleGrid;
  bars: Samples;
  peaks: Peaks;
}

/** A brief event, whose level falls from `level` by `fall` a second. */
type Spike = Record<'time' | 'end' | 'level' | 'fall' | 'sharpness', number>;

function spikeOf(event: HapticEvent): Spike {
  'worklet';
  const { time, duration, intensity, sharpness } = event;
  const points = intensityPoints(event);
  return {
    time,
    end: time + 0.999 * (duration || TRANSIENT_SECONDS),
    level: intensity * (points ? valueAt(points, duration / 2) : 1),
    fall: duration ? 0 : (0.8 * intensity) / TRANSIENT_SECONDS,
    sharpness,
  };
}

/** Brief events in one column seldom coincide in time, so only those that do are summed. */
function findPeaks(briefs: readonly HapticEvent[], grid: SampleGrid, centres: SampleGrid): Peaks {
  'worklet';
  const { start, step, count } = grid;
  const [intensity, sharpness, moment] = [0, 1, 2].map(() => new Float32Array(count));
  let sounding: Spike[] = [];
  for (const event of briefs) {
    const end = event.time + (event.duration || TRANSIENT_SECONDS);
    const first = Math.max(0, Math.floor((event.time - start) / step + 1e-6));
    if (end <= start || first >= count) continue;
    const last = Math.max(first + 1, firstSampleFrom(end, centres));
    sounding = sounding.filter(spike => spike.end >= event.time);
    sounding.push(spikeOf(event));
    for (let i = first; i < last; i++) {
      const time = Math.max(event.time, start + i * step);
      let level = 0;
      let weighted = 0;
      // Newest first, and only up to the cap, which bounds the work for a pile of events.
      for (let k = sounding.length - 1; k >= 0 && level < 1; k--) {
        const spike = sounding[k];
        const own = time > spike.end ? 0 : spike.level - spike.fall * (time - spike.time);
        level += own;
        weighted += own * spike.sharpness;
      }
      if (level <= intensity[i]) continue;
      intensity[i] = level;
      sharpness[i] = weighted;
      moment[i] = time - start - i * step;
    }
  }
  return { intensity, sharpness, moment };
}

export function samplePart(events: readonly HapticEvent[], grid: SampleGrid): WaveformPart {
  'worklet';
  const centres = { ...grid, start: grid.start + grid.step / 2 };
  const bars = events.filter(event => event.duration >= grid.step);
  const briefs = events.filter(event => event.duration < grid.step);
  return { grid, bars: sumContinuous(bars, centres), peaks: findPeaks(briefs, grid, centres) };
}

/** Two parts with one step as a waveform on the first's grid. The second is `shift` seconds later, to a column. */
export function joinParts(a: WaveformPart, b: WaveformPart, shift: number): Samples {
  'worklet';
  const intensity = a.bars.intensity.slice();
  const sharpness = a.bars.sharpness.slice();
  const lead = Math.round((a.grid.start - b.grid.start - shift) / a.grid.step);
  const add = (to: number, sums: Samples, from: number): void => {
    intensity[to] += sums.intensity[from];
    sharpness[to] += sums.sharpness[from];
  };
  for (let i = 0, k = lead; i < intensity.length; i++, k++) {
    if (k < 0 || k >= b.grid.count) {
      add(i, a.peaks, i);
      continue;
    }
    add(i, b.bars, k);
    const coincide = Math.abs(a.peaks.moment[i] - b.peaks.moment[k]) < TRANSIENT_SECONDS / 2;
    const isFirstHigher = a.peaks.intensity[i] >= b.peaks.intensity[k];
    if (coincide || isFirstHigher) add(i, a.peaks, i);
    if (coincide || !isFirstHigher) add(i, b.peaks, k);
  }
  return settle({ intensity, sharpness });
}

export function sampleWaveform(events: readonly HapticEvent[], grid: SampleGrid): Samples {
  return joinParts(samplePart(events, grid), samplePart([], { ...grid, count: 0 }), 0);
}
