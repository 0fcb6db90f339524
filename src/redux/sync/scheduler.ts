import type { Unsubscribe } from '../../utils/services/subscription';
import type { SyncContext } from '../../utils/sync/context';
import { runPass, stoppedBy, type PassReport } from '../../utils/sync/pass';
import type { Runtime } from '../types';
import { selectSyncIsOn } from './selectors';
import { retrySync, syncChanged } from './slice';

/** Gathers a burst of changes into one pass. */
const GATHER_MS = 250;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 300_000;

/** Runs one pass at a time: after a save, at launch, on foreground, on reconnect and on a remote change. */
export function startSync({ listen, dispatch, getState, services }: Runtime): void {
  const { cloud, clock, network, appState, records } = services;
  const context: SyncContext = { ...services, skipped: new Map() };
  let timer: { isRetry: boolean; cancel: Unsubscribe } | null = null;
  let retryMs = FIRST_RETRY_MS;
  let running = false;
  let runAgain = false;

  const isPaused = (): boolean => !selectSyncIsOn(getState()) || !getState().sync.online;

  async function attempt(): Promise<PassReport> {
    const { account, folderName, problem } = await cloud.status();
    const place = { usesFolder: !!cloud.chooseFolder, folderName, account };
    const isElsewhere = account !== getState().sync.place?.account;
    if (isElsewhere) context.skipped.clear();
    dispatch(syncChanged(isElsewhere ? { place, ...stoppedBy(problem) } : { place }));
    if (!account) return stoppedBy(problem ?? 'signed-out');
    return isPaused() ? stoppedBy(null) : runPass(context, isPaused);
  }

  async function run(): Promise<void> {
    timer = null;
    running = true;
    runAgain = false;
    const report = await attempt().catch(() => stoppedBy('failed'));
    running = false;
    dispatch(syncChanged({ ...report, busy: runAgain }));

    const needsUser = report.problem === 'no-folder' || report.problem === 'new-account';
    if (runAgain) request();
    else if ((report.problem || report.waiting) && !needsUser && !isPaused()) {
      timer = { isRetry: true, cancel: clock.after(retryMs, run) };
      retryMs = Math.min(retryMs * 2, LAST_RETRY_MS);
    } else retryMs = FIRST_RETRY_MS;
  }

  function request(): void {
    if (!selectSyncIsOn(getState())) return;
    dispatch(syncChanged({ busy: true }));
    if (running) runAgain = true;
    else if (!timer || timer.isRetry) {
      timer?.cancel();
      timer = { isRetry: false, cancel: clock.after(GATHER_MS, run) };
    }
  }

  function startAfresh(): void {
    retryMs = FIRST_RETRY_MS;
    request();
    // The badge reads Syncing until this attempt has had its say.
    if (getState().sync.place?.account) dispatch(syncChanged({ problem: null }));
  }

  records.onChange(() => {
    // A cloud that keeps refusing is not asked again for every save.
    if (!timer?.isRetry || !getState().sync.problem) request();
  });
  cloud.onChange(request);
  appState.onChange(foreground => {
    if (foreground) startAfresh();
  });
  network.watch(online => {
    dispatch(syncChanged({ online }));
    if (online) startAfresh();
  });
  listen({ actionCreator: retrySync, effect: startAfresh });
  listen({
    predicate: (_action, state, before) => selectSyncIsOn(state) && !selectSyncIsOn(before),
    effect: startAfresh,
  });
}
