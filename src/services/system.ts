import type { Subscribe } from './subscription';

export interface Clock {
  now(): number;
}

export interface Storage {
  getItem(key: string): Promise<string | null>;
  /** Writes every entry or none. A value must stay under Android's 2 MB row limit. */
  setItems(entries: Record<string, string>): Promise<void>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  subscribe: Subscribe<boolean>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface DeviceInfo {
  appVersion: string;
  deviceModel: string;
  isBeta: boolean;
  /** A BCP 47 tag, such as "en-US". */
  languageTag: string;
}
