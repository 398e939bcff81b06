export function launchShortcut(shortcut) {
  if (!shortcut.target) {
    throw new TypeError('target is missing');
  }
  return shortcut.target.length;
}
