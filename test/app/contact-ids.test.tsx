import { screen, waitFor } from '@testing-library/react-native';
import { createContactRows } from '../fakes';
import {
  launchTopResult,
  listRowTitles,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
} from '../support/render-app';

const BELLA_ID = 'contact:lookup-1';
const bellaRows = createContactRows({ id: 1, name: 'Bella Ortiz' });
/** Android gives a contact a new lookup key when a messenger's entry is linked to it. */
const linkedRows = bellaRows.map(row => ({
  ...row,
  lookupKey: 'lookup-1.whatsapp-7',
}));

function startWithCustomizations(contactRows, changes) {
  const customizations = { pinnedIds: [], hiddenIds: [], overrides: [] };
  return startApp(
    { contactRows },
    { customizations: { ...customizations, ...changes } },
  );
}

describe('a contact whose lookup key changed', () => {
  test('keeps its pin and the name that the user gave it', async () => {
    await startWithCustomizations(linkedRows, {
      pinnedIds: [BELLA_ID],
      overrides: [{ id: BELLA_ID, title: 'Sis' }],
    });
    expect(await screen.findByText('Sis')).toBeOnTheScreen();
  });

  test('stays hidden', async () => {
    const phone = await startWithCustomizations(bellaRows, {
      hiddenIds: [BELLA_ID],
    });
    await updatePhone(phone, { contactRows: linkedRows });
    await typeQuery('bella');
    expect(screen.queryByText('Bella Ortiz')).toBeNull();
  });

  test('keeps what the ranking learned', async () => {
    const phone = await startApp({ contactRows: bellaRows });
    await launchTopResult(phone, 'bella');
    await restartApp(phone, { contactRows: linkedRows });
    expect(listRowTitles()).toEqual(['Bella Ortiz']);
  });

  test('still opens from its home-screen icon', async () => {
    const phone = await startApp({
      contactRows: linkedRows,
      entryRequest: { type: 'launch', shortcutId: BELLA_ID },
    });
    await waitFor(() => expect(phone.state.launches).toHaveLength(1));
  });
});

test("a deleted contact's pin does not move to another contact", async () => {
  await startWithCustomizations(createContactRows({ id: 2, name: 'Ben Ode' }), {
    pinnedIds: [BELLA_ID],
  });
  expect(screen.queryByText('Ben Ode')).toBeNull();
});
