import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';
import type { EntryRequest } from '../../services/host';

export interface Spec extends TurboModule {
  getConfiguration(): {
    serverUrl: string;
    isBeta: boolean;
    languageTag: string;
  };
  takeEntryRequest(): Promise<EntryRequest | null>;
  showKeyboard(): void;
  getKeyboardHeight(): Promise<number>;
  close(): void;
  setDarkSystemBars(isDark: boolean): void;
  getWallpaperColor(): Promise<string | null>;
  readonly onEntryRequest: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopHost');
