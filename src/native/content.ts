import type { Chats } from '../services/chats';
import type { Contacts } from '../services/contacts';
import type { Documents, Files } from '../services/files';
import NativeChats from './specs/NativeChats';
import NativeContacts from './specs/NativeContacts';
import NativeDocuments from './specs/NativeDocuments';
import NativeFiles from './specs/NativeFiles';
import { coalesceChanges, toSubscribe } from './subscriptions';

export const chats: Chats = {
  listConversations: () => NativeChats.listConversations(),
  openConversation: key => NativeChats.openConversation(key),
  removeConversation: key => NativeChats.removeConversation(key),
  subscribe: toSubscribe(listener => NativeChats.onChange(listener)),
};

export const contacts: Contacts = {
  listRows: mimeTypes => NativeContacts.listRows(mimeTypes),
  findLookupKey: lookupKey => NativeContacts.findLookupKey(lookupKey),
  subscribe: coalesceChanges(
    toSubscribe(listener => NativeContacts.onChange(listener)),
  ),
};

export const files: Files = {
  listFiles: (group, offset, limit) =>
    NativeFiles.listFiles(group === 'media', offset, limit),
  subscribe: coalesceChanges(
    toSubscribe(listener => NativeFiles.onChange(listener)),
  ),
};

export const documents: Documents = {
  openDocument: maxBytes => NativeDocuments.openDocument(maxBytes),
  saveDocument: (name, mimeType, text) =>
    NativeDocuments.saveDocument(name, mimeType, text),
};
