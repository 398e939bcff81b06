import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabRoutes = {
  Search: undefined;
  Shortcuts: undefined;
  Integrations: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Onboarding: undefined;
  /** Search over another app, with the text that the caller handed in. */
  Overlay: { text?: string };
  /** Opens the shortcut behind a home-screen icon. */
  LaunchShortcut: { shortcutId: string };
  /** Lets a launcher choose a shortcut for a gesture or an icon. */
  PickShortcut: undefined;
  ShortcutEditor: {
    /** The shortcut to edit, of any source. Absent for a new one. */
    shortcutId?: string;
    shared?: { text: string; subject?: string };
  };
  Integration: { integrationId: string };
  Sources: undefined;
  SearchApps: undefined;
  SearchAppEditor: { providerId?: string };
  SearchBehaviour: undefined;
  PinnedItems: undefined;
  HiddenItems: undefined;
  RecentSearches: undefined;
  LauncherSetup: undefined;
  Appearance: undefined;
  Backup: undefined;
  Unlock: undefined;
  DebugData: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
