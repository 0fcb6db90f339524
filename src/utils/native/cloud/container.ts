import type { CloudContainer, CloudProblem } from '../../services/cloud';
import type { Clock } from '../../services/system';
import type { CloudDocument, Spec } from '../specs/NativeCloudContainer';
import { fileNameOf, markOf, versionsById } from './versions';

const LISTING_PAUSE_MS = 500;
const LISTING_TRIES = 60;
/** Far above any pattern. The user's folder may hold other JSON files, too large to load. */
const MAX_FILE_BYTES = 8_000_000;

/** What the last listing found, kept up to date so that a read or a write need not list again. */
interface Index {
  account: string;
  versions: Map<string, CloudDocument[]>;
}

/** The container of ids that sync expects, over the native module's folder of documents. */
export function cloudContainerOver(native: Spec, clock: Clock): CloudContainer {
  let index: Index | null = null;
  let failure: CloudProblem | null = null;

  async function listAgain(): Promise<Index> {
    // Sync rewrites a file that seems to be missing, so it must never see a partial listing.
    for (let tries = 0; tries < LISTING_TRIES; tries++) {
      const { account, complete, documents } = await native.list();
      if (complete) return (index = { account, versions: versionsById(documents) });
      await new Promise<void>(resolve => clock.after(LISTING_PAUSE_MS, resolve));
    }
    throw new Error('The cloud did not finish listing its files.');
  }

  async function contentOf({ handle, size }: CloudDocument): Promise<{ version: string; text: string }> {
    return { version: handle, text: size > MAX_FILE_BYTES ? '' : await native.read(handle) };
  }

  function noteFailure(error: { code?: string }): never {
    failure = error.code === 'full' ? 'full' : 'refused';
    throw error;
  }

  /** Gives the documents that remain. */
  async function removeAmong(documents: CloudDocument[], handles: string[]): Promise<CloudDocument[]> {
    const doomed = documents.filter(({ handle }) => handles.includes(handle));
    for (const { handle } of doomed) await native.remove(handle);
    return documents.filter(document => !doomed.includes(document));
  }

  return {
    async list() {
      return Array.from((await listAgain()).versions, ([id, versions]) => ({
        id,
        mark: markOf(versions, clock.now()),
        downloaded: versions.every(version => version.downloaded),
      }));
    },

    async read(id) {
      const { versions } = index ?? (await listAgain());
      const [file, ...conflicts] = await Promise.all((versions.get(id) ?? []).map(contentOf));
      return file ? { text: file.text, conflicts } : null;
    },

    async write(id, json, merged) {
      const { account, versions } = index ?? (await listAgain());
      const [file, ...conflicts] = versions.get(id) ?? [];
      const name = fileNameOf(id);
      const replaces = file?.name === name ? file.handle : null;
      const written = await native.write(account, name, json, replaces).catch(noteFailure);
      // With no file of the plain name, a renamed copy was read in its place.
      if (file && !replaces) await native.remove(file.handle);
      const remaining = [written, ...(await removeAmong(conflicts, merged))];
      versions.set(id, remaining);
      return markOf(remaining, clock.now());
    },

    async clearConflicts(id, merged) {
      const { versions } = index ?? (await listAgain());
      versions.set(id, await removeAmong(versions.get(id) ?? [], merged));
    },

    async remove(id) {
      const { versions } = index ?? (await listAgain());
      const [file, ...conflicts] = versions.get(id) ?? [];
      if (file) await native.remove(file.handle);
      versions.set(id, conflicts);
    },

    async status() {
      const state = await native.status();
      const problem = (state.problem as CloudProblem | null) ?? failure;
      // Only another attempt can tell whether a failed write would fail again, so it is reported once.
      failure = null;
      return { ...state, problem };
    },

    onChange(listener) {
      const subscription = native.onChange(listener);
      return () => subscription.remove();
    },
  };
}
