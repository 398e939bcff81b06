import { act, screen } from '@testing-library/react-native';
import { createContactRows, createFile } from '../fakes';
import {
  listRowTitles,
  openSettings,
  startApp,
  typeQuery,
  updatePhone,
  waitUntilIndexed,
} from '../support/render-app';

test('acceptance 1: "bo" ranks Bella Ortiz first, with call and text buttons', async () => {
  await startApp({
    contactRows: [
      ...createContactRows({ name: 'Bob Lane', phones: ['555 0101'] }),
      ...createContactRows({ name: 'Bella Ortiz', phones: ['555 0134'] }),
    ],
  });

  await typeQuery('bo');

  expect(listRowTitles()[0]).toBe('Bella Ortiz');
  expect(listRowTitles()).toContain('Bookstores');
  expect(
    screen.getByRole('button', { name: 'Call Bella Ortiz' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Text Bella Ortiz' }),
  ).toBeOnTheScreen();
});

test('acceptance 9: revoked file access removes file results and shows a Grant row', async () => {
  const phone = await startApp({ files: [createFile('Lease.pdf')] });
  await typeQuery('lease');
  expect(listRowTitles()).toContain('Lease.pdf');

  await updatePhone(phone, { permissions: { files: 'denied' } });
  await act(async () => phone.returnToApp());
  await waitUntilIndexed(phone);

  expect(listRowTitles()).not.toContain('Lease.pdf');
  await openSettings('Sources');
  expect(
    await screen.findByRole('button', { name: 'Grant Files' }),
  ).toBeOnTheScreen();
});
