import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IncomingFile } from '../../utils/services/files';

export interface Arrival {
  file: IncomingFile;
  folderId: string | null;
}

export interface FileResult {
  fileName: string;
  /** The patterns that it added. */
  ids: string[];
  notes: string[];
  /** Why nothing was added. */
  refusal?: string;
}

interface ImportState {
  /** The first is being imported. */
  queue: Arrival[];
  progress: number;
  /** The first file needs the user's choices before it can become a pattern. */
  asking: 'sound' | 'midi' | null;
  results: FileResult[];
}

const initialState: ImportState = { queue: [], progress: 0, asking: null, results: [] };

export const importingSlice = createSlice({
  name: 'importing',
  initialState,
  reducers: {
    filesArrived: (state, { payload }: PayloadAction<Arrival[]>) => void state.queue.push(...payload),
    importProgressed(state, { payload }: PayloadAction<number>) {
      state.progress = payload;
    },
    choicesNeeded(state, { payload }: PayloadAction<ImportState['asking']>) {
      state.asking = payload;
    },
    fileFinished(state, { payload }: PayloadAction<FileResult>): ImportState {
      return { ...initialState, queue: state.queue.slice(1), results: [...state.results, payload] };
    },
    importDismissed: () => initialState,
  },
});

export const { filesArrived, importProgressed, choicesNeeded, fileFinished, importDismissed } =
  importingSlice.actions;
