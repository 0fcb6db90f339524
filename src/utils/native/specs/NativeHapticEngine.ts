import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoppedEvent = {
  playId: number;
  /** "ended" or "interrupted". */
  reason: string;
};

export interface Spec extends TurboModule {
  /** An `EngineCapabilities`. It only asks the hardware, so it is safe to call synchronously. */
  capabilities(): CodegenTypes.UnsafeObject;
  warmUp(): void;
  /** `plan` is an `EnginePlan`. `playId` comes back in `onStopped`. */
  play(plan: CodegenTypes.UnsafeObject, loop: boolean, playId: number): Promise<void>;
  stop(): void;
  readonly onStopped: CodegenTypes.EventEmitter<StoppedEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('HapticEngine');
