import { openSound } from '../../utils/audio/openSound';
import { MEDIA_HEAD_BYTES, mediaKind } from '../../utils/audio/mediaKind';
import type { Recording } from '../../utils/audio/recording';
import { BACKUP_HEAD_BYTES, isBackup } from '../../utils/backup/file';
import { importFile, refuseIfTooLarge } from '../../utils/formats/importFile';
import type { Imported } from '../../utils/formats/types';
import { runJob, type Job, type JobWatcher } from '../../utils/job';
import type { Design } from '../../utils/pattern/types';
import { messageFor, Refusal } from '../../utils/refusal';
import type { Sound } from '../../utils/services/audio';
import type { IncomingFile } from '../../utils/services/files';
import { countOf } from '../../utils/words';
import { restoreBackup } from '../backup/thunks';
import { createFolder, deleteFolder } from '../library/folders';
import { addPatterns } from '../library/patterns';
import { attempt } from '../messages/attempt';
import { noticeShown } from '../messages/slice';
import { keepSound } from '../sound/keeping';
import type { AppThunk, Runtime } from '../types';
import {
  choicesNeeded,
  fileFinished,
  filesArrived,
  importDismissed,
  importProgressed,
  type Arrival,
  type FileResult,
} from './slice';

/** One go at a file. Null leaves it waiting: it was cancelled, or needs the user's choices. */
type Step = (
  arrival: Arrival,
  watcher: JobWatcher,
) => AppThunk<Promise<Pick<FileResult, 'ids' | 'notes'> | null>>;

export const UNREADABLE = "Couldn't read this file. If it is in a cloud drive, download it first.";

/** Runs a step on the first file of the queue, and records how it went. */
export function runStep(step: Step): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [arrival] = getState().importing.queue;
    const isCancelled = (): boolean => getState().importing.queue[0] !== arrival;
    const watcher = {
      isCancelled,
      onProgress: (progress: number) => void dispatch(importProgressed(progress)),
    };
    dispatch(choicesNeeded(null));
    const result = await dispatch(step(arrival, watcher)).catch(error => ({
      ids: [],
      notes: [],
      refusal: messageFor(error, UNREADABLE),
    }));
    if (result && !isCancelled()) dispatch(fileFinished({ ...result, fileName: arrival.file.name }));
  };
}

function addToLibrary(
  { designs, folderName }: Omit<Imported, 'notes'>,
  folderId: string | null,
): AppThunk<Promise<string[]>> {
  return async dispatch => {
    let newFolderId: string | null = null;
    try {
      newFolderId = folderName && (await dispatch(createFolder(folderName)));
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
const byContent: Step = (arrival, watcher) => async dispatch => {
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

export function readRecording(file: IncomingFile): AppThunk<Promise<Recording>> {
  return (_dispatch, _getState, { audio }) => openSound(file, audio);
}

export function pickAndImport(folderId: string | null, name?: string): AppThunk<Promise<unknown>> {
  return attempt(async (dispatch, _getState, { files }) => {
    const picked = await files.pick({ multiple: true });
    dispatch(filesArrived(picked.map(file => ({ file, folderId, name }))));
  }, "Couldn't open the file picker. Try again.");
}

export function endImport(): AppThunk {
  return (dispatch, getState) => {
    const { queue, asking } = getState().importing;
    dispatch(importDismissed());
    if (queue.length > (asking ? 1 : 0))
      dispatch(noticeShown(`Import stopped, with ${countOf(queue.length, 'file')} unfinished.`));
  };
}

export function startImporting({ listen, dispatch, getState, services }: Runtime): void {
  listen({
    predicate: (_action, state, before) => state.importing.queue[0] !== before.importing.queue[0],
    effect() {
      if (getState().importing.queue.length > 0) return dispatch(runStep(byContent));
    },
  });
  services.files.onOpened(files => dispatch(filesArrived(files.map(file => ({ file, folderId: null })))));
}
