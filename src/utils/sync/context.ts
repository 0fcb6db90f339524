import type { Services } from '../services';
import type { Unreadable } from '../storage/document';
import type { Records } from '../storage/records';

export interface SyncContext extends Pick<Services, 'cloud' | 'storage' | 'clock'> {
  records: Records;
  /** Unreadable files by id. Kept from pass to pass, so that each is read again only when it changes. */
  skipped: Map<string, { mark: string | undefined; problem: Unreadable }>;
}
