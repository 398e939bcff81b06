import { Hono, type Context } from 'hono';

import { renderConsentPage } from './consent-page';
import { GrantStore } from './grant-store';
import { TEST_LOGINS } from './logins';
import type { ApiEnvironment, StandInProvider } from './provider';
import { injectFaults, type Switches } from './switches';

const CLIENT_ID = 'keyhop-dev';
const CLIENT_SECRET = 'keyhop-dev-secret';

export function getProviderEnvironment(
  provider: StandInProvider,
  baseUrl: string,
): Record<string, string> {
  const prefix = provider.id.toUpperCase();
  return {
    [`${prefix}_CLIENT_ID`]: CLIENT_ID,
    [`${prefix}_CLIENT_SECRET`]: CLIENT_SECRET,
    [`${prefix}_AUTH_URL`]: `${baseUrl}/authorize`,
    [`${prefix}_TOKEN_URL`]: `${baseUrl}/token`,
    [`${prefix}_API_URL`]: `${baseUrl}/api`,
  };
}

/** Returns why the vendor would refuse this authorization request, if it would. */
function findAuthorizationError(
  provider: StandInProvider,
  parameters: Record<string, string>,
): string | undefined {
  if (parameters.client_id !== CLIENT_ID) {
    return `client_id must be ${CLIENT_ID}`;
  }
  if (!URL.canParse(parameters.redirect_uri ?? '')) {
    return 'redirect_uri must be an absolute URL';
  }
  if (provider.requiresPkce && parameters.code_challenge === undefined) {
    return 'code_challenge is required';
  }
  if (
    parameters.code_challenge !== undefined &&
    parameters.code_challenge_method !== 'S256'
  ) {
    return 'code_challenge_method must be S256';
  }
  return undefined;
}

async function readForm(
  c: Context,
): Promise<Record<string, string | undefined>> {
  return Object.fromEntries(new URLSearchParams(await c.req.text()));
}

function createAuthorizationRoutes(
  provider: StandInProvider,
  grants: GrantStore,
): Hono {
  return new Hono()
    .use(async (c, next) => {
      const error = findAuthorizationError(provider, c.req.query());
      return error === undefined ? next() : c.text(error, 400);
    })
    .get('/', c => c.html(renderConsentPage(provider)))
    .post('/', async c => {
      const parameters = c.req.query();
      const form = await readForm(c);
      const login = TEST_LOGINS.find(({ id }) => id === form.login);
      const redirectUrl = new URL(parameters.redirect_uri ?? '');
      if (form.decision === 'allow' && login !== undefined) {
        redirectUrl.searchParams.set(
          'code',
          grants.issueCode({ login, parameters }),
        );
      } else {
        redirectUrl.searchParams.set('error', 'access_denied');
      }
      if (parameters.state !== undefined) {
        redirectUrl.searchParams.set('state', parameters.state);
      }
      return c.redirect(redirectUrl, 303);
    });
}

/** Serves one provider's `/authorize`, `/token` and `/api`. */
export function createProviderRoutes(
  provider: StandInProvider,
  switches: Switches,
): Hono<ApiEnvironment> {
  const grants = new GrantStore(provider);
  const app = new Hono<ApiEnvironment>();

  app.route('/authorize', createAuthorizationRoutes(provider, grants));

  app.post('/token', injectFaults(switches), async c => {
    const form = await readForm(c);
    const isClientValid =
      provider.clientAuthentication === 'basic'
        ? c.req.header('Authorization') ===
          `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`
        : form.client_id === CLIENT_ID && form.client_secret === CLIENT_SECRET;
    if (!isClientValid) {
      return c.json({ error: 'invalid_client' }, 401);
    }
    const grantType = form.grant_type;
    if (grantType !== 'authorization_code' && grantType !== 'refresh_token') {
      return c.json({ error: 'unsupported_grant_type' }, 400);
    }
    if (grantType === 'refresh_token' && switches.fault === '401') {
      return provider.rejectGrant(c, grantType);
    }
    const tokens =
      grantType === 'refresh_token'
        ? grants.redeemRefreshToken(form.refresh_token ?? '')
        : grants.redeemCode(
            form.code ?? '',
            form.redirect_uri,
            form.code_verifier,
          );
    return tokens === undefined
      ? provider.rejectGrant(c, grantType)
      : c.json(provider.formatTokens(tokens, grantType));
  });

  app.use('/api/*', injectFaults(switches), async (c, next) => {
    const login = grants.findLogin(
      c.req.header('Authorization')?.match(/^Bearer (.+)/)?.[1] ?? '',
    );
    if (login === undefined || switches.fault === '401') {
      return provider.rejectAccessToken(c);
    }
    c.set('login', login);
    return next();
  });
  app.route('/api', provider.api);

  return app;
}
