import type { Subscribe } from './subscription';

/** One row of `ContactsContract.Data`. Any column can be null on a real phone. */
export interface ContactRow {
  dataId: number;
  contactId: number;
  lookupKey: string | null;
  displayName: string | null;
  photoUri: string | null;
  mimeType: string;
  /** `DATA1`: the number, address, company or nickname, by MIME type. */
  value: string | null;
  /** The localized type of a number or address, such as "Mobile". */
  label: string | null;
  /** Whether the user chose this row as the contact's default. */
  isDefault: boolean;
}

export interface Contacts {
  listRows(mimeTypes: string[]): Promise<ContactRow[]>;
  /**
   * The current key of the contact that had `lookupKey`, or null when it is
   * gone. Linking, syncing or renaming a contact can change its key.
   */
  findLookupKey(lookupKey: string): Promise<string | null>;
  subscribe: Subscribe;
}
