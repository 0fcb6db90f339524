import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Pattern } from '../../utils/pattern/types';

type SaveStatus = 'saved' | 'saving' | 'failed';

interface SavingState {
  /** Working copies that storage does not hold yet, by id. They outlive the Editor. */
  unsaved: Record<string, Pattern>;
  /** The ids of those whose last save failed. */
  failed: Record<string, true>;
}

const initialState: SavingState = { unsaved: {}, failed: {} };

function drop(state: SavingState, id: string): void {
  delete state.unsaved[id];
  delete state.failed[id];
}

export const savingSlice = createSlice({
  name: 'saving',
  initialState,
  reducers: {
    editHeld(state, { payload }: PayloadAction<Pattern>) {
      state.unsaved[payload.id] = payload;
    },
    /** `remaining` holds any edits that were made while the save was being written. */
    editSaved(state, { payload: { id, remaining } }: PayloadAction<{ id: string; remaining?: Pattern }>) {
      drop(state, id);
      if (remaining) state.unsaved[remaining.id] = remaining;
    },
    editDropped: (state, { payload }: PayloadAction<string>) => drop(state, payload),
    saveFailed(state, { payload }: PayloadAction<string>) {
      state.failed[payload] = true;
    },
  },
  selectors: {
    selectSaveStatus({ unsaved, failed }): SaveStatus {
      if (Object.keys(failed).length > 0) return 'failed';
      return Object.keys(unsaved).length > 0 ? 'saving' : 'saved';
    },
  },
});

export const { editHeld, editSaved, editDropped, saveFailed } = savingSlice.actions;
export const { selectSaveStatus } = savingSlice.selectors;
