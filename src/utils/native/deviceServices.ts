import type { Services } from '../services';
import { systemClock } from '../systemClock';
import { deviceAudio } from './audio';
import { deviceCloud } from './cloud';
import { deviceDiagnostics } from './diagnostics';
import { deviceEngine } from './engine';
import { deviceFiles } from './files';
import { deviceStorages } from './storage';
import {
  describeDevice,
  deviceClipboard,
  deviceFeedback,
  deviceIds,
  deviceLifecycle,
  deviceNetwork,
} from './system';

export function deviceServices(): Services {
  return {
    engine: deviceEngine(),
    feedback: deviceFeedback,
    audio: deviceAudio(),
    ...deviceStorages(),
    cloud: deviceCloud(systemClock),
    files: deviceFiles(systemClock, deviceIds),
    clipboard: deviceClipboard,
    network: deviceNetwork(),
    appState: deviceLifecycle,
    diagnostics: deviceDiagnostics(),
    device: describeDevice(),
    clock: systemClock,
    ids: deviceIds,
  };
}
