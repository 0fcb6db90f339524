import { memo, useMemo, useState, type ReactNode } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { space } from '../../component/theme/tokens';
import { Choices } from '../../component/ui/Choices';
import { EmptyState } from '../../component/ui/EmptyState';
import { Header } from '../../component/ui/Header';
import { IconButton } from '../../component/ui/IconButton';
import { CARD_SHAPE_HEIGHT, PatternCard } from '../../component/ui/PatternCard';
import { Screen } from '../../component/ui/Screen';
import { SearchField } from '../../component/ui/SearchField';
import { PatternShape } from '../../component/waveform/PatternShape';
import { playInTurn } from '../../redux/playback/thunks';
import { findStarters, STARTER_CATEGORIES, type Starter } from '../../utils/starters';
import { tuneStarter } from '../../utils/starters/tune';
import type { Routes, ScreenProps } from '../routes';
import { useOpenPattern } from '../shared/useOpenPattern';
import { usePlayControl } from '../shared/usePlayControl';
import { TuneSheet } from './TuneSheet';

const CATEGORIES = [
  { value: null, label: 'All' },
  ...STARTER_CATEGORIES.map(value => ({ value, label: value })),
];

const StarterRow = memo(function StarterRow({
  starter,
  place,
}: {
  starter: Starter;
  place: Routes['Starters'];
}): ReactNode {
  const sheets = useSheets();
  const open = useOpenPattern();
  const { events } = useMemo(() => tuneStarter(starter), [starter]);
  const source = `starter ${starter.name}`;
  const { transport, button } = usePlayControl(source, starter.name, () => playInTurn([{ source, events }]));
  return (
    <View style={layout.banner}>
      <PatternCard
        name={starter.name}
        detail={starter.use}
        corner={starter.category}
        control={<IconButton {...button} kind="filled" />}
        onPress={() =>
          sheets.show(<TuneSheet starter={starter} {...place} onAdded={id => open(id, 'replace')} />)
        }
      >
        <PatternShape events={events} height={CARD_SHAPE_HEIGHT} transport={transport} />
      </PatternCard>
    </View>
  );
});

export function StartersScreen({ route, navigation }: ScreenProps<'Starters'>): ReactNode {
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<Starter['category'] | null>(null);
  return (
    <Screen>
      <Header title="Starters" subtitle="Play one, or tap it to tune and add it" onBack={navigation.goBack} />
      <SearchField value={query} onChange={setQuery} />
      <Choices label="Use" choices={CATEGORIES} value={category} onChange={setCategory} scrolls />
      <FlatList
        key={category}
        data={findStarters(query, category)}
        keyExtractor={starter => starter.name}
        renderItem={({ item }) => <StarterRow starter={item} place={route.params} />}
        ListEmptyComponent={
          <EmptyState title="Nothing found" text="Try a word for the moment, such as “error” or “rain”." />
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        style={{ marginTop: space.xs }}
      />
    </Screen>
  );
}
