import { screen, waitFor } from '@testing-library/react-native';
import { createApp, TASKER_PACKAGE_NAME } from '../fakes';
import { pressControl, startApp } from '../support/render-app';
import {
  fillField,
  listStoredShortcuts,
  openNewShortcut,
  openStoredShortcut,
  saveShortcut,
  WIKI,
} from '../support/shortcut-editor';

const packageName = 'com.example.clock';
const PHONE_STATE = {
  apps: [
    createApp('Clock', packageName),
    createApp('Tasker', TASKER_PACKAGE_NAME),
  ],
  tasks: [{ name: 'Lights off', projectName: null }],
};
const LAP_INTENT = { action: 'com.example.LAP', packageName };

test.each([
  ['app', { target: { type: 'app', packageName } }, { packageName }],
  [
    'deep link',
    { target: { type: 'deeplink', url: 'clock://lap', packageName } },
    { intent: { data: 'clock://lap', packageName } },
  ],
  [
    'task',
    { target: { type: 'task', taskName: 'Lights off' } },
    { taskName: 'Lights off' },
  ],
  [
    'picked',
    {
      id: 'widget:lap',
      source: 'widget',
      target: { type: 'intent', intent: LAP_INTENT },
    },
    { intent: LAP_INTENT },
  ],
])(
  'a stored %s target passes Test and Save unchanged',
  async (_type, changes, expectedLaunch) => {
    const stored = { ...WIKI, ...changes };
    const phone = await openStoredShortcut(stored, PHONE_STATE);
    await pressControl('Test');
    await waitFor(() =>
      expect(phone.state.launches).toMatchObject([expectedLaunch]),
    );

    await saveShortcut(phone);
    expect(listStoredShortcuts(phone)).toEqual([
      { ...stored, updatedAt: phone.state.now },
    ]);
  },
);

test('trying the other types changes nothing in a stored intent', async () => {
  const intent = {
    action: 'com.example.LAP',
    data: 'clock://lap',
    mimeType: 'text/plain',
    packageName,
    className: 'com.example.clock.Stopwatch',
    categories: ['com.example.FAST'],
    extras: [
      { key: 'isOn', type: 'boolean', value: true },
      { key: 'id', type: 'long', value: Number.MAX_SAFE_INTEGER },
    ],
  };
  const stored = { ...WIKI, target: { type: 'intent', intent } };
  const phone = await openStoredShortcut(stored, PHONE_STATE);
  for (const type of ['App', 'Deep link', 'Web page', 'Task', 'Intent']) {
    await pressControl(type, 'radio');
  }
  await saveShortcut(phone);
  expect(listStoredShortcuts(phone)).toEqual([
    { ...stored, updatedAt: phone.state.now },
  ]);
});

test('a typed intent that places a call is neither tested nor saved', async () => {
  const phone = await startApp();
  await openNewShortcut('Intent');
  await fillField('Name', 'Call');
  await fillField('Action', 'android.intent.action.CALL');
  await pressControl('Test');
  await screen.findByRole('alert');
  await pressControl('Save');
  expect(phone.state.launches).toEqual([]);
  expect(listStoredShortcuts(phone)).toEqual([]);
});
