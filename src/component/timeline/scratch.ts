import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { adjustEvent, type Adjustment } from '../../utils/editing/adjust';
import { selectedEvents, type Arrangement } from '../../utils/editing/edits';
import type { HapticEvent } from '../../utils/pattern/types';

/**
 * The pattern as the UI thread draws it. A gesture lifts its events out of the rest, so that a frame
 * costs the same in a full pattern as in an empty one. The store hears of it once, on release.
 * The functions are worklets.
 */
export interface Scratch {
  stored: SharedValue<Arrangement>;
  resting: SharedValue<HapticEvent[]>;
  lifted: SharedValue<HapticEvent[]>;
  /** The seconds that the lifted events have been dragged by. A move changes nothing else. */
  shift: SharedValue<number>;
  /** The events that are drawn as selected. */
  marked: SharedValue<HapticEvent[]>;
  preview(ids: string[], adjustment: Adjustment): void;
  revert(): void;
}

export function useScratch({ events, selection }: Arrangement): Scratch {
  const stored = useSharedValue({ events, selection });
  const resting = useSharedValue(events);
  const lifted = useSharedValue<HapticEvent[]>([]);
  const originals = useSharedValue<HapticEvent[]>([]);
  const shift = useSharedValue(0);
  const marked = useSharedValue<HapticEvent[]>([]);

  const { scratch, load } = useMemo(() => {
    const show = (group: HapticEvent[]): void => {
      'worklet';
      lifted.set(group);
      marked.set(group);
    };
    const lift = (ids: string[]): void => {
      'worklet';
      const all = stored.get().events;
      const chosen = new Set(ids);
      resting.set(all.filter(event => !chosen.has(event.id)));
      originals.set(all.filter(event => chosen.has(event.id)));
      show(originals.get());
    };
    const preview = (ids: string[], adjustment: Adjustment): void => {
      'worklet';
      if (ids.length !== originals.get().length || ids[0] !== originals.get()[0].id) lift(ids);
      if (adjustment.shift !== undefined) shift.set(adjustment.shift);
      else show(originals.get().map(event => adjustEvent(event, adjustment)));
    };
    const revert = (): void => {
      'worklet';
      resting.set(stored.get().events);
      originals.set([]);
      if (lifted.get().length > 0) lifted.set([]);
      shift.set(0);
      marked.set(selectedEvents(stored.get()));
    };
    return {
      scratch: { stored, resting, lifted, shift, marked, preview, revert },
      load: (change: Partial<Arrangement>): void => {
        'worklet';
        stored.set({ ...stored.get(), ...change });
        revert();
      },
    };
  }, [stored, resting, lifted, originals, shift, marked]);

  // Sent apart, so that selecting neither copies the events to the UI thread nor draws them again.
  useLayoutEffect(() => scheduleOnUI(load, { events }), [load, events]);
  useLayoutEffect(() => scheduleOnUI(load, { selection }), [load, selection]);
  return scratch;
}
