import { screen } from '@testing-library/react-native';
import {
  listRowTitles,
  openTab,
  pressControl,
  startApp,
  typeQuery,
} from '../support/render-app';
import {
  fillField,
  openNewShortcut,
  saveShortcut,
} from '../support/shortcut-editor';

test('acceptance 4: an empty title blocks Save, and a valid URL saves a shortcut that search finds', async () => {
  const phone = await startApp();
  await openNewShortcut();
  await fillField('Web address', 'wiki.example.com');
  await pressControl('Save');
  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();

  await fillField('Name', 'Team wiki');
  await saveShortcut(phone);
  await openTab('Search');
  await typeQuery('team w');
  expect(listRowTitles()[0]).toBe('Team wiki');
});
