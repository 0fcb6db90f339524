import { round3 } from '../pattern/precision';
import { sliceEvents } from '../pattern/slice';
import type { HapticEvent } from '../pattern/types';
import type { EngineCapabilities, EnginePlan } from '../services/engine';
import { planAndroid } from './android/plan';
import { planCoreHaptics } from './coreHaptics/plan';
import type { Transport } from './transport';

/** Seeking would skip a continuous event, so the first pass is cut here. Later passes start at 0. */
export function planPlayback(
  events: HapticEvent[],
  { from, length, loop }: Omit<Transport, 'startedAt'>,
  capabilities: EngineCapabilities,
): EnginePlan {
  function passes<Pass>(plan: (part: HapticEvent[], duration: number) => Pass): {
    first: Pass;
    later?: Pass;
  } {
    const passFrom = (start: number): Pass =>
      plan(sliceEvents(events, start, length), round3(length - start));
    const first = passFrom(from);
    return loop ? { first, later: from === 0 ? first : passFrom(0) } : { first };
  }
  return capabilities.kind === 'android'
    ? passes((part, duration) => planAndroid(part, duration, capabilities))
    : passes(planCoreHaptics);
}
