import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../package.json';
import type { Services } from '../src/utils/services';
import type { EngineCapabilities } from '../src/utils/services/engine';
import type { Unsubscribe } from '../src/utils/services/subscription';
import { systemClock as clock } from '../src/utils/systemClock';
import { browserAudio } from './browserAudio';
import { browserDiagnostics } from './browserDiagnostics';
import { browserFiles } from './browserFiles';
import { memoryCloud, type MemoryCloud } from './cloud';
import { fault } from './faults';
import { faultyStorage, type FaultyStorage } from './faultyStorage';
import { loggingEngine, type LoggingEngine } from './loggingEngine';

export interface BrowserServices extends Services {
  engine: LoggingEngine;
  storage: FaultyStorage;
  cloud: MemoryCloud;
}

function on(types: string[], listener: (event: Event) => void): Unsubscribe {
  const listening = new AbortController();
  for (const type of types) addEventListener(type, listener, listening);
  return () => listening.abort();
}

function capabilities(): EngineCapabilities {
  if (fault('haptics') === 'unsupported') return { kind: 'none' };
  return fault('phone') === 'android'
    ? {
        kind: 'android',
        amplitudeControl: true,
        primitiveMs: { CLICK: 12, TICK: 5, LOW_TICK: 12 },
        maxEnvelopePoints: 0,
      }
    : { kind: 'core-haptics' };
}

export function browserServices(storeName: string): BrowserServices {
  const storage = faultyStorage(createAsyncStorage(storeName));
  storage.failing.writes = fault('storage') === 'full';
  storage.failing.reads = fault('storage') === 'unreadable';
  const cloud = memoryCloud(clock, { usesFolder: fault('phone') === 'android' });
  cloud.setMode(fault('cloud'));
  // Only a path on this server, so that an address can never send reports elsewhere.
  const endpoint = new URLSearchParams(location.search).has('diagnostics') ? '/diagnostics' : null;

  return {
    clock,
    storage,
    cloud,
    soundStorage: createAsyncStorage(`${storeName}-sounds`),
    engine: loggingEngine(capabilities(), clock),
    feedback: { give() {} },
    audio: browserAudio(),
    files: browserFiles,
    clipboard: { copy: text => navigator.clipboard.writeText(text) },
    network: {
      watch(listener) {
        const tell = (): void => listener(navigator.onLine && fault('cloud') !== 'offline');
        tell();
        return on(['online', 'offline'], tell);
      },
    },
    appState: {
      onChange: listener =>
        on(['visibilitychange', 'beforeunload'], ({ type }) =>
          listener(type !== 'beforeunload' && !document.hidden),
        ),
    },
    diagnostics: browserDiagnostics(endpoint),
    device: { os: 'web', osVersion: '1', model: 'Browser', appVersion: version },
    ids: { next: () => crypto.randomUUID() },
  };
}
