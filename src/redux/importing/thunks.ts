import { openSound } from '../../utils/audio/openSound';
import type { Recording } from '../../utils/audio/recording';
import { messageFor } from '../../utils/refusal';
import type { IncomingFile } from '../../utils/services/files';
import { countOf } from '../../utils/words';
import { attempt } from '../messages/attempt';
import { noticeShown } from '../messages/slice';
import type { AppThunk, Runtime } from '../types';
import { choicesNeeded, fileFinished, filesArrived, importDismissed, importProgressed } from './slice';
import { byContent, type Step } from './steps';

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
