import { memo, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { stepValue, toPosition, toValue, type SliderRange } from '../../utils/sliderRange';
import { useTheme } from '../theme/ThemeProvider';
import { TARGET } from '../theme/tokens';
import { SharpnessTrack } from './SharpnessTrack';

export interface SliderProps {
  label: string;
  value: number;
  range: SliderRange;
  isSharpness?: boolean;
  /** A worklet, called on the UI thread with each value of a drag. */
  preview?: (value: number) => void;
  /** Each value of a drag, then null if it is cancelled. */
  onSlide(value: number | null): void;
  onCommit(value: number): void;
}

const THUMB = 24;
const TRACK = 6;
const KEY_STEPS: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export const Slider = memo(function Slider({
  label,
  value,
  range,
  isSharpness,
  preview,
  onSlide,
  onCommit,
}: SliderProps): ReactNode {
  const theme = useTheme();
  const travel = useSharedValue(0);
  const shown = useSharedValue(value);
  // The thumb returns to the stored value after a release, even if that value did not change.
  const [releases, setReleases] = useState(0);
  useEffect(() => shown.set(value), [shown, value, releases]);

  function release(next: number): void {
    onCommit(next);
    setReleases(count => count + 1);
  }

  function slideTo(x: number): void {
    'worklet';
    const next = toValue((x - THUMB / 2) / travel.get(), range);
    if (next === shown.get()) return;
    shown.set(next);
    preview?.(next);
    scheduleOnRN(onSlide, next);
  }

  const pan = usePanGesture({
    // Equal, so that a slanted scroll of the panel does not change a value.
    activeOffsetX: [-7, 7],
    failOffsetY: [-7, 7],
    onUpdate: event => {
      'worklet';
      slideTo(event.x);
    },
    onDeactivate: event => {
      'worklet';
      if (!event.canceled) return scheduleOnRN(release, shown.get());
      shown.set(value);
      preview?.(value);
      scheduleOnRN(onSlide, null);
    },
  });
  const tap = useTapGesture({
    maxDistance: 7,
    maxDuration: 10_000,
    onActivate: event => {
      'worklet';
      slideTo(event.x);
      scheduleOnRN(release, shown.get());
    },
  });
  const gesture = useCompetingGestures(pan, tap);

  const atThumb = useAnimatedStyle(() => ({
    transform: [{ translateX: toPosition(shown.get(), range) * travel.get() }],
  }));
  const step = (direction: number): void => onCommit(stepValue(value, direction, range));
  const keys = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }): void {
      const direction = KEY_STEPS[event.nativeEvent.key];
      if (!direction) return;
      event.preventDefault();
      step(direction);
    },
  } as ViewProps;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        tabIndex={0}
        // VoiceOver can adjust it only under this older name for the slider role.
        accessibilityRole="adjustable"
        aria-label={label}
        // Phones take only whole numbers here; the text is what gets spoken.
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(toPosition(value, range) * 100)}
        aria-valuetext={`${value}${range.unit ? ` ${range.unit}` : ''}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={event => step(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({ nativeEvent }) => travel.set(Math.max(1, nativeEvent.layout.width - THUMB))}
        style={styles.slider}
        {...keys}
      >
        <View style={[styles.track, { backgroundColor: theme.line }]}>
          {isSharpness ? (
            <SharpnessTrack />
          ) : (
            <Animated.View style={[styles.filled, { backgroundColor: theme.text }, atThumb]} />
          )}
        </View>
        <Animated.View style={[styles.thumb, { backgroundColor: theme.text }, atThumb]} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  slider: { flex: 1, minWidth: 72, height: TARGET, justifyContent: 'center' },
  track: { height: TRACK, borderRadius: TRACK / 2, overflow: 'hidden', pointerEvents: 'none' },
  filled: { position: 'absolute', width: '100%', height: TRACK, right: '100%', marginRight: -THUMB / 2 },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    pointerEvents: 'none',
  },
});
