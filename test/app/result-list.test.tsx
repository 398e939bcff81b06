import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createApp, createContactRows } from '../fakes';
import {
  launchTopResult,
  listRowTitles,
  longPressControl,
  pressControl,
  startApp,
  typeQuery,
} from '../support/render-app';

const apps = [createApp('Zoom', 'us.zoom'), createApp('Zulip', 'com.zulip')];
const contactRows = [
  ...createContactRows({ name: 'Xavier', phones: ['555 0101'] }),
  ...createContactRows({ name: 'Xena', phones: ['555 0102'] }),
];

/** Shows the first query's top result, then reuses its row for the second's. */
async function reuseTopRow(firstQuery, secondQuery) {
  const phone = await startApp({ apps, contactRows });
  await typeQuery(firstQuery);
  await typeQuery(secondQuery);
  return phone;
}

test('a reused row opens the item that it shows', async () => {
  const phone = await reuseTopRow('zoo', 'zul');
  await pressControl(/^Zulip/);
  await waitFor(() =>
    expect(phone.state.launches).toMatchObject([{ packageName: 'com.zulip' }]),
  );
});

test('a reused row opens the sheet of the item that it shows', async () => {
  await reuseTopRow('zoo', 'zul');
  await longPressControl(/^Zulip/);
  await pressControl('Pin');
  await typeQuery('');
  expect(screen.getByRole('button', { name: 'Zulip' })).toBeOnTheScreen();
});

test("a reused row's button calls the contact that it shows", async () => {
  const phone = await reuseTopRow('xav', 'xen');
  await pressControl('Call Xena');
  await waitFor(() =>
    expect(phone.state.launches).toMatchObject([{ phoneNumber: '555 0102' }]),
  );
});

test("a contact's buttons leave the row with the contact", async () => {
  await reuseTopRow('xav', 'zul');
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('the cells that no result fills are hidden', async () => {
  await reuseTopRow('z', 'zulip');
  expect(listRowTitles()).toEqual(['Zulip']);
});

test('a touch removes the hidden cells, so a short list cannot scroll', async () => {
  await reuseTopRow('z', 'zulip');
  await fireEvent(screen.getByTestId('enter-target'), 'touchStart');
  expect(
    within(screen.getByTestId('result-list')).getAllByTestId('shortcut-title', {
      includeHiddenElements: true,
    }),
  ).toHaveLength(1);
});

test('a list that was touched shows every result of the next query', async () => {
  await reuseTopRow('z', 'zulip');
  await fireEvent(screen.getByTestId('enter-target'), 'touchStart');
  await typeQuery('z');
  expect(listRowTitles()).toEqual(expect.arrayContaining(['Zoom', 'Zulip']));
});

test('a hidden row opens nothing', async () => {
  const phone = await reuseTopRow('zoo', '');
  await fireEvent.press(
    screen.getByRole('button', { name: /^Zoom/, includeHiddenElements: true }),
  );
  await launchTopResult(phone, 'zul');
  expect(phone.state.launches).toMatchObject([{ packageName: 'com.zulip' }]);
});

test('the start view returns with the item that was just opened', async () => {
  const phone = await startApp({ apps });
  await launchTopResult(phone, 'zul');
  expect(listRowTitles()).toEqual(['Zulip']);
});
