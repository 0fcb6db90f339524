import type { Unsubscribe } from '../../utils/services/subscription';
import type { RootState, Runtime } from '../types';
import { EDITOR, rehearseEditor, refreshEditorPlayback } from './editorPlayback';
import { selectTransport } from './slice';
import { playbackEnded, stopPlayback } from './thunks';

/** Long enough for an edit to be drawn first, and shorter than a thumb takes to reach Play. */
const REHEARSE_AFTER_MS = 120;

function hasNewOptions(state: RootState, before: RootState): boolean {
  return (
    state.playback.loop !== before.playback.loop ||
    state.settings.listen !== before.settings.listen ||
    state.sound !== before.sound
  );
}

function hasNewScore({ editor: now }: RootState, { editor: then }: RootState): boolean {
  return now.pattern?.events !== then.pattern?.events || now.pattern?.tempo !== then.pattern?.tempo;
}

function isOutdated(state: RootState, before: RootState): boolean {
  const transport = selectTransport(state, EDITOR);
  return (
    transport !== null && (hasNewOptions(state, before) || (transport.loop && hasNewScore(state, before)))
  );
}

function changesNextPlay(state: RootState, before: RootState): boolean {
  return (
    hasNewOptions(state, before) ||
    hasNewScore(state, before) ||
    state.editor.playhead !== before.editor.playhead ||
    state.playback.current !== before.playback.current
  );
}

export function startPlayback({ listen, dispatch, getState, services }: Runtime): void {
  const { engine, appState, clock } = services;
  engine.onStopped(reason => {
    if (getState().playback.current?.isFelt) dispatch(reason === 'ended' ? playbackEnded() : stopPlayback());
  });
  appState.onChange(foreground => {
    if (!foreground) dispatch(stopPlayback());
  });
  listen({
    predicate: (_action, state, before) => isOutdated(state, before),
    effect: () => dispatch(refreshEditorPlayback()),
  });

  let cancelRehearsal: Unsubscribe | undefined;
  listen({
    predicate: (_action, state, before) => changesNextPlay(state, before),
    effect() {
      cancelRehearsal?.();
      if (!getState().playback.current)
        cancelRehearsal = clock.after(REHEARSE_AFTER_MS, () => dispatch(rehearseEditor()));
    },
  });
}
