import { eventEnd } from '../../pattern/measure';
import type { HapticEvent } from '../../pattern/types';

/** Apple publishes no limit on players, so this is a precaution. */
const MAX_LANES = 16;

const MIX_NOTICE =
  `More than ${MAX_LANES} events with an envelope or a curve overlap, ` +
  'so an iPhone plays some of them mixed into one.';

/** Events that follow one another. Each slot holds one event, or several that must be mixed into one. */
type Lane = HapticEvent[][];

interface Arrangement {
  /** Events with no curve, which can all share a player. */
  plain: HapticEvent[];
  lanes: Lane[];
}

function isShaped(event: HapticEvent): boolean {
  const { type, envelope, intensityCurve, sharpnessCurve } = event;
  return type === 'continuous' && Boolean(envelope.enabled || intensityCurve || sharpnessCurve);
}

/** Sorts ordered events so that no curve reaches an event other than its own. */
export function arrangeEvents(events: readonly HapticEvent[]): Arrangement {
  const plain: HapticEvent[] = [];
  const lanes: Lane[] = [];
  const busyUntil: number[] = new Array(MAX_LANES).fill(0);
  for (const event of events) {
    // To Core Haptics, intensity 0 is the weakest that it can play, not silence.
    if (event.intensity === 0) continue;
    if (!isShaped(event)) {
      plain.push(event);
      continue;
    }
    let index = 0;
    while (index < MAX_LANES - 1 && busyUntil[index] > event.time) index++;
    const lane = (lanes[index] ??= []);
    if (busyUntil[index] > event.time) lane[lane.length - 1].push(event);
    else lane.push([event]);
    busyUntil[index] = Math.max(busyUntil[index], eventEnd(event));
  }
  return { plain, lanes };
}

/** What to tell the user if Core Haptics cannot give each of these events its own shape. */
export function mixNotice(events: readonly HapticEvent[]): string | null {
  const isMixed = arrangeEvents(events).lanes.some(lane => lane.some(slot => slot.length > 1));
  return isMixed ? MIX_NOTICE : null;
}
