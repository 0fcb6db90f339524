import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { units } from '../../utils/timeline/frame';
import { layout } from '../theme/layout';
import type { Size } from '../ui/useSize';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props<Paths> extends PathProps {
  paths: DerivedValue<Paths>;
  part: keyof Paths;
  /** Which of the part's paths, where it has one per tint. */
  tint?: number;
}

/** One of a set of paths that are redrawn on the UI thread, with no render. */
export function LivePath<Paths>({ paths, part, tint, ...props }: Props<Paths>): ReactNode {
  const animatedProps = useAnimatedProps(() => {
    const drawn = paths.get()[part];
    return { d: (tint === undefined ? (drawn as string) : (drawn as string[])[tint]) || 'M0 0' };
  });
  return <AnimatedPath animatedProps={animatedProps} fill="none" {...props} />;
}

/** A layer for paths that are written in `units`. */
export function PathLayer({ width, height, children }: PropsWithChildren<Size>): ReactNode {
  return (
    <View style={layout.overlay}>
      <Svg width={width} height={height} viewBox={`0 0 ${units(width)} ${units(height)}`} aria-hidden>
        {children}
      </Svg>
    </View>
  );
}
