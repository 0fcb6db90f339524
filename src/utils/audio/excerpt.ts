import { fromByteArray, toByteArray } from 'base64-js';
import { stage, type Job } from '../job';
import { Refusal } from '../refusal';
import type { Sound } from '../services/audio';
import { inBlocks } from './inBlocks';
import type { Recording } from './recording';
import { PCM16_PEAK, peakOf, SAMPLE_RATE, silentSound, toPcm16 } from './sound';

/** In seconds. */
export interface Span {
  start: number;
  end: number;
}

/** Samples in one step. A multiple of 3, so that blocks of base64 join without padding. */
const BLOCK = 768;
/** −74 dB: nothing but the dither of a 16-bit file. */
const SILENCE = 0.0002;
const LOUDEST = 0.95;
const FADE_SAMPLES = 32;
/** Version 1 is base64 of 16-bit samples at 16 kHz. */
const VERSION = 'pcm1';

/** Averaging folds the highest sounds down rather than removing them, which keeps a hi-hat in the result. */
function resample(recording: Recording, position: number, out: Float32Array): void {
  const step = recording.sampleRate / SAMPLE_RATE;
  const width = Math.max(1, Math.floor(step));
  const first = Math.floor(position);
  const source = recording.read(first, Math.ceil(out.length * step) + width + 2);
  for (let i = 0, at = position - first, end = out.length; i < end; i++, at += step) {
    const index = at | 0;
    let sum = (source[index + width] - source[index]) * (at - index);
    for (let k = index; k < index + width; k++) sum += source[k];
    out[i] = sum / width;
  }
}

/** A span of a recording as a compact sound at full volume: what is analysed, played and kept. */
export function* cutSound(recording: Recording, { start, end }: Span): Job<Sound> {
  const sound = silentSound(Math.min(end, recording.seconds) - start);
  const { samples } = sound;
  let peak = 0;
  let swing = 0;
  const reading = inBlocks(samples.length, BLOCK, (from, to) => {
    const block = samples.subarray(from, to);
    resample(recording, (start + from / SAMPLE_RATE) * recording.sampleRate, block);
    peak = Math.max(peak, peakOf(block));
    // A constant offset is silence too. The last samples are left out, as they may blend with the end.
    if (swing < SILENCE) swing = peakOf(block.slice(0, -8).map(sample => sample - samples[0]));
  });
  yield* stage(reading, 0, 0.9);
  if (swing < SILENCE) {
    const isWhole = start === 0 && end >= recording.seconds;
    throw new Refusal(
      isWhole ? 'This sound is silent.' : 'This part of the sound is silent. Choose another.',
    );
  }

  const gain = LOUDEST / peak;
  const amplifying = inBlocks(samples.length, BLOCK, (from, to) => {
    for (let i = from; i < to; i++) samples[i] *= gain;
  });
  yield* stage(amplifying, 0.9, 1);
  // A cut through a sound would click.
  for (let i = 0; i < Math.min(FADE_SAMPLES, samples.length); i++) {
    if (start > 0) samples[i] *= i / FADE_SAMPLES;
    if (end < recording.seconds) samples[samples.length - 1 - i] *= i / FADE_SAMPLES;
  }
  return sound;
}

/** A cut sound as text for storage: 1.28 MB for 30 s. */
export function* encodeSound({ samples }: Sound): Job<string> {
  const parts = [VERSION];
  yield* inBlocks(samples.length, BLOCK, (from, to) =>
    parts.push(fromByteArray(new Uint8Array(toPcm16(samples.subarray(from, to)).buffer))),
  );
  return parts.join('');
}

/** Null if the text is not from `encodeSound`. */
export function* decodeSound(text: string): Job<Sound | null> {
  const base64 = text.slice(VERSION.length);
  if (!text.startsWith(VERSION) || !base64 || base64.length % 4 !== 0) return null;
  const samples = new Float32Array(Math.ceil((base64.length * 3) / 8));
  let length = 0;
  yield* inBlocks(base64.length, (BLOCK * 8) / 3, (from, to) => {
    const bytes = toByteArray(base64.slice(from, to));
    const pcm = new Int16Array(bytes.buffer, 0, bytes.length >> 1);
    for (let i = 0, end = pcm.length; i < end; i++) samples[length++] = pcm[i] / PCM16_PEAK;
  });
  return { samples: samples.slice(0, length), sampleRate: SAMPLE_RATE };
}
