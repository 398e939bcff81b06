import type { Shortcut } from '../model/shortcut';
import type { HomeScreenShortcut } from '../services/host';

export function toHomeScreenShortcut({
  id,
  title,
  icon,
}: Shortcut): HomeScreenShortcut {
  const photoUri = icon.type === 'avatar' ? icon.photoUri : undefined;
  const iconUri = icon.type === 'image' ? icon.uri : photoUri;
  return { shortcutId: id, label: title, iconUri };
}
