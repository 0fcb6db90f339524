import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { space } from '../../component/theme/tokens';
import { Button } from '../../component/ui/Button';
import { EmptyState, Loading } from '../../component/ui/EmptyState';
import { IconButton } from '../../component/ui/IconButton';
import { Notice } from '../../component/ui/Notice';
import { Screen } from '../../component/ui/Screen';
import { Text } from '../../component/ui/Text';
import { libraryUsable } from '../../redux/diagnostics/actions';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { loadLibrary } from '../../redux/library/loading';
import { selectIsEmpty } from '../../redux/library/selectors';
import type { FolderFilter } from '../../utils/libraryView';
import { countOf } from '../../utils/words';
import type { ScreenProps } from '../routes';
import { SaveProblem } from '../shared/SaveProblem';
import { SyncStatus } from '../sync/SyncStatus';
import { LibraryBrowser } from './LibraryBrowser';
import { LibraryMenu } from './LibraryMenu';
import { Welcome } from './Welcome';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactNode {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const status = useAppSelector(state => state.library.status);
  const unreadable = useAppSelector(state => state.library.unreadable);
  const isEmpty = useAppSelector(selectIsEmpty);
  const [picked, setPicked] = useState<string[] | null>(null);
  const [chosenFolder, setFolder] = useState<FolderFilter>();
  // A folder can be deleted, here or on another device, while it is the filter.
  const folder = useAppSelector(({ library: { folders } }) =>
    folders.some(({ id }) => id === chosenFolder || chosenFolder === null) ? chosenFolder : undefined,
  );

  useEffect(() => {
    if (status === 'ready') dispatch(libraryUsable());
  }, [dispatch, status]);

  function body(): ReactNode {
    if (status === 'loading') return <Loading />;
    if (status === 'failed') {
      return (
        <EmptyState
          title="Couldn't open your library"
          text="The phone's storage didn't answer. Your patterns have not been touched."
        >
          <Button label="Try again" kind="primary" onPress={() => dispatch(loadLibrary())} />
        </EmptyState>
      );
    }
    return isEmpty ? (
      <Welcome />
    ) : (
      <LibraryBrowser folder={folder} picked={picked} onFolder={setFolder} onPicked={setPicked} />
    );
  }

  return (
    <Screen>
      <View style={[layout.row, styles.header]}>
        <Text variant="display" role="heading" style={layout.grow}>
          Patterns
        </Text>
        <View style={[layout.row, styles.tools]}>
          <SyncStatus />
          <IconButton label="Settings" icon="Settings" onPress={() => navigation.navigate('Settings')} />
          <IconButton
            label="More"
            icon="Ellipsis"
            disabled={status !== 'ready'}
            onPress={() => sheets.show(<LibraryMenu folder={folder} onPick={() => setPicked([])} />)}
          />
        </View>
      </View>
      <SaveProblem />
      {unreadable > 0 && (
        <Notice
          isProblem
          text={`${countOf(unreadable, 'saved item')} can't be read: damaged, or from a newer Thrum. Nothing has been deleted.`}
          style={layout.banner}
        />
      )}
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // With large text, these drop below the title.
  tools: { flexGrow: 99, flexBasis: 176, justifyContent: 'flex-end' },
  header: { flexWrap: 'wrap', paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: 6 },
});
