import { readPattern } from '../library/patterns';
import { attempt } from '../messages/attempt';
import type { AppThunk } from '../types';
import { playInTurn } from './thunks';

/** Plays a pattern from the Library, with its id as the source. */
export function playPattern(id: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const pattern = await dispatch(attempt(readPattern(id), "Couldn't read this pattern. Try again."));
    if (pattern) dispatch(playInTurn([{ source: id, events: pattern.events }]));
  };
}
