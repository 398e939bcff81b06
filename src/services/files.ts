import type { Subscribe } from './subscription';

export interface DeviceFile {
  /** A content URI. */
  uri: string;
  name: string | null;
  mimeType: string | null;
  /** Relative to the storage root, such as "Download/Tickets/". */
  directory: string | null;
  sizeBytes: number | null;
}

/** `media` is photos and videos; `documents` is every other file. */
export type FileGroup = 'documents' | 'media';

export interface Files {
  /** One page of a group, newest first, without directories. */
  listFiles(
    group: FileGroup,
    offset: number,
    limit: number,
  ): Promise<DeviceFile[]>;
  subscribe: Subscribe;
}

export interface PickedDocument {
  name: string;
  /** Decoded as UTF-8; a byte-order mark is kept. */
  text: string;
}

/** Files that the user chooses in the Storage Access Framework's picker. */
export interface Documents {
  /** Resolves to null on cancel; rejects with `too_large` past `maxBytes`. */
  openDocument(maxBytes: number): Promise<PickedDocument | null>;
  /** Resolves to false on cancel, and to true once the file reads back whole. */
  saveDocument(name: string, mimeType: string, text: string): Promise<boolean>;
}
