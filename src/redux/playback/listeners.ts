import type { RootState, Runtime } from '../types';
import { EDITOR, refreshEditorPlayback } from './editorPlayback';
import { selectTransport } from './slice';
import { playbackEnded, stopPlayback } from './thunks';

function isOutdated(state: RootState, before: RootState): boolean {
  const transport = selectTransport(state, EDITOR);
  if (!transport) return false;
  const [now, then] = [state.editor.pattern, before.editor.pattern];
  return (
    state.playback.loop !== before.playback.loop ||
    state.settings.listen !== before.settings.listen ||
    state.sound !== before.sound ||
    (transport.loop && (now?.events !== then?.events || now?.tempo !== then?.tempo))
  );
}

export function startPlayback({ listen, dispatch, getState, services: { engine, appState } }: Runtime): void {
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
}
