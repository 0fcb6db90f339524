import { switchAccount } from '../../utils/sync/account';
import { settingsChanged } from '../settings/slice';
import type { AppThunk } from '../types';
import { retrySync } from './slice';

function syncWith(account: string | null | undefined): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, records }) => {
    if (account) await switchAccount(storage, records, account);
    dispatch(retrySync());
  };
}

/** Yes merges the library with that account's. No turns sync off. */
export function answerNewAccount(agreed: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (agreed) await dispatch(syncWith(getState().sync.place?.account));
    else dispatch(settingsChanged({ cloudSync: false }));
  };
}

/** Picking a folder is agreeing to sync through it. False if the user cancels. */
export function chooseSyncFolder(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { cloud }) => {
    if (!(await cloud.chooseFolder?.())) return false;
    await dispatch(syncWith((await cloud.status()).account));
    dispatch(settingsChanged({ cloudSync: true }));
    return true;
  };
}
