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

  function textOf(document: CloudDocument): Promise<string> {
    return document.size > MAX_FILE_BYTES ? Promise.resolve('') : native.read(document.handle);
  }

  async function notingFailure<Result>(call: () => Promise<Result>): Promise<Result> {
    try {
      return await call();
    } catch (error) {
      failure = (error as { code?: string }).code === 'full' ? 'full' : 'refused';
      throw error;
    }
  }

  return {
    list: () =>
      notingFailure(async () =>
        [...(await listAgain()).versions].map(([id, versions]) => ({
          id,
          mark: markOf(versions, clock.now()),
          downloaded: versions.every(version => version.downloaded),
        })),
      ),

    read: id =>
      notingFailure(async () => {
        const found = (index ?? (await listAgain())).versions.get(id);
        if (!found) return null;
        const [file, ...conflicts] = await Promise.all(
          found.map(async document => ({ version: document.handle, text: await textOf(document) })),
        );
        return { text: file.text, conflicts };
      }),

    write: (id, json, merged) =>
      notingFailure(async () => {
        const { account, versions } = index ?? (await listAgain());
        const [file, ...conflicts] = versions.get(id) ?? [];
        const name = fileNameOf(id);
        const replaces = file?.name === name ? file.handle : null;
        const remaining = [await native.write(account, name, json, replaces)];
        // With no file of the plain name, a renamed copy was read in its place.
        if (file && !replaces) await native.remove(file.handle);
        for (const conflict of conflicts) {
          if (merged.includes(conflict.handle)) await native.remove(conflict.handle);
          else remaining.push(conflict);
        }
        versions.set(id, remaining);
        return markOf(remaining, clock.now());
      }),

    remove: id =>
      notingFailure(async () => {
        const { versions } = index ?? (await listAgain());
        const file = versions.get(id)?.[0];
        if (file) await native.remove(file.handle);
        versions.delete(id);
      }),

    async status() {
      const state = await native.status();
      const problem = (state.problem as CloudProblem | null) ?? failure;
      // Only another attempt can tell whether a failure lasts, so it is reported once.
      failure = null;
      return { ...state, problem };
    },

    onChange(listener) {
      const subscription = native.onChange(listener);
      return () => subscription.remove();
    },
  };
}
