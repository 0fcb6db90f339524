import { createSelector } from '@reduxjs/toolkit';
import type { Unreadable } from '../../utils/storage/document';
import type { SyncProblem } from '../../utils/sync/pass';
import { selectSaveStatus } from '../saving/slice';
import type { RootState } from '../types';
import type { SyncPlace, SyncState } from './slice';

type BadgeState = 'synced' | 'syncing' | 'offline' | 'unavailable';

interface SyncBadge {
  state: BadgeState;
  label: string;
  reason: string;
  /** What to offer beside the reason. */
  remedy: 'retry' | 'choose-folder' | 'confirm-account';
  /** Cloud files that were left alone. */
  skipped: { name: string; reason: string }[];
}

const LABELS: Record<BadgeState, string> = {
  synced: 'Synced',
  syncing: 'Syncing',
  offline: 'Offline',
  unavailable: 'Cloud unavailable',
};

const SAFE = 'Your patterns are safe on this phone.';

const PROBLEMS: Record<SyncProblem, [reason: string, remedy: SyncBadge['remedy']]> = {
  'signed-out': ['This phone is signed out of iCloud, or iCloud Drive is off for Thrum.', 'retry'],
  full: ['Your cloud storage is full. Sync carries on once there is space.', 'retry'],
  refused: ['Your cloud storage refused the request. Thrum will try again.', 'retry'],
  failed: ["Sync didn't finish. Thrum will try again.", 'retry'],
  'no-folder': ['Choose a folder to sync through.', 'choose-folder'],
  'folder-lost': ['Thrum can no longer open the sync folder. Choose it again.', 'choose-folder'],
  'new-account': [
    'This phone now uses a different cloud account. Nothing is uploaded to it until you agree.',
    'confirm-account',
  ],
};

const SKIPPED: Record<Unreadable, string> = {
  damaged: "It is damaged, or isn't a Thrum file. Move it out of the sync folder.",
  newer: 'It was saved by a newer Thrum. Update the app on this phone.',
};

function syncedReason({ usesFolder, folderName }: SyncPlace): string {
  return usesFolder
    ? `Every change is written to “${folderName}”. Uploading it is up to the app that syncs that folder.`
    : 'Every change is uploaded to iCloud.';
}

function describe(sync: SyncState, place: SyncPlace, isSaved: boolean): [BadgeState, string] {
  if (!sync.online) return ['offline', `Changes will sync when you're back online. ${SAFE}`];
  if (sync.problem) return ['unavailable', `${PROBLEMS[sync.problem][0]} ${SAFE}`];
  if (sync.skipped.some(file => file.blocksUpload)) {
    return ['unavailable', `Some cloud files can't be read, so what they hold isn't syncing. ${SAFE}`];
  }
  if (sync.busy || sync.waiting || !isSaved) return ['syncing', 'Changes are on their way.'];
  return ['synced', syncedReason(place)];
}

export function selectSyncIsOn({ settings }: RootState): boolean {
  return settings.loaded && settings.cloudSync;
}

/** Null when sync is off, or has no folder to go through yet. */
export const selectSyncBadge = createSelector(
  [(state: RootState) => state.sync, selectSyncIsOn, (state: RootState) => selectSaveStatus(state)],
  (sync, isOn, saveStatus): SyncBadge | null => {
    const { place, problem } = sync;
    if (!isOn || !place || (place.usesFolder && !place.account && problem !== 'folder-lost')) return null;
    const [state, reason] = describe(sync, place, saveStatus === 'saved');
    return {
      state,
      label: LABELS[state],
      reason,
      remedy: problem && sync.online ? PROBLEMS[problem][1] : 'retry',
      skipped: sync.skipped.map(file => ({ name: file.name, reason: SKIPPED[file.problem] })),
    };
  },
);
