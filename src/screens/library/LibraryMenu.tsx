import type { ReactNode } from 'react';
import { Menu } from '../../component/sheet/Menu';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { pickAndImport } from '../../redux/importing/thunks';
import { selectFolderName, selectSortedSummaries } from '../../redux/library/selectors';
import { filterSummaries, type FolderFilter } from '../../utils/libraryView';
import { useAppNavigation } from '../routes';
import { BackupSheet } from '../shared/BackupSheet';
import { IMPORT_KINDS } from '../importing/words';

export function LibraryMenu({ folder, onPick }: { folder: FolderFilter; onPick(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const summaries = useAppSelector(selectSortedSummaries);
  const folderName = useAppSelector(state => (folder === undefined ? null : selectFolderName(state, folder)));
  const ids = filterSummaries(summaries, '', folder).map(summary => summary.id);
  const scope = folderName ? 'folder' : 'library';
  return (
    <Menu
      title={folderName ?? 'Library'}
      items={[
        {
          label: 'Import',
          detail: IMPORT_KINDS,
          icon: 'FileDown',
          staysOpen: true,
          run: () => dispatch(pickAndImport(folder ?? null)),
        },
        summaries.length > 1 && {
          label: 'Compare or export…',
          detail: 'Pick the patterns',
          icon: 'Columns2',
          run: onPick,
        },
        ids.length > 0 && {
          label: `Export ${scope}`,
          detail: 'One Swift or Kotlin file, or a zip',
          icon: 'Share',
          run: () => navigation.navigate('Export', { ids, setName: folderName ?? 'Patterns' }),
        },
        ids.length > 0 && {
          label: `Back up ${scope}`,
          detail: 'One file that Thrum can restore',
          icon: 'Archive',
          page: (
            <BackupSheet
              title={`Back up ${scope}`}
              part={folderName ? { name: folderName, ids } : undefined}
            />
          ),
        },
      ]}
    />
  );
}
