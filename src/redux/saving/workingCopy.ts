import type { Pattern } from '../../utils/pattern/types';
import { Refusal } from '../../utils/refusal';
import type { Library } from '../../utils/storage/library';
import { scoreKey } from '../../utils/storage/patternRecord';
import { copyIdOf } from '../../utils/sync/merge';
import { descends, isSameVersion } from '../../utils/sync/versions';
import { editorRebased } from '../editor/slice';
import { noticeShown } from '../messages/slice';
import type { AppThunk } from '../types';
import { editSaved } from './slice';

function movedTo(copy: Pattern): string {
  return `This pattern was also changed elsewhere. Your version is kept as “${copy.name}”.`;
}

/** A pattern's unsaved edit if it has one, else its record. */
export function workingCopy(library: Library, id: string): AppThunk<Promise<Pattern>> {
  return async (_dispatch, getState) => {
    const unsaved = (): Pattern | undefined => getState().saving.unsaved[id];
    const stored = unsaved() ? null : await library.read(id);
    // An open Editor may have made an edit during the read.
    const pattern = unsaved() ?? stored;
    if (pattern && !pattern.deletedAt) return pattern;
    throw new Refusal(
      library.isUnreadable(id)
        ? 'This pattern is damaged, or was saved by a newer Thrum. It has been left as it is.'
        : 'This pattern has been deleted.',
    );
  };
}

/** Saves, then moves the Editor and any edit made meanwhile onto the saved version. */
export function saveWorkingCopy(
  library: Library,
  pattern: Pattern,
  change: Partial<Pattern> = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const saved = await library.save({ ...pattern, ...change });
    const { editor, saving } = getState();
    const latest = saving.unsaved[pattern.id] ?? pattern;
    const { events, tempo, ...fields } = saved;
    if (latest.name !== pattern.name) fields.name = latest.name;

    if (editor.pattern?.id === pattern.id) dispatch(editorRebased(fields));
    const remaining = latest === pattern ? undefined : { ...latest, ...fields };
    dispatch(editSaved({ id: pattern.id, remaining }));
    if (saved.id !== pattern.id) dispatch(noticeShown(movedTo(saved)));
  };
}

/** Brings an open pattern that has no unsaved edit up to what sync has stored. */
export function followStored(library: Library): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const open = getState().editor.pattern;
    const summary = open && library.summaries.get(open.id);
    if (!summary || isSameVersion(summary, open) || open.id in getState().saving.unsaved) return;

    const lostConflict = !descends(summary, open);
    const stored = await library.read(lostConflict ? copyIdOf(open) : open.id);
    if (!stored || stored.deletedAt || getState().editor.pattern !== open) return;

    const { events, tempo, ...fields } = stored;
    const sameScore = scoreKey(stored) === scoreKey(open);
    dispatch(editorRebased(sameScore ? fields : { ...fields, events, tempo }));
    if (lostConflict) dispatch(noticeShown(movedTo(stored)));
    else if (!sameScore) dispatch(noticeShown('Updated with changes from another device.'));
  };
}
