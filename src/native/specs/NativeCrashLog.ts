import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { SavedCrash } from '../../services/crash-log';

export interface Spec extends TurboModule {
  setEnabled(isEnabled: boolean): Promise<void>;
  /** Returns whether the crash was saved. A return value makes the call synchronous. */
  saveCrash(stackTrace: string): boolean;
  takeCrashes(): Promise<SavedCrash[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopCrashLog');
