import type { Authorizer } from '../../../src/services/authorization';

const POLL_INTERVAL_MS = 100;

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

function createRandomToken(): string {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const bytes = new TextEncoder().encode(codeVerifier);
  const digest = await crypto.subtle.digest('SHA-256', bytes);
  return encodeBase64Url(new Uint8Array(digest));
}

/** Returns null while the popup is on another origin, whose location is unreadable. */
function readPopupUrl(popup: Window): string | null {
  try {
    return popup.location.href;
  } catch {
    return null;
  }
}

/** Resolves to the redirect's parameters, or to null when the popup is closed. */
async function waitForRedirect(
  popup: Window,
  redirectUri: string,
): Promise<URLSearchParams | null> {
  while (!popup.closed) {
    const url = readPopupUrl(popup);
    if (url?.startsWith(redirectUri)) {
      popup.close();
      return new URL(url).searchParams;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return null;
}

/** Runs the authorization code flow in a popup, in place of the system browser. */
export const popupAuthorizer: Authorizer = {
  async authorize(provider) {
    const state = createRandomToken();
    const codeVerifier = provider.usesPkce ? createRandomToken() : undefined;
    const url = new URL(provider.authorizationEndpoint);
    url.search = new URLSearchParams({
      ...provider.additionalParameters,
      response_type: 'code',
      client_id: provider.clientId,
      redirect_uri: provider.redirectUri,
      scope: provider.scopes.join(' '),
      state,
      ...(codeVerifier && {
        code_challenge: await createCodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }),
    }).toString();

    const popup = window.open(url, '_blank', 'width=440,height=720');
    if (!popup) {
      throw new Error('the browser blocked the authorization popup');
    }
    const parameters = await waitForRedirect(popup, provider.redirectUri);
    const code = parameters?.get('code');
    if (!parameters || !code) {
      return null;
    }
    if (parameters.get('state') !== state) {
      throw new Error('the redirect has another state than the request');
    }
    return { code, codeVerifier };
  },
};
