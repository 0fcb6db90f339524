import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { sortSummaries, type SortOrder } from '../utils/libraryView';
import type { Summary } from '../utils/storage/summary';
import { selectVisibleSummaries } from './library/selectors';
import type { RootState } from './types';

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
