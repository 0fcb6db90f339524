import { createAction } from '@reduxjs/toolkit';
import { describeCrash } from '../../utils/diagnostics/crash';

/** An error that never reaches the platform's handlers: an error boundary or the store caught it. */
export const crashed = createAction(
  'diagnostics/crashed',
  (error: unknown, source: 'render' | 'listener') => ({
    payload: describeCrash(error, source),
  }),
);

/** The Library shows its patterns. Only the first of a launch counts. */
export const libraryUsable = createAction('diagnostics/libraryUsable');

/** Milliseconds from a press of Play until the engine had started. Only a few are sent. */
export const playLatencyMeasured = createAction<number>('diagnostics/playLatencyMeasured');
