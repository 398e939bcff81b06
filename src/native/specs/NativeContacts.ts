import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';
import type { ContactRow } from '../../services/contacts';

export interface Spec extends TurboModule {
  listRows(mimeTypes: string[]): Promise<ContactRow[]>;
  findLookupKey(lookupKey: string): Promise<string | null>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopContacts');
