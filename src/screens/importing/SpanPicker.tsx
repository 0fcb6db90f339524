import { useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { SliderRow } from '../../component/ui/SliderRow';
import { Text } from '../../component/ui/Text';
import { SHAPE_COLUMNS } from '../../component/waveform/PatternShape';
import { SoundShape } from '../../component/waveform/SoundShape';
import type { Span } from '../../utils/audio/excerpt';
import { soundOutline } from '../../utils/audio/outline';
import type { Recording } from '../../utils/audio/recording';
import { MAX_SECONDS } from '../../utils/pattern/limits';
import { round3 } from '../../utils/pattern/precision';
import type { SliderRange } from '../../utils/sliderRange';

interface Props {
  name: string;
  recording: Recording;
  span: Span;
  onChange(span: Span): void;
}

const range = (min: number, max: number): SliderRange => ({
  min,
  max,
  step: 0.01,
  stride: 0.5,
  decimals: 2,
  unit: 'seconds',
});

/** Chooses up to 30 s of a recording. */
export function SpanPicker({ name, recording, span, onChange }: Props): ReactNode {
  const { seconds } = recording;
  const levels = useMemo(() => soundOutline(recording, SHAPE_COLUMNS), [recording]);
  const length = span.end - span.start;
  const shortest = Math.min(0.1, seconds);
  // A start near the end cuts the length short, but only for as long as it stays there.
  const asked = useRef(length);
  function choose(start: number, wanted: number): void {
    asked.current = wanted;
    onChange({ start, end: Math.min(seconds, start + wanted) });
  }
  return (
    <View>
      <Text variant="caption" numberOfLines={1}>
        {name}
      </Text>
      <SoundShape levels={levels} from={span.start / seconds} to={span.end / seconds} />
      <SliderRow
        label="Start"
        range={range(0, seconds - shortest)}
        value={round3(span.start)}
        onChange={start => choose(start, asked.current)}
      />
      <SliderRow
        label="Length"
        range={range(shortest, Math.min(MAX_SECONDS, seconds))}
        value={round3(length)}
        onChange={wanted => choose(span.start, wanted)}
      />
    </View>
  );
}
