import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Samples } from '../../utils/pattern/sampling';
import { AMPLITUDE, waveformPaths } from '../../utils/timeline/waveformPaths';
import { useTheme } from '../theme/ThemeProvider';
import { WaveformCanvas } from './WaveformCanvas';

interface Props {
  samples: Samples;
  height: number;
  /** Drawn in grey underneath, for comparison. */
  behind?: Samples;
}

/** A still waveform that fills the width it is given. */
export const Waveform = memo(function Waveform({ samples, height, behind }: Props): ReactNode {
  const theme = useTheme();
  const paths = waveformPaths(samples, 0, null).flatMap((d, tint) =>
    d ? [{ d, stroke: theme.tints[tint] }] : [],
  );
  return (
    <WaveformCanvas columns={samples.intensity.length} reach={AMPLITUDE} height={height}>
      {behind && (
        <Path
          d={waveformPaths(behind, 0, null).join('')}
          stroke={theme.secondary}
          strokeOpacity={0.3}
          strokeWidth={10}
        />
      )}
      {/* Keyed by place, so that a reused list row keeps its views. */}
      {paths.map((path, place) => (
        <Path key={place} {...path} />
      ))}
    </WaveformCanvas>
  );
});
