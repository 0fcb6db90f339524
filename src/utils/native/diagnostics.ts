import settings from '../../../diagnostics.json';
import type { DiagnosticsHost, UnhandledListener } from '../services/diagnostics';

/** How long a fatal error waits for the listeners to finish writing. */
const FATAL_WAIT_MS = 1000;

/** The part of `HermesInternal` that React Native's types leave out. */
interface Hermes {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
    onHandled(id: number): void;
  }): void;
}

function onUncaught(listener: UnhandledListener): void {
  const standard = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler(async (error, isFatal) => {
    const recorded = listener(error, 'uncaught');
    // The standard handler closes the app on a fatal error.
    if (isFatal) await Promise.race([recorded, new Promise<void>(done => setTimeout(done, FATAL_WAIT_MS))]);
    standard(error, isFatal);
  });
}

/** React Native tracks rejections only in debug builds. Hermes has one tracker, so this replaces that one. */
function onRejection(listener: UnhandledListener): void {
  const hermes: Hermes | null = HermesInternal;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled(_id, error) {
      if (__DEV__) console.error('Unhandled promise rejection', error);
      void listener(error, 'rejection');
    },
    onHandled() {},
  });
}

export function deviceDiagnostics(): DiagnosticsHost {
  const listeners = new Set<UnhandledListener>();
  const tellAll: UnhandledListener = async (error, source) => {
    await Promise.allSettled(Array.from(listeners, async listener => listener(error, source)));
  };
  onUncaught(tellAll);
  onRejection(tellAll);

  return {
    endpoint: settings.endpoint,
    startedAt: Date.now(),
    onUnhandled(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
