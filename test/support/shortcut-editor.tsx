import { fireEvent, screen } from '@testing-library/react-native';
import { createCustomShortcut } from './custom-shortcuts';
import {
  openTab,
  pressControl,
  startApp,
  waitUntilIndexed,
} from './render-app';

export const WIKI = createCustomShortcut('Team wiki');

export async function openStoredShortcut(shortcut = WIKI, phoneState = {}) {
  const phone = await startApp(phoneState, {
    customShortcuts: { shortcuts: [shortcut] },
  });
  await openTab('Shortcuts');
  await pressControl(new RegExp(`^${shortcut.title}`));
  await screen.findByLabelText('Name');
  return phone;
}

export async function openNewShortcut(targetType?) {
  await openTab('Shortcuts');
  await pressControl('New shortcut');
  await screen.findByLabelText('Name');
  if (targetType) {
    await pressControl(targetType, 'radio');
  }
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses Save, and waits for the Shortcuts tab. */
export async function saveShortcut(phone) {
  await pressControl('Save');
  await screen.findByLabelText('Filter shortcuts');
  await waitUntilIndexed(phone);
}

export function readStoredSlice(phone, name) {
  return JSON.parse(phone.state.storage[`persist:${name}`] ?? '{}').state;
}

export function listStoredShortcuts(phone) {
  return readStoredSlice(phone, 'customShortcuts')?.shortcuts ?? [];
}
