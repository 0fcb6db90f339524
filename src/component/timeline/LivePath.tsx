import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props<Paths> extends PathProps {
  paths: DerivedValue<Paths>;
  part: keyof Paths;
  /** Which of the part's paths, where it has one per tint. */
  tint?: number;
}

function UnmemoisedPath<Paths>({ paths, part, tint, ...props }: Props<Paths>): ReactNode {
  const animatedProps = useAnimatedProps(() => {
    const drawn = paths.get()[part];
    return { d: (tint === undefined ? (drawn as string) : (drawn as string[])[tint]) || 'M0 0' };
  });
  return <AnimatedPath animatedProps={animatedProps} fill="none" {...props} />;
}

/** One of a set of paths that are redrawn on the UI thread, with no render. */
export const LivePath = memo(UnmemoisedPath) as typeof UnmemoisedPath;
