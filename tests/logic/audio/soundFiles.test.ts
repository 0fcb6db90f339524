import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { WaveFile } from 'wavefile';
import { decodeSound, encodeSound } from '../../../src/utils/audio/excerpt';
import { importSound } from '../../../src/utils/audio/importSound';
import { mediaKind } from '../../../src/utils/audio/mediaKind';
import { openSound } from '../../../src/utils/audio/openSound';
import { soundOutline } from '../../../src/utils/audio/outline';
import { peakOf } from '../../../src/utils/audio/sound';
import { finishJob } from '../../../src/utils/job';
import { cut, damage, expectValidOrRefused, knock, sine, soundOf } from './support';

const twoKnocks = time => knock(0.1, 200)(time) + knock(0.3, 1500)(time);

function wav({
  wave = twoKnocks,
  seconds = 0.48,
  rate = 22050,
  depth = '16',
  gains = [1],
  container = 'RIFF',
} = {}) {
  const { samples } = soundOf(wave, seconds, rate);
  const whole = sample => Math.round(sample * 2 ** (depth - 1)) + (depth === '8' ? 128 : 0);
  const stored = ['32f', '64'].includes(depth) ? Number : whole;
  const file = new WaveFile();
  const channels = gains.map(gain => Array.from(samples, sample => stored(sample * gain)));
  file.fromScratch(gains.length, rate, depth, channels, { container });
  return file.toBuffer();
}

const text = value => Buffer.from(value, 'latin1');
const uint32 = value => Buffer.from(Uint32Array.of(value).buffer);
const chunk = (id, body, size = body.length) => Buffer.concat([text(id), uint32(size), body]);
const riff = (...chunks) => chunk('RIFF', Buffer.concat([text('WAVE'), ...chunks]));
const imported = bytes => finishJob(importSound('Clip', bytes));
const fileOf = (bytes, size = bytes.length) => ({
  name: 'clip',
  size,
  read: async length => bytes.slice(0, length),
});

const plain = wav();
const format = chunk('fmt ', plain.slice(20, 36));
const sound = plain.slice(44);

describe('WAV files', () => {
  test.each([
    ...['8', '16', '24', '32', '32f', '64'].flatMap(depth => [{ depth }, { depth, gains: [0, 1] }]),
    ...[8000, 11025, 44100, 48000, 96000, 192000].map(rate => ({ rate })),
    { gains: [1, -1] },
    { gains: [0, 0, 1, 0, 0, 0] },
    { gains: [0.001], depth: '24' },
    { container: 'RIFX', depth: '24' },
  ])('%j gives the same taps', kind => {
    expect(imported(wav(kind)).designs[0].events.filter(event => event.type === 'transient')).toMatchObject([
      { time: expect.closeTo(0.1, 2), intensity: expect.closeTo(1, 0.7), sharpness: expect.closeTo(0.25, 1) },
      { time: expect.closeTo(0.3, 2), intensity: expect.closeTo(1, 0.7), sharpness: expect.closeTo(0.72, 1) },
    ]);
  });

  const extensible = Buffer.concat([
    text('\xfe\xff'),
    plain.slice(22, 36),
    Buffer.from('16001000040000000100000000001000800000aa00389b71', 'hex'),
  ]);
  const sizes64 = chunk('ds64', Buffer.concat([Buffer.alloc(8), uint32(sound.length), Buffer.alloc(16)]));
  const tags = chunk('LIST', text('INFO and more'));
  test.each([
    ['an extensible header', riff(chunk('fmt ', extensible), chunk('data', sound))],
    ['extra chunks', riff(tags, text('\0'), format, chunk('data', sound), tags)],
    ['an odd chunk with no padding', riff(format, tags, chunk('data', sound))],
    ['its format last', riff(chunk('data', sound), format)],
    ['64-bit sizes', riff(sizes64, format, chunk('data', sound, 0xffffffff), tags).fill('RF64', 0, 4)],
    ...[0, 0x7ffff000, 0xffffffff].map(size => [
      `a streamed size of ${size}`,
      riff(format, chunk('data', sound, size)),
    ]),
  ])('one with %s reads like a plain one', (_, bytes) => {
    expect(imported(bytes)).toEqual(imported(plain));
  });

  test.each([
    ['is silent', wav({ wave: () => 0 })],
    ['is silent', wav({ wave: () => -0.01, depth: '8' })],
    ['is silent', wav({ wave: time => sine(999 * time) / 30000 })],
    ['is silent', riff(format, chunk('data', text('')), tags)],
    ['cut short', plain.slice(0, 5000)],
    ['its sound is missing', riff(format)],
    ['how its sound is stored', plain.slice(0, 30)],
    ['uncompressed WAV', text('ID3 and an MP3')],
  ])('a useless one is refused: %s', (message, bytes) => {
    expect(() => imported(bytes)).toThrow(message);
  });

  test('any damage gives a valid pattern or a message', () => {
    const bytes = wav({ wave: knock(0, 500), seconds: 0.04, depth: '32f' });
    fc.assert(
      fc.property(damage(bytes, 64), file => expectValidOrRefused(() => imported(file))),
      { numRuns: 500 },
    );
  });

  test('a long one becomes parts, with nothing cut off', () => {
    const { designs, notes } = imported(
      wav({ wave: time => knock(0.5, 300)(time % 1), seconds: 35, rate: 8000 }),
    );
    expect(designs.map(({ events }) => events.filter(event => event.type === 'transient').length)).toEqual([
      30, 5,
    ]);
    expect(notes.join()).toContain('Split into 2 parts');
  });
});

