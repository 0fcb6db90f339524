import fc from 'fast-check';
import { expect, test } from 'vitest';
import { WaveFile } from 'wavefile';
import { mixSounds, SAMPLE_RATE, toPcm16 } from '../../../src/utils/audio/sound';
import { renderSound } from '../../../src/utils/audio/synthesis';
import { wavFormat } from '../../../src/utils/formats/wav';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { anyEvents } from '../support/arbitraries';

const bar = fields => ({ type: 'continuous', time: 0, duration: 1, intensity: 1, sharpness: 0, ...fields });
const tap = fields => ({ type: 'transient', time: 0, intensity: 1, sharpness: 0, ...fields });
const render = (drafts, seconds) => renderSound(makeEvents(drafts), seconds).samples;
const peak = samples => samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
const steepest = samples => peak(samples.slice(1).map((sample, i) => sample - samples[i]));

function pitch(samples) {
  const mismatch = lag =>
    peak(samples.slice(1000, 2000).map((sample, i) => sample - samples[1000 + i + lag]));
  let lag = 40;
  while (mismatch(lag) > 0.15 || mismatch(lag + 1) < mismatch(lag)) lag++;
  return SAMPLE_RATE / lag;
}

test('intensity is loudness', () => {
  expect(peak(render([bar({ intensity: 0.4 })], 1)) / peak(render([bar()], 1))).toBeCloseTo(0.4, 3);
  expect(peak(render([tap({ intensity: 0.4 })], 1)) / peak(render([tap()], 1))).toBeCloseTo(0.4, 3);
});

test('sharpness is pitch, from 80 to 230 Hz', () => {
  expect(pitch(render([bar({ sharpness: 0 })], 1))).toBeCloseTo(80, 0);
  expect(pitch(render([bar({ sharpness: 1 })], 1))).toBeCloseTo(230, -1);
});

test('a tap sounds for its own 30 ms', () => {
  const samples = render([tap({ time: 0.25 })], 1);
  expect(samples.findIndex(Boolean) / SAMPLE_RATE).toBeCloseTo(0.25, 3);
  expect(samples.findLastIndex(Boolean) / SAMPLE_RATE).toBeCloseTo(0.28, 3);
});

test('neither the edges of a bar nor the seam of a loop click', () => {
  const smooth = steepest(render([bar()], 1).slice(1000, 2000));
  const ms = (min, max) => fc.integer({ min, max }).map(n => n / 1000);
  fc.assert(
    fc.property(fc.oneof(fc.constant(0), ms(0, 90)), ms(10, 400), ms(100, 300), (time, duration, seconds) => {
      const pass = render([bar({ time, duration })], seconds);
      expect(steepest([0, ...pass, ...pass, 0])).toBeLessThan(smooth * 1.15);
    }),
  );
});

test('a steady hum keeps its level across the seam', () => {
  const pass = render([bar({ duration: 0.333, sharpness: 1 })], 0.333);
  expect(peak(pass.slice(0, 20))).toBeCloseTo(peak(pass), 1);
  expect(peak(pass.slice(-20))).toBeCloseTo(peak(pass), 1);
});

test('a tap that the end cuts short dies away first', () => {
  expect(Math.abs(render([tap({ time: 0.495 })], 0.5).at(-1))).toBeLessThan(0.02);
});

test('no pattern clips', () => {
  fc.assert(
    fc.property(anyEvents(100), events => peak(renderSound(events, 2).samples) <= 1),
    { numRuns: 20 },
  );
});

test('the WAV file holds the samples that Listen plays', () => {
  const events = makeEvents([bar({ duration: 0.1 }), tap({ time: 0.2 })]);
  const file = new WaveFile(wavFormat.write({ name: 'Knock', events }));
  expect(file.fmt).toMatchObject({ numChannels: 1, sampleRate: SAMPLE_RATE, bitsPerSample: 16 });
  expect(file.getSamples(false, Int16Array)).toEqual(toPcm16(renderSound(events, 0.23).samples));
});

test('a mix has the length that was asked for, and cannot clip', () => {
  const steady = length => ({ samples: new Float32Array(length).fill(1), sampleRate: SAMPLE_RATE });
  expect([...mixSounds([steady(1), steady(2)], 3 / SAMPLE_RATE).samples]).toEqual([1, 0.5, 0]);
  expect([...mixSounds([steady(5)], 2 / SAMPLE_RATE).samples]).toEqual([1, 1]);
});
