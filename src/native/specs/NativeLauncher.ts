import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  startApp(
    packageName: string,
    className: string | null,
    userSerial: number | null,
  ): Promise<void>;
  startIntent(fields: CodegenTypes.UnsafeObject): Promise<void>;
  canStartIntent(fields: CodegenTypes.UnsafeObject): Promise<boolean>;
  placeCall(phoneNumber: string): Promise<void>;
  openFile(uri: string, mimeType: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopLauncher');
