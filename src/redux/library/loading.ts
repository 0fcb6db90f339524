import type { AppThunk, Runtime } from '../types';
import { libraryChanged, loadFailed, loadStarted } from './slice';

/** Never rejects: `library.status` says how it went. After a failure, call it again. */
export function loadLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { records }) => {
    dispatch(loadStarted());
    await records.withLibrary(() => {}).catch(() => dispatch(loadFailed()));
  };
}

export function startLibrary({ dispatch, services }: Runtime): void {
  services.records.onChange(contents => dispatch(libraryChanged(contents)));
  void dispatch(loadLibrary());
}
