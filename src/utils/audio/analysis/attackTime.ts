import { peakOf, SAMPLE_RATE } from '../sound';

const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
/** A frame hears a hit that lies this many milliseconds before or after its centre. */
const EARLIEST = 6;
const LATEST = 17;
const USUAL = 4;
/** Half a cycle of the lowest note, whose own swing must not pass for an attack. */
const MEMORY = 14;
const CLEAR_JUMP = 2.5;

/** Pins a hit that was heard around `seconds` to the millisecond in which its energy jumps most. */
export function attackTime(samples: Float32Array, seconds: number): number {
  const first = Math.round(seconds * 1000) - EARLIEST - MEMORY;
  const energies = new Float32Array(MEMORY + EARLIEST + LATEST).map((_, ms) => {
    const start = (first + ms) * SAMPLES_PER_MS;
    const end = Math.min(samples.length, start + SAMPLES_PER_MS);
    let energy = 0;
    for (let i = Math.max(1, start); i < end; i++) {
      const change = samples[i] - samples[i - 1];
      energy += change * change;
    }
    return energy;
  });

  const floor = peakOf(energies) / 100;
  let attack = MEMORY + EARLIEST + USUAL;
  for (let ms = MEMORY, best = CLEAR_JUMP; ms < energies.length; ms++) {
    const jump = energies[ms] / (peakOf(energies.subarray(ms - MEMORY, ms)) + floor);
    if (jump > best) [attack, best] = [ms, jump];
  }
  return (first + attack) / 1000;
}
