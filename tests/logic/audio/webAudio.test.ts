import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { silentSound } from '../../../src/utils/audio/sound';
import { webAudioService } from '../../../src/utils/audio/webAudio';

function setUp() {
  const sounding = new Set();
  const context = {
    state: 'suspended',
    currentTime: 0,
    resume: async () => void (context.state = 'running'),
    suspend: async () => void (context.state = 'suspended'),
    createBuffer: (_channels, length) => ({ length, copyToChannel() {} }),
    createGain: () => ({ connect() {}, gain: { setTargetAtTime() {} } }),
    createBufferSource() {
      const source = {
        connect() {},
        start: (_when, from) => sounding.add(Object.assign(source, { from })),
        stop: () => sounding.delete(source),
      };
      return source;
    },
  };
  return { audio: webAudioService({ createContext: () => context }), context, sounding };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('only the latest sound plays', async () => {
  const { audio, sounding } = setUp();
  await audio.play(silentSound(1), { from: 0, loop: true });
  await Promise.all([0.1, 0.2].map(from => audio.play(silentSound(1), { from, loop: true })));
  expect([...sounding]).toMatchObject([{ from: 0.2, loop: true }]);
});

test('a stop while the hardware wakes is not lost', async () => {
  const { audio, sounding } = setUp();
  const onStart = vi.fn();
  const started = audio.play(silentSound(1), { from: 0, loop: true, onStart });
  audio.stop();
  await started;
  expect([sounding.size, onStart.mock.calls]).toEqual([0, []]);
});

test('on hardware that is awake, a sound and what goes with it start at once', async () => {
  const { audio, sounding } = setUp();
  await audio.play(silentSound(1), { from: 0, loop: true });
  const onStart = vi.fn(() => [...sounding][0].from);
  void audio.play(silentSound(1), { from: 0.5, loop: true, onStart });
  expect(onStart).toHaveReturnedWith(0.5);
});

test('the hardware rests after a sound, but never during a loop', async () => {
  const { audio, context } = setUp();
  const isRunningLater = () => (vi.advanceTimersByTime(60_000), context.state === 'running');
  await audio.play(silentSound(1), { from: 0, loop: false });
  expect(isRunningLater()).toBe(false);
  audio.stop();
  await audio.play(silentSound(1), { from: 0, loop: true });
  expect(isRunningLater()).toBe(true);
  audio.stop();
  expect(isRunningLater()).toBe(false);
});

test('a sound that starts while the hardware is going to rest wakes it again', async () => {
  const { audio, context } = setUp();
  await audio.play(silentSound(1), { from: 0, loop: false });
  context.suspend = () => new Promise(() => {});
  vi.advanceTimersByTime(60_000);
  const resume = vi.spyOn(context, 'resume');
  await audio.play(silentSound(1), { from: 0, loop: false });
  expect(resume).toHaveBeenCalledOnce();
});
