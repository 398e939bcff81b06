import { createContactRows } from '../../test/fakes';
import { listShortcuts } from '../../test/support/sources';
import { contactSource } from './contact-source';

async function readContact(details, rowChanges = {}) {
  const contactRows = createContactRows({ name: 'Ana', ...details }).map(
    row => ({ ...row, ...rowChanges }),
  );
  return (await listShortcuts(contactSource, { contactRows }))[0];
}

test.each([
  [{ phones: ['555 0101'] }, ['Call Ana', 'Text Ana']],
  [{ emails: ['ana@example.com'] }, ['E-mail Ana']],
  [{ phones: ['*135#'] }, ['Call Ana']],
  [{ phones: [' '] }, []],
])('a contact with %j has the buttons %j', async (details, expectedLabels) => {
  const { buttons = [] } = await readContact(details);
  expect(buttons.map(({ label }) => label)).toEqual(expectedLabels);
});

test('other tasks run while a slow phone converts its contacts', async () => {
  let now = 0;
  const clockSpy = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => (now += 20));
  const otherTask = jest.fn();
  setTimeout(otherTask, 0);

  await readContact({});
  clockSpy.mockRestore();

  expect(otherTask).toHaveBeenCalled();
});

test('the buttons use the default number', async () => {
  const { buttons } = await readContact({
    phones: ['555 0101', { value: '555 0102', isDefault: true }],
  });
  expect(buttons?.[0].target).toEqual({
    type: 'call',
    phoneNumber: '555 0102',
  });
});

test.each([
  ['+44 20 7946 0958', '020 7946 0958', 1],
  ['+1 (415) 555-0134', '4155550134', 1],
  ['0044 20 7946 0958', '+442079460958', 1],
  ['+44 20 7946 0958', '+49 20 7946 0958', 2],
  ['*135#', '135', 2],
  ['112', '9112', 2],
])('%s and %s are %i number(s)', async (first, second, expectedCount) => {
  const { phoneNumbers } = await readContact({ phones: [first, second] });
  expect(phoneNumbers).toHaveLength(expectedCount);
});

test.each([
  [{ company: 'Acme', phones: ['555 0101'] }, 'Acme'],
  [{ phones: ['555 0101'], emails: ['a@example.com'] }, '555 0101'],
  [{ emails: ['a@example.com'] }, 'a@example.com'],
])('a contact with no name and %j is titled %s', async (details, title) => {
  expect((await readContact({ name: null, ...details })).title).toBe(title);
});

test('a contact whose columns are all null is skipped', async () => {
  const nullColumns = { displayName: null, lookupKey: null, value: null };
  expect(await readContact({ phones: ['1'] }, nullColumns)).toBeUndefined();
});

test('a contact keeps its id when a sync renumbers it', async () => {
  const before = await readContact({ id: 7 });
  const after = await readContact({ id: 7 }, { contactId: 900 });
  expect(after.id).toBe(before.id);
});

test('a contact without a lookup key opens by its row id', async () => {
  const { target } = await readContact({ id: 7 }, { lookupKey: null });
  expect(target).toMatchObject({
    intent: { data: 'content://com.android.contacts/contacts/7' },
  });
});

test('every contact of a list longer than one batch is listed', async () => {
  const contactRows = Array.from({ length: 250 }, (_, index) =>
    createContactRows({ name: `Person ${index}` }),
  ).flat();
  expect(await listShortcuts(contactSource, { contactRows })).toHaveLength(250);
});
