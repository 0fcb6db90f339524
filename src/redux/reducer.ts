import { combineSlices } from '@reduxjs/toolkit';
import { editorSlice } from './editor/slice';
import { librarySlice } from './library/slice';
import { messagesSlice } from './messages/slice';
import { savingSlice } from './saving/slice';
import { settingsSlice } from './settings/slice';
import { syncSlice } from './sync/slice';

export const rootReducer = combineSlices(
  editorSlice,
  librarySlice,
  messagesSlice,
  savingSlice,
  settingsSlice,
  syncSlice,
);
