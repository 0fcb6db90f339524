import type { CloudContainer } from '../services/cloud';
import type { Decoded, Unreadable } from '../storage/document';

interface RemoteVersions<Value> {
  /** The file's own content, if it has any that can be read. */
  current?: Value;
  /** Set if it has not. Such a file is never overwritten. */
  problem?: Unreadable;
  /** `current` and every readable conflict version. */
  all: Value[];
  /** The conflict versions among those, which a write clears. Unreadable ones stay. */
  merged: string[];
}

export async function readVersions<Value>(
  cloud: CloudContainer,
  id: string,
  decode: (text: string) => Decoded<Value>,
): Promise<RemoteVersions<Value>> {
  const file = await cloud.read(id);
  if (!file) return { all: [], merged: [] };
  const { value: current, problem } = decode(file.text);
  const remote: RemoteVersions<Value> = { current, problem, all: current ? [current] : [], merged: [] };
  for (const conflict of file.conflicts) {
    const { value } = decode(conflict.text);
    if (!value) continue;
    remote.all.push(value);
    remote.merged.push(conflict.version);
  }
  return remote;
}

/** Stores the result of a merge: null if the file already holds it. Gives the mark of what it wrote. */
export async function writeMerged(
  cloud: CloudContainer,
  id: string,
  json: string | null,
  merged: string[],
): Promise<string | undefined> {
  if (json !== null) return cloud.write(id, json, merged);
  // Devices that all rewrote a file to clear its conflicts would make new ones, for ever.
  if (merged.length > 0) await cloud.clearConflicts(id, merged);
  return undefined;
}
