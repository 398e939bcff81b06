import { t } from '../i18n';
import type { Icon } from '../model/icon';
import { APPLICATION_ID } from '../model/intent';
import { createShortcutId, type Shortcut } from '../model/shortcut';
import type { InstalledApp } from '../services/apps';
import { groupBy, NO_KEYWORDS } from './collections';
import type { Source } from './source';

export function createAppIcon(uri: string | undefined): Icon {
  return uri
    ? { type: 'image', uri }
    : { type: 'glyph', glyph: 'app-window', tint: 'gray' };
}

export function findApp(
  apps: readonly InstalledApp[],
  packageName: string,
  userSerial?: number,
): InstalledApp | undefined {
  return apps.find(
    app => app.packageName === packageName && app.userSerial === userSerial,
  );
}

function createPackageKey({ packageName, userSerial }: InstalledApp): string {
  return userSerial === undefined
    ? packageName
    : `${packageName}@${userSerial}`;
}

/**
 * An app that switches its icon replaces its launcher activity, so the id
 * names the activity only when the package has several.
 */
function createShortcut(app: InstalledApp, hasSiblings: boolean): Shortcut {
  const { packageName, className, userSerial } = app;
  const packageKey = createPackageKey(app);
  return {
    id: createShortcutId(
      'app',
      hasSiblings ? `${packageKey}/${className}` : packageKey,
    ),
    source: 'app',
    title: app.label.trim() || packageName,
    tag: userSerial === undefined ? undefined : t('sources.workApp'),
    keywords: NO_KEYWORDS,
    icon: createAppIcon(app.iconUri),
    target: { type: 'app', packageName, className, userSerial },
    packageName,
  };
}

export const appSource: Source = {
  id: 'app',
  async load({ services }) {
    const apps = (await services.apps.listApps()).filter(
      app => app.packageName !== APPLICATION_ID,
    );
    const shortcuts = [...groupBy(apps, createPackageKey).values()].flatMap(
      activities =>
        activities.map(app => createShortcut(app, activities.length > 1)),
    );
    return { shortcuts, apps };
  },
  subscribe: (services, listener) => services.apps.subscribe(listener),
};
