import { TurboModuleRegistry, type TurboModule } from 'react-native';
import type { PickedDocument } from '../../services/files';

export interface Spec extends TurboModule {
  openDocument(maxBytes: number): Promise<PickedDocument | null>;
  saveDocument(name: string, mimeType: string, text: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopDocuments');
