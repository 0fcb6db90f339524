import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { selectedEvents, withAdded, type Arrangement } from '../../utils/editing/edits';
import { gridSeconds } from '../../utils/pattern/tempo';
import type { HapticEvent, Tempo } from '../../utils/pattern/types';
import type { RootState } from '../types';

const NO_EVENTS: HapticEvent[] = [];

export const selectEvents = (state: RootState): HapticEvent[] => state.editor.pattern?.events ?? NO_EVENTS;
export const selectTempo = (state: RootState): Tempo | undefined => state.editor.pattern?.tempo;
export const selectGrid = (state: RootState): number => gridSeconds(selectTempo(state), state.settings.snap);

/** The events and selection on screen, which take in a recording as it is made. */
export const selectArrangement = createSelector(
  [selectEvents, (state: RootState) => state.editor.selection, (state: RootState) => state.recording.take],
  (events, selection, take): Arrangement =>
    take.length > 0 ? withAdded(events, take) : { events, selection },
  { memoize: lruMemoize },
);

export const selectSelectedEvents = createSelector([selectArrangement], selectedEvents, {
  memoize: lruMemoize,
});

export const selectIsDeleted = createSelector(
  [(state: RootState) => state.library.summaries, (state: RootState) => state.editor.pattern?.id],
  (summaries, id) => summaries.some(summary => summary.deletedAt && summary.id === id),
  { memoize: lruMemoize },
);

/** The selected events at time 0, to be felt at once. */
export const selectAudition = (state: RootState): HapticEvent[] =>
  selectSelectedEvents(state).map(event => ({ ...event, time: 0 }));
