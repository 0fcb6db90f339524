import { useEffect, useReducer } from 'react';
import { usePanGesture, useSimultaneousGestures, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { finishDrawing, movePoint, overwrite } from '../../utils/editing/curveEdits';
import { indexAfter } from '../../utils/pattern/curve';
import { clamp, round3 } from '../../utils/pattern/precision';
import type { CurvePoint } from '../../utils/pattern/types';
import { pointAt, valueAtY, valueY } from '../../utils/timeline/curvePaths';
import type { Frame } from '../../utils/timeline/frame';
import type { Point } from '../../utils/timeline/hitTest';
import { timeAt } from '../../utils/timeline/viewport';
import type { Camera } from './camera';
import { DRAG_SLOP, useTouch } from './useTouch';

export interface CurveEditing {
  /** From time 0 to the event's end, with values from 0 to 1. */
  points: CurvePoint[];
  /** −1 for none. */
  selectedIndex: number;
  /** A finger draws the curve, where otherwise it moves a point or scrolls. */
  isDrawing: boolean;
  onSelect(index: number): void;
  /** Null clears the curve. */
  onChange(points: CurvePoint[] | null, selectedIndex: number): void;
}

interface CurveGestures {
  gesture: ComposedGesture;
  shown: SharedValue<{ points: CurvePoint[]; index: number }>;
}

export function useCurveGestures(
  camera: Camera,
  frame: Frame,
  { points, selectedIndex, isDrawing, onSelect, onChange }: CurveEditing,
): CurveGestures {
  const { scale, view, show, fling } = camera;
  const duration = camera.axis.seconds;

  // The scratch copy goes back to the stored curve after each gesture, as its change may have been refused.
  const [gestures, endGesture] = useReducer((count: number) => count + 1, 0);
  const shown = useSharedValue({ points, index: selectedIndex });
  useEffect(() => shown.set({ points, index: selectedIndex }), [shown, points, selectedIndex, gestures]);
  const held = useSharedValue({ index: -1, time: 0, value: 0 });
  const stroke = useSharedValue<CurvePoint[]>([]);

  function pointUnder({ x, y }: Point): CurvePoint {
    'worklet';
    return { time: round3(clamp(timeAt(x, view()), 0, duration)), value: valueAtY(y, frame) };
  }

  const { touch, tap, pinch } = useTouch(camera, landed => {
    'worklet';
    const index = pointAt(landed, shown.get().points, view(), frame);
    if (index >= 0) return scheduleOnRN(onSelect, index);
    const added = overwrite(shown.get().points, [pointUnder(landed)]);
    scheduleOnRN(onChange, added, indexAfter(added, pointUnder(landed).time) - 1);
  });

  const onDrawn = (drawn: CurvePoint[]): void => onChange(finishDrawing(points, drawn), -1);
  const pan = usePanGesture({
    minDistance: DRAG_SLOP,
    maxPointers: 1,
    onActivate: () => {
      'worklet';
      const index = isDrawing ? -1 : pointAt(touch.get(), shown.get().points, view(), frame);
      held.set({ index, ...(shown.get().points[index] ?? pointUnder(touch.get())) });
      stroke.set([pointUnder(touch.get())]);
    },
    onUpdate: finger => {
      'worklet';
      const { index, time, value } = held.get();
      if (touch.get().isPinch) return;
      if (isDrawing) {
        const [last, next] = [{ time, value }, pointUnder(finger)];
        const segment = next.time === time ? [next] : next.time > time ? [last, next] : [next, last];
        stroke.set(overwrite(stroke.get(), segment));
        held.set({ index, ...next });
        shown.set({ points: overwrite(shown.get().points, segment), index });
      } else if (index >= 0) {
        const to = {
          time: time + timeAt(finger.x, view()) - touch.get().time,
          value: valueAtY(valueY(value, frame) + finger.y - touch.get().y, frame),
        };
        shown.set({ points: movePoint(shown.get().points, index, to), index });
      } else show(touch.get().time, finger.x, scale.get());
    },
    onDeactivate: ({ canceled, velocityX }) => {
      'worklet';
      if (!canceled && !touch.get().isPinch) {
        if (isDrawing) scheduleOnRN(onDrawn, stroke.get());
        else if (held.get().index >= 0) scheduleOnRN(onChange, shown.get().points, held.get().index);
        else fling(velocityX);
      }
      scheduleOnRN(endGesture);
    },
  });
  return { gesture: useSimultaneousGestures(tap, pan, pinch), shown };
}
