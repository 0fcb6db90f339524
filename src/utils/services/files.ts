import type { Unsubscribe } from './subscription';

export interface IncomingFile {
  name: string;
  /** In bytes, so that an oversized file can be refused unread. */
  size: number;
  /** The whole file, or only its first `length` bytes. */
  read(length?: number): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface Files {
  /** Empty if the user cancels. */
  pick(options: { multiple: boolean }): Promise<IncomingFile[]>;
  /** False if the user cancels. */
  save(file: OutgoingFile): Promise<boolean>;
  share(file: OutgoingFile): Promise<void>;
  /** Files that another app opens in Thrum, including those that launched it. */
  onOpened(listener: (files: IncomingFile[]) => void): Unsubscribe;
}
