import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** A file, or one of its iCloud conflict versions, which is listed after it under the same name. */
export type CloudDocument = {
  /** Opaque. Names the document to `read`, `write` and `remove`. */
  handle: string;
  name: string;
  /** Milliseconds since 1970, or 0 if unknown. */
  modified: number;
  /** In bytes, or 0 if unknown. */
  size: number;
  downloaded: boolean;
};

export type CloudListing = {
  account: string;
  /** False while the system is still finding files. */
  complete: boolean;
  documents: CloudDocument[];
};

export type CloudState = {
  /** A `CloudProblem` that lasts until something changes outside the app. */
  problem: string | null;
  account: string | null;
  uploading: boolean;
  folderName: string | null;
};

/** Calls run one at a time, off the main thread. One that ran out of space rejects with the code "full". */
export interface Spec extends TurboModule {
  /** Also asks for whatever is not downloaded. */
  list(): Promise<CloudListing>;
  read(handle: string): Promise<string>;
  /**
   * Never leaves part of `text` under `name`. Rejects unless `account` is still the present one.
   * `replaces` is the handle of the file that has this name now.
   */
  write(account: string, name: string, text: string, replaces: string | null): Promise<CloudDocument>;
  remove(handle: string): Promise<void>;
  status(): Promise<CloudState>;
  /** Android only. Keeps access to a folder that the user has just picked, and syncs through it. */
  adoptFolder(uri: string): Promise<void>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CloudContainer');
