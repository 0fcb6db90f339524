import { peakOf } from '../src/utils/audio/sound';
import type { Sound } from '../src/utils/services/audio';
import { seededRandom } from './random';
import { BACKDROPS, KITS, type Between } from './sampleVoices';

interface Clip extends Sound {
  name: string;
  /** When each hit starts, in seconds. */
  hits: number[];
}

const RATES = [11025, 16000, 22050, 32000, 44100, 48000, 96000];
const TOLERANCE = 0.025;

/** A groove with known hits. Any 30 seeds in a row pair each kit with each backdrop. */
export function sampleClip(seed: number, seconds: number, sampleRate = RATES[seed % RATES.length]): Clip {
  const random = seededRandom(seed);
  const between: Between = (low, high) => low + (high - low) * random();
  const inTurn = <Item>(items: Record<string, Item>): [string, Item] =>
    Object.entries(items)[seed % Object.keys(items).length];
  const [kitName, kit] = inTurn(KITS);
  const [backdropName, backdrop] = inTurn(BACKDROPS);

  const under = backdrop(between, sampleRate);
  const samples = new Float32Array(seconds * sampleRate).map((_, i) => under(i / sampleRate));
  // Samples are often trimmed before they have died away, which leaves a click that is not a hit.
  const tail = between(3, 8);
  const notes = kit(between).map(({ wave, attack, decay }) =>
    new Float32Array(Math.min(samples.length, tail * decay * sampleRate)).map((_, i) => {
      const time = i / sampleRate;
      return wave(time) * Math.min(1, time / attack) * Math.exp(-time / decay);
    }),
  );

  const step = 15 / between(60, 190);
  const density = between(0.4, 0.9);
  const hits: number[] = [];
  for (let time = random() < 0.5 ? 0 : between(0, 0.4); time < seconds - 0.1; time += step) {
    if (hits.length > 0 && random() > density) continue;
    const start = Math.round((hits.length > 0 ? time + between(-0.008, 0.008) : time) * sampleRate);
    const note = notes[Math.floor(between(0, notes.length))];
    const velocity = random() < 0.25 ? between(0.1, 0.25) : between(0.45, 1);
    const length = Math.min(note.length, samples.length - start);
    for (let i = 0; i < length; i++) samples[start + i] += note[i] * velocity;
    hits.push(start / sampleRate);
  }

  // Recorded at up to 36 dB below full scale, in 16 bits.
  const gain = (32767 * 10 ** between(-1.8, 0)) / peakOf(samples);
  return {
    name: `${kitName} over ${backdropName}`,
    samples: samples.map(sample => Math.round(sample * gain) / 32768),
    sampleRate,
    hits,
  };
}

/** For each hit that has a tap of its own within 25 ms, how far off that tap is. */
export function matchHits(hits: number[], taps: number[]): number[] {
  let next = 0;
  return hits.flatMap(hit => {
    while (taps[next] < hit - TOLERANCE) next++;
    return taps[next] <= hit + TOLERANCE ? [taps[next++] - hit] : [];
  });
}
