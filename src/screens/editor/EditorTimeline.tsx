import { useMemo, type ReactNode, type Ref } from 'react';
import { Keyboard } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import type { Scratch } from '../../component/timeline/scratch';
import { Timeline } from '../../component/timeline/Timeline';
import type { Framing } from '../../component/timeline/useFraming';
import { commitEntry } from '../../component/ui/pendingEntry';
import type { Size } from '../../component/ui/useSize';
import { selectArrangement, selectGrid, selectTempo } from '../../redux/editor/selectors';
import { playheadMoved, selected } from '../../redux/editor/slice';
import { applyAndFeel, applyEdit } from '../../redux/editor/thunks';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { EDITOR, playEditor } from '../../redux/playback/editorPlayback';
import { selectTransport } from '../../redux/playback/slice';
import { giveFeedback } from '../../redux/playback/thunks';
import { TAKE } from '../../redux/recording/thunks';
import type { AppThunk } from '../../redux/types';
import type { Adjustment } from '../../utils/editing/adjust';
import { addEvent, adjust } from '../../utils/editing/edits';
import type { EventType } from '../../utils/pattern/types';

interface Props extends Size {
  ref: Ref<Framing>;
  scratch: Scratch;
  /** What a tap on empty space adds. */
  type: EventType;
  isSelecting: boolean;
}

function select(ids: string[]): AppThunk {
  return dispatch => {
    dispatch(selected(ids));
    dispatch(giveFeedback('select'));
  };
}

function seek(time: number): AppThunk {
  return (dispatch, getState) => {
    dispatch(playheadMoved(time));
    if (selectTransport(getState(), EDITOR)) dispatch(playEditor(time));
  };
}

/** Joins the timeline to the store. */
export function EditorTimeline({ type, ...props }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { revert } = props.scratch;
  const handlers = useMemo(() => {
    const act = (thunk: AppThunk<unknown>): void => {
      commitEntry();
      Keyboard.dismiss();
      dispatch(thunk);
    };
    return {
      onAdd: (time: number) => act(applyAndFeel(addEvent(type, time))),
      onAdjust: (ids: string[], adjustment: Adjustment) =>
        // A refused edit changes nothing in the store, which would leave its preview showing.
        act(() => dispatch(applyEdit(adjust(ids, adjustment))) || scheduleOnUI(revert)),
      onSelect: (ids: string[]) => act(select(ids)),
      onSeek: (time: number) => act(seek(time)),
    };
  }, [dispatch, type, revert]);

  return (
    <Timeline
      {...props}
      {...handlers}
      {...useAppSelector(selectArrangement)}
      tempo={useAppSelector(selectTempo)}
      grid={useAppSelector(selectGrid)}
      backdrop={useAppSelector(state => state.sound.kept?.backdrop)}
      restTime={useAppSelector(state => state.editor.playhead)}
      transport={useAppSelector(state => selectTransport(state, EDITOR) ?? selectTransport(state, TAKE))}
    />
  );
}
