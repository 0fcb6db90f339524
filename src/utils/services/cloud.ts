import type { Unsubscribe } from './subscription';

/** The file `<id>.json`. */
export interface CloudEntry {
  id: string;
  /** Changes whenever the file's content, or its set of conflict versions, does. */
  mark: string;
  /** False until the current content is on this device. Listing asks for it. */
  downloaded: boolean;
}

export interface CloudFile {
  text: string;
  /** Versions that the cloud set aside when two devices wrote at once. */
  conflicts: { version: string; text: string }[];
}

export type CloudProblem = 'signed-out' | 'full' | 'refused' | 'no-folder' | 'folder-lost';

export interface CloudStatus {
  problem: CloudProblem | null;
  /** An opaque local token for the account or chosen folder, to notice a change. Null if there is none. */
  account: string | null;
  /** Written files are still on their way to the cloud. */
  uploading: boolean;
  /** The chosen folder's name, where the user picks one. */
  folderName: string | null;
}

/** A dumb file driver over the user's own cloud. A failed call rejects; `status` then says why. */
export interface CloudContainer {
  list(): Promise<CloudEntry[]>;
  /** Null if there is no such file. */
  read(id: string): Promise<CloudFile | null>;
  /** Clears the conflict versions named in `merged`, and resolves with the file's new mark. */
  write(id: string, json: string, merged: string[]): Promise<string>;
  /** Clears those conflict versions, and leaves the file itself as it is. */
  clearConflicts(id: string, merged: string[]): Promise<void>;
  remove(id: string): Promise<void>;
  status(): Promise<CloudStatus>;
  /** Files, upload state or the account changed. */
  onChange(listener: () => void): Unsubscribe;
  /** Only where the user picks a folder to sync through (Android). False if they cancel. */
  chooseFolder?(): Promise<boolean>;
}
