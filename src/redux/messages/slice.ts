import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Message {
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
  },
});

export const { noticeShown, problemShown, messageDismissed } = messagesSlice.actions;
