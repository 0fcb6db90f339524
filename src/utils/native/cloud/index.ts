import { pickDirectory } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { CloudContainer } from '../../services/cloud';
import type { Clock } from '../../services/system';
import NativeCloudContainer from '../specs/NativeCloudContainer';
import { unlessCancelled } from '../unlessCancelled';
import { cloudContainerOver } from './container';

async function chooseFolder(): Promise<boolean> {
  const folder = await unlessCancelled(pickDirectory({ requestLongTermAccess: false }));
  if (folder) await NativeCloudContainer.adoptFolder(folder.uri);
  return folder !== null;
}

/** The app's iCloud container, or on Android a folder that the user picks. */
export function deviceCloud(clock: Clock): CloudContainer {
  const container = cloudContainerOver(NativeCloudContainer, clock);
  return Platform.OS === 'android' ? { ...container, chooseFolder } : container;
}