describe('opening a sound', () => {
  const refusing = { decode: () => Promise.reject(new Error('EncodingError')) };
  const decoding = {
    decode: async (_, sampleRate) => ({ channels: [new Float32Array(sampleRate * 3)], sampleRate }),
  };

  test('only compressed sounds go to the decoder', async () => {
    const adpcm = Buffer.from(plain).fill(0x11, 20, 21);
    expect((await openSound(fileOf(plain), refusing)).seconds).toBe(0.48);
    expect((await openSound(fileOf(adpcm), decoding)).seconds).toBe(3);
    expect((await openSound(fileOf(text('ID3')), decoding)).seconds).toBe(3);
  });

  test('an unreadable or oversized file gets a message', async () => {
    await expect(openSound(fileOf(text('ID3')), refusing)).rejects.toThrow('Try WAV, MP3');
    await expect(openSound(fileOf(text('ID3'), 61 * 2 ** 20), decoding)).rejects.toThrow('up to 60 MB');
    const podcast = { decode: async () => ({ channels: [new Float32Array(901)], sampleRate: 1 }) };
    await expect(openSound(fileOf(text('ID3')), podcast)).rejects.toThrow('too long');
    await expect(openSound(fileOf(plain, 251 * 2 ** 20), decoding)).rejects.toThrow('up to 250 MB');
  });

  test('content decides the kind', () => {
    const kinds = heads => new Set(heads.map(head => mediaKind(text(head))));
    expect(kinds(['RIFF\n\0\0\0WAVE', 'ID3', '\xff\xfb\x90', 'fLaC', 'OggS', '\0\0\0 ftypM4A '])).toEqual(
      new Set(['sound']),
    );
    expect(kinds(['MThd'])).toEqual(new Set(['midi']));
    expect(kinds(['', '{"events":[]}', '\xff\xfe{\0', 'RIFF\0\0\0\0WEBP', '\xff\xd8\xff'])).toEqual(
      new Set([null]),
    );
  });
});

describe('a cut sound', () => {
  test('holds its own span, and its outline shows it', () => {
    const knocks = soundOf(twoKnocks, 2);
    expect([...soundOutline(cut(knocks, { start: 0.2, end: 0.6 }), 4)].map(Math.round)).toEqual([0, 1, 0, 0]);
    expect(() => cut(knocks, { start: 1, end: 2 })).toThrow('This part of the sound is silent');
  });

  test('is kept in under 1.5 MB and comes back the same', () => {
    const kept = cut(soundOf(time => sine(440 * time), 29.9999, 16000));
    const stored = finishJob(encodeSound(kept));
    const { samples } = finishJob(decodeSound(stored));
    expect(stored.length).toBeLessThan(1_500_000);
    expect(samples.length).toBe(kept.samples.length);
    expect(peakOf(samples.map((sample, i) => sample - kept.samples[i]))).toBeLessThan(1e-4);
    expect(finishJob(decodeSound('something else'))).toBeNull();
  });
});
