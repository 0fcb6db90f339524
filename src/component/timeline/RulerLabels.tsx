import { memo, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Tempo } from '../../utils/pattern/types';
import type { Frame } from '../../utils/timeline/frame';
import { LABEL_ROOM, rulerLabel, stepFor, type RulerStep } from '../../utils/timeline/ruler';
import { timeAt, xOf } from '../../utils/timeline/viewport';
import { layout } from '../theme/layout';
import { Text } from '../ui/Text';
import type { Camera } from './camera';

const LABEL_WIDTH = 26;

interface LabelProps {
  camera: Camera;
  /** Null while it is spare. */
  time: number | null;
  text: string;
}

const Label = memo(function Label({ camera: { start, scale }, time, text }: LabelProps): ReactNode {
  const at = useSharedValue(time);
  useLayoutEffect(() => at.set(time), [at, time]);
  const placed = useAnimatedStyle(() => {
    const shown = at.get();
    return {
      transform: [
        { translateX: shown === null ? 0 : xOf(shown, { start: start.get(), scale: scale.get() }) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.label, placed]}>
      <Text variant="tick" color="secondary" maxFontSizeMultiplier={1.2}>
        {text}
      </Text>
    </Animated.View>
  );
});

interface Props {
  camera: Camera;
  frame: Frame;
  steps: RulerStep[];
  tempo?: Tempo;
}

/** A fixed set of labels that move on the UI thread. One that leaves the view is reused for the next. */
export function RulerLabels({ camera, frame, steps, tempo }: Props): ReactNode {
  const { start, scale } = camera;
  const slots = Math.ceil(frame.width / LABEL_ROOM) + 1;
  const [{ major, first, last }, setVisible] = useState({ major: 1, first: 0, last: -1 });
  useAnimatedReaction(
    () => {
      const view = { start: start.get(), scale: scale.get() };
      const step = stepFor(steps, view.scale).major;
      return {
        major: step,
        first: Math.max(0, Math.floor(timeAt(0, view) / step)),
        last: Math.floor(timeAt(frame.width - LABEL_WIDTH, view) / step),
      };
    },
    (now, before) => {
      if (now.major !== before?.major || now.first !== before.first || now.last !== before.last)
        scheduleOnRN(setVisible, now);
    },
  );
  return (
    <View style={layout.overlay} aria-hidden testID="ruler">
      {Array.from({ length: slots }, (_, slot) => {
        const index = slot + slots * Math.ceil((first - slot) / slots);
        return index > last ? (
          <Label key={slot} camera={camera} time={null} text="" />
        ) : (
          <Label key={slot} camera={camera} time={index * major} text={rulerLabel(index, major, tempo)} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute', top: 5, left: 0, paddingLeft: 4 } });
