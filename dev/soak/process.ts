import { createStore, type AppStore } from '../../src/redux/store';
import type { Services } from '../../src/utils/services';
import type { CloudContainer } from '../../src/utils/services/cloud';
import type { KeyValueStorage } from '../../src/utils/services/storage';
import type { Unsubscribe } from '../../src/utils/services/subscription';
import type { Clock, Ids } from '../../src/utils/services/system';
import { listeners } from '../listeners';
import { loggingEngine } from '../loggingEngine';
import { memoryStorage } from '../memoryStorage';

/** What outlives the app's process. */
export interface Hardware {
  storage: KeyValueStorage;
  cloud: CloudContainer;
  ids: Ids;
  online: boolean;
  /** The true time. */
  time: number;
  clockError: number;
}

function ignore(): void {}
const neverTells = (): Unsubscribe => ignore;
const unused = (): Promise<never> => Promise.reject(new Error('The soak does not use this service.'));

/** One run of the app, whose every call to storage or the cloud waits until the soak lets it through. */
export class AppProcess {
  readonly store: AppStore;
  readonly calls: { to: 'storage' | 'cloud'; finish(fails: boolean): void }[] = [];
  readonly network = listeners<boolean>();
  readonly foreground = listeners<boolean>();
  readonly cloudChanges = listeners<void>();
  /** While set, no call fails. */
  isSpared = false;
  private readonly timers = new Set<{ due: number; task: () => void }>();

  constructor(private readonly hardware: Hardware) {
    this.store = createStore(this.services());
  }

  fireTimers(): void {
    for (const timer of [...this.timers]) {
      if (timer.due <= this.hardware.time && this.timers.delete(timer)) timer.task();
    }
  }

  private held<Args extends unknown[], Result>(
    to: 'storage' | 'cloud',
    call: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      new Promise((resolve, reject) => {
        this.calls.push({
          to,
          finish: fails => (fails && !this.isSpared ? reject(new Error(to)) : resolve(call(...args))),
        });
      });
  }

  private services(): Services {
    const { hardware, timers } = this;
    const { storage, cloud, ids } = hardware;
    const clock: Clock = {
      now: () => hardware.time + hardware.clockError,
      after(ms, task) {
        const timer = { due: hardware.time + ms, task };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    };
    return {
      clock,
      ids,
      storage: {
        getAllKeys: this.held('storage', storage.getAllKeys),
        getMany: this.held('storage', storage.getMany),
        setMany: this.held('storage', storage.setMany),
        removeMany: this.held('storage', storage.removeMany),
      },
      cloud: {
        list: this.held('cloud', cloud.list),
        read: this.held('cloud', cloud.read),
        write: this.held('cloud', cloud.write),
        clearConflicts: this.held('cloud', cloud.clearConflicts),
        remove: this.held('cloud', cloud.remove),
        status: cloud.status,
        onChange: this.cloudChanges.add,
      },
      network: {
        watch: listener => {
          listener(hardware.online);
          return this.network.add(listener);
        },
      },
      appState: { onChange: this.foreground.add },
      soundStorage: memoryStorage(),
      engine: loggingEngine({ kind: 'none' }, clock),
      feedback: { give: ignore },
      audio: { play: unused, stop: ignore, decode: unused },
      files: { pick: unused, save: unused, share: unused, onOpened: neverTells },
      clipboard: { copy: unused },
      diagnostics: { endpoint: null, startedAt: clock.now(), onUnhandled: neverTells },
      device: { os: 'web', osVersion: '', model: 'Soak', appVersion: '' },
    };
  }
}
