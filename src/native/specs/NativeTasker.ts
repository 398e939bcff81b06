import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { AutomationTask } from '../../services/launcher';

export interface Spec extends TurboModule {
  listTasks(): Promise<AutomationTask[]>;
  runTask(name: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopTasker');
