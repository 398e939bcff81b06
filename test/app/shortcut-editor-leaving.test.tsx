import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createApp } from '../fakes';
import {
  answerDialog,
  listRowTitles,
  longPressControl,
  openTab,
  pressControl,
  startApp,
  updatePhone,
} from '../support/render-app';
import {
  fillField,
  listStoredShortcuts,
  openNewShortcut,
  openStoredShortcut,
  readStoredSlice,
  saveShortcut,
  WIKI,
} from '../support/shortcut-editor';

const CLOCK = createApp('Clock', 'com.example.clock');
const SHARE_REQUEST = { type: 'share', text: 'Soup https://example.com/soup' };

async function pressBackKey() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function sendEntryRequest(phone, request) {
  await act(async () => phone.sendEntryRequest(request));
}

async function openClock() {
  const phone = await startApp({ apps: [CLOCK] });
  await openTab('Shortcuts');
  await pressControl(/^Clock/);
  await screen.findByLabelText('Name');
  return phone;
}

test('leaving with changes asks first', async () => {
  await openStoredShortcut();
  await fillField('Name', 'Handbook');
  await pressControl('Back');
  await answerDialog('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Handbook');

  await pressControl('Back');
  await answerDialog('Discard');
  await waitFor(() => expect(listRowTitles()[0]).toBe('Team wiki'));
});

test('the Back key leaves an unchanged form without asking', async () => {
  await openStoredShortcut();
  await pressBackKey();
  expect(screen.getByLabelText('Filter shortcuts')).toBeOnTheScreen();
});

test('the Back key leaves a picker first, and then asks about the form', async () => {
  await startApp({ apps: [CLOCK] });
  await openNewShortcut('App');
  await pressControl(/Choose an app/);
  await pressControl('Clock');
  await screen.findByText('Choose a screen');
  await pressBackKey();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Clock');
  expect(screen.queryByTestId('confirm-dialog')).toBeNull();

  await pressBackKey();
  await answerDialog('Discard');
  expect(await screen.findByLabelText('Filter shortcuts')).toBeOnTheScreen();
});

test('the Back key asks before it drops a shared link', async () => {
  await startApp({ entryRequest: SHARE_REQUEST });
  await screen.findByLabelText('Name');
  await pressBackKey();
  expect(screen.getByTestId('confirm-dialog')).toBeOnTheScreen();
});

test('a link shared over an open form leaves that form beneath', async () => {
  const phone = await openStoredShortcut();
  await fillField('Name', 'Handbook');
  await sendEntryRequest(phone, SHARE_REQUEST);
  await screen.findByDisplayValue('Soup');
  await pressControl('Save');
  expect(await screen.findByDisplayValue('Handbook')).toBeOnTheScreen();
});

test('the overlay keeps the form and its picker, and asks nothing', async () => {
  const phone = await openStoredShortcut();
  await fillField('Name', 'Handbook');
  await pressControl(/^Open with/);
  await sendEntryRequest(phone, { type: 'overlay' });
  await pressBackKey();
  expect(phone.state.isClosed).toBe(true);
  expect(screen.queryByTestId('confirm-dialog')).toBeNull();

  await sendEntryRequest(phone, { type: 'tabs' });
  await pressControl('Any app');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Handbook');
});

test('a shortcut deleted beneath its open form is stored again by Save', async () => {
  const phone = await openStoredShortcut();
  await fillField('Name', 'Handbook');
  await sendEntryRequest(phone, { type: 'overlay', text: 'team wiki' });
  await longPressControl(/^Team wiki/);
  await pressControl('Delete');
  await sendEntryRequest(phone, { type: 'tabs' });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Handbook');
  expect(screen.getByText(/Save brings it back/)).toBeOnTheScreen();

  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)).toMatchObject([
    { id: WIKI.id, title: 'Handbook' },
  ]);
});

test('a typed name outlasts an app that leaves the phone and returns', async () => {
  const phone = await openClock();
  await fillField('Name', 'Alarms');
  await updatePhone(phone, { apps: [] });
  expect(screen.getByText(/no longer on your phone/)).toBeOnTheScreen();

  await updatePhone(phone, { apps: [CLOCK] });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Alarms');
});

test('a name that its source changes meanwhile is not stored as a rename', async () => {
  const phone = await openClock();
  await fillField('Keywords', 'wake');
  await updatePhone(phone, { apps: [{ ...CLOCK, label: 'Time' }] });
  await saveShortcut(phone);
  expect(readStoredSlice(phone, 'customizations').overrides).toEqual([
    { id: 'app:com.example.clock', keywords: ['wake'] },
  ]);
});

test('a failed write keeps a rename in the form and out of search', async () => {
  const phone = await openClock();
  await fillField('Name', 'Alarms');
  await updatePhone(phone, { storageFailure: 'write' });
  await pressControl('Save');
  await screen.findByText(/^Not saved/);
  await pressBackKey();
  await answerDialog('Discard');
  await waitFor(() => expect(listRowTitles()[0]).toBe('Clock'));
});
