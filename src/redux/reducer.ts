import { combineSlices } from '@reduxjs/toolkit';
import { editorSlice } from './editor/slice';
import { importingSlice } from './importing/slice';
import { librarySlice } from './library/slice';
import { messagesSlice } from './messages/slice';
import { playbackSlice } from './playback/slice';
import { recordingSlice } from './recording/slice';
import { savingSlice } from './saving/slice';
import { settingsSlice } from './settings/slice';
import { soundSlice } from './sound/slice';
import { syncSlice } from './sync/slice';

export const rootReducer = combineSlices(
  editorSlice,
  importingSlice,
  librarySlice,
  messagesSlice,
  playbackSlice,
  recordingSlice,
  savingSlice,
  settingsSlice,
  soundSlice,
  syncSlice,
);
