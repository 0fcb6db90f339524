import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import type { Services } from '../utils/services';
import { createRecords } from '../utils/storage/records';
import { crashed } from './diagnostics/actions';
import { startDiagnostics } from './diagnostics/reporting';
import { startImporting } from './importing/thunks';
import { startLibrary } from './library/loading';
import { startMessageExpiry } from './messages/expiry';
import { startPlayback } from './playback/listeners';
import { startRecording } from './recording/thunks';
import { rootReducer } from './reducer';
import { startSaving } from './saving/autosave';
import { startSettings } from './settings/persistence';
import { startKeepingSounds } from './sound/keeping';
import { startSync } from './sync/scheduler';
import type { AppDispatch, Extra, RootState, Runtime } from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const extra: Extra = { ...services, records: createRecords(services) };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Extra>({
    extra,
    onError(error) {
      console.error(error);
      store.dispatch(crashed(error, 'listener'));
    },
  });
  const store = configureStore({
    reducer: rootReducer,
    middleware: defaults =>
      // The two development checks would walk a whole library on every action.
      defaults({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false }).prepend(
        listeners.middleware,
      ),
  });

  const runtime: Runtime = {
    listen: listeners.startListening,
    dispatch: store.dispatch,
    getState: store.getState,
    services: extra,
  };
  for (const start of [
    startMessageExpiry,
    startSettings,
    startLibrary,
    startSaving,
    startSync,
    startDiagnostics,
    startPlayback,
    startRecording,
    startKeepingSounds,
    startImporting,
  ])
    start(runtime);
  return store;
}
