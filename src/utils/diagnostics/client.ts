import type { Services } from '../services';
import { openQueue } from './queue';
import { labelSchema, reportSchema, type Payload, type Report } from './schema';

const TIMEOUT_MS = 10_000;
/** The server will never take this report, so keeping it would only hold up the rest. */
const REFUSED_FOR_GOOD = [400, 413];

/** No method throws or rejects. */
export interface Diagnostics {
  /** Resolves once the report is queued on disk, without waiting for the server. */
  report<Kind extends Report['kind']>(kind: Kind, payload: Payload<Kind>): Promise<void>;
  /** Until the first call, reports are kept but not sent. Off discards them, and all later ones. */
  setEnabled(enabled: boolean): void;
  /** Sends what waits, and resolves when the queue is empty or a request has failed. */
  flush(): Promise<void>;
}

export function createDiagnostics(
  endpoint: string,
  { storage, device, clock }: Pick<Services, 'storage' | 'device' | 'clock'>,
): Diagnostics {
  const label = labelSchema.catch('unknown');
  const origin = {
    appVersion: label.parse(device.appVersion),
    os: device.os,
    osVersion: label.parse(device.osVersion),
    model: label.parse(device.model),
  };
  const queue = openQueue(storage);
  let setting: 'unread' | 'on' | 'off' = 'unread';
  let sending: Promise<void> | null = null;
  let abortRequest = (): void => {};

  /** False if the report should be tried again later. */
  async function post(report: Report): Promise<boolean> {
    const request = new AbortController();
    abortRequest = () => request.abort();
    const cancelTimeout = clock.after(TIMEOUT_MS, abortRequest);
    try {
      const response = await fetch(endpoint, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(report),
        credentials: 'omit',
        signal: request.signal,
      });
      return response.ok || REFUSED_FOR_GOOD.includes(response.status);
    } catch {
      return false;
    } finally {
      cancelTimeout();
    }
  }

  async function sendAll(): Promise<void> {
    await queue.restored;
    while (setting === 'on') {
      const report = queue.next();
      if (!report || !(await post(report))) break;
      await queue.remove(report);
    }
    sending = null;
  }

  function flush(): Promise<void> {
    sending ??= sendAll();
    return sending;
  }

  return {
    flush,
    async report(kind, payload) {
      const report = reportSchema.safeParse({ version: 1, ...origin, kind, payload });
      if (setting === 'off' || !report.success) return;
      await queue.add(report.data);
      void flush();
    },
    setEnabled(enabled) {
      setting = enabled ? 'on' : 'off';
      if (enabled) return void flush();
      abortRequest();
      void queue.clear();
    },
  };
}
