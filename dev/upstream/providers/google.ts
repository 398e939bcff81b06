import { formatStandardTokens, type StandInProvider } from '../provider';

/** The OAuth behaviour that YouTube and Google Calendar share. */
export const googleOAuth: Omit<
  StandInProvider,
  'id' | 'name' | 'brandColor' | 'permissions' | 'api'
> = {
  clientAuthentication: 'body',
  requiresPkce: false,
  rotatesRefreshToken: false,
  issuesRefreshToken: parameters => parameters.access_type === 'offline',
  formatTokens: formatStandardTokens,
  rejectGrant: c =>
    c.json(
      {
        error: 'invalid_grant',
        error_description: 'Token has been expired or revoked.',
      },
      400,
    ),
  rejectAccessToken: c =>
    c.json(
      {
        error: {
          code: 401,
          message: 'Invalid Credentials',
          errors: [
            {
              domain: 'global',
              reason: 'authError',
              message: 'Invalid Credentials',
            },
          ],
        },
      },
      401,
    ),
};
