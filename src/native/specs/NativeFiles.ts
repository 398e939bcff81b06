import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';
import type { DeviceFile } from '../../services/files';

export interface Spec extends TurboModule {
  listFiles(
    isMedia: boolean,
    offset: number,
    limit: number,
  ): Promise<DeviceFile[]>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopFiles');
