import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Message {
  text: string;
  isProblem: boolean;
}

const initialState: { current: Message | null } = { current: null };

/** One passing message at a time, shown over whatever screen is open. */
export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    noticeShown: (_state, { payload }: PayloadAction<string>) => ({
      current: { text: payload, isProblem: false },
    }),
    problemShown: (_state, { payload }: PayloadAction<string>) => ({
      current: { text: payload, isProblem: true },
    }),
    messageDismissed: () => initialState,
    /** A notice is about the screen that showed it; a problem stays until it has been read. */
    screenChanged: state => (state.current?.isProblem ? state : initialState),
  },
});

export const { noticeShown, problemShown, messageDismissed, screenChanged } = messagesSlice.actions;
