import type { Subscribe } from './subscription';

/** A conversation seen in a notification. It never holds message text. */
export interface Conversation {
  /** Package, profile and notification shortcut id (or else the title). */
  key: string;
  packageName: string;
  userSerial?: number;
  title: string;
  /** `Notification.shortcutId`, which some messengers derive from the number. */
  shortcutId?: string;
  /** The sender's `Person.uri`: a `tel:` URI or a contact lookup URI. */
  personUri?: string;
  lastMessageAt: number;
}

export interface Chats {
  /** The conversations that Android does not mark as groups. */
  listConversations(): Promise<Conversation[]>;
  /** Sends the live notification's intent; rejects with `not_found` without one. */
  openConversation(key: string): Promise<void>;
  removeConversation(key: string): Promise<void>;
  subscribe: Subscribe;
}
