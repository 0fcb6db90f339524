import { mixSounds, silentSound } from '../../utils/audio/sound';
import { renderSound } from '../../utils/audio/synthesis';
import { addEvents } from '../../utils/editing/edits';
import { metronome } from '../../utils/editing/recording';
import { MAX_SECONDS } from '../../utils/pattern/limits';
import { passedLimit } from '../../utils/pattern/measure';
import { orderEvents } from '../../utils/pattern/repair';
import { sliceEvents } from '../../utils/pattern/slice';
import { barSeconds } from '../../utils/pattern/tempo';
import type { EventDraft } from '../../utils/pattern/types';
import type { Sound } from '../../utils/services/audio';
import { selectEvents, selectTempo } from '../editor/selectors';
import { applyEdit } from '../editor/thunks';
import { problemShown } from '../messages/slice';
import { playbackStarted, selectTransport } from '../playback/slice';
import { feel, stopPlayback } from '../playback/thunks';
import { saveNow } from '../saving/thunks';
import { selectAudibleSound } from '../sound/slice';
import type { AppThunk, Runtime } from '../types';
import { takeCleared, touchRecorded } from './slice';

export const PLAY_ALONG = 'play along';

export function finishTake(): AppThunk {
  return (dispatch, getState) => {
    const { take } = getState().recording;
    if (selectTransport(getState(), PLAY_ALONG)) dispatch(stopPlayback());
    if (take.length === 0) return;
    dispatch(takeCleared());
    dispatch(applyEdit(addEvents(take)));
  };
}

/** A touch that would pass a limit ends the take, and all before it is kept. */
export function recordTouch(event: EventDraft): AppThunk {
  return (dispatch, getState) => {
    const limit = passedLimit([...selectEvents(getState()), ...getState().recording.take, event]);
    if (!limit) return void dispatch(touchRecorded(event));
    dispatch(finishTake());
    dispatch(problemShown(`Recording stopped. ${limit}`));
  };
}

/** The sound from `start` on, which is silence before its beginning. */
function soundFrom({ samples, sampleRate }: Sound, start: number): Sound {
  const part = silentSound(MAX_SECONDS + 1 - start);
  const offset = Math.round(start * sampleRate);
  part.samples.set(samples.subarray(Math.max(0, offset)), Math.max(0, -offset));
  return part;
}

/** Runs the playhead to record against. The pattern is heard, which leaves the haptics to the fingers. */
export function playAlong(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { audio, clock }) => {
    dispatch(stopPlayback());
    const state = getState();
    const tempo = selectTempo(state);
    const from = state.editor.playhead;
    const start = from - (tempo?.countIn ? barSeconds(tempo) : 0);
    const seconds = MAX_SECONDS - start;
    const heard = orderEvents([
      ...sliceEvents(selectEvents(state), start, MAX_SECONDS),
      ...(tempo ? metronome(tempo, start, MAX_SECONDS) : []),
    ]);
    const kept = selectAudibleSound(state);
    const sounds = [renderSound(heard, seconds), ...(kept ? [soundFrom(kept.sound, start)] : [])];
    // The playhead and the count on the pad are enough to record by.
    await audio.play(mixSounds(sounds, seconds), { from: 0, loop: false }).catch(() => {});

    const transport = {
      startedAt: clock.now() + (from - start) * 1000,
      from,
      length: MAX_SECONDS,
      loop: false,
    };
    dispatch(playbackStarted({ source: PLAY_ALONG, transport, isFelt: false, next: [] }));
    if (tempo) dispatch(feel(metronome(tempo, start, from)));
    clock.after(
      seconds * 1000,
      () => selectTransport(getState(), PLAY_ALONG) === transport && dispatch(finishTake()),
    );
  };
}

export function startRecording({ dispatch, getState, services: { appState } }: Runtime): void {
  appState.onChange(foreground => {
    if (foreground || getState().recording.take.length === 0) return;
    dispatch(finishTake());
    void dispatch(saveNow());
  });
}
