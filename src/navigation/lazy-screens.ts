import { createLazyScreen } from './create-lazy-screen';

export const LAZY_TAB_SCREENS = {
  Shortcuts: createLazyScreen(
    async () =>
      (await import('../screens/shortcuts/ShortcutsScreen')).ShortcutsScreen,
  ),
  Integrations: createLazyScreen(
    async () =>
      (await import('../screens/integrations/IntegrationsScreen'))
        .IntegrationsScreen,
  ),
  Settings: createLazyScreen(
    async () =>
      (await import('../screens/settings/SettingsScreen')).SettingsScreen,
  ),
};

export const LAZY_STACK_SCREENS = {
  Onboarding: createLazyScreen(
    async () =>
      (await import('../screens/onboarding/OnboardingScreen')).OnboardingScreen,
  ),
  PickShortcut: createLazyScreen(
    async () =>
      (await import('../screens/entry/PickShortcutScreen')).PickShortcutScreen,
  ),
  ShortcutEditor: createLazyScreen(
    async () =>
      (await import('../screens/shortcut-editor/ShortcutEditorScreen'))
        .ShortcutEditorScreen,
  ),
  Integration: createLazyScreen(
    async () =>
      (await import('../screens/integrations/IntegrationScreen'))
        .IntegrationScreen,
  ),
  Sources: createLazyScreen(
    async () =>
      (await import('../screens/sources/SourcesScreen')).SourcesScreen,
  ),
  SearchApps: createLazyScreen(
    async () =>
      (await import('../screens/search-apps/SearchAppsScreen'))
        .SearchAppsScreen,
  ),
  SearchAppEditor: createLazyScreen(
    async () =>
      (await import('../screens/search-apps/SearchAppEditorScreen'))
        .SearchAppEditorScreen,
  ),
  SearchBehaviour: createLazyScreen(
    async () =>
      (await import('../screens/search-behaviour/SearchBehaviourScreen'))
        .SearchBehaviourScreen,
  ),
  PinnedItems: createLazyScreen(
    async () =>
      (await import('../screens/search-behaviour/PinnedItemsScreen'))
        .PinnedItemsScreen,
  ),
  HiddenItems: createLazyScreen(
    async () =>
      (await import('../screens/search-behaviour/HiddenItemsScreen'))
        .HiddenItemsScreen,
  ),
  RecentSearches: createLazyScreen(
    async () =>
      (await import('../screens/search-apps/RecentSearchesScreen'))
        .RecentSearchesScreen,
  ),
  LauncherSetup: createLazyScreen(
    async () =>
      (await import('../screens/onboarding/LauncherSetupScreen'))
        .LauncherSetupScreen,
  ),
  Appearance: createLazyScreen(
    async () =>
      (await import('../screens/appearance/AppearanceScreen')).AppearanceScreen,
  ),
  Backup: createLazyScreen(
    async () => (await import('../screens/backup/BackupScreen')).BackupScreen,
  ),
  Unlock: createLazyScreen(
    async () => (await import('../screens/unlock/UnlockScreen')).UnlockScreen,
  ),
  DebugData: createLazyScreen(
    async () =>
      (await import('../screens/debug-data/DebugDataScreen')).DebugDataScreen,
  ),
};
