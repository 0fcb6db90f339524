import { memo, type ReactNode } from 'react';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { G, Path, type GProps } from 'react-native-svg';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props<Paths> extends GProps {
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
  // The paint is inherited, so that a frame updates nothing but the outline.
  return (
    <G fill="none" {...props}>
      <AnimatedPath animatedProps={animatedProps} />
    </G>
  );
}

/** One of a set of paths that are redrawn on the UI thread, with no render. */
export const LivePath = memo(UnmemoisedPath) as typeof UnmemoisedPath;
