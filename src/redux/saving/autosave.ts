import { isAnyOf } from '@reduxjs/toolkit';
import type { Unsubscribe } from '../../utils/services/subscription';
import { editorOpened, editorRebased } from '../editor/slice';
import type { Runtime } from '../types';
import { editHeld, saveFailed } from './slice';
import { saveNow } from './thunks';
import { followStored } from './workingCopy';

const QUIET_MS = 1000;
const DEADLINE_MS = 5000;
const RETRY_MS = 3000;

const isFromStorage = isAnyOf(editorOpened, editorRebased);

export function startSaving({ listen, dispatch, getState, services }: Runtime): void {
  const { clock, appState, diagnostics, records } = services;
  let cancelWait: Unsubscribe | undefined;
  let cancelDeadline: Unsubscribe | undefined;

  function save(): void {
    cancelWait?.();
    cancelDeadline?.();
    cancelDeadline = undefined;
    void dispatch(saveNow());
  }

  function saveAfter(ms: number): void {
    cancelWait?.();
    cancelWait = clock.after(ms, save);
  }

  listen({
    predicate: (action, state, before) =>
      state.editor.pattern !== before.editor.pattern && !isFromStorage(action),
    effect() {
      const { pattern } = getState().editor;
      if (!pattern) return;
      dispatch(editHeld(pattern));
      saveAfter(QUIET_MS);
      cancelDeadline ??= clock.after(DEADLINE_MS, save);
    },
  });
  listen({ actionCreator: saveFailed, effect: () => saveAfter(RETRY_MS) });

  appState.onChange(foreground => {
    if (!foreground) save();
  });
  // A fatal error waits briefly for this before it closes the app.
  diagnostics.onUnhandled(() => dispatch(saveNow()));

  records.onChange((_contents, changed) => {
    const { pattern } = getState().editor;
    if (!pattern || !changed.has(pattern.id)) return;
    // If the read fails the Editor keeps its version, and its next save merges like any other.
    records.withLibrary(library => dispatch(followStored(library))).catch(() => {});
  });
}
