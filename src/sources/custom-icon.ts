import type { CustomIcon, Icon } from '../model/icon';
import type { InstalledApp } from '../services/apps';

/** Finds the image of an app icon, which differs from phone to phone. */
export function resolveCustomIcon(
  icon: CustomIcon,
  apps: readonly InstalledApp[],
): Icon {
  if (icon.type === 'glyph') {
    return icon;
  }
  const uri = apps.find(app => app.packageName === icon.packageName)?.iconUri;
  return uri === undefined
    ? { type: 'glyph', glyph: 'app-window', tint: 'gray' }
    : { type: 'image', uri };
}
