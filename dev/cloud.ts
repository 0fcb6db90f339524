import type { CloudContainer, CloudProblem } from '../src/utils/services/cloud';
import type { Clock } from '../src/utils/services/system';
import { cloudServer, type CloudServer, type ServerFile, type Upload } from './cloudServer';
import { listeners } from './listeners';

const SLOW_MS = 1500;

const PROBLEMS = {
  normal: null,
  slow: null,
  offline: null,
  refusing: 'refused',
  full: 'full',
  'signed-out': 'signed-out',
  'no-folder': 'no-folder',
  'folder-lost': 'folder-lost',
} satisfies Record<string, CloudProblem | null>;

export type CloudMode = keyof typeof PROBLEMS;

/** One device's view of a cloud server. */
export interface MemoryCloud extends CloudContainer {
  server: CloudServer;
  setMode(mode: CloudMode): void;
  /** While late, a file passes between this device and the server only when it is delivered. */
  setLate(late: boolean): void;
  /** The ids that wait to go up or come down. */
  undelivered(): string[];
  deliver(id: string): void;
}

interface MemoryCloudOptions {
  server?: CloudServer;
  /** Like Android, where the user picks a folder. Set the mode 'no-folder' to start with none. */
  usesFolder?: boolean;
}

export function memoryCloud(
  clock: Clock,
  { server = cloudServer(), usesFolder = false }: MemoryCloudOptions = {},
): MemoryCloud {
  const view = new Map<string, ServerFile>(server.files);
  const outbox = new Map<string, Upload>();
  const inbox = new Set<string>();
  const changes = listeners<void>();
  let mode: CloudMode = 'normal';
  let late = false;

  function deliver(id: string): void {
    const upload = outbox.get(id);
    outbox.delete(id);
    if (upload) server.upload(id, upload);
    inbox.delete(id);
    const file = server.files.get(id);
    if (file) view.set(id, file);
    else view.delete(id);
    changes.tell();
  }

  const undelivered = (): string[] => [...new Set([...outbox.keys(), ...inbox])];

  function setMode(next: CloudMode): void {
    mode = next;
    changes.tell();
  }

  async function reach(access: 'read' | 'write'): Promise<void> {
    if (mode === 'slow') await new Promise<void>(resolve => clock.after(SLOW_MS, resolve));
    const works = mode === 'normal' || mode === 'slow' || (mode === 'full' && access === 'read');
    if (!works) throw new Error(`The cloud is in the mode "${mode}".`);
  }

  async function write(id: string, text: string | null, merged: string[]): Promise<string> {
    await reach('write');
    const old = view.get(id);
    const content = text ?? old?.text;
    if (content === undefined) throw new Error('There is no such file.');
    const conflicts = old?.conflicts.filter(({ version }) => !merged.includes(version)) ?? [];
    const file = { text: content, conflicts, mark: server.newMark() };
    const earlier = outbox.get(id) ?? { over: old?.mark, merged: [], isRewritten: false };
    view.set(id, file);
    outbox.set(id, {
      file,
      over: earlier.over,
      merged: [...earlier.merged, ...merged],
      isRewritten: earlier.isRewritten || text !== null,
    });
    if (!late) deliver(id);
    return file.mark;
  }

  async function chooseFolder(): Promise<boolean> {
    setMode('normal');
    return true;
  }

  server.changes.add(id => (late ? inbox.add(id) : deliver(id)));

  return {
    server,
    setMode,
    undelivered,
    deliver,
    setLate(next) {
      late = next;
      if (!late) undelivered().forEach(deliver);
    },
    async list() {
      await reach('read');
      return Array.from(view, ([id, { mark }]) => ({ id, mark, downloaded: true }));
    },
    async read(id) {
      await reach('read');
      return view.get(id) ?? null;
    },
    write,
    clearConflicts: async (id, merged) => void (await write(id, null, merged)),
    async remove(id) {
      await reach('write');
      view.delete(id);
      outbox.delete(id);
      server.remove(id);
    },
    async status() {
      const isConnected = mode !== 'signed-out' && mode !== 'no-folder';
      return {
        problem: PROBLEMS[mode],
        account: isConnected ? server.account : null,
        uploading: outbox.size > 0,
        folderName: usesFolder && isConnected ? 'Thrum' : null,
      };
    },
    onChange: changes.add,
    ...(usesFolder && { chooseFolder }),
  };
}
