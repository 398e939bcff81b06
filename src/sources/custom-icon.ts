import type { CustomIcon, Icon } from '../model/icon';
import type { InstalledApp } from '../services/apps';
import { createAppIcon } from './app-source';

/** Finds the image of an app icon, which differs from phone to phone. */
export function resolveCustomIcon(
  icon: CustomIcon,
  apps: readonly InstalledApp[],
): Icon {
  if (icon.type === 'glyph') {
    return icon;
  }
  return createAppIcon(
    apps.find(app => app.packageName === icon.packageName)?.iconUri,
  );
}
