import type { Apps, AppShortcuts } from '../services/apps';
import NativeApps from './specs/NativeApps';
import NativeAppShortcuts from './specs/NativeAppShortcuts';
import { toSubscribe } from './subscriptions';

export const apps: Apps = {
  listApps: () => NativeApps.listApps(),
  listActivities: packageName => NativeApps.listActivities(packageName),
  listSearchActivities: () => NativeApps.listSearchActivities(),
  listUsage: since => NativeApps.listUsage(since),
  getHomePackageName: () => NativeApps.getHomePackageName(),
  openAppInfo: (packageName, userSerial) =>
    NativeApps.openAppInfo(packageName, userSerial ?? null),
  requestUninstall: (packageName, userSerial) =>
    NativeApps.requestUninstall(packageName, userSerial ?? null),
  subscribe: toSubscribe(listener => NativeApps.onChange(listener)),
};

export const appShortcuts: AppShortcuts = {
  listStaticShortcuts: () => NativeAppShortcuts.listStaticShortcuts(),
  listPartnerShortcuts: () => NativeAppShortcuts.listPartnerShortcuts(),
  startPartnerShortcut: (packageName, shortcutId) =>
    NativeAppShortcuts.startPartnerShortcut(packageName, shortcutId),
  listPickers: () => NativeAppShortcuts.listPickers(),
  pickShortcut: ({ packageName, className }) =>
    NativeAppShortcuts.pickShortcut(packageName, className),
};
