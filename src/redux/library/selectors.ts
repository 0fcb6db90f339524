import { createSelector, lruMemoize } from '@reduxjs/toolkit';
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
