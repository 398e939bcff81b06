import { act, screen } from '@testing-library/react-native';
import { MAX_FILE_COUNT } from '../../src/sources/file-source';
import {
  createApp,
  createContactRows,
  createConversation,
  createFakePhone,
  createFile,
} from '../fakes';
import {
  answerDialog,
  listRowTitles,
  openSettings,
  openTab,
  pressControl,
  renderApp,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
  waitUntilIndexed,
} from '../support/render-app';
import { createStoredRows } from '../support/stored-rows';

const PHONE_STATE = {
  apps: [createApp('Zed', 'com.zed')],
  contactRows: createContactRows({ name: 'Zoe' }),
  conversations: [createConversation('Zia', 'com.zed')],
  files: [createFile('Zoo.pdf')],
};
const APP_INFO_LAUNCH = { type: 'app_info', packageName: 'app.keyhop' };

async function listResults(query = 'z') {
  await typeQuery(query);
  return listRowTitles();
}

async function returnToSearch() {
  await pressControl('Back');
  await openTab('Search');
}

describe.each([
  ['contacts', 'Contacts', 'Zoe'],
  ['files', 'Files', 'Zoo.pdf'],
  ['notifications', 'Chats', 'Zia'],
])('without the %s permission', (permission, name, title) => {
  test('the source is hidden until Grant is answered', async () => {
    const phone = await startApp({
      ...PHONE_STATE,
      permissions: { [permission]: 'denied' },
    });
    expect(await listResults()).not.toContain(title);

    await openSettings('Sources.*1 needs permission');
    await pressControl(`Grant ${name}`);
    await waitUntilIndexed(phone);

    expect(
      screen.getByRole('switch', { name: new RegExp(`^${name}.*1 item`) }),
    ).toBeChecked();
    await returnToSearch();
    expect(await listResults()).toContain(title);
  });
});

test('a refusal leaves the Grant row', async () => {
  const phone = await startApp({
    permissions: { contacts: 'denied' },
    permissionAnswer: 'denied',
  });
  await openSettings('Sources');
  await pressControl('Grant Contacts');

  expect(phone.state.permissionRequests).toEqual(['contacts']);
  expect(screen.getByText('Needs permission')).toBeOnTheScreen();
});

test('a blocked permission is granted in App info and noticed on return', async () => {
  const phone = await startApp({
    ...PHONE_STATE,
    permissions: { contacts: 'blocked' },
  });
  await openSettings('Sources');
  await pressControl('Grant Contacts');
  expect(screen.getByText(/Android no longer asks/)).toBeOnTheScreen();
  await answerDialog('Open App info');
  expect(phone.state.launches).toEqual([APP_INFO_LAUNCH]);

  await updatePhone(phone, { permissions: { contacts: 'granted' } });
  await act(async () => phone.returnToApp());

  expect(
    await screen.findByRole('switch', { name: /^Contacts.*1 item/ }),
  ).toBeChecked();
});

test('a restricted permission leads to App info, and then to its own screen', async () => {
  const phone = await startApp({
    permissions: { notifications: 'restricted' },
  });
  await openSettings('Sources');
  await pressControl('Grant Chats');
  expect(screen.getByText(/Allow restricted settings/)).toBeOnTheScreen();
  await answerDialog('Open App info');
  await pressControl('Grant Chats');

  expect(phone.state.launches).toEqual([APP_INFO_LAUNCH]);
  expect(phone.state.permissionRequests).toEqual(['notifications']);
});

test.each([
  ['usage', 'Grant Usage access'],
  ['phone', 'Grant Call at once'],
])('the %s permission can be granted', async (permission, name) => {
  await startApp({ permissions: { [permission]: 'denied' } });
  await openSettings('Sources');
  await pressControl(name);
  expect(screen.getAllByText('Allowed')).toHaveLength(2);
});

test('a permission screen that does not open is reported', async () => {
  const phone = await startApp({ permissions: { files: 'denied' } });
  jest
    .spyOn(phone.services.permissions, 'request')
    .mockRejectedValue(new Error('no activity'));
  await openSettings('Sources');
  await pressControl('Grant Files');
  expect(await screen.findByText(/That screen did not open/)).toBeOnTheScreen();
});

test('a source that is switched off stays out of search after a restart', async () => {
  const phone = await startApp(PHONE_STATE);
  await openSettings('Sources');
  await pressControl(/^Contacts/, 'switch');
  await restartApp(phone);

  const titles = await listResults();
  expect(titles).toContain('Zed');
  expect(titles).not.toContain('Zoe');
});

test('the source order decides a tie', async () => {
  await startApp(PHONE_STATE);
  expect((await listResults())[0]).toBe('Zoe');

  await openSettings('Sources');
  await pressControl('Move Apps');
  await pressControl('Move to top');
  await returnToSearch();

  expect((await listResults())[0]).toBe('Zed');
});

test('a failed source leaves the others working, and can be retried', async () => {
  const storage = createStoredRows({ onboarding: { isComplete: true } });
  const phone = createFakePhone({ ...PHONE_STATE, storage });
  jest
    .spyOn(phone.services.files, 'listFiles')
    .mockRejectedValueOnce(new Error('cursor is null'));
  await renderApp(phone);
  expect(await listResults()).toEqual(
    expect.arrayContaining(['Zoe', 'Zed', 'Zia']),
  );

  await openSettings('Sources.*Files could not be read');
  await pressControl('Try again');

  expect(
    await screen.findByRole('switch', { name: /^Files.*1 item/ }),
  ).toBeOnTheScreen();
});

test('Sources says when the file limit is reached', async () => {
  const files = Array.from({ length: MAX_FILE_COUNT + 1 }, (_, index) =>
    createFile(`${index}`),
  );
  await startApp({ files });
  await openSettings('Sources');
  expect(
    await screen.findByText('50,000 items, limit reached'),
  ).toBeOnTheScreen();
  expect(screen.getByText('File limit reached')).toBeOnTheScreen();
});
