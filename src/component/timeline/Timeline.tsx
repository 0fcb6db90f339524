import { useEffect, useMemo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { GestureDetector, useSimultaneousGestures } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Adjustment } from '../../utils/editing/adjust';
import type { Arrangement } from '../../utils/editing/edits';
import { MAX_SECONDS } from '../../utils/pattern/limits';
import { loopLength, playLength } from '../../utils/pattern/measure';
import { clamp, snapTo } from '../../utils/pattern/precision';
import type { Tempo } from '../../utils/pattern/types';
import type { Transport } from '../../utils/playback/transport';
import type { Backdrop } from '../../utils/timeline/backdropPath';
import { frameOf } from '../../utils/timeline/frame';
import type { Point } from '../../utils/timeline/hitTest';
import { selectionAfterTap } from '../../utils/timeline/tap';
import { repeatsPress } from '../ui/lastPress';
import type { Size } from '../ui/useSize';
import { usePlayhead } from '../waveform/usePlayhead';
import { useCamera } from './camera';
import { Drawing } from './Drawing';
import { Playhead } from './Playhead';
import type { Scratch } from './scratch';
import type { Corners } from './SelectionBox';
import { useFraming, type Framing } from './useFraming';
import { useTimelineDrag } from './useTimelineDrag';
import { useTouch } from './useTouch';
import { wheelProps } from './wheel';

interface Props extends Arrangement, Size {
  ref?: Ref<Framing>;
  scratch: Scratch;
  tempo?: Tempo;
  backdrop?: Backdrop;
  transport: Transport | null;
  /** Where the playhead stands while nothing plays. */
  restTime: number;
  grid: number;
  /** Taps add to the selection, and a drag from empty space draws a box. */
  isSelecting: boolean;
  onAdd(time: number): void;
  onAdjust(ids: string[], adjustment: Adjustment): void;
  onSelect(ids: string[]): void;
  onSeek(time: number): void;
}

const LEAST_VIEW_SECONDS = 1.2;
/** A little of what lies past the limit shows, so that the limit can be seen. */
const AXIS_SECONDS = MAX_SECONDS + 0.25;

/** The waveform, ruler and events on one time axis. */
export function Timeline({
  ref,
  width,
  height,
  events,
  selection,
  tempo,
  backdrop,
  transport,
  restTime,
  onAdd,
  ...editing
}: Props): ReactNode {
  const { scratch, grid, isSelecting, onSelect, onSeek } = editing;
  const { stored } = scratch;
  const frame = useMemo(() => frameOf(width, height), [width, height]);
  const loopEnd = tempo ? loopLength({ events, tempo }) : 0;
  const wholeSeconds = Math.max(LEAST_VIEW_SECONDS, playLength(events), loopEnd, backdrop?.seconds ?? 0);
  const camera = useCamera(width, AXIS_SECONDS, wholeSeconds);
  const playhead = usePlayhead(transport, restTime);
  const corners = useSharedValue<Corners>(null);
  const lastTap = useSharedValue({ x: -width, y: 0 });

  function addUnlessStray(time: number, { x, y }: Point): void {
    if (!repeatsPress(x, y)) onAdd(time);
  }

  const { touch, tap, pinch } = useTouch(camera, ({ x, y, time }, onScreen) => {
    'worklet';
    const snapped = Math.max(0, snapTo(time, grid));
    if (y < frame.rulerBottom) return scheduleOnRN(onSeek, clamp(snapped, 0, MAX_SECONDS));
    const ids = selectionAfterTap(
      { x, y },
      lastTap.get(),
      { ...stored.get(), view: camera.view(), frame },
      isSelecting,
    );
    lastTap.set({ x, y });
    if (ids) scheduleOnRN(onSelect, ids);
    else scheduleOnRN(addUnlessStray, snapped, onScreen);
  });
  const drag = useTimelineDrag({ ...editing, touch, camera, frame, playhead, corners });
  const gesture = useSimultaneousGestures(tap, drag, pinch);

  // The view follows playback until the user touches it.
  const isPlaying = useSharedValue(false);
  const isFollowing = useSharedValue(false);
  const hasTransport = transport !== null;
  useEffect(
    () => [isPlaying, isFollowing].forEach(flag => flag.set(hasTransport)),
    [hasTransport, isPlaying, isFollowing],
  );
  useAnimatedReaction(
    () => touch.get(),
    (now, before) => {
      if (before && now !== before) isFollowing.set(false);
    },
  );
  const fitKey = [tempo?.bpm, tempo?.beatsPerBar, backdrop?.seconds].join();
  useFraming(ref, { camera, events, selection, wholeSeconds, fitKey, playhead, isFollowing });

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label="Timeline"
        collapsable={false}
        style={{ width, height, overflow: 'hidden' }}
        {...wheelProps(camera)}
      >
        <Drawing
          scratch={scratch}
          camera={camera}
          frame={frame}
          tempo={tempo}
          backdrop={backdrop}
          end={tempo?.loopBars ? Math.min(loopEnd, MAX_SECONDS) : MAX_SECONDS}
          playhead={playhead}
          isPlaying={isPlaying}
          corners={corners}
        />
        <Playhead camera={camera} frame={frame} time={playhead} />
      </View>
    </GestureDetector>
  );
}
