import type { ReactNode } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { units, type Frame } from '../../utils/timeline/frame';
import type { Point } from '../../utils/timeline/hitTest';
import { useTheme } from '../theme/ThemeProvider';
import { LivePath, PathLayer } from './LivePath';

export type Corners = [Point, Point] | null;

export function SelectionBox({ corners, frame }: { corners: SharedValue<Corners>; frame: Frame }): ReactNode {
  const color = useTheme().text;
  const paths = useDerivedValue(() => {
    const [a, b] = corners.get() ?? [];
    return { box: a && b ? `M${units(a.x)} ${units(a.y)}H${units(b.x)}V${units(b.y)}H${units(a.x)}z` : '' };
  });
  return (
    <PathLayer width={frame.width} height={frame.height}>
      <LivePath
        paths={paths}
        part="box"
        fill={color}
        fillOpacity={0.08}
        stroke={color}
        strokeWidth={units(1)}
      />
    </PathLayer>
  );
}
