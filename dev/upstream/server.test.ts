/** @jest-environment node */
import { createHash } from 'node:crypto';

import { startUpstream, type Upstream } from './server';

const REDIRECT_URI = 'http://127.0.0.1/oauth/spotify/callback';
const VERIFIER = 'a-verifier-of-at-least-forty-three-characters';

let upstream: Upstream;

beforeEach(async () => {
  upstream = await startUpstream(0);
});

afterEach(() => upstream.close());

async function submitConsent(decision: string) {
  const query = new URLSearchParams({
    client_id: upstream.serverEnvironment.SPOTIFY_CLIENT_ID!,
    redirect_uri: REDIRECT_URI,
    state: 'a&b',
    code_challenge: createHash('sha256').update(VERIFIER).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const response = await fetch(
    `${upstream.serverEnvironment.SPOTIFY_AUTH_URL}?${query}`,
    {
      method: 'POST',
      body: new URLSearchParams({ login: 'alex', decision }).toString(),
      redirect: 'manual',
    },
  );
  return new URL(response.headers.get('Location')!).searchParams;
}

async function requestToken(form: Record<string, string>) {
  const { SPOTIFY_CLIENT_ID, SPOTIFY_CLIENT_SECRET, SPOTIFY_TOKEN_URL } =
    upstream.serverEnvironment;
  const response = await fetch(SPOTIFY_TOKEN_URL!, {
    method: 'POST',
    headers: {
      Authorization: `Basic ${btoa(`${SPOTIFY_CLIENT_ID}:${SPOTIFY_CLIENT_SECRET}`)}`,
    },
    body: new URLSearchParams(form).toString(),
  });
  return (await response.json()) as { refresh_token: string };
}

async function exchangeCode(verifier: string) {
  const code = (await submitConsent('allow')).get('code')!;
  return requestToken({
    grant_type: 'authorization_code',
    code,
    redirect_uri: REDIRECT_URI,
    code_verifier: verifier,
  });
}

function refreshToken(token: string) {
  return requestToken({ grant_type: 'refresh_token', refresh_token: token });
}

function setFault(fault: string) {
  return fetch(`${upstream.url}/switches`, {
    method: 'PUT',
    body: JSON.stringify({ fault }),
  });
}

function requestSuggestions(query: string) {
  return fetch(
    upstream.serverEnvironment.SUGGEST_WEB_URL!.replace('{q}', query),
  );
}

test('a denied consent returns access_denied with the state', async () => {
  expect(Object.fromEntries(await submitConsent('deny'))).toEqual({
    error: 'access_denied',
    state: 'a&b',
  });
});

test('a code is rejected with the wrong PKCE verifier', async () => {
  expect(await exchangeCode('another-verifier')).toMatchObject({
    error: 'invalid_grant',
  });
});

test('a rotated refresh token works once', async () => {
  const tokens = await exchangeCode(VERIFIER);

  expect(await refreshToken(tokens.refresh_token)).toHaveProperty(
    'access_token',
  );
  expect(await refreshToken(tokens.refresh_token)).toMatchObject({
    error: 'invalid_grant',
  });
});

test('the 401 fault rejects a valid refresh token', async () => {
  const tokens = await exchangeCode(VERIFIER);
  await setFault('401');

  expect(await refreshToken(tokens.refresh_token)).toMatchObject({
    error: 'invalid_grant',
  });
});

test.each(['401', '500'])(
  'the %s fault sets the status of suggestions',
  async fault => {
    await setFault(fault);

    expect((await requestSuggestions('lofi')).status).toBe(Number(fault));
  },
);

test('an unknown fault is refused', async () => {
  expect((await setFault('404')).status).toBe(400);
});

test('the request log holds upstream requests and no control request', async () => {
  await setFault('none');
  await requestSuggestions('lofi');

  expect(await (await fetch(`${upstream.url}/requests`)).json()).toMatchObject([
    { path: '/suggest/ac/', query: { q: 'lofi' } },
  ]);
});
