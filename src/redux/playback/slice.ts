import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { HapticEvent } from '../../utils/pattern/types';
import type { Transport } from '../../utils/playback/transport';

/** Something to play. `source` names the control that shows it as playing. */
export interface Cue {
  source: string;
  events: HapticEvent[];
}

export interface Playback {
  source: string;
  transport: Transport;
  /** False when it is only heard. */
  isFelt: boolean;
  /** What plays when this ends. */
  next: Cue[];
}

const initialState: { current: Playback | null; loop: boolean } = { current: null, loop: false };

export const playbackSlice = createSlice({
  name: 'playback',
  initialState,
  reducers: {
    playbackStarted(state, { payload }: PayloadAction<Playback>) {
      state.current = payload;
    },
    playbackStopped(state) {
      state.current = null;
    },
    loopToggled(state) {
      state.loop = !state.loop;
    },
  },
  selectors: {
    selectTransport: ({ current }, source: string): Transport | null =>
      current?.source === source ? current.transport : null,
  },
});

export const { playbackStarted, playbackStopped, loopToggled } = playbackSlice.actions;
export const { selectTransport } = playbackSlice.selectors;
