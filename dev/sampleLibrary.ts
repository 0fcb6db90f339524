import type { Services } from '../src/utils/services';
import { newFolder } from '../src/utils/storage/folderRecord';
import { createRecords } from '../src/utils/storage/records';
import { firstVersion } from '../src/utils/sync/versions';
import { sampleDesigns } from './samplePatterns';

const FOLDERS = ['Checkout', 'Game'];
const EDIT_GAP_MS = 7 * 3_600_000;

/** Fills an empty store with generated patterns. */
export function fillLibrary(services: Services, count: number, seed: number): Promise<void> {
  const { clock, ids } = services;
  return createRecords(services).withLibrary(async library => {
    if (library.summaries.size > 0) return;
    for (const name of FOLDERS)
      await library.putFolders([newFolder(ids.next(), name, [...library.folders.values()], clock.now())]);
    const folderIds = [...library.folders.keys(), null];
    await library.add(
      sampleDesigns(count, seed).map((design, i) =>
        firstVersion(design, folderIds[i % folderIds.length], clock.now() - i * EDIT_GAP_MS, ids),
      ),
    );
  });
}
