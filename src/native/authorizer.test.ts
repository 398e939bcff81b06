import { authorize } from 'react-native-app-auth';
import { authorizer } from './authorizer';

jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const PROVIDER = {
  id: 'spotify',
  authorizationEndpoint: 'https://accounts.example/authorize',
  clientId: 'client',
  redirectUri: 'https://keyhop.example/oauth/spotify/callback',
  scopes: ['library'],
  usesPkce: true,
  additionalParameters: {},
};

test('returns the code and verifier for the server to exchange', async () => {
  authorize.mockResolvedValue({ authorizationCode: 'c', codeVerifier: 'v' });

  expect(await authorizer.authorize(PROVIDER)).toEqual({
    code: 'c',
    codeVerifier: 'v',
  });
  expect(authorize).toHaveBeenCalledWith(
    expect.objectContaining({ skipCodeExchange: true, usePKCE: true }),
  );
});

test.each([
  ['access_denied', 'The user declined'],
  ['authentication_error', 'User cancelled flow'],
  ['authentication_error', 'Data intent is null'],
])('treats %s "%s" as a cancellation', async (code, message) => {
  authorize.mockRejectedValue({ code, message });

  expect(await authorizer.authorize(PROVIDER)).toBeNull();
});

test.each([
  ['browser_not_found', 'No browser', 'no_handler'],
  ['authentication_error', 'Response state param did not match', 'unknown'],
])('rejects %s "%s" as %s', async (code, message, expectedCode) => {
  authorize.mockRejectedValue({ code, message });

  await expect(authorizer.authorize(PROVIDER)).rejects.toMatchObject({
    code: expectedCode,
  });
});
