import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';
import type { AppActivity, AppUsage, InstalledApp } from '../../services/apps';

export interface Spec extends TurboModule {
  listApps(): Promise<InstalledApp[]>;
  listActivities(packageName: string): Promise<AppActivity[]>;
  listSearchActivities(): Promise<AppActivity[]>;
  listUsage(since: number): Promise<AppUsage[]>;
  getHomePackageName(): Promise<string | null>;
  openAppInfo(packageName: string, userSerial: number | null): Promise<void>;
  requestUninstall(
    packageName: string,
    userSerial: number | null,
  ): Promise<void>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopApps');
