import type { CloudDocument } from '../specs/NativeCloudContainer';

/**
 * `<id>.json`, or the name under which a sync service keeps a second writer's file: "<id> 2" on iCloud,
 * "<id> (1)" or "<id> (conflicted copy …)" on drives, "<id>.sync-conflict-…" with Syncthing.
 */
const SYNCED_NAME = /^([\w-]+)(?: \d+| ?\(.*\)|\.sync-conflict-.*)?\.json$/;

export function fileNameOf(id: string): string {
  return `${id}.json`;
}

/** Each id's documents: the file itself first, then its conflict versions. Other files are left out. */
export function versionsById(documents: CloudDocument[]): Map<string, CloudDocument[]> {
  const byId = new Map<string, CloudDocument[]>();
  for (const document of documents) {
    const id = SYNCED_NAME.exec(document.name)?.[1];
    if (id === undefined) continue;
    const versions = byId.get(id) ?? [];
    if (document.name === fileNameOf(id) && versions[0]?.name !== document.name) versions.unshift(document);
    else versions.push(document);
    byId.set(id, versions);
  }
  return byId;
}

/** A file whose date is unknown may have changed at any time, so it is marked with `now`. */
export function markOf(versions: CloudDocument[], now: number): string {
  return versions
    .map(({ modified, size }) => `${modified || now}:${size}`)
    .sort()
    .join();
}
