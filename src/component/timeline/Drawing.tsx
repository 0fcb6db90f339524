import { memo, useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { areCrowded } from '../../utils/timeline/eventPaths';
import { layout } from '../theme/layout';
import { EventLayer, SelectionLayer } from './EventLayer';
import { Grid, type GridProps } from './Grid';
import { LiveWaveform } from './LiveWaveform';
import { PathCanvas } from './PathCanvas';
import type { Scratch } from './scratch';
import { SelectionBox, type Corners } from './SelectionBox';
import { useShiftedSight } from './sight';

interface Props extends GridProps {
  scratch: Scratch;
  playhead: SharedValue<number>;
  isPlaying: SharedValue<boolean>;
  corners: SharedValue<Corners>;
}

/** What the timeline shows. All that a gesture changes is on a canvas of its own, over the resting events. */
export const Drawing = memo(function Drawing({
  scratch,
  playhead,
  isPlaying,
  corners,
  ...grid
}: Props): ReactNode {
  const { camera, frame } = grid;
  const { picture, pictureWidth } = camera;
  const { stored, resting, lifted, marked, shift } = scratch;
  const liftedSight = useShiftedSight(camera, shift);
  const isCrowded = useDerivedValue(() => areCrowded(stored.get().events, picture.get(), pictureWidth));
  // Nothing is lifted as the Editor opens, so its first frame need not wait for those paths.
  const hasOpened = useDeferredValue(true, false);

  return (
    <>
      <LiveWaveform
        scratch={scratch}
        sight={camera}
        liftedSight={liftedSight}
        frame={frame}
        playhead={playhead}
        isPlaying={isPlaying}
      />
      <Grid {...grid}>
        <EventLayer events={resting} sight={camera} frame={frame} isCrowded={isCrowded} />
      </Grid>
      {hasOpened && (
        <View style={[layout.overlay, { top: frame.rulerTop }]}>
          <PathCanvas sight={liftedSight} frame={frame}>
            <EventLayer events={lifted} sight={liftedSight} frame={frame} isCrowded={isCrowded} />
            <SelectionLayer events={marked} sight={liftedSight} frame={frame} isCrowded={isCrowded} />
            <SelectionBox corners={corners} />
          </PathCanvas>
        </View>
      )}
    </>
  );
});
