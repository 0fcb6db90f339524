import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { Button } from '../../component/ui/Button';
import { Header } from '../../component/ui/Header';
import { IconButton } from '../../component/ui/IconButton';
import { PatternCard } from '../../component/ui/PatternCard';
import { Screen } from '../../component/ui/Screen';
import { PatternShape } from '../../component/waveform/PatternShape';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import type { Cue } from '../../redux/playback/slice';
import { playInTurn, stopPlayback } from '../../redux/playback/thunks';
import { patternLength, playLength } from '../../utils/pattern/measure';
import type { Pattern } from '../../utils/pattern/types';
import { sizeLabel } from '../../utils/words';
import { useAppNavigation, type ScreenProps } from '../routes';
import { BackupSheet } from '../shared/BackupSheet';
import { useOpenPattern } from '../shared/useOpenPattern';
import { usePlayControl } from '../shared/usePlayControl';
import { WithPatterns } from '../shared/WithPatterns';

const cueOf = ({ id, events }: Pattern): Cue => ({ source: id, events });

function Contender({ pattern, seconds }: { pattern: Pattern; seconds: number }): ReactNode {
  const { id, name, events } = pattern;
  const open = useOpenPattern();
  const { transport, button } = usePlayControl(id, name, () => playInTurn([cueOf(pattern)]));
  return (
    <PatternCard
      name={name}
      detail={sizeLabel(patternLength(events), events.length)}
      corner={transport ? 'Playing' : undefined}
      aria-label={button.label}
      onPress={button.onPress}
      control={<IconButton label={`Edit ${name}`} icon="Pencil" kind="filled" onPress={() => open(id)} />}
    >
      <PatternShape events={events} seconds={seconds} height={64} transport={transport} />
    </PatternCard>
  );
}

function Comparison({ patterns }: { patterns: Pattern[] }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const isPlaying = useAppSelector(state => state.playback.current !== null);
  const seconds = Math.max(...patterns.map(pattern => playLength(pattern.events)));
  const part = { name: `${patterns[0].name} set`, ids: patterns.map(pattern => pattern.id) };
  return (
    <>
      <ScrollView contentContainerStyle={[layout.margins, layout.stack]}>
        {patterns.map(pattern => (
          <Contender key={pattern.id} pattern={pattern} seconds={seconds} />
        ))}
      </ScrollView>
      <View style={layout.footer}>
        <View style={layout.wrap}>
          <Button
            label="Export set"
            onPress={() => navigation.navigate('Export', { ids: part.ids, setName: part.name })}
            style={layout.grow}
          />
          <Button
            style={layout.grow}
            label="Share set"
            icon="Share"
            onPress={() => sheets.show(<BackupSheet title="Share set" part={part} />)}
          />
        </View>
        <Button
          label={isPlaying ? 'Stop' : 'Play all in turn'}
          icon={isPlaying ? 'Square' : 'Play'}
          kind="primary"
          onPress={() => dispatch(isPlaying ? stopPlayback() : playInTurn(patterns.map(cueOf)))}
        />
      </View>
    </>
  );
}

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactNode {
  return (
    <Screen>
      <WithPatterns title="Compare" ids={route.params.ids}>
        {patterns => (
          <>
            <Header
              title="Compare"
              subtitle="On one time scale. Tap one to play it."
              onBack={navigation.goBack}
            />
            <Comparison patterns={patterns} />
          </>
        )}
      </WithPatterns>
    </Screen>
  );
}
