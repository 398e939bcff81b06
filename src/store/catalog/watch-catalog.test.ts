import {
  createApp,
  createContactRows,
  createFakePhone,
  createFile,
} from '../../../test/fakes';
import { ServiceError } from '../../services/service-error';
import { contactSource } from '../../sources/contact-source';
import { fileSource } from '../../sources/file-source';
import { loadRuntime } from '../runtime';
import { selectSourceState, selectSystemUsage } from './catalog-selectors';
import { loadSource } from './load-source';
import { watchCatalog } from './watch-catalog';

const contactRows = createContactRows({ name: 'Ana' });

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function waitForMicrotasks() {
  return jest.requireActual('node:timers/promises').setImmediate();
}

async function startCatalog(phoneState = {}) {
  const phone = createFakePhone({ contactRows, ...phoneState });
  const { store } = await loadRuntime(phone.services);
  jest.useFakeTimers();
  store.dispatch(watchCatalog());
  await jest.runAllTimersAsync();
  const getSource = id => selectSourceState(store.getState(), id);
  return { phone, store, getSource };
}

test('a burst of changes causes one reload', async () => {
  const { phone, getSource } = await startCatalog();
  const listRows = jest.spyOn(phone.services.contacts, 'listRows');

  for (const name of ['Bo', 'Cy', 'Di']) {
    phone.update({ contactRows: createContactRows({ name }) });
  }
  await jest.runAllTimersAsync();

  expect(listRows).toHaveBeenCalledTimes(1);
  expect(getSource('contact').shortcuts).toMatchObject([{ title: 'Di' }]);
});

test('a reload with the same content keeps the same array', async () => {
  const { phone, getSource } = await startCatalog();
  const { shortcuts } = getSource('contact');

  phone.update({ contactRows: [...contactRows] });
  await jest.runAllTimersAsync();

  expect(getSource('contact').shortcuts).toBe(shortcuts);
});

test('a reload that changes only the last contact is stored', async () => {
  const listRows = name => [...contactRows, ...createContactRows({ name })];
  const { phone, getSource } = await startCatalog({
    contactRows: listRows('Bo'),
  });

  phone.update({ contactRows: listRows('Cy') });
  await jest.runAllTimersAsync();

  expect(getSource('contact').shortcuts).toMatchObject([
    { title: 'Ana' },
    { title: 'Cy' },
  ]);
});

test('a load that is superseded while it is compared is discarded', async () => {
  const createFiles = lastName =>
    ['a.pdf', lastName].map(name => createFile(name));
  const { phone, store, getSource } = await startCatalog({
    files: createFiles('b.pdf'),
  });
  // Each step of a sliced task now ends its slice.
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 20));
  phone.update({ files: createFiles('c.pdf') });
  void store.dispatch(loadSource(fileSource));
  await waitForMicrotasks();
  expect(getSource('file').loadId).not.toBeNull();

  phone.update({ permissions: { files: 'denied' } });
  void store.dispatch(loadSource(fileSource));
  await jest.advanceTimersByTimeAsync(100);

  expect(getSource('file')).toMatchObject({
    status: 'needs_permission',
    shortcuts: [],
  });
});

test('a load that ends after the permission was revoked is discarded', async () => {
  const { phone, store, getSource } = await startCatalog();
  jest
    .spyOn(phone.services.contacts, 'listRows')
    .mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 5000, contactRows)),
    );
  void store.dispatch(loadSource(contactSource));
  await jest.advanceTimersByTimeAsync(1000);

  phone.update({ permissions: { contacts: 'denied' } });
  phone.returnToApp();
  await jest.runAllTimersAsync();

  expect(getSource('contact')).toMatchObject({
    status: 'needs_permission',
    shortcuts: [],
  });
});

test.each([
  ['unknown', 'failed', 1],
  ['permission_denied', 'needs_permission', 0],
] as const)(
  'a reload rejected with %s leaves the status %s and %i item(s)',
  async (code, status, itemCount) => {
    const { phone, getSource } = await startCatalog();
    jest
      .spyOn(phone.services.contacts, 'listRows')
      .mockRejectedValue(new ServiceError(code, 'query failed'));

    phone.update({ contactRows: [] });
    await jest.runAllTimersAsync();

    expect(getSource('contact').status).toBe(status);
    expect(getSource('contact').shortcuts).toHaveLength(itemCount);
  },
);

test('opening Keyhop again does not list the files again', async () => {
  const { phone } = await startCatalog({ files: [createFile('a.pdf')] });
  const listFiles = jest.spyOn(phone.services.files, 'listFiles');

  phone.returnToApp();
  await jest.runAllTimersAsync();

  expect(listFiles).not.toHaveBeenCalled();
});

test('system usage applies to the personal copy of an app alone', async () => {
  const { store } = await startCatalog({
    apps: [
      createApp('Mail', 'com.mail'),
      createApp('Mail', 'com.mail', { userSerial: 10 }),
    ],
    appUsage: [
      {
        packageName: 'com.mail',
        foregroundMs: 1,
        lastUsedAt: Date.UTC(2027, 0, 15),
      },
    ],
  });
  expect([...selectSystemUsage(store.getState()).keys()]).toEqual([
    'app:com.mail',
  ]);
});
