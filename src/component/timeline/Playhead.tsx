import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Frame } from '../../utils/timeline/frame';
import { xOf } from '../../utils/timeline/viewport';
import { useTheme } from '../theme/ThemeProvider';
import type { Camera } from './camera';

interface Props {
  camera: Camera;
  frame: Frame;
  time: SharedValue<number>;
}

export const Playhead = memo(function Playhead({ camera: { start, scale }, frame, time }: Props): ReactNode {
  const color = useTheme().text;
  const placed = useAnimatedStyle(() => ({
    transform: [{ translateX: xOf(time.get(), { start: start.get(), scale: scale.get() }) }],
  }));
  return (
    <Animated.View
      style={[styles.playhead, { height: frame.floor, paddingTop: Math.max(0, frame.rulerTop - 4) }, placed]}
      testID="playhead"
    >
      <View style={[styles.line, { backgroundColor: color }]} />
      <Svg width={12} height={9}>
        <Path d="M0 0H12L6 9z" fill={color} />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  playhead: { position: 'absolute', top: 0, left: -6, width: 12, pointerEvents: 'none' },
  line: { position: 'absolute', top: 0, bottom: 0, left: 5.5, width: 1, opacity: 0.8 },
});
