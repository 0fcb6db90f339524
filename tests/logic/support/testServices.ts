import { faultyStorage } from '../../../dev/faultyStorage';
import { listeners } from '../../../dev/listeners';
import { loggingEngine } from '../../../dev/loggingEngine';
import { memoryStorage } from '../../../dev/memoryStorage';

/** Lets every promise that can settle do so. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A clock that moves only when told to. */
export function manualClock(time = Date.UTC(2027, 0, 1)) {
  const timers = new Set();
  return {
    now: () => time,
    after(ms, task) {
      const timer = { due: time + ms, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    async advance(ms) {
      const end = time + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(timer => timer.due <= end).sort((a, b) => a.due - b.due);
        if (!next) break;
        timers.delete(next);
        time = next.due;
        next.task();
      }
      time = end;
    },
  };
}

/** Takes a moment to start a sound, as hardware that has been resting does. */
function slowAudio() {
  let latest;
  return {
    async play(_sound, options) {
      latest = options;
      await null;
      if (latest === options) options.onStart?.();
    },
    stop: () => void (latest = null),
  };
}

export function testServices(overrides = {}) {
  const clock = overrides.clock ?? manualClock();
  const online = listeners();
  const foreground = listeners();
  return {
    clock,
    engine: loggingEngine({ kind: 'core-haptics' }, clock),
    storage: faultyStorage(memoryStorage()),
    soundStorage: memoryStorage(),
    cloud: {
      status: async () => ({ problem: 'signed-out', account: null, uploading: false, folderName: null }),
      onChange: () => () => {},
    },
    feedback: { give() {} },
    audio: slowAudio(),
    files: { onOpened: () => () => {} },
    network: {
      set: online.tell,
      watch(listener) {
        listener(true);
        return online.add(listener);
      },
    },
    appState: { set: foreground.tell, onChange: foreground.add },
    diagnostics: { endpoint: null, startedAt: clock.now(), onUnhandled: () => () => {} },
    device: { os: 'ios', osVersion: '18.1', model: 'iPhone 15', appVersion: '1.0.0' },
    ids: { next: () => crypto.randomUUID() },
    ...overrides,
  };
}
