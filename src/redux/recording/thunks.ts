import { mixSounds } from '../../utils/audio/sound';
import { renderSound } from '../../utils/audio/synthesis';
import { addEvents } from '../../utils/editing/edits';
import { metronome } from '../../utils/editing/recording';
import { MAX_SECONDS } from '../../utils/pattern/limits';
import { passedLimit } from '../../utils/pattern/measure';
import { orderEvents } from '../../utils/pattern/repair';
import { barSeconds } from '../../utils/pattern/tempo';
import type { EventDraft } from '../../utils/pattern/types';
import type { Transport } from '../../utils/playback/transport';
import { selectEvents, selectTempo } from '../editor/selectors';
import { applyEdit } from '../editor/thunks';
import { problemShown } from '../messages/slice';
import { selectPassLength } from '../playback/editorPlayback';
import { playbackStarted, selectTransport } from '../playback/slice';
import { feel, stopPlayback } from '../playback/thunks';
import { saveNow } from '../saving/thunks';
import { selectAudibleSound } from '../sound/slice';
import type { AppThunk, Runtime } from '../types';
import { takeCleared, touchRecorded } from './slice';

/** The playback source while a take is being made. */
export const TAKE = 'take';

export function finishTake(): AppThunk {
  return (dispatch, getState) => {
    const { take } = getState().recording;
    if (selectTransport(getState(), TAKE)) dispatch(stopPlayback());
    if (take.length === 0) return;
    dispatch(takeCleared());
    dispatch(applyEdit(addEvents(take)));
  };
}

/** False if the touch would pass a limit. That ends the take, and all before it is kept. */
export function recordTouch(event: EventDraft): AppThunk<boolean> {
  return (dispatch, getState) => {
    const limit = passedLimit([...selectEvents(getState()), ...getState().recording.take, event]);
    if (limit) {
      dispatch(finishTake());
      dispatch(problemShown(`Recording stopped. ${limit}`));
    } else dispatch(touchRecorded(event));
    return !limit;
  };
}

/** Runs the playhead without the haptics, which are left to the fingers. */
export function runPlayhead(transport: Transport): AppThunk {
  return dispatch => {
    dispatch(stopPlayback());
    dispatch(playbackStarted({ source: TAKE, transport, isFelt: false, next: [] }));
  };
}

/** Counts in, then sounds the pattern and its beat to record against: round and round, with Loop on. */
export function playAlong(): AppThunk {
  return (dispatch, getState, { audio, clock }) => {
    const state = getState();
    const [events, tempo, kept] = [selectEvents(state), selectTempo(state), selectAudibleSound(state)];
    const loop = state.playback.loop && Boolean(tempo || kept || events.length > 1);
    const length = loop ? selectPassLength(state) : MAX_SECONDS;
    const from = state.editor.playhead < length ? state.editor.playhead : 0;
    const heard = renderSound(
      orderEvents([...events, ...(tempo ? metronome(tempo, 0, length) : [])]),
      length,
    );
    const sound = mixSounds(kept ? [heard, kept.sound] : [heard], length);

    const countIn = tempo?.countIn ? barSeconds(tempo) : 0;
    const transport = { startedAt: clock.now() + countIn * 1000, from, length, loop };
    dispatch(runPlayhead(transport));
    // If sound fails, the playhead and the count on the pad are enough to record by.
    if (tempo?.countIn) {
      const clicks = metronome(tempo, from - countIn, from);
      audio.play(renderSound(clicks, countIn), { from: 0, loop: false }).catch(() => {});
      dispatch(feel(clicks));
    }
    clock.after(countIn * 1000, () => {
      if (selectTransport(getState(), TAKE) === transport) audio.play(sound, transport).catch(() => {});
    });
  };
}

export function startRecording({ dispatch, getState, services: { appState } }: Runtime): void {
  appState.onChange(foreground => {
    if (foreground || getState().recording.take.length === 0) return;
    dispatch(finishTake());
    void dispatch(saveNow());
  });
}
