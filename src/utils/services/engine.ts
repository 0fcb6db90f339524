import type { AndroidPass, VibratorCapabilities } from '../playback/android/types';
import type { CoreHapticsPass } from '../playback/coreHaptics/types';
import type { Unsubscribe } from './subscription';

export type EngineCapabilities =
  { kind: 'none' } | { kind: 'core-haptics' } | ({ kind: 'android' } & VibratorCapabilities);

interface Passes<Pass> {
  /** Starts at the playhead. */
  first: Pass;
  /** Every later pass of a loop, from 0. Absent when not looping. */
  later?: Pass;
}

export type EnginePlan = Passes<CoreHapticsPass> | Passes<AndroidPass>;

export type StopReason = 'ended' | 'interrupted';

export interface HapticEngine {
  isSupported(): boolean;
  capabilities(): EngineCapabilities;
  /** Starts the hardware ahead of the first Play. */
  warmUp(): void;
  /** Replaces whatever is playing. Resolves once playback has started. */
  play(plan: EnginePlan, loop: boolean): Promise<void>;
  stop(): void;
  /** Tells of the latest play only, and not of one that `stop` or a new `play` ended. */
  onStopped(listener: (reason: StopReason) => void): Unsubscribe;
}
