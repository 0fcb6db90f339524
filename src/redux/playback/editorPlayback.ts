import { lruMemoize } from '@reduxjs/toolkit';
import { mixSounds } from '../../utils/audio/sound';
import { renderSound } from '../../utils/audio/synthesis';
import { loopLength, playLength } from '../../utils/pattern/measure';
import { round3 } from '../../utils/pattern/precision';
import type { HapticEvent } from '../../utils/pattern/types';
import { positionAt } from '../../utils/playback/transport';
import type { Sound } from '../../utils/services/audio';
import { selectEvents, selectTempo } from '../editor/selectors';
import { settingsChanged } from '../settings/slice';
import { selectAudibleSound } from '../sound/slice';
import type { AppThunk, RootState } from '../types';
import { selectTransport } from './slice';
import { perform, rehearse, stopPlayback, type Performance } from './thunks';

export const EDITOR = 'editor';

/** One pass of the open pattern. A tempo decides where a loop ends; otherwise its sound is heard out. */
export function selectPassLength(state: RootState): number {
  const [events, tempo, { loop }] = [selectEvents(state), selectTempo(state), state.playback];
  const soundLength = loop && tempo ? 0 : round3(selectAudibleSound(state)?.backdrop.seconds ?? 0);
  return Math.max(soundLength, loop ? loopLength({ events, tempo }) : playLength(events));
}

/** The last sound is kept, since a long one takes several frames to render. */
const soundFor = lruMemoize((events: HapticEvent[], length: number, isHeard: boolean, kept?: Sound) => {
  const sounds = kept ? [kept] : [];
  if (isHeard) sounds.push(renderSound(events, length));
  return sounds.length > 0 ? mixSounds(sounds, length) : null;
});

/** What Play would play from the playhead, or from `position`. Past the end, it starts over. */
function editorPerformance(position?: number): AppThunk<Performance | null> {
  return (_dispatch, getState, { engine }) => {
    const state = getState();
    const events = selectEvents(state);
    if (events.length === 0) return null;
    const length = selectPassLength(state);
    const start = round3(position ?? state.editor.playhead);
    const isHeard = state.settings.listen || !engine.isSupported();
    const sound = soundFor(events, length, isHeard, selectAudibleSound(state)?.sound);
    return {
      source: EDITOR,
      events,
      from: start < length ? start : 0,
      length,
      loop: state.playback.loop,
      sound,
    };
  };
}

export function playEditor(position?: number): AppThunk {
  return dispatch => {
    const performance = dispatch(editorPerformance(position));
    if (performance) void dispatch(perform(performance));
    else dispatch(stopPlayback());
  };
}

/** Makes the sound and the plan that the next Play will need. */
export function rehearseEditor(): AppThunk {
  return dispatch => {
    const performance = dispatch(editorPerformance());
    if (performance) dispatch(rehearse(performance));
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
