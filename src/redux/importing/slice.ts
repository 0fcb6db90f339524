import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IncomingFile } from '../../utils/services/files';

export interface Arrival {
  file: IncomingFile;
  folderId: string | null;
  /** For a pattern made from a sound or MIDI, in place of the file's. */
  name?: string;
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
    /** Leaves out this many files from the head of the queue. */
    filesSkipped({ queue, results }, { payload }: PayloadAction<number>): ImportState {
      const skipped = queue
        .slice(0, payload)
        .map(({ file }) => ({ fileName: file.name, ids: [], notes: ['Stopped before it was finished.'] }));
      return { ...initialState, queue: queue.slice(payload), results: [...results, ...skipped] };
    },
    importDismissed: () => initialState,
  },
});

export const { filesArrived, importProgressed, choicesNeeded, fileFinished, filesSkipped, importDismissed } =
  importingSlice.actions;
