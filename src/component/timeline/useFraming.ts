import { useEffect, useEffectEvent, useImperativeHandle, useRef, type Ref } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { Arrangement } from '../../utils/editing/edits';
import { MARGIN, scaleToFit, timeAt, xOf } from '../../utils/timeline/viewport';
import type { Camera } from './camera';

export interface Framing {
  fit(): void;
  zoom(factor: number): void;
}

interface Options extends Arrangement {
  camera: Camera;
  /** The time that shows the whole pattern. */
  wholeSeconds: number;
  /** Changes when the pattern's own frame does, as with a new tempo. */
  fitKey: string;
  playhead: SharedValue<number>;
  isFollowing: SharedValue<boolean>;
}

/** Keeps in view what the user is working on: the selected event, a new phrase, the playhead. */
export function useFraming(
  ref: Ref<Framing> | undefined,
  { camera, events, selection, wholeSeconds, fitKey, playhead, isFollowing }: Options,
): void {
  const { axis, view, show } = camera;

  function isInView(time: number): boolean {
    'worklet';
    const x = xOf(time, view());
    return x >= 0 && x <= axis.width;
  }

  const fit = (): void => scheduleOnUI(show, 0, MARGIN, scaleToFit(wholeSeconds, axis));
  const zoom = (factor: number): void =>
    scheduleOnUI(() => {
      'worklet';
      const x = isInView(playhead.get()) ? xOf(playhead.get(), view()) : axis.width / 2;
      show(timeAt(x, view()), x, view().scale * factor);
    });
  useImperativeHandle(ref, () => ({ fit, zoom }));

  const refit = useEffectEvent(fit);
  useEffect(() => refit(), [fitKey, axis]);

  const countBefore = useRef(events.length);
  useEffect(() => {
    if (events.length > countBefore.current + 1) refit();
    countBefore.current = events.length;
  }, [events.length]);

  const only = selection.length === 1 ? events.find(event => event.id === selection[0]) : undefined;
  const reveal = useEffectEvent(
    () => only && scheduleOnUI(camera.reveal, only.time, only.time + only.duration),
  );
  useEffect(() => reveal(), [only?.id, only?.time]);

  useAnimatedReaction(
    () => playhead.get(),
    time => {
      if (isFollowing.get() && !isInView(time)) show(time, MARGIN, view().scale);
    },
  );
}
