import type { EngineCapabilities, HapticEngine } from '../services/engine';
import NativeHapticEngine from './specs/NativeHapticEngine';

export function deviceEngine(): HapticEngine {
  const capabilities = NativeHapticEngine.capabilities() as EngineCapabilities;
  // The end of one play can arrive after the next has begun, so each is numbered.
  let playId = 0;
  return {
    isSupported: () => capabilities.kind !== 'none',
    capabilities: () => capabilities,
    warmUp: () => NativeHapticEngine.warmUp(),
    play: (plan, loop) => NativeHapticEngine.play(plan, loop, ++playId),
    stop() {
      playId++;
      NativeHapticEngine.stop();
    },
    onStopped(listener) {
      const subscription = NativeHapticEngine.onStopped(event => {
        if (event.playId === playId) listener(event.reason === 'ended' ? 'ended' : 'interrupted');
      });
      return () => subscription.remove();
    },
  };
}
