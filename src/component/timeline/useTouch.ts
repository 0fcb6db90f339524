import {
  usePinchGesture,
  useTapGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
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

interface Touching {
  touch: SharedValue<Touch>;
  tap: TapGesture;
  pinch: PinchGesture;
}

/** Zooms on a pinch, and calls the worklet `onTap` for a touch that was no scroll, pinch or end to a fling. */
export function useTouch(
  { view, show, halt, isPinching }: Camera,
  onTap: (touch: Touch, onScreen: Point) => void,
): Touching {
  const touch = useSharedValue<Touch>({ x: 0, y: 0, time: 0, isPinch: false, stoppedFling: false });
  const grip = useSharedValue({ time: 0, scale: 1 });

  const pinch = usePinchGesture({
    // Only the pinch counts fingers until the last one lifts; Android resets a gesture that has failed.
    onTouchesDown: ({ numberOfTouches, changedTouches: [{ x, y }] }) => {
      'worklet';
      if (numberOfTouches > 1) touch.set({ ...touch.get(), isPinch: true });
      else touch.set({ x, y, stoppedFling: halt(), time: timeAt(x, view()), isPinch: false });
    },
    onActivate: event => {
      'worklet';
      touch.set({ ...touch.get(), isPinch: true });
      isPinching.set(true);
      grip.set({ time: timeAt(event.focalX, view()), scale: view().scale / event.scale });
    },
    onUpdate: event => {
      'worklet';
      // As one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers > 1) show(grip.get().time, event.focalX, grip.get().scale * event.scale);
    },
    onDeactivate: () => {
      'worklet';
      isPinching.set(false);
    },
  });
  const tap = useTapGesture({
    maxDistance: DRAG_SLOP - 1,
    maxDuration: 10_000,
    onActivate: ({ absoluteX: x, absoluteY: y }) => {
      'worklet';
      if (!touch.get().isPinch && !touch.get().stoppedFling) onTap(touch.get(), { x, y });
    },
  });
  return { touch, tap, pinch };
}
