import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_THEME } from '../../src/model/theme';
import { loadRuntime } from '../../src/store/runtime';
import { openSettings, pressControl, startApp } from '../support/render-app';

async function openAppearance(phoneState = {}, themeChanges = {}) {
  const phone = await startApp(phoneState, {
    theme: { ...DEFAULT_THEME, ...themeChanges },
  });
  const { store } = await loadRuntime(phone.services);
  await openSettings('Appearance');
  return { phone, getTheme: () => store.getState().theme };
}

function findHexField() {
  return screen.findByLabelText('Any colour, as a hex code');
}

test('a swatch replaces the wallpaper accent', async () => {
  const { getTheme } = await openAppearance({ wallpaperColor: '#2E7D32' });
  await pressControl('Pink', 'radio');
  expect(getTheme()).toMatchObject({ accent: '#C7386F', useWallpaper: false });
});

test('the screen says when Android gives no wallpaper colour', async () => {
  await openAppearance();
  expect(await screen.findByText(/Android gives no colour/)).toBeTruthy();
  expect(screen.getByRole('radio', { name: 'Blue' })).toBeChecked();
});

test('six hex digits apply as they are typed', async () => {
  const { getTheme } = await openAppearance();
  await fireEvent.changeText(await findHexField(), 'aa5500');
  await screen.findByDisplayValue('#AA5500');
  expect(getTheme().accent).toBe('#AA5500');
});

test('three hex digits apply on Enter', async () => {
  const { getTheme } = await openAppearance();
  await fireEvent.changeText(await findHexField(), '#a50');
  expect(getTheme().accent).toBe(DEFAULT_THEME.accent);
  await fireEvent(await findHexField(), 'submitEditing');
  await screen.findByDisplayValue('#AA5500');
  expect(getTheme().accent).toBe('#AA5500');
});

test('an invalid hex code shows an error and changes nothing', async () => {
  const { getTheme } = await openAppearance();
  await fireEvent.changeText(await findHexField(), 'teal');
  await fireEvent(await findHexField(), 'blur');
  await screen.findByText(/Use 3 or 6/);
  expect(getTheme()).toMatchObject(DEFAULT_THEME);
});

test('leaving the hex field untouched keeps the wallpaper theme', async () => {
  const { getTheme } = await openAppearance();
  await fireEvent(await findHexField(), 'blur');
  expect(getTheme().useWallpaper).toBe(true);
});

test('dark mode reaches the system bars', async () => {
  const { phone } = await openAppearance();
  await pressControl('Dark', 'radio');
  expect(phone.state.hasDarkSystemBars).toBe(true);
});

test('the font size steps up to its limit', async () => {
  const { getTheme } = await openAppearance({}, { fontScale: 1.35 });
  for (let step = 0; step < 2; step++) {
    await fireEvent(
      await screen.findByRole('slider', { name: 'Font size' }),
      'accessibilityAction',
      { nativeEvent: { actionName: 'increment' } },
    );
  }
  expect(getTheme().fontScale).toBe(1.4);
});

test('the preview follows the source tag switch', async () => {
  await openAppearance();
  await screen.findByText('Contact');
  await pressControl(/^Source tags/, 'switch');
  expect(screen.queryByText('Contact')).toBeNull();
});

test('a reset can be undone', async () => {
  const changes = { radius: 2, density: 'compact' };
  const { getTheme } = await openAppearance({}, changes);
  await pressControl('Reset appearance');
  expect(getTheme()).toMatchObject(DEFAULT_THEME);
  await pressControl('Undo');
  expect(getTheme()).toMatchObject(changes);
});
