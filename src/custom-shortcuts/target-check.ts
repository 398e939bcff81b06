import { t } from '../i18n';
import { createViewIntent } from '../launch/intents';
import { isTargetSafe } from '../launch/target-safety';
import type { AppTarget, CustomTarget } from '../model/target';
import type { Services } from '../services';
import type { InstalledApp } from '../services/apps';
import { getErrorCode } from '../services/service-error';

async function canStartApp(
  { launcher }: Services,
  apps: readonly InstalledApp[],
  { packageName, className, userSerial }: AppTarget,
): Promise<boolean> {
  const isLauncherActivity = apps.some(
    app =>
      app.packageName === packageName &&
      app.userSerial === userSerial &&
      app.className === (className ?? app.className),
  );
  // Android starts only launcher activities in another profile.
  if (isLauncherActivity || !className || userSerial !== undefined) {
    return isLauncherActivity;
  }
  return launcher.canStartIntent({ packageName, className });
}

async function canOpenTarget(
  services: Services,
  apps: readonly InstalledApp[],
  target: CustomTarget,
): Promise<boolean> {
  const { launcher, tasker } = services;
  switch (target.type) {
    case 'app':
      return canStartApp(services, apps, target);
    case 'deeplink':
      return launcher.canStartIntent(
        createViewIntent(target.url, target.packageName),
      );
    case 'url':
      return (
        (await launcher.canStartIntent(createViewIntent(target.url))) ||
        canOpenTarget(services, apps, { ...target, type: 'deeplink' })
      );
    case 'intent':
      return launcher.canStartIntent(target.intent);
    case 'task':
      // An installed Tasker that denies access for now may still hold the task.
      return tasker.listTasks().then(
        tasks => tasks.some(({ name }) => name === target.taskName),
        error => getErrorCode(error) !== 'no_handler',
      );
  }
}

/** The message that says why `target` cannot be saved, or undefined if it can. */
export async function findTargetError(
  services: Services,
  apps: readonly InstalledApp[],
  target: CustomTarget,
): Promise<string | undefined> {
  if (!isTargetSafe(target)) {
    return t('common.launchFailure.refused');
  }
  const canOpen = await canOpenTarget(services, apps, target).catch(
    () => false,
  );
  return canOpen ? undefined : t('shortcuts.errors.noHandler');
}
