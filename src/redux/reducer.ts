import { combineSlices } from '@reduxjs/toolkit';
import { editorSlice } from './editor/slice';
import { messagesSlice } from './messages/slice';
import { settingsSlice } from './settings/slice';

export const rootReducer = combineSlices(editorSlice, messagesSlice, settingsSlice);
