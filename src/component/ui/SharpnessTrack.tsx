import { useId, type ReactNode } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';

/** Fills its parent with the colours of sharpness, round on the left. */
export function SharpnessTrack(): ReactNode {
  const { tints } = useTheme();
  const id = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
          {tints.map((tint, index) => (
            <Stop key={tint} offset={index / (tints.length - 1)} stopColor={tint} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
