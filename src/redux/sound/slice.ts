import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Sound } from '../../utils/services/audio';
import type { Backdrop } from '../../utils/timeline/backdropPath';
import { editorClosed, editorOpened } from '../editor/slice';

interface KeptSound {
  sound: Sound;
  backdrop: Backdrop;
}

const initialState: { kept: KeptSound | null; isMuted: boolean } = { kept: null, isMuted: false };

/** The sound that the open pattern was made from. */
export const soundSlice = createSlice({
  name: 'sound',
  initialState,
  reducers: {
    soundLoaded(state, { payload }: PayloadAction<KeptSound>) {
      state.kept = payload;
    },
    muteToggled(state) {
      state.isMuted = !state.isMuted;
    },
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(editorOpened, editorClosed), () => initialState),
  selectors: {
    selectAudibleSound: ({ kept, isMuted }): KeptSound | null => (isMuted ? null : kept),
  },
});

export const { soundLoaded, muteToggled } = soundSlice.actions;
export const { selectAudibleSound } = soundSlice.selectors;
