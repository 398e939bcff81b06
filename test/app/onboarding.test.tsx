import { act, screen } from '@testing-library/react-native';
import { loadRuntime } from '../../src/store/runtime';
import {
  createContactRows,
  createFakePhone,
  createPermissions,
} from '../fakes';
import {
  listRowTitles,
  openSettings,
  pressControl,
  renderApp,
  restartApp,
  startApp,
  typeQuery,
  updatePhone,
  waitUntilIndexed,
} from '../support/render-app';

async function startOnboarding({ skipCount = 0, ...phoneState } = {} as any) {
  const phone = await renderApp(
    createFakePhone({
      ...phoneState,
      permissions: {
        ...createPermissions('denied'),
        ...phoneState.permissions,
      },
    }),
  );
  await pressControl('Get started');
  for (let index = 0; index < skipCount; index++) {
    await pressControl('Skip');
  }
  return phone;
}

test('allowing each step ends in a search that finds contacts', async () => {
  const phone = await startOnboarding({
    contactRows: createContactRows({ name: 'Ana Lind' }),
  });
  for (const name of [
    'usage access',
    'contacts',
    'file access',
    'notification access',
  ]) {
    await pressControl(`Allow ${name}`);
    await pressControl('Continue');
  }
  await pressControl('Keep them off');
  await pressControl('Start searching');
  await waitUntilIndexed(phone);
  await typeQuery('al');

  expect(phone.state.permissionRequests).toEqual([
    'usage',
    'contacts',
    'files',
    'notifications',
  ]);
  expect(listRowTitles()[0]).toBe('Ana Lind');
});

test('every step can be skipped, and onboarding does not come back', async () => {
  const phone = await startOnboarding({ skipCount: 4 });
  await pressControl('Keep them off');
  await pressControl('Start searching');
  await restartApp(phone);

  expect(phone.state.permissionRequests).toEqual([]);
  expect(await screen.findByRole('tab', { name: 'Search' })).toBeSelected();
});

test('Back returns to the previous step', async () => {
  await startOnboarding({ skipCount: 1 });
  await pressControl('Back');
  expect(
    await screen.findByRole('button', { name: 'Allow usage access' }),
  ).toBeOnTheScreen();
});

test('a step shows the real state on return from system settings', async () => {
  const phone = await startOnboarding({ permissionAnswer: 'denied' });
  await pressControl('Allow usage access');
  expect(screen.queryByText('Allowed')).toBeNull();

  await updatePhone(phone, { permissions: { usage: 'granted' } });
  await act(async () => phone.returnToApp());

  expect(await screen.findByText('Allowed')).toBeOnTheScreen();
});

test.each([
  ['blocked', 1, 'Allow contacts', /Android no longer asks/],
  ['restricted', 3, 'Allow notification access', /Allow restricted settings/],
])(
  'a %s permission is explained and leads to App info',
  async (permissionAnswer, skipCount, name, explanation) => {
    const phone = await startOnboarding({ skipCount, permissionAnswer });
    await pressControl(name);
    expect(await screen.findByText(explanation)).toBeOnTheScreen();

    await pressControl('Open App info');
    expect(phone.state.launches).toMatchObject([{ type: 'app_info' }]);
  },
);

test.each([
  ['Turn on suggestions', true],
  ['Keep them off', false],
])('"%s" sets suggestionsOn to %s', async (name, suggestionsOn) => {
  const phone = await startOnboarding({ skipCount: 4 });
  expect(
    screen.getByText(/what you type goes .* to a suggestion service/),
  ).toBeOnTheScreen();
  await pressControl(name);

  const { store } = await loadRuntime(phone.services);
  expect(store.getState().settings).toMatchObject({
    suggestionsOn,
    suggestionsAsked: true,
  });
});

describe('launcher set-up', () => {
  async function openLauncherSetup(phoneState = {}) {
    const phone = await startApp(phoneState);
    await openSettings('Open from anywhere');
    return phone;
  }

  test.each([
    ['com.teslacoilsw.launcher', 'Nova'],
    ['com.example.home', 'Other'],
  ])('with %s as home, %s is selected', async (homePackageName, name) => {
    await openLauncherSetup({ homePackageName });
    expect(
      await screen.findByRole('radio', { name, checked: true }),
    ).toBeOnTheScreen();
  });

  test('choosing another launcher shows its steps', async () => {
    await openLauncherSetup();
    await pressControl('Niagara', 'radio');
    expect(screen.getByText(/Niagara Button/)).toBeOnTheScreen();
  });

  test('the widget, the icon and the tile can be added', async () => {
    const phone = await openLauncherSetup();
    await pressControl(/^Add the search widget/);
    await pressControl(/^Add a search icon/);
    await pressControl(/^Add the Quick Settings tile/);

    expect(phone.state.homeScreenRequests).toEqual([
      { type: 'widget' },
      {
        type: 'shortcut',
        shortcut: { shortcutId: null, label: 'Keyhop search' },
      },
      { type: 'tile' },
    ]);
  });

  test('Keyhop search can be listed as an app', async () => {
    const phone = await startApp();
    await openSettings('Open from anywhere');
    await pressControl(/^List Keyhop search as an app/, 'switch');
    expect(phone.state.isSearchAppListed).toBe(true);
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('a refusal to list Keyhop search is reported', async () => {
    const phone = await startApp();
    jest
      .spyOn(phone.services.homeScreen, 'setSearchAppListed')
      .mockRejectedValue(new Error('the component is missing'));
    await openSettings('Open from anywhere');
    await pressControl(/^List Keyhop search/, 'switch');
    expect(await screen.findByText(/did not make that/)).toBeOnTheScreen();
  });

  test('the assistant row opens the assistant settings', async () => {
    const phone = await openLauncherSetup();
    await pressControl(/^Make Keyhop your assistant/);
    expect(phone.state.launches).toMatchObject([
      { intent: { action: 'android.settings.VOICE_INPUT_SETTINGS' } },
    ]);
  });

  test('a refused request shows the manual steps', async () => {
    await openLauncherSetup({ isPinningSupported: false });
    await pressControl(/^Add the Quick Settings tile/);
    expect(await screen.findByText(/tap the pencil/)).toBeOnTheScreen();
  });
});
