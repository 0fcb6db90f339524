import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '../utils/services';
import type { Records } from '../utils/storage/records';
import type { rootReducer } from './reducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The extra argument of every thunk and listener. */
export type Extra = Services & { records: Records };

export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Extra, UnknownAction>;

/** What a feature needs to run in the background for the life of the store. */
export interface Runtime {
  listen: TypedStartListening<RootState, AppDispatch, Extra>;
  dispatch: AppDispatch;
  getState: () => RootState;
  services: Extra;
}
