import { expect, test } from 'vitest';
import { seededRandom } from '../../../dev/random';
import { matchHits, sampleClip } from '../../../dev/sampleClips';
import { DEFAULT_SOUND_OPTIONS, soundEvents } from '../../../src/utils/audio/soundEvents';
import { passedLimit } from '../../../src/utils/pattern/measure';
import { sampleContinuous } from '../../../src/utils/pattern/sampling';
import { analyse, knock, sine, soundOf } from './support';

const eventsOf = (sound, mode) => soundEvents(analyse(sound), { ...DEFAULT_SOUND_OPTIONS, mode }).events;
const tapTimes = sound => eventsOf(sound, 'taps').map(tap => tap.time);

// The detector was tuned on seeds 1 to 120. Keep these out of any tuning.
const FIRST_SEED = 9000;
const CLIPS = Number(process.env.CLIPS ?? 30);

test(
  'onsets score F ≥ 0.95 within 25 ms on clips that were not tuned on',
  { timeout: CLIPS * 2000 },
  async ({ annotate }) => {
    const total = { hits: 0, taps: 0, matched: 0 };
    for (let seed = FIRST_SEED; seed < FIRST_SEED + CLIPS; seed++) {
      const clip = sampleClip(seed, 6);
      const taps = tapTimes(clip);
      total.hits += clip.hits.length;
      total.taps += taps.length;
      total.matched += matchHits(clip.hits, taps).length;
    }
    const score = (2 * total.matched) / (total.hits + total.taps);
    await annotate(`F = ${score.toFixed(3)} ${JSON.stringify(total)}`);
    expect(score).toBeGreaterThanOrEqual(0.95);
  },
);

const random = seededRandom(1);
test.each([
  ...[33, 50, 110, 440, 3000].flatMap(hertz => [
    [`sine at ${hertz} Hz`, time => sine(hertz * time)],
    [`sawtooth at ${hertz} Hz`, time => ((hertz * time) % 1) - 0.5],
    [`square at ${hertz} Hz`, time => Math.sign(sine(hertz * time))],
  ]),
  ['tone with vibrato', time => sine(440 * time + sine(6 * time) / 2)],
  ['hiss', () => random() - 0.5],
])('a steady %s is one bar, with no taps after its start', (_, wave) => {
  const events = eventsOf(soundOf(wave, 2), 'both');
  expect(events.filter(event => event.duration > 0 || event.time > 0.05)).toMatchObject([
    { time: 0, duration: 2 },
  ]);
});

test('a tap takes its time, strength and sharpness from its hit, from time 0 on', () => {
  const hits = [knock(0, 300), knock(0.333, 300, 0.2), knock(0.667, 60), knock(1.004, 4000)];
  const [first, soft, low, high] = eventsOf(
    soundOf(time => hits.reduce((sum, hit) => sum + hit(time), 0), 1.3),
    'taps',
  );
  expect([first, soft, low, high].map(tap => tap.time)).toEqual([0, 0.333, 0.667, 1.004]);
  expect(soft.intensity / first.intensity).toBeCloseTo(0.5, 1);
  expect(low.sharpness).toBeLessThan(0.1);
  expect(high.sharpness).toBeGreaterThan(0.9);
});

test('a soft hi-hat is mostly heard in the hiss of a snare', () => {
  const hiss = (time, level, decay) => (time < 0 ? 0 : level * (random() - 0.5) * Math.exp(-time / decay));
  const beat = time => hiss(time, 1, 0.08) + hiss(time - 0.12, 0.38, 0.025);
  const hats = Array.from({ length: 20 }, (_, i) => i / 2 + 0.12);
  const taps = tapTimes(soundOf(time => beat(time % 0.5), 10, 16000));
  expect(matchHits(hats, taps).length).toBeGreaterThanOrEqual(17);
});

test('a click of a few milliseconds is a tap', () => {
  for (const seconds of [0.005, 0.02, 0.05]) expect(tapTimes(soundOf(knock(0, 2000), seconds))).toEqual([0]);
});

test('the body follows loudness and pitch', () => {
  const events = eventsOf(
    soundOf(time => (time / 2) * sine((time < 1 ? 100 : 2000) * time), 2),
    'body',
  );
  const { intensity, sharpness } = sampleContinuous(events, { start: 0.5, step: 1, count: 2 });
  expect(events.map(event => event.type)).toEqual(['continuous']);
  expect([...intensity]).toEqual([expect.closeTo(0.25 ** 0.5, 1), expect.closeTo(0.75 ** 0.5, 1)]);
  expect([...sharpness]).toEqual([expect.closeTo(0.08, 0.7), expect.closeTo(0.79, 0.7)]);
});

test('more sensitivity gives more taps', () => {
  const analysis = analyse(sampleClip(1, 6));
  const counts = [0, 0.25, 0.5, 1].map(
    sensitivity => soundEvents(analysis, { mode: 'taps', sensitivity }).events.length,
  );
  expect(counts).toEqual([...new Set(counts)].sort((a, b) => a - b));
});

test('of too many hits the strongest are kept, and the rest are reported', () => {
  // 375 clicks, of which every fifth is loud.
  const click = time => (time % 0.4 < 0.08 ? 1 : 0.3) * sine(900 * time) * Math.exp(-(time % 0.08) / 0.002);
  const analysis = analyse(soundOf(time => click(time + 1e-6), 30, 16000));
  for (const mode of ['taps', 'body', 'both']) {
    for (const sensitivity of [0, 0.5, 1])
      expect(passedLimit(soundEvents(analysis, { mode, sensitivity }).events)).toBeNull();
  }
  const { events, notes } = soundEvents(analysis, DEFAULT_SOUND_OPTIONS);
  expect(events.filter(event => event.intensity > 0.9)).toHaveLength(75);
  expect(events.filter(event => event.type === 'continuous')).toHaveLength(1);
  expect(notes).toEqual(['Left out 120 taps, the faintest: a pattern holds 256 events.']);
});
