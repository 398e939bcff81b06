import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  setScheduled(isScheduled: boolean): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopBackgroundSync');
