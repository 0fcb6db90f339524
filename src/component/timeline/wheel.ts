import type { ViewProps } from 'react-native';
import { timeAt } from '../../utils/timeline/viewport';
import type { Camera } from './camera';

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
