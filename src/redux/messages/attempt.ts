import { messageFor } from '../../utils/refusal';
import type { AppThunk } from '../types';
import { problemShown } from './slice';

/** Runs a thunk. If it fails, shows why (or `failure`) and gives null. */
export function attempt<Result>(
  thunk: AppThunk<Promise<Result>>,
  failure: string,
): AppThunk<Promise<Result | null>> {
  return async dispatch => {
    try {
      return await dispatch(thunk);
    } catch (error) {
      dispatch(problemShown(messageFor(error, failure)));
      return null;
    }
  };
}
