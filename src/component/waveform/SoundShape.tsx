import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { AMPLITUDE, waveformPaths } from '../../utils/timeline/waveformPaths';
import { useTheme } from '../theme/ThemeProvider';
import { WaveformCanvas } from './WaveformCanvas';

interface Props {
  levels: Float32Array;
  /** The part that stands out, as fractions of the whole. */
  from: number;
  to: number;
}

/** A sound's loudness. It has no colour, because colour means sharpness. */
export function SoundShape({ levels, from, to }: Props): ReactNode {
  const theme = useTheme();
  const columns = (first: number, last: number): string =>
    waveformPaths({ intensity: levels.subarray(first, last), sharpness: levels }, first, null).join('');
  return (
    <WaveformCanvas columns={levels.length} reach={AMPLITUDE} height={36}>
      <Path d={columns(0, levels.length)} stroke={theme.line} />
      <Path
        d={columns(Math.floor(from * levels.length), Math.ceil(to * levels.length))}
        stroke={theme.secondary}
      />
    </WaveformCanvas>
  );
}
