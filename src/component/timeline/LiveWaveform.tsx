import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { sampleWaveform } from '../../utils/pattern/sampling';
import type { Frame } from '../../utils/timeline/frame';
import { timeAt } from '../../utils/timeline/viewport';
import { AMPLITUDE, waveformPaths } from '../../utils/timeline/waveformPaths';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { WaveformCanvas } from '../waveform/WaveformCanvas';
import type { Camera } from './camera';
import { LivePath } from './LivePath';
import { Picture } from './Picture';
import type { Scratch } from './scratch';

interface Props {
  scratch: Scratch;
  camera: Camera;
  frame: Frame;
  playhead: SharedValue<number>;
  isPlaying: SharedValue<boolean>;
}

const COLUMN_WIDTH = 3;

/** The waveform over the timeline, on the same time axis. It swells under the moving playhead. */
export const LiveWaveform = memo(function LiveWaveform({
  scratch: { shown },
  camera,
  frame,
  playhead,
  isPlaying,
}: Props): ReactNode {
  const { tints } = useTheme();
  const isStill = useReducedMotion();
  const { picture, pictureWidth } = camera;
  const columns = pictureWidth / COLUMN_WIDTH;

  const sampled = useDerivedValue(() => {
    const step = COLUMN_WIDTH / picture.get().scale;
    const left = timeAt(0, picture.get()) / step;
    // Columns keep their place in time from one picture to the next, or they would shimmer.
    const first = Math.floor(left);
    const samples = sampleWaveform(shown.get().events, {
      start: first * step,
      step,
      count: Math.ceil(columns) + 1,
    });
    return { samples, step, first, offset: first - left };
  });
  const paths = useDerivedValue(() => {
    const { samples, step, first, offset } = sampled.get();
    return {
      columns: waveformPaths(
        samples,
        offset,
        isPlaying.get() && !isStill ? playhead.get() / step - first : null,
      ),
    };
  });

  return (
    <View style={layout.overlay} testID="waveform">
      <Picture camera={camera}>
        <WaveformCanvas columns={columns} reach={AMPLITUDE * 1.25} height={frame.rulerTop}>
          {tints.map((color, tint) => (
            <LivePath key={tint} paths={paths} part="columns" tint={tint} stroke={color} />
          ))}
        </WaveformCanvas>
      </Picture>
    </View>
  );
});
