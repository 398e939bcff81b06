import type { AppShortcuts, Apps } from '../../src/services/apps';
import { ServiceError } from '../../src/services/service-error';
import { recordLaunch } from './launcher';
import { watchChanges, type PhoneStore } from './store';

export function createFakeApps(store: PhoneStore): Apps {
  const { state } = store;
  return {
    listApps: async () => state.apps,
    listActivities: async packageName =>
      state.activities.filter(activity => activity.packageName === packageName),
    listSearchActivities: async () => state.searchActivities,
    listUsage: async since =>
      state.permissions.usage === 'granted'
        ? state.appUsage.filter(usage => usage.lastUsedAt >= since)
        : [],
    getHomePackageName: async () => state.homePackageName,
    openAppInfo: async (packageName, userSerial) =>
      recordLaunch(store, { type: 'app_info', packageName, userSerial }),
    requestUninstall: async (packageName, userSerial) =>
      recordLaunch(store, { type: 'uninstall', packageName, userSerial }),
    subscribe: watchChanges(store, 'apps'),
  };
}

export function createFakeAppShortcuts(store: PhoneStore): AppShortcuts {
  const { state } = store;
  return {
    listStaticShortcuts: async () => state.staticShortcuts,
    listPartnerShortcuts: async () => state.partnerShortcuts,
    async startPartnerShortcut(packageName, shortcutId) {
      const isPublished = state.partnerShortcuts.some(
        shortcut =>
          shortcut.packageName === packageName &&
          shortcut.shortcutId === shortcutId,
      );
      if (!isPublished) {
        throw new ServiceError(
          'not_found',
          `${packageName} has no shortcut ${shortcutId}`,
        );
      }
      recordLaunch(store, {
        type: 'partner_shortcut',
        packageName,
        shortcutId,
      });
    },
    listPickers: async () => state.pickers,
    pickShortcut: async () => state.pickedShortcut,
  };
}
