import { fromByteArray, toByteArray } from 'base64-js';
import { Refusal } from '../../refusal';
import type { IncomingFile, OutgoingFile } from '../../services/files';
import type { Clock, Ids } from '../../services/system';
import type { OfferedFile } from '../specs/NativeOpenedFiles';

/** The app that a file is shared with may read it long after the share sheet has closed. */
const KEEP_COPIES_MS = 60 * 60 * 1000;
/** Bytes reach JavaScript as base64 text, which for a whole sound file would not fit in memory. */
const CHUNK_BYTES = 1024 * 1024;

/** The part of react-native-fs that transfers use. */
export interface Disk {
  CachesDirectoryPath: string;
  mkdir(path: string): Promise<void>;
  readDir(path: string): Promise<{ path: string; mtime: Date | null }[]>;
  stat(path: string): Promise<{ size: number }>;
  read(path: string, length: number, position: number, encoding: 'base64'): Promise<string>;
  writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void>;
  copyFile(from: string, into: string): Promise<void>;
  moveFile(from: string, into: string): Promise<void>;
  unlink(path: string): Promise<void>;
}

interface Options {
  disk: Disk;
  clock: Clock;
  ids: Ids;
  /** iOS gives the app a copy of an offered file; Android lends it the original. */
  offers: 'copies' | 'originals';
}

interface Transfers {
  /** Never rejects: a file that cannot be had says so when it is read. */
  receive(file: OfferedFile): Promise<IncomingFile>;
  /** Writes a temporary copy under the file's own name, and gives its URL. */
  stage(file: OutgoingFile): Promise<string>;
  /** Android's Save may write over a file without emptying it, which leaves the end of a longer one. */
  trimSaved(stagedUrl: string, savedUri: string): Promise<void>;
  /** Deletes the temporary copies that an earlier run of the app left behind. */
  sweep(): Promise<void>;
}

interface Copy {
  path: string;
  size: number;
}

async function refuse(): Promise<never> {
  throw new Refusal('This file could not be read. Save it to this phone first, then try again.');
}

/** Files on their way into and out of the app, and the temporary copies that this takes. */
export function createTransfers({ disk, clock, ids, offers }: Options): Transfers {
  const root = `${disk.CachesDirectoryPath}/transfers`;

  // A copy that cannot be deleted now goes in a later sweep.
  const discard = (path: string): Promise<void> => disk.unlink(path).catch(() => {});

  async function temporaryPath(name: string): Promise<string> {
    const folder = `${root}/${ids.next()}`;
    await disk.mkdir(folder);
    clock.after(KEEP_COPIES_MS, () => discard(folder));
    return `${folder}/${name}`;
  }

  async function ownCopyOf(uri: string): Promise<Copy> {
    const path = await temporaryPath('incoming');
    // iOS may purge its copy within minutes, so it is moved here.
    if (offers === 'copies') await disk.moveFile(decodeURIComponent(uri), path);
    else await disk.copyFile(uri, path);
    return { path, size: (await disk.stat(path)).size };
  }

  async function bytesOf(path: string, length: number): Promise<Uint8Array> {
    const bytes = new Uint8Array(length);
    for (let position = 0; position < length; position += CHUNK_BYTES) {
      const chunk = await disk.read(path, Math.min(CHUNK_BYTES, length - position), position, 'base64');
      bytes.set(toByteArray(chunk), position);
    }
    return bytes;
  }

  async function open({ uri, size }: OfferedFile): Promise<Omit<IncomingFile, 'name'>> {
    if (offers === 'copies' || !size) {
      const copy = await ownCopyOf(uri);
      return {
        size: copy.size,
        read: (length = copy.size) => bytesOf(copy.path, Math.min(length, copy.size)),
      };
    }
    // An original may be a stream, which cannot be read in chunks. It is copied only if all of it is wanted.
    return {
      size,
      async read(length = Infinity) {
        if (length < Math.min(size, CHUNK_BYTES)) return bytesOf(uri, length);
        const copy = await ownCopyOf(uri);
        return bytesOf(copy.path, Math.min(length, copy.size)).finally(() => discard(copy.path));
      },
    };
  }

  return {
    async receive(file) {
      const { size, read } = await open(file).catch(() => ({ size: 0, read: refuse }));
      return { name: file.name ?? 'Untitled', size, read: length => read(length).catch(refuse) };
    },

    async stage({ name, content }) {
      const path = await temporaryPath(name);
      if (typeof content === 'string') await disk.writeFile(path, content, 'utf8');
      else await disk.writeFile(path, fromByteArray(content), 'base64');
      return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
    },

    async trimSaved(stagedUrl, savedUri) {
      const path = decodeURIComponent(stagedUrl);
      const { size } = await disk.stat(path);
      // Reading past the end of a file rejects.
      const leftover = await disk.read(savedUri, 1, size, 'base64').catch(() => '');
      if (leftover) await disk.copyFile(path, savedUri);
    },

    async sweep() {
      // The folder is absent until the first transfer.
      const copies = await disk.readDir(root).catch(() => []);
      const stale = copies.filter(({ mtime }) => clock.now() - Number(mtime) > KEEP_COPIES_MS);
      await Promise.all(stale.map(({ path }) => discard(path)));
    },
  };
}
