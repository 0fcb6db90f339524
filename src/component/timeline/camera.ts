import { useMemo } from 'react';
import {
  cancelAnimation,
  useDerivedValue,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { OVERSCAN, pictureFor, stillServes } from '../../utils/timeline/picture';
import { lastStart, pin, scaleToFit, xOf, type Axis, type Viewport } from '../../utils/timeline/viewport';
import type { Sight } from './sight';

/** A time axis that scrolls and zooms. Its functions are worklets. */
export interface Camera extends Sight {
  axis: Axis;
  isPinching: SharedValue<boolean>;
  view(): Viewport;
  /** Shows `time` at `x`, at this scale. */
  show(time: number, x: number, scale: number): void;
  /** Scrolls to a span of time, unless some of it shows already. */
  reveal(from: number, to: number): void;
  fling(velocityX: number): void;
  /** True if it was still moving. */
  halt(): boolean;
}

// A fling creeps on for a while after it looks still, and a tap then is meant as a tap.
const STILL_SPEED = 50;
const VISIBLE_FLING_MS = 900;

export function useCamera(width: number, seconds: number, firstSeconds: number): Camera {
  const start = useSharedValue(0);
  const firstScale = scaleToFit(firstSeconds, { width, seconds });
  const scale = useSharedValue(firstScale);
  const flung = useSharedValue({ at: 0, speed: 0 });

  const isPinching = useSharedValue(false);
  const lastPicture = useSharedValue(pictureFor({ start: 0, scale: firstScale }));
  // Derived, so that new paths and their placement reach the screen in the same frame.
  const picture = useDerivedValue(() => {
    const now = { start: start.get(), scale: scale.get() };
    if (!stillServes(lastPicture.get(), now, width, isPinching.get())) lastPicture.set(pictureFor(now));
    return lastPicture.get();
  });

  return useMemo(() => {
    const axis = { width, seconds };
    const view = (): Viewport => {
      'worklet';
      return { start: start.get(), scale: scale.get() };
    };
    const show = (time: number, x: number, wanted: number): void => {
      'worklet';
      const next = pin(time, x, wanted, axis);
      start.set(next.start);
      scale.set(next.scale);
    };
    const reveal = (from: number, to: number): void => {
      'worklet';
      if (xOf(from, view()) > width || xOf(to, view()) < 0) show(from, width / 3, scale.get());
    };
    const fling = (velocityX: number): void => {
      'worklet';
      flung.set({ at: Date.now(), speed: Math.abs(velocityX) });
      const limits: [number, number] = [0, lastStart(scale.get(), axis)];
      const decay = { velocity: -velocityX, velocityFactor: 1 / scale.get(), clamp: limits };
      start.set(withDecay(decay, () => flung.set({ at: 0, speed: 0 })));
    };
    const halt = (): boolean => {
      'worklet';
      const { at, speed } = flung.get();
      cancelAnimation(start);
      flung.set({ at: 0, speed: 0 });
      return speed > STILL_SPEED && Date.now() - at < VISIBLE_FLING_MS;
    };
    return {
      axis,
      start,
      scale,
      isPinching,
      picture,
      pictureWidth: width + 2 * OVERSCAN,
      view,
      show,
      reveal,
      fling,
      halt,
    };
  }, [width, seconds, start, scale, flung, isPinching, picture]);
}
