import { createApp, createContactRows } from '../../../test/fakes';
import { createBackupDocument } from '../../../test/support/backup';
import { startBackupRuntime } from '../../../test/support/backup-runtime';
import { overrideSaved, pinChanged } from '../search/customizations-slice';
import { launchRecorded } from '../search/usage-slice';

const BELLA = { name: 'Bella Ortiz', phones: ['+1 415 555 0134'] };
const UNMATCHED = expect.stringMatching(/^unmatched:/);

/** The contact at index 0 gets the id `contact:lookup-<firstId>`. */
function createContacts(firstId, contacts) {
  const contactRows = contacts.flatMap((contact, index) =>
    createContactRows({ ...contact, id: firstId + index }),
  );
  return { contactRows };
}

function createApps(...overrides) {
  return { apps: overrides.map(entry => createApp('Mail', 'com.mail', entry)) };
}

/** Exports from a phone on which `id` is pinned, renamed and used. */
async function exportWithReferences(phoneState, id) {
  const { store, exportDocument } = await startBackupRuntime(phoneState);
  store.dispatch(pinChanged({ id, isPinned: true }));
  store.dispatch(overrideSaved({ id, title: 'Renamed' }));
  store.dispatch(launchRecorded({ id, query: 'b', now: 1 }));
  return exportDocument();
}

function expectReferences({ store }, id) {
  const { customizations, usage } = store.getState();
  expect(customizations.pinnedIds).toEqual([id]);
  expect(customizations.overrides).toEqual([{ id, title: 'Renamed' }]);
  expect(usage.records).toMatchObject([{ id, launchCount: 1 }]);
}

async function restoreOnPhone(phoneState, document) {
  const runtime = await startBackupRuntime(phoneState);
  expect(await runtime.restoreDocument(document)).toBe('restored');
  return runtime;
}

function exportBella() {
  return exportWithReferences(createContacts(1, [BELLA]), 'contact:lookup-1');
}

const NAMESAKE = { ...BELLA, phones: ['+1 415 555 0999'] };
const BY_EMAIL = { name: 'Sam', emails: ['sam@example.com'] };

// prettier-ignore
test.each([
  ['a national spelling', [BELLA], [{ name: 'bella ortiz', phones: ['(415) 555-0134'] }], 'contact:lookup-11'],
  ['a namesake beside it', [BELLA], [NAMESAKE, BELLA], 'contact:lookup-12'],
  ['only an e-mail address', [BY_EMAIL], [{ name: 'Sam' }, BY_EMAIL], 'contact:lookup-12'],
  ['only a name', [{ name: 'Sam' }], [{ name: 'Sam' }], 'contact:lookup-11'],
  ['only a namesake', [BELLA], [NAMESAKE], UNMATCHED],
  ['only a housemate', [BELLA], [{ ...BELLA, name: 'Luis Ortiz' }], UNMATCHED],
  ['a duplicate on the new phone', [BELLA], [BELLA, BELLA], UNMATCHED],
  ['a duplicate on the old phone', [BELLA, BELLA], [BELLA], UNMATCHED],
])('a contact with %s', async (_name, oldContacts, newContacts, expectedId) => {
  const document = await exportWithReferences(createContacts(1, oldContacts), 'contact:lookup-1');
  expectReferences(await restoreOnPhone(createContacts(11, newContacts), document), expectedId);
});

// prettier-ignore
test.each([
  ['now names another contact', [{ name: 'Sam' }, BELLA], 'contact:lookup-2'],
  ['names a renamed contact', [{ ...BELLA, name: 'Bella Lund' }], 'contact:lookup-1'],
  ['names one of two duplicates', [BELLA, BELLA], 'contact:lookup-1'],
])('a lookup key that %s', async (_name, contacts, expectedId) => {
  expectReferences(await restoreOnPhone(createContacts(1, contacts), await exportBella()), expectedId);
});

const [INBOX, CHAT] = [{ className: 'Inbox' }, { className: 'Chat' }];

// prettier-ignore
test.each([
  ['another work serial', [{}, { userSerial: 10 }], 'app:com.mail@10', [{}, { userSerial: 11 }], 'app:com.mail@11'],
  ['no work profile', [{ userSerial: 10 }], 'app:com.mail@10', [{}], UNMATCHED],
  ['two other profiles', [{ userSerial: 10 }], 'app:com.mail@10', [{ userSerial: 11 }, { userSerial: 12 }], UNMATCHED],
  ['a second activity', [INBOX], 'app:com.mail', [CHAT, INBOX], 'app:com.mail/Inbox'],
  ['only the same activity', [CHAT, INBOX], 'app:com.mail/Inbox', [INBOX], 'app:com.mail'],
  ['only the other activity', [CHAT, INBOX], 'app:com.mail/Chat', [INBOX], UNMATCHED],
])('an app with %s', async (_name, oldApps, id, newApps, expectedId) => {
  const document = await exportWithReferences(createApps(...oldApps), id);
  expectReferences(await restoreOnPhone(createApps(...newApps), document), expectedId);
});

test('a contact attaches when permission is granted after a restart', async () => {
  const { phone } = await restoreOnPhone(
    { ...createContacts(11, [BELLA]), permissions: { contacts: 'denied' } },
    await exportBella(),
  );
  const restarted = await startBackupRuntime(phone.state);
  expectReferences(restarted, UNMATCHED);

  await restarted.loadDevice({ permissions: { contacts: 'granted' } });

  expectReferences(restarted, 'contact:lookup-11');
  expect(restarted.store.getState().backupHistory.unmatchedIdentities).toEqual(
    [],
  );
});

test('an unmatched contact travels on in the next backup', async () => {
  const secondPhone = await restoreOnPhone({}, await exportBella());
  const thirdPhone = await restoreOnPhone(
    createContacts(21, [BELLA]),
    await secondPhone.exportDocument(),
  );
  expectReferences(thirdPhone, 'contact:lookup-21');
});

test("a custom shortcut to a work app takes this phone's profile", async () => {
  const apps = [
    createApp('Gmail', 'com.google.android.gm', { userSerial: 14 }),
  ];
  const { store } = await restoreOnPhone({ apps }, createBackupDocument());
  const { shortcuts } = store.getState().customShortcuts;
  expect(
    shortcuts.find(({ id }) => id === 'custom:mail').target.userSerial,
  ).toBe(14);
});
