import type { Unsubscribe } from './subscription';

/** Resolves once all that should outlive the error is on disk. */
export type UnhandledListener = (error: unknown, source: 'uncaught' | 'rejection') => Promise<void>;

/** What the platform gives the diagnostics client. */
export interface DiagnosticsHost {
  /** The Cloud Function's address; null in a build that has none, which sends nothing. */
  endpoint: string | null;
  /** When the app began to start, by `Clock.now`. */
  startedAt: number;
  /** Errors that nothing caught. A fatal one waits briefly for the listeners before the app closes. */
  onUnhandled(listener: UnhandledListener): Unsubscribe;
}
