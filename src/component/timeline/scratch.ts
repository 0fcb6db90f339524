import { useLayoutEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { previewAdjustment, type Adjustment } from '../../utils/editing/adjust';
import type { Arrangement } from '../../utils/editing/edits';

/**
 * The pattern as the UI thread draws it. A gesture changes only `shown`, frame by frame, and the
 * store hears of it once, on release. Its functions are worklets.
 */
export interface Scratch {
  stored: SharedValue<Arrangement>;
  shown: SharedValue<Arrangement>;
  preview(ids: string[], adjustment: Adjustment): void;
  revert(): void;
}

export function useScratch({ events, selection }: Arrangement): Scratch {
  const stored = useSharedValue({ events, selection });
  const shown = useSharedValue({ events, selection });

  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      stored.set({ events, selection });
      shown.set(stored.get());
    });
  }, [events, selection, stored, shown]);

  return useMemo(() => {
    const preview = (ids: string[], adjustment: Adjustment): void => {
      'worklet';
      shown.set({ events: previewAdjustment(stored.get().events, ids, adjustment), selection: ids });
    };
    const revert = (): void => {
      'worklet';
      shown.set(stored.get());
    };
    return { stored, shown, preview, revert };
  }, [stored, shown]);
}
