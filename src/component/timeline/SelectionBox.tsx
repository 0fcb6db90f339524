import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { units } from '../../utils/timeline/frame';
import type { Point } from '../../utils/timeline/hitTest';
import { useTheme } from '../theme/ThemeProvider';
import { LivePath } from './LivePath';

/** In the picture's points. */
export type Corners = [Point, Point] | null;

export function SelectionBox({ corners }: { corners: SharedValue<Corners> }): ReactNode {
  const color = useTheme().text;
  const paths = useDerivedValue(() => {
    const [a, b] = corners.get() ?? [];
    return { box: a && b ? `M${units(a.x)} ${units(a.y)}H${units(b.x)}V${units(b.y)}H${units(a.x)}z` : '' };
  });
  return (
    <LivePath
      paths={paths}
      part="box"
      fill={color}
      fillOpacity={0.08}
      stroke={color}
      strokeWidth={units(1)}
    />
  );
}
