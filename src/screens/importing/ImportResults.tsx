import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SheetPage } from '../../component/sheet/SheetPage';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Chip } from '../../component/ui/Chip';
import { Icon } from '../../component/ui/Icon';
import { CARD_SHAPE_HEIGHT } from '../../component/ui/PatternCard';
import { Text } from '../../component/ui/Text';
import { Waveform } from '../../component/waveform/Waveform';
import { useAppSelector } from '../../redux/hooks';
import type { FileResult } from '../../redux/importing/slice';
import { decodeThumbnail } from '../../utils/pattern/thumbnail';
import { countOf, sizeLabel } from '../../utils/words';
import { useOpenPattern } from '../shared/useOpenPattern';

function Result({ fileName, ids, notes, refusal, isAlone }: FileResult & { isAlone: boolean }): ReactNode {
  const { close } = useSheets();
  const openPattern = useOpenPattern();
  const summary = useAppSelector(state =>
    ids.length === 1 ? state.library.summaries.find(({ id }) => id === ids[0]) : undefined,
  );
  const samples = useMemo(() => summary && decodeThumbnail(summary.thumbnail), [summary]);

  function open(): void {
    close();
    void openPattern(ids[0]);
  }

  return (
    <View style={styles.result}>
      <View style={layout.spacedRow}>
        <Icon
          name={refusal ? 'CircleAlert' : ids.length > 0 ? 'CircleCheck' : 'Info'}
          size={20}
          color={refusal ? 'danger' : 'secondary'}
        />
        <View style={layout.fill}>
          <Text variant="label" numberOfLines={2}>
            {summary?.name ?? fileName}
          </Text>
          {summary && <Text variant="caption">{sizeLabel(summary.length, summary.eventCount)}</Text>}
        </View>
        {summary && (
          <Chip label="Open" spokenLabel={isAlone ? undefined : `Open ${fileName}`} onPress={open} />
        )}
      </View>
      {samples && <Waveform samples={samples} height={CARD_SHAPE_HEIGHT} />}
      {refusal && (
        <Text color="danger" role="alert">
          {refusal}
        </Text>
      )}
      {notes.map(note => (
        <Text key={note} variant="caption">
          {note}
        </Text>
      ))}
    </View>
  );
}

export function ImportResults({ results }: { results: FileResult[] }): ReactNode {
  const { close } = useSheets();
  const added = results.reduce((count, result) => count + result.ids.length, 0);
  const refused = results.filter(result => result.refusal);
  const title =
    added === 0
      ? 'Nothing was added'
      : `Added ${countOf(added, 'pattern')}${refused.length > 0 ? `, refused ${countOf(refused.length, 'file')}` : ''}`;

  return (
    <SheetPage title={title} isList footer={<Button label="Done" kind="primary" onPress={close} />}>
      <FlatList
        data={[...refused, ...results.filter(result => !result.refusal)]}
        renderItem={({ item }) => <Result {...item} isAlone={results.length === 1} />}
        contentContainerStyle={layout.margins}
        tabIndex={0}
      />
    </SheetPage>
  );
}

const styles = StyleSheet.create({ result: { gap: space.xs, paddingBottom: space.lg } });
