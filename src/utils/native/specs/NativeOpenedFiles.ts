import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type OfferedFile = {
  uri: string;
  name: string | null;
  size: number | null;
};

/**
 * Files that other apps open in Thrum wait here until they are taken. `Linking` would drop those that
 * arrive during start-up or through Android's Share, and does not know their names.
 */
export interface Spec extends TurboModule {
  /** Gives each file once. */
  take(): Promise<OfferedFile[]>;
  readonly onArrived: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('OpenedFiles');
