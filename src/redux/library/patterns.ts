import type { JobWatcher } from '../../utils/job';
import { patternBatches, workThrough } from '../../utils/pacing';
import { cleanName, withSuffix } from '../../utils/pattern/names';
import type { Design, Pattern } from '../../utils/pattern/types';
import { firstVersion } from '../../utils/sync/versions';
import { editorClosed } from '../editor/slice';
import { editDropped } from '../saving/slice';
import { saveWorkingCopy, workingCopy } from '../saving/workingCopy';
import { copySound } from '../sound/keeping';
import type { AppThunk } from '../types';

/** The pattern as the user last left it, saved or not. */
export function readPattern(id: string): AppThunk<Promise<Pattern>> {
  return (dispatch, _getState, { records }) =>
    records.withLibrary(library => dispatch(workingCopy(library, id)));
}

/** Like `readPattern` for many, in batches that let saves through between them. Null if cancelled. */
export function readPatterns(
  ids: readonly string[],
  watcher: JobWatcher,
): AppThunk<Promise<Pattern[] | null>> {
  return async (dispatch, _getState, { records }) => {
    const batches = await records.withLibrary(({ summaries }) =>
      patternBatches(ids, id => summaries.get(id)?.eventCount ?? 0),
    );
    const patterns: Pattern[] = [];
    const finished = await workThrough(batches, watcher, batch =>
      records.withLibrary(async library => {
        patterns.push(...(await Promise.all(batch.map(id => dispatch(workingCopy(library, id))))));
      }),
    );
    return finished ? patterns : null;
  };
}

/** Adds all the designs or none, and gives their ids. */
export function addPatterns(
  designs: readonly Design[],
  folderId: string | null,
): AppThunk<Promise<string[]>> {
  return async (_dispatch, _getState, { records, clock, ids }) => {
    const patterns = designs.map(design =>
      firstVersion({ ...design, name: cleanName(design.name) }, folderId, clock.now(), ids),
    );
    await records.withLibrary(library => library.add(patterns));
    return patterns.map(pattern => pattern.id);
  };
}

/** Adds a copy in the same folder, with the same sound, and gives its id. */
export function addCopy(pattern: Pattern, name: string): AppThunk<Promise<string>> {
  return async dispatch => {
    const [id] = await dispatch(addPatterns([{ ...pattern, name }], pattern.folderId));
    await dispatch(copySound(pattern.id, id));
    return id;
  };
}

/** Gives the id of the copy. */
export function duplicatePattern(id: string): AppThunk<Promise<string>> {
  return async dispatch => {
    const pattern = await dispatch(readPattern(id));
    return dispatch(addCopy(pattern, withSuffix(pattern.name, ' copy')));
  };
}

function changePattern(id: string, change: Partial<Pattern>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { records }) =>
    records.withLibrary(async library => {
      const pattern = await dispatch(workingCopy(library, id));
      await dispatch(saveWorkingCopy(library, pattern, change));
    });
}

export function renamePattern(id: string, name: string): AppThunk<Promise<void>> {
  return changePattern(id, { name: cleanName(name) });
}

export function movePattern(id: string, folderId: string | null): AppThunk<Promise<void>> {
  return changePattern(id, { folderId });
}

export function deletePattern(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { records }) =>
    records.withLibrary(async library => {
      await library.delete(await dispatch(workingCopy(library, id)));
      dispatch(editDropped(id));
      if (getState().editor.pattern?.id === id) dispatch(editorClosed());
    });
}
