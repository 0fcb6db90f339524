import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { playLength } from '../../utils/pattern/measure';
import { outlineSeconds, sampleOutline } from '../../utils/pattern/thumbnail';
import type { HapticEvent } from '../../utils/pattern/types';
import type { Transport } from '../../utils/playback/transport';
import type { Samples } from '../../utils/pattern/sampling';
import { Sweep } from './Sweep';
import { Waveform } from './Waveform';

export const SHAPE_COLUMNS = 110;

interface Props {
  events: HapticEvent[];
  height: number;
  /** The width in time, where it is not the pattern's own length. */
  seconds?: number;
  behind?: Samples;
  transport?: Transport | null;
}

/** A whole pattern's waveform, with a playhead while it plays. */
export function PatternShape({
  events,
  height,
  seconds = playLength(events),
  behind,
  transport,
}: Props): ReactNode {
  const samples = useMemo(() => sampleOutline(events, SHAPE_COLUMNS, seconds), [events, seconds]);
  return (
    <View>
      <Waveform samples={samples} behind={behind} height={height} />
      {transport && <Sweep transport={transport} seconds={outlineSeconds(seconds)} />}
    </View>
  );
}
