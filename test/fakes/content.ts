import { lruMemoize } from '@reduxjs/toolkit';
import type { Chats } from '../../src/services/chats';
import type { Contacts } from '../../src/services/contacts';
import type {
  DeviceFile,
  Documents,
  FileGroup,
  Files,
} from '../../src/services/files';
import { ServiceError } from '../../src/services/service-error';
import { recordLaunch } from './launcher';
import { assertPermission, watchChanges, type PhoneStore } from './store';

export function createFakeContacts(store: PhoneStore): Contacts {
  const { state } = store;
  return {
    async listRows(mimeTypes) {
      assertPermission(state, 'contacts');
      return state.contactRows.filter(row => mimeTypes.includes(row.mimeType));
    },
    /** A linked contact's key joins those of its parts with dots. */
    async findLookupKey(lookupKey) {
      assertPermission(state, 'contacts');
      const parts = lookupKey.split('.');
      const row = state.contactRows.find(entry =>
        entry.lookupKey?.split('.').some(part => parts.includes(part)),
      );
      return row?.lookupKey ?? null;
    },
    subscribe: watchChanges(store, 'contactRows'),
  };
}

function getFileGroup(file: DeviceFile): FileGroup {
  return /^(image|video)\//.test(file.mimeType ?? '') ? 'media' : 'documents';
}

/** Memoized, because MediaStore selects a page off the JavaScript thread. */
const listGroupFiles = lruMemoize(
  (files: readonly DeviceFile[], group: FileGroup): DeviceFile[] =>
    files.filter(file => getFileGroup(file) === group),
);

export function createFakeFiles(store: PhoneStore): Files {
  const { state } = store;
  return {
    async listFiles(group, offset, limit) {
      assertPermission(state, 'files');
      return listGroupFiles(state.files, group).slice(offset, offset + limit);
    },
    subscribe: watchChanges(store, 'files'),
  };
}

export function createFakeChats(store: PhoneStore): Chats {
  const { state, update } = store;
  return {
    listConversations: async () => state.conversations,
    async openConversation(conversationKey) {
      if (!state.liveConversationKeys.includes(conversationKey)) {
        throw new ServiceError(
          'not_found',
          `no notification for ${conversationKey}`,
        );
      }
      recordLaunch(store, { type: 'conversation', conversationKey });
    },
    removeConversation: async key =>
      update({
        conversations: state.conversations.filter(
          conversation => conversation.key !== key,
        ),
      }),
    subscribe: watchChanges(store, 'conversations'),
  };
}

export function assertDocumentSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new ServiceError(
      'too_large',
      `document has ${sizeBytes} bytes, maxBytes is ${maxBytes}`,
    );
  }
}

export function createFakeDocuments({ state, update }: PhoneStore): Documents {
  return {
    async openDocument(maxBytes) {
      const text = state.pickedDocument?.text ?? '';
      assertDocumentSize(new TextEncoder().encode(text).length, maxBytes);
      return state.pickedDocument;
    },
    async saveDocument(name, mimeType, text) {
      if (state.saveOutcome === 'failed') {
        throw new ServiceError('unknown', `cannot write ${name}`);
      }
      if (state.saveOutcome === 'cancelled') {
        return false;
      }
      update({
        savedDocuments: [...state.savedDocuments, { name, mimeType, text }],
      });
      return true;
    },
  };
}
