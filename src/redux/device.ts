import type { EngineCapabilities } from '../utils/services/engine';
import type { Device } from '../utils/services/system';
import { useAppDispatch } from './hooks';
import type { AppThunk } from './types';

interface DeviceFacts extends Device {
  canFeel: boolean;
  haptics: EngineCapabilities;
  syncsThroughFolder: boolean;
}

/** What never changes while the app runs, so it is asked of the services and not kept in the store. */
export function useDevice(): DeviceFacts {
  return useAppDispatch()((_dispatch, _getState, { device, engine, cloud }) => ({
    ...device,
    canFeel: engine.isSupported(),
    haptics: engine.capabilities(),
    syncsThroughFolder: cloud.chooseFolder !== undefined,
  }));
}

export function warmUpEngine(): AppThunk {
  return (_dispatch, _getState, { engine }) => engine.warmUp();
}
