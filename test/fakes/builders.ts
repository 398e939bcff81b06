import type { InstalledApp } from '../../src/services/apps';
import type { Conversation } from '../../src/services/chats';
import type { ContactRow } from '../../src/services/contacts';
import type { DeviceFile } from '../../src/services/files';

const MIME_TYPE_PREFIX = 'vnd.android.cursor.item/';
const MAX_ROWS_PER_CONTACT = 100;

const MESSENGER_MIME_SUBTYPES = {
  whatsapp: ['profile', 'voip.call', 'video.call'].map(
    suffix => `vnd.com.whatsapp.${suffix}`,
  ),
  telegram: ['profile', 'call', 'call.video'].map(
    suffix => `vnd.org.telegram.messenger.android.${suffix}`,
  ),
  signal: ['contact', 'call', 'videocall'].map(
    suffix => `vnd.org.thoughtcrime.securesms.${suffix}`,
  ),
};

const MIME_TYPES_BY_EXTENSION: Record<string, string> = {
  csv: 'text/csv',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  jpg: 'image/jpeg',
  mp3: 'audio/mpeg',
  mp4: 'video/mp4',
  pdf: 'application/pdf',
  png: 'image/png',
  pptx: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  txt: 'text/plain',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
};

let lastContactId = 0;

export function createApp(
  label: string,
  packageName: string,
  overrides: Partial<InstalledApp> = {},
): InstalledApp {
  const className = `${packageName}.MainActivity`;
  return { label, packageName, className, isSystem: false, ...overrides };
}

type ContactValue =
  string | { value: string; label?: string; isDefault?: boolean };

export interface ContactDetails {
  name: string | null;
  /** Defaults to the next unused number. The lookup key is `lookup-<id>`. */
  id?: number;
  phones?: ContactValue[];
  emails?: ContactValue[];
  company?: string;
  nickname?: string;
  photoUri?: string;
  /** Adds each messenger's chat, voice and video rows for the first number. */
  messengers?: (keyof typeof MESSENGER_MIME_SUBTYPES)[];
}

export function createContactRows(contact: ContactDetails): ContactRow[] {
  const { id = ++lastContactId, phones = [], emails = [] } = contact;
  const rows: ContactRow[] = [];

  function addRow(subtype: string, entry: ContactValue, label?: string): void {
    rows.push({
      dataId: id * MAX_ROWS_PER_CONTACT + rows.length,
      contactId: id,
      lookupKey: `lookup-${id}`,
      displayName: contact.name,
      photoUri: contact.photoUri ?? null,
      mimeType: MIME_TYPE_PREFIX + subtype,
      label: label ?? null,
      isDefault: false,
      ...(typeof entry === 'string' ? { value: entry } : entry),
    });
  }

  const { name, company, nickname, messengers = [] } = contact;
  Object.entries({ name, organization: company, nickname }).forEach(
    ([subtype, value]) => value && addRow(subtype, value),
  );
  phones.forEach(phone => addRow('phone_v2', phone, 'Mobile'));
  emails.forEach(email => addRow('email_v2', email, 'Home'));

  const [firstPhone = ''] = phones;
  const phoneNumber =
    typeof firstPhone === 'string' ? firstPhone : firstPhone.value;
  for (const messenger of messengers) {
    const address =
      messenger === 'whatsapp'
        ? `${phoneNumber.replace(/\D/g, '')}@s.whatsapp.net`
        : phoneNumber;
    MESSENGER_MIME_SUBTYPES[messenger].forEach(subtype =>
      addRow(subtype, address),
    );
  }
  return rows;
}

/** The MIME type follows the extension of `name`. */
export function createFile(
  name: string,
  overrides: Partial<DeviceFile> = {},
): DeviceFile {
  const { directory = 'Download/' } = overrides;
  const path = encodeURIComponent(`${directory}${name}`);
  const extension = name.slice(name.lastIndexOf('.') + 1).toLowerCase();
  return {
    uri: `content://media/external/file/${path}`,
    name,
    mimeType: MIME_TYPES_BY_EXTENSION[extension] ?? null,
    directory,
    sizeBytes: 250_000,
    ...overrides,
  };
}

export function createConversation(
  title: string,
  packageName: string,
  overrides: Partial<Conversation> = {},
): Conversation {
  return {
    key: `${packageName}/${title}`,
    packageName,
    title,
    lastMessageAt: Date.UTC(2027, 0, 10),
    ...overrides,
  };
}
