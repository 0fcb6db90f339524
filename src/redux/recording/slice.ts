import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { EventDraft } from '../../utils/pattern/types';

const initialState: { take: EventDraft[] } = { take: [] };

/** The touches of the take in progress. They join the pattern together, as one undo step. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    touchRecorded: (state, { payload }: PayloadAction<EventDraft>) => void state.take.push(payload),
    takeCleared: () => initialState,
  },
});

export const { touchRecorded, takeCleared } = recordingSlice.actions;
