import type { Folder } from '../pattern/types';
import { bindLooseSummaries, loadCatalogue, type Catalogue } from './catalogue';
import { liveFolders } from './folderRecord';
import { Library, type StorageServices } from './library';
import type { Summary } from './summary';

export interface Contents {
  /** Tombstones and hidden copies included. */
  summaries: Summary[];
  /** The live ones, in order. */
  folders: Folder[];
  /** How many records are damaged or from a newer Thrum. */
  unreadable: number;
}

/** `changed` holds the ids of patterns and folders; it is empty when the library has only just loaded. */
type Listener = (contents: Contents, changed: ReadonlySet<string>) => void;

export interface Records {
  /**
   * Runs a task with the library to itself, once it is loaded and every earlier task has ended.
   * A task must not wait for the cloud, or for another task.
   */
  withLibrary<Result>(task: (library: Library) => Result | Promise<Result>): Promise<Result>;
  /** Tells of the load, and of each task that changed something. */
  onChange(listener: Listener): void;
}

export function createRecords(services: StorageServices): Records {
  const listeners: Listener[] = [];
  let queue: Promise<unknown> = Promise.resolve();
  let loaded: { catalogue: Catalogue; library: Library } | undefined;
  let changed = new Set<string>();

  function announce({ summaries, folders, unreadable }: Catalogue): void {
    const contents = {
      summaries: Array.from(summaries.values()),
      folders: liveFolders([...folders.values()]),
      unreadable: unreadable.size,
    };
    for (const listener of listeners) listener(contents, changed);
    changed = new Set();
  }

  async function run<Result>(task: (library: Library) => Result | Promise<Result>): Promise<Result> {
    if (!loaded) {
      const catalogue = await loadCatalogue(services.storage);
      loaded = { catalogue, library: new Library(services, catalogue, id => changed.add(id)) };
      announce(catalogue);
    }
    try {
      return await task(loaded.library);
    } finally {
      if (changed.size > 0) announce(loaded.catalogue);
    }
  }

  return {
    withLibrary(task) {
      const result = queue.then(() => run(task));
      // The caller hears of a failed task. Binding only speeds up a launch, and is tried again.
      queue = result
        .then(() => loaded && bindLooseSummaries(services.storage, loaded.catalogue))
        .catch(() => {});
      return result;
    },
    onChange: listener => void listeners.push(listener),
  };
}
