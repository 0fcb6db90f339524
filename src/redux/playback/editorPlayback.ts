import { mixSounds } from '../../utils/audio/sound';
import { renderSound } from '../../utils/audio/synthesis';
import { loopLength, playLength } from '../../utils/pattern/measure';
import { round3 } from '../../utils/pattern/precision';
import { positionAt } from '../../utils/playback/transport';
import { selectEvents, selectTempo } from '../editor/selectors';
import { settingsChanged } from '../settings/slice';
import { selectAudibleSound } from '../sound/slice';
import type { AppThunk, RootState } from '../types';
import { selectTransport } from './slice';
import { perform, stopPlayback } from './thunks';

export const EDITOR = 'editor';

/** One pass of the open pattern. A tempo decides where a loop ends; otherwise its sound is heard out. */
export function selectPassLength(state: RootState): number {
  const [events, tempo, { loop }] = [selectEvents(state), selectTempo(state), state.playback];
  const soundLength = loop && tempo ? 0 : round3(selectAudibleSound(state)?.backdrop.seconds ?? 0);
  return Math.max(soundLength, loop ? loopLength({ events, tempo }) : playLength(events));
}

/** Plays the open pattern from the playhead, or from `position`. Past the end, it starts over. */
export function playEditor(position?: number): AppThunk {
  return (dispatch, getState, { engine }) => {
    const state = getState();
    const { pattern, playhead } = state.editor;
    if (!pattern || pattern.events.length === 0) return dispatch(stopPlayback());
    const { events } = pattern;
    const { loop } = state.playback;
    const kept = selectAudibleSound(state);
    const length = selectPassLength(state);
    const start = round3(position ?? playhead);

    const sounds = kept ? [kept.sound] : [];
    if (state.settings.listen || !engine.isSupported()) sounds.push(renderSound(events, length));
    const sound = sounds.length > 0 ? mixSounds(sounds, length) : null;
    void dispatch(perform({ source: EDITOR, events, from: start < length ? start : 0, length, loop, sound }));
  };
}

/** Carries on from where playback is, with the pattern and options as they now are. */
export function refreshEditorPlayback(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const transport = selectTransport(getState(), EDITOR);
    if (transport) dispatch(playEditor(positionAt(transport, clock.now())));
  };
}

/** Turning Listen on plays the pattern, so that it is heard at once. */
export function toggleListen(): AppThunk {
  return (dispatch, getState) => {
    const listen = !getState().settings.listen;
    dispatch(settingsChanged({ listen }));
    if (listen && !getState().playback.current) dispatch(playEditor());
  };
}
