import type { ViewProps } from 'react-native';
import { usePinchGesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { timeAt } from '../../utils/timeline/viewport';
import type { Camera } from './camera';
import type { Touch } from './useTouch';

export function usePinchZoom({ view, show }: Camera, touch: SharedValue<Touch>): PinchGesture {
  const grip = useSharedValue({ time: 0, scale: 1 });
  return usePinchGesture({
    onActivate: event => {
      'worklet';
      touch.set({ ...touch.get(), isPinch: true });
      grip.set({ time: timeAt(event.focalX, view()), scale: view().scale / event.scale });
    },
    onUpdate: event => {
      'worklet';
      // As one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers > 1) show(grip.get().time, event.focalX, grip.get().scale * event.scale);
    },
  });
}

interface WheelEvent {
  nativeEvent: { offsetX: number; deltaX: number; deltaY: number };
}

/** Where there is a mouse or a trackpad: up and down zooms, sideways scrolls. */
export function wheelProps({ view, show }: Camera): ViewProps {
  const onWheel = ({ nativeEvent: { offsetX, deltaX, deltaY } }: WheelEvent): void => {
    const zoom = Math.abs(deltaY) > Math.abs(deltaX) ? Math.exp(-deltaY / 300) : 1;
    show(timeAt(offsetX, view()), offsetX - deltaX, view().scale * zoom);
  };
  return { onWheel } as ViewProps;
}
