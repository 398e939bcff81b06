import { launchShortcut } from './launcher';

globalThis.handlePress = function handlePress(shortcut) {
  return launchShortcut(shortcut) + 1;
};
