import { useTapGesture, type TapGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { Point } from '../../utils/timeline/hitTest';
import { timeAt } from '../../utils/timeline/viewport';
import type { Camera } from './camera';

/** A finger that moves further than this is dragging, not tapping. */
export const DRAG_SLOP = 8;

/** Where the first finger landed. A gesture drops the movement before it activates, so drags work from this. */
export interface Touch extends Point {
  time: number;
  isPinch: boolean;
  stoppedFling: boolean;
}

/** Notes each touch, and calls the worklet `onTap` for one that was no scroll, pinch or end to a fling. */
export function useTouch(
  { view, halt }: Camera,
  onTap: (touch: Touch) => void,
): [SharedValue<Touch>, TapGesture] {
  const touch = useSharedValue<Touch>({ x: 0, y: 0, time: 0, isPinch: false, stoppedFling: false });
  const tap = useTapGesture({
    maxDistance: DRAG_SLOP - 1,
    maxDuration: 10_000,
    onTouchesDown: ({ numberOfTouches, changedTouches: [{ x, y }] }) => {
      'worklet';
      if (numberOfTouches > 1) touch.set({ ...touch.get(), isPinch: true });
      else touch.set({ x, y, stoppedFling: halt(), time: timeAt(x, view()), isPinch: false });
    },
    onActivate: () => {
      'worklet';
      if (!touch.get().isPinch && !touch.get().stoppedFling) onTap(touch.get());
    },
  });
  return [touch, tap];
}
