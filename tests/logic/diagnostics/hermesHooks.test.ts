import { afterEach, expect, test, vi } from 'vitest';
import { deviceDiagnostics } from '../../../src/utils/native/diagnostics';

const error = new Error('No');

/** Stands in for the globals that React Native and Hermes give a release build. */
function listenInRelease(listener) {
  const runtime = { standard: vi.fn() };
  vi.useFakeTimers();
  vi.stubGlobal('__DEV__', false);
  vi.stubGlobal('ErrorUtils', {
    getGlobalHandler: () => runtime.standard,
    setGlobalHandler: handler => (runtime.raise = handler),
  });
  vi.stubGlobal('HermesInternal', { enablePromiseRejectionTracker: tracker => (runtime.tracker = tracker) });
  deviceDiagnostics().onUnhandled(listener);
  return runtime;
}

afterEach(() => vi.useRealTimers().unstubAllGlobals());

test.each([
  { recordedAfter: 30, closesAfter: 30 },
  { recordedAfter: 60_000, closesAfter: 1000 },
])('a fatal error recorded in $recordedAfter ms closes the app after $closesAfter', async times => {
  const { raise, standard } = listenInRelease(
    () => new Promise(done => setTimeout(done, times.recordedAfter)),
  );
  raise(error, true);
  await vi.advanceTimersByTimeAsync(times.closesAfter - 1);
  expect(standard).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(standard).toHaveBeenCalledExactlyOnceWith(error, true);
});

test('a listener that throws does not keep a fatal error from closing the app', async () => {
  const { raise, standard } = listenInRelease(() => {
    throw new Error('Nor this');
  });
  await raise(error, true);
  expect(standard).toHaveBeenCalledExactlyOnceWith(error, true);
});

test('a rejected promise reaches the listener', () => {
  const listener = vi.fn();
  listenInRelease(listener).tracker.onUnhandled(1, error);
  expect(listener).toHaveBeenCalledExactlyOnceWith(error, 'rejection');
});
