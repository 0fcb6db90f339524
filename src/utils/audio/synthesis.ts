import { TRANSIENT_SECONDS } from '../pattern/limits';
import { sampleContinuous } from '../pattern/sampling';
import type { HapticEvent } from '../pattern/types';
import type { Sound } from '../services/audio';
import { PCM16_PEAK, SAMPLE_RATE, silentSound, toPcm16 } from './sound';

const LOWEST_HZ = 80;
const HIGHEST_HZ = 230;
const HUM_VOLUME = 0.55 / PCM16_PEAK;
const TAP_VOLUME = 0.95 / PCM16_PEAK;

/** The hum ramps from level to level over this many samples (4 ms), so an event's edge cannot click. */
const RAMP = 64;
/** A pile of events deeper than this blurs into one hum, and is sampled more coarsely. */
const DEEPEST_PILE = 32;
const TAP_LENGTH = TRANSIENT_SECONDS * SAMPLE_RATE;

// Phases and tables are small integers, which an interpreter handles fastest.
const TABLE_SIZE = 4096;
const FRACTION_BITS = 16;
const CYCLE = TABLE_SIZE << FRACTION_BITS;

/** One cycle, from a zero crossing. A phone's speaker carries the overtones and not the pitch itself. */
function waveTable(harmonics: number[]): Int16Array {
  const wave = new Float32Array(TABLE_SIZE);
  harmonics.forEach((level, k) => {
    const step = (2 * Math.PI * (k + 1)) / TABLE_SIZE;
    for (let i = 0; i < TABLE_SIZE; i++) wave[i] += level * Math.sin(step * i);
  });
  const peak = Math.max(...wave);
  return toPcm16(wave.map(value => value / peak));
}

let tables: { hum: Int16Array; tap: Int16Array } | undefined;

function phaseStep(sharpness: number): number {
  return (LOWEST_HZ * (HIGHEST_HZ / LOWEST_HZ) ** sharpness * CYCLE) / SAMPLE_RATE;
}

/** All continuous events as one voice, as a phone has one actuator. */
function writeHum(out: Float32Array, events: readonly HapticEvent[], table: Int16Array): void {
  const seconds = out.length / SAMPLE_RATE;
  const depth = events.reduce((sum, event) => sum + Math.min(seconds, event.duration), 0) / seconds;
  if (depth === 0) return;
  const ramps = Math.ceil(out.length / (RAMP * Math.ceil(depth / DEEPEST_PILE)));
  // The last level is read just inside the end, where an event that ends there still sounds.
  const grid = { start: 0, step: (seconds - 1e-5) / ramps, count: ramps + 1 };
  const { intensity, sharpness } = sampleContinuous(events, grid);
  const seam = Math.min(intensity[0], intensity[ramps]);
  intensity[0] = intensity[ramps] = seam;

  const starts = new Int32Array(ramps + 1);
  const steps = new Float64Array(ramps);
  let cycles = 0;
  for (let r = 0; r < ramps; r++) {
    starts[r + 1] = ((r + 1) * out.length) / ramps;
    const louder = intensity[r] > intensity[r + 1] ? r : r + 1;
    if (intensity[louder] === 0) continue;
    steps[r] = phaseStep(sharpness[louder]);
    cycles += (steps[r] * (starts[r + 1] - starts[r])) / CYCLE;
  }
  // A hum that crosses the loop's seam is tuned to a whole number of cycles, so that it has no join.
  const tuning = seam > 0 ? Math.round(cycles) / cycles : 1;

  const wrap = CYCLE - 1;
  const shift = FRACTION_BITS;
  for (let r = 0, phase = 0; r < ramps; r++) {
    if (steps[r] === 0) continue;
    const step = Math.round(steps[r] * tuning);
    const end = starts[r + 1];
    const rise = (HUM_VOLUME * (intensity[r + 1] - intensity[r])) / (end - starts[r]);
    for (let i = starts[r], gain = HUM_VOLUME * intensity[r]; i < end; i++, gain += rise) {
      out[i] = table[phase >> shift] * gain;
      phase = (phase + step) & wrap;
    }
  }
}

/** A dying knock. It takes the place of its share of what is under it, so no pile of taps can clip. */
function writeTap(out: Float32Array, tap: HapticEvent, table: Int16Array): void {
  const start = Math.round(tap.time * SAMPLE_RATE);
  const length = Math.min(TAP_LENGTH, out.length - start);
  const attack = 32 - 24 * tap.sharpness;
  const step = Math.round(phaseStep(tap.sharpness));
  const fall = tap.intensity / length;
  for (let i = 0, phase = 0; i < length; i++, phase = (phase + step) % CYCLE) {
    const share = fall * (i < attack ? ((length - i) * i) / attack : length - i);
    const under = out[start + i];
    out[start + i] = under + share * (table[phase >> FRACTION_BITS] * TAP_VOLUME - under);
  }
}

/** The first `seconds` of a pattern as sound: intensity is loudness and sharpness is pitch. */
export function renderSound(events: readonly HapticEvent[], seconds: number): Sound {
  tables ??= {
    hum: waveTable([1, 0.6, 0.5, 0.35, 0.22, 0.12]),
    tap: waveTable([1, 0.8, 0.7, 0.6, 0.5, 0.4, 0.3, 0.2]),
  };
  const sound = silentSound(seconds);
  writeHum(sound.samples, events, tables.hum);
  for (const event of events) if (event.type === 'transient') writeTap(sound.samples, event, tables.tap);
  return sound;
}
