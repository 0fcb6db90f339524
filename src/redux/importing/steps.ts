import { MEDIA_HEAD_BYTES, mediaKind } from '../../utils/audio/mediaKind';
import { BACKUP_HEAD_BYTES, isBackup } from '../../utils/backup/file';
import { importFile, refuseIfTooLarge } from '../../utils/formats/importFile';
import type { Imported } from '../../utils/formats/types';
import { runJob, type Job, type JobWatcher } from '../../utils/job';
import { freeFolderName } from '../../utils/pattern/names';
import type { Design } from '../../utils/pattern/types';
import { Refusal } from '../../utils/refusal';
import type { Sound } from '../../utils/services/audio';
import { restoreBackup } from '../backup/thunks';
import { createFolder, deleteFolder } from '../library/folders';
import { addPatterns } from '../library/patterns';
import { keepSound } from '../sound/keeping';
import type { AppThunk } from '../types';
import { choicesNeeded, type Arrival, type FileResult } from './slice';

/** One go at a file. Null leaves it waiting: it was cancelled, or needs the user's choices. */
export type Step = (
  arrival: Arrival,
  watcher: JobWatcher,
) => AppThunk<Promise<Pick<FileResult, 'ids' | 'notes'> | null>>;

function addToLibrary(
  { designs, folderName }: Omit<Imported, 'notes'>,
  folderId: string | null,
): AppThunk<Promise<string[]>> {
  return async (dispatch, getState) => {
    const { folders } = getState().library;
    let newFolderId: string | null = null;
    try {
      newFolderId = folderName && (await dispatch(createFolder(freeFolderName(folderName, folders))));
      return await dispatch(addPatterns(designs, newFolderId ?? folderId));
    } catch {
      if (newFolderId) dispatch(deleteFolder(newFolderId)).catch(() => {});
      throw new Refusal("Couldn't save it. Check that there is free space, and try again.");
    }
  };
}

export function converted(job: Job<Imported>): Step {
  return ({ folderId }, watcher) =>
    async dispatch => {
      const imported = await runJob(job, watcher);
      if (!imported || watcher.isCancelled?.()) return null;
      return { ids: await dispatch(addToLibrary(imported, folderId)), notes: imported.notes };
    };
}

export function withSound(design: Design, sound: Sound): Step {
  return ({ folderId }) =>
    async dispatch => {
      const ids = await dispatch(addToLibrary({ designs: [design], folderName: null }, folderId));
      await dispatch(keepSound(ids[0], sound));
      return { ids, notes: [] };
    };
}

export function failed(error: unknown): Step {
  return () => () => Promise.reject(error);
}

/** Content decides what a file is, whatever its name says. */
export const byContent: Step = (arrival, watcher) => async dispatch => {
  const { file } = arrival;
  const head = await file.read(Math.max(MEDIA_HEAD_BYTES, BACKUP_HEAD_BYTES));
  if (watcher.isCancelled?.()) return null;
  if (mediaKind(head)) {
    dispatch(choicesNeeded(mediaKind(head)));
    return null;
  }
  if (isBackup(head)) {
    const { ids, message } = await dispatch(restoreBackup(file, watcher));
    return { ids, notes: [message] };
  }
  refuseIfTooLarge(file.size);
  return dispatch(converted(importFile(file.name, await file.read()))(arrival, watcher));
};
