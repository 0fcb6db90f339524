import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SheetPage } from '../../component/sheet/SheetPage';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { Button } from '../../component/ui/Button';
import { SliderRow } from '../../component/ui/SliderRow';
import { Text } from '../../component/ui/Text';
import { useBusy } from '../../component/ui/useBusy';
import { useLatestState } from '../../component/ui/useLatestState';
import { PatternShape } from '../../component/waveform/PatternShape';
import { useAppDispatch } from '../../redux/hooks';
import { addPatterns } from '../../redux/library/patterns';
import { attempt } from '../../redux/messages/attempt';
import { playInTurn } from '../../redux/playback/thunks';
import type { AppThunk } from '../../redux/types';
import { factorRange, LEVEL_RANGE } from '../../utils/sliderRange';
import type { Starter } from '../../utils/starters';
import { DIAL_RANGES, NEUTRAL_DIALS, tuneStarter, type Dials } from '../../utils/starters/tune';
import { usePlayControl } from '../shared/usePlayControl';

interface Props {
  starter: Starter;
  folderId: string | null;
  name?: string;
  onAdded(id: string): void;
}

const SOURCE = 'tuned starter';
const DIALS = [
  ['strength', 'Strength', factorRange(DIAL_RANGES.strength.min, DIAL_RANGES.strength.max)],
  ['sharpness', 'Sharpness', { ...LEVEL_RANGE, ...DIAL_RANGES.sharpness, step: 0.05 }],
  ['speed', 'Speed', factorRange(DIAL_RANGES.speed.min, DIAL_RANGES.speed.max)],
] as const;

export function TuneSheet({ starter, folderId, name = starter.name, onAdded }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { close } = useSheets();
  const [dials, setDials, latestDials] = useLatestState(NEUTRAL_DIALS);
  const { events } = useMemo(() => tuneStarter(starter, dials), [starter, dials]);
  const play = (): AppThunk =>
    playInTurn([{ source: SOURCE, events: tuneStarter(starter, latestDials()).events }]);
  const { transport, button } = usePlayControl(SOURCE, '', play);

  function turn(change: Partial<Dials>): void {
    setDials({ ...latestDials(), ...change });
    dispatch(play());
  }

  const [isAdding, add] = useBusy(async () => {
    const ids = await dispatch(
      attempt(
        addPatterns([{ ...tuneStarter(starter, latestDials()), name }], folderId),
        "Couldn't add the pattern. Try again.",
      ),
    );
    if (!ids) return;
    close();
    onAdded(ids[0]);
  });

  const footer = (
    <View style={layout.wrap}>
      <Button {...button} style={layout.fill} />
      <Button label="Add" icon="Plus" kind="primary" disabled={isAdding} onPress={add} style={layout.fill} />
    </View>
  );
  return (
    <SheetPage title={starter.name} footer={footer}>
      <Text color="secondary">{starter.use}</Text>
      <PatternShape events={events} height={64} transport={transport} />
      <View>
        {DIALS.map(([dial, label, range]) => (
          <SliderRow
            key={dial}
            label={label}
            range={range}
            value={dials[dial]}
            isSharpness={dial === 'sharpness'}
            onChange={value => turn({ [dial]: value })}
          />
        ))}
      </View>
    </SheetPage>
  );
}
