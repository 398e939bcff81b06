import { createApp } from '../../../test/fakes';
import { startBackupRuntime } from '../../../test/support/backup-runtime';
import {
  overrideSaved,
  pinChanged,
  visibilityChanged,
} from '../search/customizations-slice';
import { launchRecorded } from '../search/usage-slice';
import { selectDeviceShortcuts } from './catalog-selectors';

function createActivities(classNames, userSerial?) {
  return {
    apps: classNames.map(className =>
      createApp(className, 'com.mail', { className, userSerial }),
    ),
  };
}

/** Starts with Inbox pinned, hidden, renamed and used. */
async function startWithReferences(phoneState) {
  const runtime = await startBackupRuntime(phoneState);
  const { store } = runtime;
  const { id } = selectDeviceShortcuts(store.getState(), 'app').find(
    ({ title }) => title === 'Inbox',
  );
  store.dispatch(pinChanged({ id, isPinned: true }));
  store.dispatch(visibilityChanged({ id, isHidden: true }));
  store.dispatch(overrideSaved({ id, title: 'Post', keywords: ['letters'] }));
  store.dispatch(launchRecorded({ id, query: 'in', now: 1 }));
  await runtime.loadDevice();
  return runtime;
}

/** The class name of the activity that has the pin, hidden flag, override and usage. */
function findReferencedActivity({ store }) {
  const state = store.getState();
  const [id] = state.customizations.pinnedIds;
  expect(state.customizations).toMatchObject({
    hiddenIds: [id],
    overrides: [{ id }],
  });
  expect(state.usage.records).toMatchObject([{ id }]);
  return selectDeviceShortcuts(state, 'app').find(entry => entry.id === id)
    ?.target.className;
}

// prettier-ignore
describe.each([
  ['a second activity', [['Inbox'], ['Chat', 'Inbox']], 'Inbox'],
  ['the removal of the other activity', [['Chat', 'Inbox'], ['Inbox']], 'Inbox'],
  ['a removal and its reversal', [['Chat', 'Inbox'], ['Inbox'], ['Chat', 'Inbox']], 'Inbox'],
  ['a time without the app', [['Inbox'], ['Chat', 'Inbox'], [], ['Chat', 'Inbox']], 'Inbox'],
  ['an icon switch through two activities', [['Inbox'], ['Dark', 'Inbox'], ['Dark']], 'Dark'],
  ['a replacement by two new activities', [['Inbox'], ['Home', 'Chat']], 'Home'],
  ['the removal of its own activity', [['Chat', 'Inbox'], ['Chat']], undefined],
])('the references of an app after %s', (_name, [firstVersion, ...updates], expected) => {
  test.each([undefined, 10])('with userSerial %s', async userSerial => {
    const runtime = await startWithReferences(createActivities(firstVersion, userSerial));
    for (const classNames of updates) {
      await runtime.loadDevice(createActivities(classNames, userSerial));
    }
    expect(findReferencedActivity(runtime)).toBe(expected);
  });

  test('while Keyhop is not running', async () => {
    let runtime = await startWithReferences(createActivities(firstVersion));
    for (const classNames of updates) {
      runtime = await startBackupRuntime({ ...runtime.phone.state, ...createActivities(classNames) });
    }
    expect(findReferencedActivity(runtime)).toBe(expected);
  });

  test('in a backup from before the update', async () => {
    const runtime = await startWithReferences(createActivities(firstVersion));
    const document = await runtime.exportDocument();
    const updated = await startBackupRuntime(createActivities(firstVersion));
    for (const classNames of updates) {
      await updated.loadDevice(createActivities(classNames));
    }
    await updated.restoreDocument(document);
    expect(findReferencedActivity(updated)).toBe(expected);
  });
});

test('references without a stored main activity move to the first activity', async () => {
  const { phone } = await startWithReferences(createActivities(['Inbox']));
  const storage = { ...phone.state.storage };
  delete storage['persist:mainActivities'];
  const restarted = await startBackupRuntime({
    ...createActivities(['Inbox', 'Chat']),
    storage,
  });
  expect(findReferencedActivity(restarted)).toBe('Inbox');
});

test('a restore finds the activity on a phone with another main activity', async () => {
  const both = createActivities(['Chat', 'Inbox']);
  const oldPhone = await startWithReferences(createActivities(['Inbox']));
  await oldPhone.loadDevice(both);
  const newPhone = await startBackupRuntime(createActivities(['Chat']));
  await newPhone.loadDevice(both);
  await newPhone.restoreDocument(await oldPhone.exportDocument());
  expect(findReferencedActivity(newPhone)).toBe('Inbox');
});
