import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { sortSummaries, type SortOrder } from '../../utils/libraryView';
import type { Summary } from '../../utils/storage/summary';
import { onlyVisible } from '../../utils/sync/merge';
import type { RootState } from '../types';

/** The Library's rows, in no order. A pattern whose folder is unknown or deleted has none. */
export const selectVisibleSummaries = createSelector(
  [(state: RootState) => state.library.summaries, (state: RootState) => state.library.folders],
  (summaries, folders): Summary[] => {
    const live = new Set(folders.map(folder => folder.id));
    return onlyVisible(summaries).map(summary =>
      summary.folderId && !live.has(summary.folderId) ? { ...summary, folderId: null } : summary,
    );
  },
  { memoize: lruMemoize },
);

const sortedBy = (order: SortOrder): ((state: RootState) => Summary[]) =>
  createSelector([selectVisibleSummaries], summaries => sortSummaries(summaries, order), {
    memoize: lruMemoize,
  });

const SORTED = { edited: sortedBy('edited'), name: sortedBy('name') };

export const selectSortedSummaries = (state: RootState): Summary[] => SORTED[state.settings.sort](state);

export const selectFolderName = (state: RootState, id: string | null): string =>
  state.library.folders.find(folder => folder.id === id)?.name ?? 'No folder';

/** Stops at the first plain pattern, so a save in the Editor does not pay for the size of the library. */
export const selectIsEmpty = (state: RootState): boolean =>
  !state.library.summaries.some(summary => !summary.deletedAt && !summary.autoCopy) &&
  selectVisibleSummaries(state).length === 0;
