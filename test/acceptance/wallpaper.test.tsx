import { act } from '@testing-library/react-native';
import { createPalette } from '../../src/theme/palette';
import { getSearchField, startApp, updatePhone } from '../support/render-app';

function getPrimaryColor(accent) {
  return createPalette({ accent, isDark: false, hasTintedSurfaces: true })
    .primary;
}

test('acceptance 10: search takes the accent of a changed wallpaper on the next opening', async () => {
  const phone = await startApp({ wallpaperColor: '#2E7D32' });
  expect(getSearchField().props.cursorColor).toBe(getPrimaryColor('#2E7D32'));

  await updatePhone(phone, { isForeground: false, wallpaperColor: '#B3261E' });
  await act(async () => phone.returnToApp());

  expect(getSearchField().props.cursorColor).toBe(getPrimaryColor('#B3261E'));
});
