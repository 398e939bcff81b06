import { act, screen } from '@testing-library/react-native';
import { selectUserData } from '../../src/store/backup/user-data';
import { loadRuntime } from '../../src/store/runtime';
import { deleteShortcut } from '../../src/store/search/delete-shortcut';
import { createCustomShortcut } from '../support/custom-shortcuts';
import {
  listRowTitles,
  openSettings,
  pressControl,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
} from '../support/render-app';

test('acceptance 11: deleted shortcuts return from a backup, and a corrupted file changes nothing', async () => {
  const shortcuts = ['Zebra wiki', 'Zebra rota'].map(title =>
    createCustomShortcut(title),
  );
  const phone = await startApp({}, { customShortcuts: { shortcuts } });
  const { store } = await loadRuntime(phone.services);
  await openSettings('Backup and restore');
  await pressControl('Save a backup');
  await screen.findByText('Backup saved');
  const [document] = phone.state.savedDocuments;
  await act(async () =>
    shortcuts.forEach(({ id }) => store.dispatch(deleteShortcut(id))),
  );
  const dataBefore = selectUserData(store.getState());
  expect(dataBefore.shortcuts).toEqual([]);

  await updatePhone(phone, {
    pickedDocument: { ...document, text: document.text.slice(0, -40) },
  });
  await pressControl('Restore from a file');
  await screen.findByText(/This backup is damaged/);
  expect(selectUserData(store.getState())).toEqual(dataBefore);

  await updatePhone(phone, { pickedDocument: document });
  await pressControl('Restore from a file');
  await pressControl('Restore');
  await screen.findByText('Backup restored');
  await restartApp(phone);
  await typeQuery('zebra');
  expect(listRowTitles().sort()).toEqual(['Zebra rota', 'Zebra wiki']);
});
