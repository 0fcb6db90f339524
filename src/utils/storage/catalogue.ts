import type { KeyValueStorage } from '../services/storage';
import { chunks } from '../chunks';
import { folderRecord, type FolderRecord } from './folderRecord';
import { FOLDER, idsUnder, PATTERN, SUMMARY, SUMMARY_PAGE } from './keys';
import { decodePattern } from './patternRecord';
import { summarize, summaryList, type Summary } from './summary';

/** Keeps a page under the 2 MB that Android reads as one value. */
const PAGE_SIZE = 400;
const REBUILD_BATCH = 50;
const FEW_LOOSE = 32;

/**
 * What is held in memory about the stored library. A save writes a loose summary under its own key,
 * whatever the library's size; now and then those are bound into pages, so that a launch reads few keys.
 */
export interface Catalogue {
  summaries: Map<string, Summary>;
  folders: Map<string, FolderRecord>;
  /** The keys of records that are damaged, or from a newer Thrum. They are never written. */
  unreadable: Set<string>;
  /** Patterns whose summary in the pages is missing or out of date. */
  loose: Set<string>;
  pageCount: number;
}

async function rebuildSummaries(
  storage: KeyValueStorage,
  catalogue: Catalogue,
  ids: readonly string[],
): Promise<void> {
  for (const batch of chunks(ids, REBUILD_BATCH)) {
    const texts = await storage.getMany(batch.map(id => PATTERN + id));
    for (const id of batch) {
      const pattern = decodePattern(texts[PATTERN + id] ?? '').value;
      if (pattern?.id === id) {
        catalogue.summaries.set(id, summarize(pattern));
        catalogue.loose.add(id);
      } else catalogue.unreadable.add(PATTERN + id);
    }
  }
}

export async function loadCatalogue(storage: KeyValueStorage): Promise<Catalogue> {
  const keys = await storage.getAllKeys();
  const isSmall = new RegExp(`^(${SUMMARY_PAGE}|${SUMMARY}|${FOLDER})`);
  const smallKeys = keys.filter(key => isSmall.test(key));
  const texts = await storage.getMany(smallKeys);
  const summariesAt = (key: string): Summary[] => summaryList.decode(texts[key] ?? '').value?.summaries ?? [];

  const pages = idsUnder(SUMMARY_PAGE, smallKeys);
  const catalogue: Catalogue = {
    summaries: new Map(),
    folders: new Map(),
    unreadable: new Set(),
    loose: new Set(idsUnder(SUMMARY, smallKeys)),
    pageCount: pages.length,
  };

  const stored = new Map<string, Summary | undefined>();
  for (const page of pages) summariesAt(SUMMARY_PAGE + page).forEach(each => stored.set(each.id, each));
  for (const id of catalogue.loose) stored.set(id, summariesAt(SUMMARY + id)[0]);

  // The pattern records say what exists; summaries only describe them.
  const missing: string[] = [];
  for (const id of idsUnder(PATTERN, keys)) {
    const summary = stored.get(id);
    if (summary) catalogue.summaries.set(id, summary);
    else missing.push(id);
  }
  await rebuildSummaries(storage, catalogue, missing);

  for (const id of idsUnder(FOLDER, smallKeys)) {
    const folder = folderRecord.decode(texts[FOLDER + id] ?? '').value;
    if (folder) catalogue.folders.set(id, folder);
    else catalogue.unreadable.add(FOLDER + id);
  }
  return catalogue;
}

/** Waits for a fixed share of the library to be loose, so that its cost for each save stays level. */
export async function bindLooseSummaries(storage: KeyValueStorage, catalogue: Catalogue): Promise<void> {
  const { summaries, loose } = catalogue;
  if (loose.size <= Math.max(FEW_LOOSE, summaries.size / 20)) return;

  const pages = chunks([...summaries.values()], PAGE_SIZE);
  while (pages.length < catalogue.pageCount) pages.push([]);
  await storage.setMany(
    Object.fromEntries(pages.map((page, i) => [SUMMARY_PAGE + i, summaryList.encode({ summaries: page })])),
  );
  catalogue.pageCount = pages.length;
  await storage.removeMany([...loose].map(id => SUMMARY + id));
  loose.clear();
}
