import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop, type LinearGradientProps } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

/** The colours of sharpness, from round to sharp. */
export function SharpnessGradient(props: LinearGradientProps): ReactNode {
  const { tints } = useTheme();
  return (
    <Defs>
      <LinearGradient {...props}>
        {tints.map((tint, index) => (
          <Stop key={tint} offset={index / (tints.length - 1)} stopColor={tint} />
        ))}
      </LinearGradient>
    </Defs>
  );
}

/** Fills its parent with them, round on the left. */
export function SharpnessTrack(): ReactNode {
  const id = useId();
  return (
    <Svg width="100%" height="100%">
      <SharpnessGradient id={id} />
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
