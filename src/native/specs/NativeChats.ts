import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';
import type { Conversation } from '../../services/chats';

export interface Spec extends TurboModule {
  listConversations(): Promise<Conversation[]>;
  openConversation(key: string): Promise<void>;
  removeConversation(key: string): Promise<void>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('KeyhopChats');
