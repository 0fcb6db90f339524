import type { DiagnosticsHost } from '../src/utils/services/diagnostics';

export function browserDiagnostics(endpoint: string | null): DiagnosticsHost {
  return {
    endpoint,
    startedAt: performance.timeOrigin,
    onUnhandled(listener) {
      const listening = new AbortController();
      const { signal } = listening;
      window.addEventListener('error', event => listener(event.error, 'uncaught'), { signal });
      window.addEventListener('unhandledrejection', event => listener(event.reason, 'rejection'), { signal });
      return () => listening.abort();
    },
  };
}
