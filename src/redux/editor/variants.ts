import { nextVariantName } from '../../utils/pattern/variants';
import { addCopy } from '../library/patterns';
import { selectVisibleSummaries } from '../library/selectors';
import { noticeShown } from '../messages/slice';
import { stopPlayback } from '../playback/thunks';
import { openPattern, saveNow } from '../saving/thunks';
import type { AppThunk } from '../types';
import { selectEvents, selectSelectedEvents } from './selectors';
import { selected } from './slice';

/** Makes a numbered copy of the open pattern and opens it, with the same events selected. */
export function openNewVariant(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { pattern } = state.editor;
    if (!pattern) return;
    const places = selectSelectedEvents(state).map(event => pattern.events.indexOf(event));
    const name = nextVariantName(
      pattern.name,
      selectVisibleSummaries(state).map(summary => summary.name),
    );

    dispatch(stopPlayback());
    await dispatch(saveNow());
    const id = await dispatch(addCopy(pattern, name));
    await dispatch(openPattern(id));
    dispatch(selected(places.map(place => selectEvents(getState())[place].id)));
    dispatch(noticeShown(`Now editing “${name}”`));
  };
}
