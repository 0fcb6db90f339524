import type { Ids } from '../../src/utils/services/system';
import { memoryCloud, type MemoryCloud } from '../cloud';
import type { CloudServer } from '../cloudServer';
import { memoryStorage } from '../memoryStorage';
import { systemClock } from '../../src/utils/systemClock';
import { tokensOf, type Ledger } from './ledger';
import { AppProcess, type Hardware } from './process';

export class Device implements Hardware {
  readonly stored = new Map<string, string>();
  readonly storage = memoryStorage(this.stored);
  readonly cloud: MemoryCloud;
  online = true;
  time = Date.UTC(2027, 0, 1);
  clockError = 0;
  app: AppProcess;
  /** Edits that the app has not yet called saved. A kill may lose these, and no others. */
  readonly unsavedTokens = new Set<number>();

  constructor(
    server: CloudServer,
    readonly ids: Ids,
  ) {
    this.cloud = memoryCloud(systemClock, { server });
    this.cloud.setLate(true);
    this.cloud.onChange(() => this.app.cloudChanges.tell());
    this.app = new AppProcess(this);
  }

  /** The old process's waiting calls and timers are never answered. */
  killAndRelaunch(): void {
    this.unsavedTokens.clear();
    this.app = new AppProcess(this);
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.app.network.tell(online);
  }

  wait(ms: number): void {
    this.time += ms;
    this.app.fireTimers();
  }

  reportSaves(ledger: Ledger): void {
    if (this.unsavedTokens.size === 0) return;
    const held = Object.values(this.app.store.getState().saving.unsaved).flatMap(tokensOf);
    for (const token of this.unsavedTokens) {
      if (held.includes(token)) continue;
      this.unsavedTokens.delete(token);
      ledger.saved.add(token);
    }
  }
}
