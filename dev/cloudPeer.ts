import { makeEvents } from '../src/utils/pattern/repair';
import type { EventDraft, Pattern } from '../src/utils/pattern/types';
import type { Clock } from '../src/utils/services/system';
import type { Library } from '../src/utils/storage/library';
import { createRecords } from '../src/utils/storage/records';
import type { Summary } from '../src/utils/storage/summary';
import { onlyVisible } from '../src/utils/sync/merge';
import { runPass } from '../src/utils/sync/pass';
import { firstVersion } from '../src/utils/sync/versions';
import { memoryCloud } from './cloud';
import type { CloudServer } from './cloudServer';
import { memoryStorage } from './memoryStorage';

/** A second device with no screen. It has the app's own storage and sync, and syncs only when told to. */
export interface CloudPeer {
  sync(): Promise<void>;
  rows(): Promise<Summary[]>;
  add(name: string, events: EventDraft[]): Promise<void>;
  /** Replaces the events of the pattern with this name. */
  edit(name: string, events: EventDraft[]): Promise<void>;
  delete(name: string): Promise<void>;
}

export function cloudPeer(server: CloudServer, clock: Clock): CloudPeer {
  const ids = { next: () => crypto.randomUUID() };
  const services = { storage: memoryStorage(), cloud: memoryCloud(clock, { server }), clock, ids };
  const records = createRecords(services);
  const context = { ...services, records, skipped: new Map() };
  const rowsOf = (library: Library): Summary[] => onlyVisible([...library.summaries.values()]);

  function change(
    name: string,
    act: (library: Library, pattern: Pattern) => Promise<unknown>,
  ): Promise<void> {
    return records.withLibrary(async library => {
      const row = rowsOf(library).find(each => each.name === name);
      const pattern = row && (await library.read(row.id));
      if (!pattern) throw new Error(`The second device has no pattern named "${name}".`);
      await act(library, pattern);
    });
  }

  return {
    async sync() {
      await runPass(context, () => false);
      // Uploads any conflict copies that the first pass made.
      await runPass(context, () => false);
    },
    rows: () => records.withLibrary(rowsOf),
    add: (name, events) =>
      records.withLibrary(library =>
        library.add([firstVersion({ name, events: makeEvents(events) }, null, clock.now(), ids)]),
      ),
    edit: (name, events) =>
      change(name, (library, pattern) => library.save({ ...pattern, events: makeEvents(events) })),
    delete: name => change(name, (library, pattern) => library.delete(pattern)),
  };
}
