import type { Target } from '../../model/target';
import { createPreloadedSource } from './preloaded-source';

function createScreenTarget(name: string): Target {
  return { type: 'intent', intent: { action: `android.settings.${name}` } };
}

const MAIN_SCREEN = createScreenTarget('SETTINGS');

/** A manufacturer may leave out any screen but the main one. */
function openScreen(name: string): Target {
  return { type: 'fallback', targets: [createScreenTarget(name), MAIN_SCREEN] };
}

// prettier-ignore
export const settingSource = createPreloadedSource('setting', {
  main: ['settings', 'gray', MAIN_SCREEN],
  wifi: ['wifi', 'blue', openScreen('WIFI_SETTINGS')],
  bluetooth: ['bluetooth', 'blue', openScreen('BLUETOOTH_SETTINGS')],
  mobileNetwork: ['signal', 'green', openScreen('DATA_ROAMING_SETTINGS')],
  airplaneMode: ['plane', 'orange', openScreen('AIRPLANE_MODE_SETTINGS')],
  display: ['sun', 'amber', openScreen('DISPLAY_SETTINGS')],
  sound: ['volume-2', 'pink', openScreen('SOUND_SETTINGS')],
  doNotDisturb: ['bell-off', 'violet', openScreen('ZEN_MODE_PRIORITY_SETTINGS')],
  battery: ['battery-charging', 'green', openScreen('BATTERY_SAVER_SETTINGS')],
  storage: ['hard-drive', 'teal', openScreen('INTERNAL_STORAGE_SETTINGS')],
  apps: ['layout-grid', 'blue', openScreen('MANAGE_APPLICATIONS_SETTINGS')],
  location: ['map-pin', 'red', openScreen('LOCATION_SOURCE_SETTINGS')],
  security: ['shield', 'green', openScreen('SECURITY_SETTINGS')],
  accessibility: ['accessibility', 'violet', openScreen('ACCESSIBILITY_SETTINGS')],
  dateTime: ['clock', 'orange', openScreen('DATE_SETTINGS')],
  language: ['languages', 'teal', openScreen('LOCALE_SETTINGS')],
  keyboard: ['keyboard', 'gray', openScreen('INPUT_METHOD_SETTINGS')],
  nfc: ['nfc', 'blue', openScreen('NFC_SETTINGS')],
  about: ['info', 'gray', openScreen('DEVICE_INFO_SETTINGS')],
});
