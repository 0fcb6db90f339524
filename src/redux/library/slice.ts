import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Contents } from '../../utils/storage/records';

interface LibraryState extends Contents {
  status: 'loading' | 'ready' | 'failed';
}

const initialState: LibraryState = { status: 'loading', summaries: [], folders: [], unreadable: 0 };

/** A mirror of what is stored. Thunks change the records, and the records report here. */
export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    loadStarted(state) {
      if (state.status === 'failed') state.status = 'loading';
    },
    loadFailed(state) {
      state.status = 'failed';
    },
    libraryChanged(state, { payload }: PayloadAction<Contents>): LibraryState {
      const shown = (original(state) as LibraryState).folders;
      const folders = shallowEqual(shown, payload.folders) ? shown : payload.folders;
      // Frozen at the top, so that Immer does not walk every summary on each save.
      return freeze({ ...payload, folders, status: 'ready' });
    },
  },
});

export const { loadStarted, loadFailed, libraryChanged } = librarySlice.actions;
