import type { Subscribe } from './subscription';

/** Why Keyhop was opened. */
export type EntryRequest =
  /** The app icon. */
  | { type: 'tabs' }
  /** A gesture, the widget, the tile, the assistant or another app's text. */
  | { type: 'overlay'; text?: string }
  /** A home-screen shortcut that Keyhop itself issued. */
  | { type: 'launch'; shortcutId: string }
  /** A launcher asks for a shortcut; answer with `HomeScreen.finishPick`. */
  | { type: 'pick' }
  /** Text or a link shared from another app. */
  | { type: 'share'; text: string; subject?: string };

/** Keyhop's own activity and window. */
export interface Host {
  /** Returns the pending request once, and null until the next one arrives. */
  takeEntryRequest(): Promise<EntryRequest | null>;
  /** Fires when `takeEntryRequest` has a new request. */
  subscribeToEntryRequests: Subscribe;
  isForeground(): boolean;
  subscribeToForeground: Subscribe<boolean>;
  /** The keyboard's height in dp above the navigation bar; 0 when hidden. */
  subscribeToKeyboardHeight: Subscribe<number>;
  /** Shows the keyboard for the focused field as soon as the window has focus. */
  showKeyboard(): void;
  /** Returns to whatever was on screen before Keyhop. */
  close(): void;
  /** Matches the status bar's and navigation bar's icons to the theme. */
  setDarkSystemBars(isDark: boolean): void;
  /** The wallpaper's main colour as `#RRGGBB`; null where Android gives none. */
  getWallpaperColor(): Promise<string | null>;
}

export interface HomeScreenShortcut {
  /** Null opens the search overlay. */
  shortcutId: string | null;
  label: string;
  /** A local image; without one the shortcut has Keyhop's icon. */
  iconUri?: string;
}

/** Each `request` method rejects with `unavailable` where the system lacks it. */
export interface HomeScreen {
  requestPinShortcut(shortcut: HomeScreenShortcut): Promise<void>;
  requestPinWidget(): Promise<void>;
  requestAddTile(): Promise<void>;
  /** Whether the app list has a second entry, "Keyhop search", that opens the overlay. */
  isSearchAppListed(): Promise<boolean>;
  setSearchAppListed(isListed: boolean): Promise<void>;
  /** Answers a `pick` request and closes Keyhop. Null cancels it. */
  finishPick(shortcut: HomeScreenShortcut | null): Promise<void>;
}
