import { t } from '../i18n';
import type { CustomIcon, GlyphIcon } from '../model/icon';
import type { CustomShortcut } from '../model/shortcut';
import type { CustomTarget } from '../model/target';
import type { InstalledApp } from '../services/apps';
import type { TargetValues } from './form-values';
import { type Template, TEMPLATES } from './templates';
import { getSiteName } from './url-parsing';

/** Plain names for the intents that templates make. */
const ACTION_LABELS = new Map<string | undefined, string>([
  ['android.intent.action.SENDTO', t('shortcuts.descriptions.message')],
  ['android.intent.action.DIAL', t('shortcuts.descriptions.call')],
  ['android.intent.action.SET_TIMER', t('shortcuts.descriptions.timer')],
  ['android.intent.action.SET_ALARM', t('shortcuts.descriptions.alarm')],
]);

export const TYPE_ICONS: Record<CustomTarget['type'], GlyphIcon> = {
  app: { type: 'glyph', glyph: 'app-window', tint: 'blue' },
  deeplink: { type: 'glyph', glyph: 'link', tint: 'teal' },
  intent: { type: 'glyph', glyph: 'zap', tint: 'orange' },
  url: { type: 'glyph', glyph: 'globe', tint: 'violet' },
  task: { type: 'glyph', glyph: 'workflow', tint: 'amber' },
};

/** The app of a package, in whichever profile has it. */
export function findPackage(
  apps: readonly InstalledApp[],
  packageName: string | undefined,
): InstalledApp | undefined {
  return apps.find(app => app.packageName === packageName);
}

export function getPackageName(target: CustomTarget): string | undefined {
  if (target.type === 'task') {
    return undefined;
  }
  return (target.type === 'intent' ? target.intent : target).packageName;
}

/** A shortcut's subtitle, such as "Deep link · Maps". */
export function describeTarget(
  { source, target }: Pick<CustomShortcut, 'source' | 'target'>,
  apps: readonly InstalledApp[],
): string {
  const appLabel = findPackage(apps, getPackageName(target))?.label;
  if (target.type === 'task') {
    return t('shortcuts.descriptions.task');
  }
  if (target.type === 'url' || target.type === 'app' || source === 'widget') {
    const siteName =
      target.type === 'url' ? getSiteName(target.url) : undefined;
    return appLabel ?? siteName ?? t('shortcuts.targetTypes.app');
  }
  const actionLabel =
    target.type === 'intent' && ACTION_LABELS.get(target.intent.action);
  const typeLabel = actionLabel || t(`shortcuts.targetTypes.${target.type}`);
  return appLabel === undefined ? typeLabel : `${typeLabel} · ${appLabel}`;
}

function getAppIcon(
  apps: readonly InstalledApp[],
  packageName: string | undefined,
): CustomIcon | undefined {
  const app = findPackage(apps, packageName);
  return app && { type: 'app', packageName: app.packageName };
}

export function getTemplateIcon(
  { packageName, icon }: Template,
  apps: readonly InstalledApp[],
): CustomIcon {
  return getAppIcon(apps, packageName) ?? icon;
}

/** The icon of the target's app if it is installed, and else of the target's type. */
export function getDefaultIcon(
  values: TargetValues,
  apps: readonly InstalledApp[],
): CustomIcon {
  const { targetType } = values;
  if (targetType === 'template') {
    return getTemplateIcon(TEMPLATES[values.templateId], apps);
  }
  const selection = {
    app: values.app,
    deeplink: values.linkApp,
    url: values.linkApp,
    intent: values.intentApp,
    picked: values.pickedIntent,
    task: null,
  }[targetType];
  return (
    getAppIcon(apps, selection?.packageName) ??
    TYPE_ICONS[targetType === 'picked' ? 'intent' : targetType]
  );
}
