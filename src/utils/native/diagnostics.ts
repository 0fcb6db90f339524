import settings from '../../../diagnostics.json';
import type { DiagnosticsHost, UnhandledListener } from '../services/diagnostics';
import type { Unsubscribe } from '../services/subscription';

/** How long a fatal error waits for its report to reach the disk. */
const FATAL_WAIT_MS = 1000;

/** The part of `HermesInternal` that React Native's types leave out. */
interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
    onHandled(id: number): void;
  }): void;
}

function onUncaught(listener: UnhandledListener): Unsubscribe {
  const standard = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const recorded = listener(error, 'uncaught');
    // The standard handler closes the app on a fatal error.
    if (isFatal) await Promise.race([recorded, new Promise<void>(done => setTimeout(done, FATAL_WAIT_MS))]);
    standard(error, isFatal);
  });
  return () => ErrorUtils.setGlobalHandler(standard);
}

/** React Native tracks rejections only in debug builds. Hermes has one tracker, so this replaces that one. */
function onRejection(listener: UnhandledListener): Unsubscribe {
  const hermes: Hermes | null = HermesInternal;
  let listening = true;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled(_id, error) {
      if (__DEV__) console.error('Unhandled promise rejection', error);
      if (listening) void listener(error, 'rejection');
    },
    onHandled() {},
  });
  return () => {
    listening = false;
  };
}

export function deviceDiagnostics(): DiagnosticsHost {
  return {
    endpoint: settings.endpoint,
    startedAt: Date.now(),
    onUnhandled(listener) {
      const stops = [onUncaught(listener), onRejection(listener)];
      return () => stops.forEach(stop => stop());
    },
  };
}
