import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Transport } from '../../utils/playback/transport';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { useSize } from '../ui/useSize';
import { usePlayhead } from './usePlayhead';

/** A playhead across its parent, which is `seconds` wide. */
export function Sweep({ transport, seconds }: { transport: Transport; seconds: number }): ReactNode {
  const [{ width }, onLayout] = useSize();
  const time = usePlayhead(transport, 0);
  const moving = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.min(1, time.get() / seconds) * width }],
  }));
  return (
    <View style={layout.overlay} onLayout={onLayout}>
      <Animated.View style={[layout.fill, { width: 1.5, backgroundColor: useTheme().text }, moving]} />
    </View>
  );
}
