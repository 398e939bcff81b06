import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type PermissionState = {
  isGranted: boolean;
  /** Granted on a settings screen instead of in a dialog. */
  isSpecialAccess: boolean;
  /** Whether Android's restricted settings apply to this access and this install. */
  isRestrictable: boolean;
  shouldShowRationale: boolean;
  /** The number of requests since the permission was last seen granted. */
  requestCount: number;
};

export interface Spec extends TurboModule {
  getState(id: string): Promise<PermissionState>;
  request(id: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopPermissions');
