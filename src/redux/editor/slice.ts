import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { HapticEvent, Pattern, Score } from '../../utils/pattern/types';

const UNDO_STEPS = 50;

interface Step extends Score {
  /** Event ids. */
  selection: string[];
}

interface EditorState {
  /** The working copy. Its stamps are those of the version that it was loaded from or last saved as. */
  pattern: Pattern | null;
  selection: string[];
  past: Step[];
  future: Step[];
  /** Where Play starts, and where pasted and recorded events land. */
  playhead: number;
  /** Outlives the open pattern, so that events can be pasted into another. */
  copied: HapticEvent[];
}

const initialState: EditorState = {
  pattern: null,
  selection: [],
  past: [],
  future: [],
  playhead: 0,
  copied: [],
};

/** Makes `next` the present, and gives back the step that it replaced. */
function swapIn(state: EditorState, { events, tempo, selection }: Step): Step {
  const before = original(state) as EditorState & { pattern: Pattern };
  const { tempo: oldTempo, ...pattern } = before.pattern;
  state.pattern = tempo ? { ...pattern, events, tempo } : { ...pattern, events };
  state.selection = selection;
  return { events: pattern.events, tempo: oldTempo, selection: before.selection };
}

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    editorOpened: (state, { payload }: PayloadAction<Pattern>) => ({
      ...initialState,
      copied: state.copied,
      pattern: payload,
    }),
    editorClosed: state => ({ ...initialState, copied: state.copied }),
    /** A save or a sync changed what the working copy stands on. It is no edit, and no undo step. */
    editorRebased(state, { payload }: PayloadAction<Partial<Pattern>>) {
      if (!state.pattern) return;
      Object.assign(state.pattern, payload);
      // Undoing past another device's events would silently discard them.
      if (payload.events) Object.assign(state, { selection: [], past: [], future: [] });
    },
    edited(state, { payload }: PayloadAction<Step>) {
      if (!state.pattern) return;
      state.past.push(swapIn(state, payload));
      if (state.past.length > UNDO_STEPS) state.past.shift();
      state.future = [];
    },
    undone(state) {
      const step = state.past.pop();
      if (step) state.future.push(swapIn(state, step));
    },
    redone(state) {
      const step = state.future.pop();
      if (step) state.past.push(swapIn(state, step));
    },
    renamed(state, { payload }: PayloadAction<string>) {
      if (state.pattern) state.pattern.name = payload;
    },
    selected(state, { payload }: PayloadAction<string[]>) {
      state.selection = payload;
    },
    playheadMoved(state, { payload }: PayloadAction<number>) {
      state.playhead = payload;
    },
    eventsCopied(state, { payload }: PayloadAction<HapticEvent[]>) {
      state.copied = payload;
    },
  },
});

export const {
  editorOpened,
  editorClosed,
  editorRebased,
  edited,
  undone,
  redone,
  renamed,
  selected,
  playheadMoved,
  eventsCopied,
} = editorSlice.actions;
