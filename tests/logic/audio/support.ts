import fc from 'fast-check';
import { expect } from 'vitest';
import { analyseSound } from '../../../src/utils/audio/analysis';
import { cutSound } from '../../../src/utils/audio/excerpt';
import { recordingOf } from '../../../src/utils/audio/recording';
import { finishJob } from '../../../src/utils/job';
import { passedLimit } from '../../../src/utils/pattern/measure';
import { Refusal } from '../../../src/utils/refusal';

export const sine = cycles => Math.sin(2 * Math.PI * cycles);

export const knock =
  (start, hertz, level = 0.8) =>
  time =>
    time < start ? 0 : level * sine(hertz * (time - start)) * Math.exp((start - time) / 0.03);

export const soundOf = (wave, seconds, sampleRate = 44100) => ({
  samples: new Float32Array(seconds * sampleRate).map((_, i) => wave(i / sampleRate)),
  sampleRate,
});

export const cut = ({ samples, sampleRate }, span = { start: 0, end: 30 }) =>
  finishJob(cutSound(recordingOf({ channels: [samples], sampleRate }), span));

export const analyse = sound => finishJob(analyseSound(cut(sound)));

/** The file with a few of its first `length` bytes changed. */
export const damage = (bytes, length) =>
  fc
    .array(fc.tuple(fc.nat(length - 1), fc.nat(255)), { maxLength: 3 })
    .map(changes => Object.assign(bytes.slice(), Object.fromEntries(changes)));

export function expectValidOrRefused(importFile) {
  try {
    for (const design of importFile().designs) {
      expect(design.events).not.toEqual([]);
      expect(passedLimit(design.events)).toBeNull();
      // JSON writes a number that isn't finite as null.
      expect(JSON.stringify(design)).not.toContain('null');
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
