import type { ReactNode } from 'react';
import { Row, SwitchRow } from '../../component/ui/Row';
import { useDevice } from '../../redux/device';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { settingsChanged } from '../../redux/settings/slice';
import { selectSyncBadge } from '../../redux/sync/selectors';
import { chooseFolder } from '../sync/SyncSheet';

const THROUGH_ICLOUD = 'Keeps your patterns in your own iCloud, and in step on your devices.';
const THROUGH_FOLDER =
  'Keeps your patterns in a folder that you choose. Synced means written there; uploading it is up to your cloud app.';

export function SyncSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const { syncsThroughFolder } = useDevice();
  const folderName = useAppSelector(state => state.sync.place?.folderName);
  // Until a folder has been chosen nothing syncs, whatever the setting says.
  const isOn = useAppSelector(state =>
    syncsThroughFolder ? selectSyncBadge(state) !== null : state.settings.cloudSync,
  );

  function turn(cloudSync: boolean): void {
    if (cloudSync && syncsThroughFolder && !folderName) void dispatch(chooseFolder());
    else dispatch(settingsChanged({ cloudSync }));
  }

  return (
    <>
      <SwitchRow
        label="Cloud sync"
        detail={syncsThroughFolder ? THROUGH_FOLDER : THROUGH_ICLOUD}
        value={isOn}
        onChange={turn}
      />
      {syncsThroughFolder && isOn && (
        <Row
          label="Sync folder"
          detail={folderName ?? 'Choose it again'}
          icon="Folder"
          trailing="ChevronRight"
          onPress={() => dispatch(chooseFolder())}
        />
      )}
    </>
  );
}
