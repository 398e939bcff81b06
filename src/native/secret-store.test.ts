import { ERROR_CODE, getGenericPassword } from 'react-native-keychain';
import { secretStore } from './secret-store';

jest.mock('react-native-keychain', () => ({
  ERROR_CODE: {
    INTERNAL_ERROR: 'E_INTERNAL_ERROR',
    STORAGE_ACCESS_ERROR: 'E_STORAGE_ACCESS_ERROR',
  },
  getGenericPassword: jest.fn(),
}));

test.each([
  [{ password: 'token' }, 'token'],
  [false, null],
])('reads the entry %j as %j', async (entry, expectedSecret) => {
  getGenericPassword.mockResolvedValue(entry);

  expect(await secretStore.getSecret('spotify')).toBe(expectedSecret);
});

test('reads a secret that no longer decrypts as missing', async () => {
  getGenericPassword.mockRejectedValue({ code: ERROR_CODE.INTERNAL_ERROR });

  expect(await secretStore.getSecret('spotify')).toBeNull();
});

test('does not report a secret as lost while the Keystore is unreachable', async () => {
  getGenericPassword.mockRejectedValue({
    code: ERROR_CODE.STORAGE_ACCESS_ERROR,
  });

  await expect(secretStore.getSecret('spotify')).rejects.toMatchObject({
    code: 'unavailable',
  });
});
