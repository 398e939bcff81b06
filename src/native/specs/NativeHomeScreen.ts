import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  requestPinShortcut(
    shortcutId: string | null,
    label: string,
    iconUri: string | null,
  ): Promise<void>;
  requestPinWidget(): Promise<void>;
  requestAddTile(): Promise<void>;
  isSearchAppListed(): Promise<boolean>;
  setSearchAppListed(isListed: boolean): Promise<void>;
  finishPick(
    shortcutId: string | null,
    label: string,
    iconUri: string | null,
  ): Promise<void>;
  cancelPick(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopHomeScreen');
