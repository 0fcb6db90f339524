import { createDiagnostics, type Diagnostics } from '../../utils/diagnostics/client';
import { describeCrash } from '../../utils/diagnostics/crash';
import type { Crash } from '../../utils/diagnostics/schema';
import type { RootState, Runtime } from '../types';
import { crashed, libraryUsable, playLatencyMeasured } from './actions';

/** Which plays of a launch are timed. The first also pays for starting the engine. */
const SAMPLED_PLAYS = [1, 5, 25];

const storedChoice = ({ settings }: RootState): boolean | null =>
  settings.loaded ? settings.diagnostics : null;

function reportCrashes(diagnostics: Diagnostics, { listen, services }: Runtime): void {
  // A fault in a timer or a gesture can repeat many times a second; once a launch says as much.
  const reported = new Map<string, Promise<void>>();

  async function reportOnce(crash: Crash): Promise<void> {
    const key = JSON.stringify(crash);
    if (!reported.has(key)) reported.set(key, diagnostics.report('crash', crash));
    await reported.get(key);
  }

  services.diagnostics.onUnhandled((error, source) => reportOnce(describeCrash(error, source)));
  listen({ actionCreator: crashed, effect: ({ payload }) => reportOnce(payload) });
}

function reportTimings(diagnostics: Diagnostics, { listen, services }: Runtime): void {
  listen({
    actionCreator: libraryUsable,
    effect(_action, { unsubscribe }) {
      unsubscribe();
      const ms = Math.round(services.clock.now() - services.diagnostics.startedAt);
      void diagnostics.report('performance', { metric: 'start-up', ms });
    },
  });

  let plays = 0;
  listen({
    actionCreator: playLatencyMeasured,
    effect({ payload }) {
      plays += 1;
      if (!SAMPLED_PLAYS.includes(plays)) return;
      const metric = plays === 1 ? 'first-play' : 'play';
      void diagnostics.report('performance', { metric, ms: Math.round(payload) });
    },
  });
}

export function startDiagnostics(runtime: Runtime): void {
  const { listen, getState, services } = runtime;
  const { endpoint } = services.diagnostics;
  if (!endpoint) return;

  const diagnostics = createDiagnostics(endpoint, services);
  reportCrashes(diagnostics, runtime);
  reportTimings(diagnostics, runtime);

  listen({
    predicate: (_action, state, before) => storedChoice(state) !== storedChoice(before),
    effect: () => diagnostics.setEnabled(getState().settings.diagnostics),
  });

  const retryIf = (worthTrying: boolean): void => {
    if (worthTrying) void diagnostics.flush();
  };
  services.network.watch(retryIf);
  services.appState.onChange(retryIf);
}
