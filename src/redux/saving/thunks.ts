import { editorClosed, editorOpened } from '../editor/slice';
import { problemShown } from '../messages/slice';
import type { AppThunk } from '../types';
import { editHeld, saveFailed } from './slice';
import { saveWorkingCopy, workingCopy } from './workingCopy';

export function openPattern(id: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { records }) =>
    records.withLibrary(async library => {
      dispatch(editorOpened(await dispatch(workingCopy(library, id))));
    });
}

/** Saves every unsaved edit. One that fails is shown, kept and tried again, so this does not reject. */
export function saveNow(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { records }) => {
    if (Object.keys(getState().saving.unsaved).length === 0) return;
    await records.withLibrary(async library => {
      for (const pattern of Object.values(getState().saving.unsaved)) {
        try {
          await dispatch(saveWorkingCopy(library, pattern));
        } catch {
          if (!getState().saving.failed[pattern.id]) {
            dispatch(problemShown(`Couldn't save “${pattern.name}”. Check that the phone has free space.`));
          }
          dispatch(saveFailed(pattern.id));
        }
      }
    });
  };
}

/** Closes the Editor at once, and resolves when its edits have been saved or have failed to. */
export function closePattern(): AppThunk<Promise<void>> {
  return dispatch => {
    dispatch(editorClosed());
    return dispatch(saveNow());
  };
}

/** Saves the open pattern as it is, which brings it back after another device has deleted it. */
export function keepOpenPattern(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { pattern } = getState().editor;
    if (pattern) dispatch(editHeld(pattern));
    return dispatch(saveNow());
  };
}
