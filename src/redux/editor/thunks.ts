import { shallowEqual } from 'react-redux';
import { addEvent, pointsSqueezedOut, sameEvents, type Edit } from '../../utils/editing/edits';
import { paste, stretch } from '../../utils/editing/groupEdits';
import { repairTempo } from '../../utils/pattern/tempo';
import type { EventType, Score, Tempo } from '../../utils/pattern/types';
import { Refusal } from '../../utils/refusal';
import { countOf } from '../../utils/words';
import { noticeShown, problemShown } from '../messages/slice';
import { feel, giveFeedback } from '../playback/thunks';
import type { AppThunk } from '../types';
import { selectAudition, selectEvents, selectSelectedEvents, selectTempo } from './selectors';
import { edited, eventsCopied, selected } from './slice';

/** Applies an edit, with any new tempo, as one undo step; as none if it changes nothing. False if refused. */
export function applyEdit(edit: Edit, change?: Pick<Score, 'tempo'>): AppThunk<boolean> {
  return (dispatch, getState) => {
    const { pattern, selection } = getState().editor;
    if (!pattern) return false;
    const { tempo } = change ?? pattern;
    try {
      const after = edit({ events: pattern.events, selection });
      const isSame = sameEvents(after.events, pattern.events) && shallowEqual(tempo, pattern.tempo);
      dispatch(isSame ? selected(after.selection) : edited({ ...after, tempo }));
      const lost = pointsSqueezedOut(pattern.events, after.events);
      if (lost > 0)
        dispatch(
          noticeShown(`There is no room now for ${countOf(lost, 'curve point')}. Undo restores the curve.`),
        );
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      dispatch(problemShown(error.message));
      dispatch(giveFeedback('refuse'));
      return false;
    }
  };
}

/** Applies an edit to one event, and lets that event be felt. */
export function applyAndFeel(edit: Edit): AppThunk {
  return (dispatch, getState) => {
    if (dispatch(applyEdit(edit))) dispatch(feel(selectAudition(getState())));
  };
}

/** Changes the tempo, or takes it away with null. With `keepsBeats`, events speed up or slow down with it. */
export function changeTempo(change: Partial<Tempo> | null, keepsBeats: boolean = false): AppThunk {
  return (dispatch, getState) => {
    const old = selectTempo(getState());
    const tempo = change ? repairTempo({ ...old, ...change }) : undefined;
    const factor = keepsBeats && old && tempo ? old.bpm / tempo.bpm : 1;
    const retime: Edit = ({ events, selection }) => ({
      ...stretch(factor, 0)({ events, selection: events.map(event => event.id) }),
      selection,
    });
    dispatch(applyEdit(retime, { tempo }));
  };
}

export function selectAll(): AppThunk {
  return (dispatch, getState) => void dispatch(selected(selectEvents(getState()).map(event => event.id)));
}

/** Selects the next event (1) or the previous one (−1), going round at the ends. */
export function selectNeighbour(direction: 1 | -1): AppThunk {
  return (dispatch, getState) => {
    const events = selectEvents(getState());
    const index = events.indexOf(selectSelectedEvents(getState())[0]);
    const next =
      direction === 1 ? (events[index + 1] ?? events[0]) : (events[index - 1] ?? events[events.length - 1]);
    if (next) dispatch(selected([next.id]));
  };
}

export function copySelected(): AppThunk {
  return (dispatch, getState) => {
    const events = selectSelectedEvents(getState());
    dispatch(eventsCopied(events));
    dispatch(noticeShown(`Copied ${countOf(events.length, 'event')}`));
  };
}

export function pasteAtPlayhead(): AppThunk {
  return (dispatch, getState) => {
    const { copied, playhead } = getState().editor;
    if (dispatch(applyEdit(paste(copied, playhead))))
      dispatch(noticeShown(`Pasted ${countOf(copied.length, 'event')} at the playhead`));
  };
}

export function addAtPlayhead(type: EventType): AppThunk {
  return (dispatch, getState) => dispatch(applyAndFeel(addEvent(type, getState().editor.playhead)));
}
