import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { joinParts, samplePart } from '../../utils/pattern/waveform';
import type { Frame } from '../../utils/timeline/frame';
import { timeAt } from '../../utils/timeline/viewport';
import { AMPLITUDE, COLUMN_WIDTH, columnsOf, waveformPaths } from '../../utils/timeline/waveformPaths';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';
import { WaveformCanvas } from '../waveform/WaveformCanvas';
import { LivePath } from './LivePath';
import { Picture } from './Picture';
import type { Scratch } from './scratch';
import type { Sight } from './sight';

interface Props {
  scratch: Scratch;
  sight: Sight;
  liftedSight: Sight;
  frame: Frame;
  playhead: SharedValue<number>;
  isPlaying: SharedValue<boolean>;
}

/** A larger group is sampled once, and moves by whole columns until it is dropped. */
const MOST_RESAMPLED = 8;

/** The waveform over the timeline, on the same time axis. It swells under the moving playhead. */
export const LiveWaveform = memo(function LiveWaveform({
  scratch: { resting, lifted, shift },
  sight,
  liftedSight: { picture: liftedPicture },
  frame,
  playhead,
  isPlaying,
}: Props): ReactNode {
  const { tints } = useTheme();
  const isStill = useReducedMotion();
  const { picture, pictureWidth } = sight;
  const columns = pictureWidth / COLUMN_WIDTH;

  const restingPart = useDerivedValue(() =>
    samplePart(resting.get(), columnsOf(picture.get(), pictureWidth)),
  );
  const liftedStart = useDerivedValue(() =>
    lifted.get().length > MOST_RESAMPLED
      ? columnsOf(liftedPicture.get(), pictureWidth).start
      : restingPart.get().grid.start - shift.get(),
  );
  const liftedPart = useDerivedValue(() =>
    samplePart(lifted.get(), { ...columnsOf(liftedPicture.get(), pictureWidth), start: liftedStart.get() }),
  );
  const samples = useDerivedValue(() => joinParts(restingPart.get(), liftedPart.get(), shift.get()));
  const paths = useDerivedValue(() => {
    const { start, step } = restingPart.get().grid;
    const pulse = isPlaying.get() && !isStill ? (playhead.get() - start) / step : null;
    return { columns: waveformPaths(samples.get(), (start - timeAt(0, picture.get())) / step, pulse) };
  });

  return (
    <View style={layout.overlay} testID="waveform">
      <Picture sight={sight}>
        <WaveformCanvas columns={columns} reach={AMPLITUDE * 1.25} height={frame.rulerTop}>
          {tints.map((color, tint) => (
            <LivePath key={tint} paths={paths} part="columns" tint={tint} stroke={color} />
          ))}
        </WaveformCanvas>
      </Picture>
    </View>
  );
});
