import type { EngineCapabilities, EnginePlan, HapticEngine, StopReason } from '../src/utils/services/engine';
import type { Clock } from '../src/utils/services/system';
import { listeners } from './listeners';

const KEPT_CALLS = 20;

type EngineCall = { method: 'play'; plan: EnginePlan; loop: boolean } | { method: 'stop' };

export interface LoggingEngine extends HapticEngine {
  /** The latest calls, oldest first. */
  calls: EngineCall[];
  /** Stops as a phone call or an app switch would. */
  interrupt(): void;
}

/** Feels like nothing, but keeps time as a real engine does. */
export function loggingEngine(capabilities: EngineCapabilities, clock: Clock): LoggingEngine {
  const stopped = listeners<StopReason>();
  const calls: EngineCall[] = [];
  let cancelEnd = (): void => {};

  function log(call: EngineCall): void {
    cancelEnd();
    if (calls.push(call) > KEPT_CALLS) calls.shift();
  }

  return {
    calls,
    isSupported: () => capabilities.kind !== 'none',
    capabilities: () => capabilities,
    warmUp() {},
    async play(plan, loop) {
      log({ method: 'play', plan, loop });
      const ms = 'layers' in plan.first ? plan.first.duration * 1000 : plan.first.durationMs;
      if (!loop) cancelEnd = clock.after(ms, () => stopped.tell('ended'));
    },
    stop: () => log({ method: 'stop' }),
    onStopped: stopped.add,
    interrupt() {
      cancelEnd();
      stopped.tell('interrupted');
    },
  };
}
