import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { Choices, type Choice } from '../../component/ui/Choices';
import { IconButton } from '../../component/ui/IconButton';
import { SearchField } from '../../component/ui/SearchField';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { noticeShown } from '../../redux/messages/slice';
import { settingsChanged } from '../../redux/settings/slice';
import type { FolderFilter } from '../../utils/libraryView';
import { useOpenPattern } from '../shared/useOpenPattern';
import { NewPatternSheet } from './NewPatternSheet';
import { PatternList } from './PatternList';
import { PickBar } from './PickBar';

interface Props {
  folder: FolderFilter;
  /** The ids picked to compare or export; null when not picking. */
  picked: string[] | null;
  onFolder(folder: FolderFilter): void;
  onPicked(ids: string[] | null): void;
}

const SORT_WORDS = { edited: 'last edited', name: 'name' };

function SortButton(): ReactNode {
  const dispatch = useAppDispatch();
  const sort = useAppSelector(state => (state.settings.sort === 'name' ? 'edited' : 'name'));
  function change(): void {
    dispatch(settingsChanged({ sort }));
    dispatch(noticeShown(`Sorted by ${SORT_WORDS[sort]}`));
  }
  return <IconButton label={`Sort by ${SORT_WORDS[sort]}`} icon="ArrowDownUp" onPress={change} />;
}

export function LibraryBrowser({ folder, picked, onFolder, onPicked }: Props): ReactNode {
  const sheets = useSheets();
  const open = useOpenPattern();
  const folders = useAppSelector(state => state.library.folders);
  const [query, setQuery] = useState('');
  const scrollOffset = useRef(0);
  // A browser gives a covered screen no size, and the list would then mount every row.
  const showsList = useIsFocused() || Platform.OS !== 'web';

  const choices: Choice<FolderFilter>[] = [
    { value: undefined, label: 'All' },
    ...folders.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'No folder' },
  ];
  const onPress = picked
    ? (id: string) => onPicked(picked.includes(id) ? picked.filter(other => other !== id) : [...picked, id])
    : open;

  function startPattern(): void {
    // The search would hide the new pattern on the way back.
    setQuery('');
    sheets.show(<NewPatternSheet initialFolderId={folder ?? null} />);
  }

  return (
    <>
      <SearchField value={query} onChange={setQuery}>
        <SortButton />
      </SearchField>
      {folders.length > 0 && (
        <Choices label="Folders" choices={choices} value={folder} onChange={onFolder} scrolls />
      )}
      <View style={styles.list}>
        {showsList && (
          <PatternList
            query={query}
            folder={folder}
            picked={picked}
            scrollOffset={scrollOffset}
            onPress={onPress}
          />
        )}
      </View>
      <View style={layout.footer}>
        {picked ? (
          <PickBar ids={picked} onDone={() => onPicked(null)} />
        ) : (
          <Button label="New pattern" icon="Plus" kind="primary" onPress={startPattern} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginTop: space.xs } });
