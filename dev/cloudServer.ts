import type { CloudFile } from '../src/utils/services/cloud';
import { listeners, type Listeners } from './listeners';

export interface ServerFile extends CloudFile {
  mark: string;
}

export interface Upload {
  file: ServerFile;
  /** The mark of the server's file that the writer had last seen. */
  over: string | undefined;
  merged: string[];
  /** False if the writer only cleared conflict versions. */
  isRewritten: boolean;
}

/** One cloud account, in memory. The last upload wins. */
export interface CloudServer {
  account: string;
  files: ReadonlyMap<string, ServerFile>;
  /** Tells the id of each file that changes. */
  changes: Listeners<string>;
  newMark(): string;
  upload(id: string, upload: Upload): void;
  /** Replaces a file with any text, as another app might. */
  put(id: string, text: string): void;
  remove(id: string): void;
}

/** With `keepsConflicts`, a file that is overwritten unseen becomes a conflict version, as in iCloud. */
export function cloudServer({ account = 'account', keepsConflicts = false } = {}): CloudServer {
  const files = new Map<string, ServerFile>();
  const changes = listeners<string>();
  // The library remembers marks across a reload, which starts a new server.
  const run = Math.random().toString(36).slice(2, 8);
  let marks = 0;
  const newMark = (): string => `${run}.${++marks}`;

  function set(id: string, file: ServerFile): void {
    files.set(id, file);
    changes.tell(id);
  }

  return {
    account,
    files,
    changes,
    newMark,
    upload(id, { file, over, merged, isRewritten }) {
      const old = files.get(id);
      if (!old || old.mark === over || (isRewritten && !keepsConflicts)) return set(id, file);
      const conflicts = old.conflicts.filter(({ version }) => !merged.includes(version));
      if (isRewritten) conflicts.push({ version: old.mark, text: old.text });
      set(id, { text: isRewritten ? file.text : old.text, conflicts, mark: newMark() });
    },
    put: (id, text) => set(id, { text, conflicts: [], mark: newMark() }),
    remove(id) {
      files.delete(id);
      changes.tell(id);
    },
  };
}
