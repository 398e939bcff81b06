import { t } from '../i18n';
import type { Icon } from '../model/icon';
import { APPLICATION_ID } from '../model/intent';
import { createShortcutId, type Shortcut } from '../model/shortcut';
import type { InstalledApp } from '../services/apps';
import { groupBy, NO_KEYWORDS } from './collections';
import type { MainActivities, Source } from './source';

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

function createPackageId({ packageName, userSerial }: InstalledApp): string {
  return createShortcutId(
    'app',
    userSerial === undefined ? packageName : `${packageName}@${userSerial}`,
  );
}

function createActivityId(app: InstalledApp): string {
  return `${createPackageId(app)}/${app.className}`;
}

/**
 * An app that switches its icon replaces its launcher activity, so the id of a
 * main activity names only the package. Any other id names the activity too.
 */
function createAppId(
  app: InstalledApp,
  mainActivities: MainActivities,
): string {
  const packageId = createPackageId(app);
  return mainActivities[packageId] === app.className
    ? packageId
    : createActivityId(app);
}

/**
 * A package's only activity becomes its main activity, and stays so beside later
 * ones. If it is removed, the first replaces it. A package that has always had
 * several activities has none. An absent package keeps its own, as it may return.
 */
function findMainActivities(
  apps: readonly InstalledApp[],
  previous: MainActivities,
): MainActivities {
  const mainActivities: Record<string, string> = { ...previous };
  for (const [packageId, activities] of groupBy(apps, createPackageId)) {
    if (activities.length === 1 || packageId in previous) {
      const main = activities.find(
        app => app.className === previous[packageId],
      );
      mainActivities[packageId] = (main ?? activities[0]).className;
    }
  }
  return mainActivities;
}

function createShortcut(app: InstalledApp, id: string): Shortcut {
  const { packageName, className, userSerial } = app;
  return {
    id,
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
  async load(context) {
    const apps = (await context.services.apps.listApps()).filter(
      app => app.packageName !== APPLICATION_ID,
    );
    const mainActivities = findMainActivities(apps, context.mainActivities);
    const shortcuts = apps.map(app =>
      createShortcut(app, createAppId(app, mainActivities)),
    );
    return { shortcuts, apps, mainActivities };
  },
  async findCurrentId({ services, apps: loadedApps, mainActivities }, id) {
    if (id in mainActivities) {
      return id;
    }
    // A home-screen icon asks before the first load has finished.
    const apps =
      loadedApps.length > 0 ? loadedApps : await services.apps.listApps();
    const app = apps.find(
      entry => createActivityId(entry) === id || createPackageId(entry) === id,
    );
    return app && createAppId(app, findMainActivities(apps, mainActivities));
  },
  subscribe: (services, listener) => services.apps.subscribe(listener),
};
