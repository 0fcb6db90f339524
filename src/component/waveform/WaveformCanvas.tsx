import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { COLUMN } from '../../utils/timeline/waveformPaths';
import { useTheme } from '../theme/ThemeProvider';

interface Props {
  columns: number;
  /** Units above and below the centre line. */
  reach: number;
  height: number;
}

/** The coordinates of `waveformPaths`, and the dotted line of silence. */
export function WaveformCanvas({ columns, reach, height, children }: PropsWithChildren<Props>): ReactNode {
  const width = columns * COLUMN;
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 ${-reach} ${width} ${2 * reach}`}
      preserveAspectRatio="none"
      strokeWidth={6.5}
      fill="none"
      aria-hidden
    >
      <Path
        d={`M2 0H${width}`}
        stroke={useTheme().line}
        strokeWidth={(3 * reach) / height}
        strokeDasharray="6 4"
      />
      {children}
    </Svg>
  );
}
