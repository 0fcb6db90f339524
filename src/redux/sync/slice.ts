import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PassReport } from '../../utils/sync/pass';

export interface SyncPlace {
  /** The user picks a folder to sync through (Android). */
  usesFolder: boolean;
  folderName: string | null;
  account: string | null;
}

export interface SyncState extends PassReport {
  /** Null until the cloud has first been asked. */
  place: SyncPlace | null;
  online: boolean;
  /** A pass is running, or is about to. */
  busy: boolean;
}

const initialState: SyncState = {
  place: null,
  online: true,
  busy: false,
  problem: null,
  waiting: false,
  skipped: [],
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncChanged: (state, { payload }: PayloadAction<Partial<SyncState>>) =>
      void Object.assign(state, payload),
  },
});

export const { syncChanged } = syncSlice.actions;

/** Starts a pass now, whatever the backoff. */
export const retrySync = createAction('sync/retry');
