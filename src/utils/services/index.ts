import type { Audio } from './audio';
import type { CloudContainer } from './cloud';
import type { DiagnosticsHost } from './diagnostics';
import type { HapticEngine } from './engine';
import type { Files } from './files';
import type { KeyValueStorage } from './storage';
import type { AppLifecycle, Clipboard, Clock, Device, Ids, Network, TapFeedback } from './system';

/** All that the app asks of the world. Each entry point hands its own set to `createApp`. */
export interface Services {
  engine: HapticEngine;
  feedback: TapFeedback;
  audio: Audio;
  storage: KeyValueStorage;
  /** Sounds kept behind patterns. They are too big to go into the phone's backup with the library. */
  soundStorage: KeyValueStorage;
  cloud: CloudContainer;
  files: Files;
  clipboard: Clipboard;
  network: Network;
  appState: AppLifecycle;
  diagnostics: DiagnosticsHost;
  device: Device;
  clock: Clock;
  ids: Ids;
}
