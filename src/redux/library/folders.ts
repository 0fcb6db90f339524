import { Refusal } from '../../utils/refusal';
import { deletedFolder, newFolder, renamedFolder, type FolderRecord } from '../../utils/storage/folderRecord';
import type { AppThunk } from '../types';

/** Gives the new folder's id. */
export function createFolder(name: string): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { records, clock, ids }) =>
    records.withLibrary(async library => {
      const folder = newFolder(ids.next(), name, [...library.folders.values()], clock.now());
      await library.putFolders([folder]);
      return folder.id;
    });
}

function changeFolder(
  id: string,
  change: (folder: FolderRecord, now: number) => FolderRecord,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { records, clock }) =>
    records.withLibrary(library => {
      const folder = library.folders.get(id);
      if (!folder || folder.deletedAt) throw new Refusal('This folder has been deleted.');
      return library.putFolders([change(folder, clock.now())]);
    });
}

export function renameFolder(id: string, name: string): AppThunk<Promise<void>> {
  return changeFolder(id, (folder, now) => renamedFolder(folder, name, now));
}

/** Its patterns show under "No folder". They are not rewritten, so this cannot conflict with an edit. */
export function deleteFolder(id: string): AppThunk<Promise<void>> {
  return changeFolder(id, deletedFolder);
}
