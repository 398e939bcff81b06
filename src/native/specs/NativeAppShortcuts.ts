import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { Intent } from '../../model/intent';
import type {
  AppActivity,
  AppShortcut,
  PickedShortcut,
} from '../../services/apps';

export interface Spec extends TurboModule {
  listStaticShortcuts(): Promise<(AppShortcut & { intent: Intent })[]>;
  listPartnerShortcuts(): Promise<AppShortcut[]>;
  startPartnerShortcut(packageName: string, shortcutId: string): Promise<void>;
  listPickers(): Promise<AppActivity[]>;
  pickShortcut(
    packageName: string,
    className: string,
  ): Promise<PickedShortcut | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopAppShortcuts');
