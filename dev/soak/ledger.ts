import { toMs } from '../../src/utils/pattern/precision';
import { makeEvents } from '../../src/utils/pattern/repair';
import type { HapticEvent, Score } from '../../src/utils/pattern/types';

/** What the users did. Each edit is a token: a tap at a millisecond of its own, which no merge looks at. */
export interface Ledger {
  lastToken: number;
  saved: Set<number>;
  /** The tokens of each version that a user deleted. */
  deleted: number[][];
}

export function tokensOf({ events }: Score): number[] {
  return events.map(event => toMs(event.time));
}

export function withToken(events: readonly HapticEvent[], token: number): HapticEvent[] {
  return [...events, ...makeEvents([{ type: 'transient', time: token / 1000 }], events)];
}
