import { useRef, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { SheetPage } from '../../../component/sheet/SheetPage';
import { Button } from '../../../component/ui/Button';
import { Choices } from '../../../component/ui/Choices';
import { SwitchRow } from '../../../component/ui/Row';
import { SliderRow } from '../../../component/ui/SliderRow';
import { Text } from '../../../component/ui/Text';
import { selectEvents, selectTempo } from '../../../redux/editor/selectors';
import { changeTempo } from '../../../redux/editor/thunks';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { tappedBpm, withTap } from '../../../utils/editing/tapTempo';
import { loopLength } from '../../../utils/pattern/measure';
import { MAX_BEATS_PER_BAR, MAX_BPM, maxLoopBars, MIN_BPM } from '../../../utils/pattern/tempo';
import type { Tempo } from '../../../utils/pattern/types';
import { countRange } from '../../../utils/sliderRange';
import { decimals } from '../../../utils/words';

const BPM_RANGE = { ...countRange(MIN_BPM, MAX_BPM), bias: 1.8 };
const BEATS_RANGE = countRange(1, MAX_BEATS_PER_BAR);
const GRIDS = [
  { value: 1, label: 'Beats' },
  { value: 2, label: '1/8' },
  { value: 4, label: '1/16' },
  { value: 3, label: '1/8 triplets' },
  { value: 6, label: '1/16 triplets' },
];

export function TempoSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const tempo = useAppSelector(selectTempo);
  const events = useAppSelector(selectEvents);
  // A first tempo is being matched to the events; a later one is meant to change their speed.
  const [keepsBeats, setKeepsBeats] = useState(tempo !== undefined);
  const change = (values: Partial<Tempo> | null): void => dispatch(changeTempo(values, keepsBeats));
  const taps = useRef<number[]>([]);

  // The beat is where the finger lands, not where it lifts.
  function noteTap(event: GestureResponderEvent): void {
    taps.current = withTap(taps.current, event.nativeEvent.timestamp ?? event.timeStamp);
  }
  function applyTaps(): void {
    const bpm = tappedBpm(taps.current);
    if (bpm) change({ bpm });
  }

  return (
    <SheetPage
      title="Tempo"
      footer={tempo && <Button label="Tap tempo" icon="Metronome" onPressIn={noteTap} onPress={applyTaps} />}
    >
      <SwitchRow
        label="Use a tempo"
        detail="The ruler counts bars and beats, events snap to them, and loops end on the bar."
        value={!!tempo}
        onChange={isOn => change(isOn ? {} : null)}
      />
      {tempo && (
        <>
          <View>
            <SliderRow label="BPM" range={BPM_RANGE} value={tempo.bpm} onChange={bpm => change({ bpm })} />
            <SliderRow
              label="Beats/bar"
              range={BEATS_RANGE}
              value={tempo.beatsPerBar}
              onChange={beatsPerBar => change({ beatsPerBar })}
            />
            <SliderRow
              label="Loop bars"
              range={countRange(0, maxLoopBars(tempo))}
              value={tempo.loopBars}
              onChange={loopBars => change({ loopBars })}
            />
            <Text variant="caption">
              A loop lasts {decimals(loopLength({ events, tempo }))} s.{' '}
              {tempo.loopBars === 0 && 'At 0, it grows with the pattern.'}
            </Text>
          </View>
          <View>
            <Text color="secondary">Grid</Text>
            <Choices
              label="Grid"
              choices={GRIDS}
              value={tempo.stepsPerBeat}
              onChange={stepsPerBeat => change({ stepsPerBeat })}
            />
          </View>
          {events.length > 0 && (
            <SwitchRow
              label="Keep events on their beats"
              detail="A new BPM speeds them up or slows them down."
              value={keepsBeats}
              onChange={setKeepsBeats}
            />
          )}
          <SwitchRow
            label="Count-in"
            detail="One bar before you record with Play along."
            value={tempo.countIn}
            onChange={countIn => change({ countIn })}
          />
        </>
      )}
    </SheetPage>
  );
}
