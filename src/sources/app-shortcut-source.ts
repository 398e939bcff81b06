import { isTargetSafe } from '../launch/target-safety';
import { createShortcutId, type Shortcut } from '../model/shortcut';
import type { Target } from '../model/target';
import type { AppShortcut, InstalledApp } from '../services/apps';
import { createAppIcon, findApp } from './app-source';
import { removeDuplicates } from './collections';
import type { Source } from './source';

/** Returns nothing for a shortcut without an app, a label or a safe target. */
function createShortcut(
  { packageName, shortcutId, label, iconUri }: AppShortcut,
  target: Target,
  apps: readonly InstalledApp[],
): Shortcut[] {
  const app = findApp(apps, packageName);
  const title = label.trim();
  if (!app || !title || !isTargetSafe(target)) {
    return [];
  }
  return [
    {
      id: createShortcutId('app_shortcut', `${packageName}/${shortcutId}`),
      source: 'app_shortcut',
      title,
      subtitle: app.label,
      keywords: [`${app.label} ${title}`],
      icon: createAppIcon(iconUri ?? app.iconUri),
      target,
      packageName,
    },
  ];
}

export const appShortcutSource: Source = {
  id: 'app_shortcut',
  dependsOnApps: true,
  async load({ services: { appShortcuts }, apps }) {
    const [staticShortcuts, partnerShortcuts] = await Promise.all([
      appShortcuts.listStaticShortcuts(),
      // A faulty launcher must not take the static shortcuts with it.
      appShortcuts.listPartnerShortcuts().catch(() => []),
    ]);
    const shortcuts = [
      ...staticShortcuts.flatMap(entry =>
        createShortcut(entry, { type: 'intent', intent: entry.intent }, apps),
      ),
      ...partnerShortcuts.flatMap(entry => {
        const { packageName, shortcutId } = entry;
        return createShortcut(
          entry,
          { type: 'partner_shortcut', packageName, shortcutId },
          apps,
        );
      }),
    ];
    return { shortcuts: removeDuplicates(shortcuts, ({ id }) => id) };
  },
};
