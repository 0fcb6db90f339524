import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Adjustment } from '../../utils/editing/adjust';
import { selectedEvents } from '../../utils/editing/edits';
import { MAX_SECONDS } from '../../utils/pattern/limits';
import { clamp, snapTo } from '../../utils/pattern/precision';
import { beginDrag, dragAdjustment, edgeSpeed, type Drag } from '../../utils/timeline/drag';
import type { Frame } from '../../utils/timeline/frame';
import { eventsInBox, type Point } from '../../utils/timeline/hitTest';
import { timeAt, xOf } from '../../utils/timeline/viewport';
import type { Camera } from './camera';
import type { Scratch } from './scratch';
import type { Corners } from './SelectionBox';
import { DRAG_SLOP, type Touch } from './useTouch';

interface Options {
  touch: SharedValue<Touch>;
  scratch: Scratch;
  camera: Camera;
  frame: Frame;
  playhead: SharedValue<number>;
  corners: SharedValue<Corners>;
  grid: number;
  isSelecting: boolean;
  onAdjust(ids: string[], adjustment: Adjustment): void;
  onSelect(ids: string[]): void;
  onSeek(time: number): void;
}

/** One finger on the timeline: it scrolls, seeks, moves, resizes or boxes, by where it began. */
export function useTimelineDrag({
  touch,
  scratch,
  camera,
  frame,
  playhead,
  corners,
  grid,
  isSelecting,
  onAdjust,
  onSelect,
  onSeek,
}: Options): PanGesture {
  const { view, show, fling, picture } = camera;
  const { stored, marked, preview, revert } = scratch;
  const current = useSharedValue<Drag | null>(null);
  const finger = useSharedValue<Point>({ x: 0, y: 0 });

  function offset(): number {
    'worklet';
    return timeAt(finger.get().x, view()) - touch.get().time;
  }

  function sought(): number {
    'worklet';
    return clamp(snapTo(timeAt(finger.get().x, view()), grid), 0, MAX_SECONDS);
  }

  function follow(drag: Drag): void {
    'worklet';
    const { time, y } = touch.get();
    if (drag.kind === 'scroll') show(time, finger.get().x, view().scale);
    else if (drag.kind === 'seek') playhead.set(sought());
    else if (drag.kind === 'box') {
      const anchor = { x: xOf(time, view()), y };
      const { events, selection } = stored.get();
      const boxed = eventsInBox(anchor, finger.get(), { events, selection, view: view(), frame });
      const inPicture = (point: Point): Point => ({
        x: xOf(timeAt(point.x, view()), picture.get()),
        y: point.y,
      });
      corners.set([inPicture(anchor), inPicture(finger.get())]);
      marked.set(selectedEvents({ events, selection: selection.concat(boxed) }));
    } else preview(drag.ids, dragAdjustment(drag, offset(), grid));
  }

  /** A resting finger sends no events, yet must scroll at an edge, and keep its preview as the store changes. */
  function followEachFrame(drag: Drag): void {
    'worklet';
    let before = Date.now();
    let seen = stored.get();
    const step = (): void => {
      if (current.get() !== drag || touch.get().isPinch) return;
      const speed = edgeSpeed(finger.get().x, touch.get().x, frame.width);
      const seconds = (Date.now() - before) / 1000;
      before = Date.now();
      if (speed !== 0) show(timeAt(speed * seconds, view()), 0, view().scale);
      if (speed !== 0 || stored.get() !== seen) follow(drag);
      seen = stored.get();
      requestAnimationFrame(step);
    };
    requestAnimationFrame(step);
  }

  return usePanGesture({
    minDistance: DRAG_SLOP,
    maxPointers: 1,
    onActivate: ({ x, y }) => {
      'worklet';
      const drag = beginDrag(touch.get(), { ...stored.get(), view: view(), frame }, isSelecting);
      current.set(drag);
      finger.set({ x, y });
      if (drag.kind !== 'scroll') followEachFrame(drag);
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      const drag = current.get();
      finger.set({ x, y });
      if (touch.get().isPinch) {
        corners.set(null);
        revert();
      } else if (drag) follow(drag);
    },
    onDeactivate: ({ canceled, velocityX }) => {
      'worklet';
      const drag = current.get();
      current.set(null);
      corners.set(null);
      if (drag?.kind === 'seek') scheduleOnRN(onSeek, sought());
      else if (!drag || canceled || touch.get().isPinch) revert();
      else if (drag.kind === 'scroll') fling(velocityX);
      else if (drag.kind === 'box')
        scheduleOnRN(
          onSelect,
          marked.get().map(event => event.id),
        );
      else scheduleOnRN(onAdjust, drag.ids, dragAdjustment(drag, offset(), grid));
    },
  });
}
