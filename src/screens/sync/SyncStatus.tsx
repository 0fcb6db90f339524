import type { ReactNode } from 'react';
import { useSheets } from '../../component/sheet/sheets';
import { SyncBadge } from '../../component/ui/SyncBadge';
import { useAppSelector } from '../../redux/hooks';
import { selectSyncBadge } from '../../redux/sync/selectors';
import { SyncSheet } from './SyncSheet';

export function SyncStatus(): ReactNode {
  const sheets = useSheets();
  const badge = useAppSelector(selectSyncBadge);
  return (
    badge && <SyncBadge state={badge.state} label={badge.label} onPress={() => sheets.show(<SyncSheet />)} />
  );
}
