/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { createBackend } from './create-backend';

const SUGGESTION_REQUEST = {
  query: 'lofi',
  kind: 'web',
  language: 'en',
} as const;

let server;

/** Starts a server with one fixed response, or with none when `status` is absent. */
async function startServer(status?: number, body: unknown = '') {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({
      method: request.method,
      url: new URL(request.url, 'http://localhost'),
      authorization: request.headers.authorization,
      body: await text(request),
    });
    if (status) {
      response.writeHead(status);
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const backend = createBackend(`http://127.0.0.1:${server.address().port}`);
  return { backend, requests };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the typed text as one query parameter', async () => {
  const { backend, requests } = await startServer(200, { suggestions: ['a'] });
  const query = 'c++ & c# 100% ü?kind=video';

  const suggestions = await backend.getSuggestions(
    { ...SUGGESTION_REQUEST, query },
    new AbortController().signal,
  );

  expect(suggestions).toEqual(['a']);
  expect(Object.fromEntries(requests[0].url.searchParams)).toEqual({
    q: query,
    kind: 'web',
    language: 'en',
  });
});

test('lists providers', async () => {
  const providers = [{ id: 'spotify' }];
  const { backend } = await startServer(200, { providers });

  expect(await backend.listProviders()).toEqual(providers);
});

test('sends the access token in a header and not in the URL', async () => {
  const body = { items: [], isTruncated: false };
  const { backend, requests } = await startServer(200, body);

  expect(await backend.listItems('slack', 'secret', 5)).toEqual(body);
  const [{ url, authorization }] = requests;
  expect(url.pathname + url.search).toBe('/integrations/slack/items?since=5');
  expect(authorization).toBe('Bearer secret');
});

test.each([
  [
    '/integrations/spotify/token',
    backend => backend.exchangeCode('spotify', { code: 'c' }),
    { code: 'c' },
  ],
  [
    '/integrations/spotify/refresh',
    backend => backend.refreshToken('spotify', 'r'),
    { refreshToken: 'r' },
  ],
])('posts JSON to %s', async (path, callBackend, expectedBody) => {
  const { backend, requests } = await startServer(200, { accessToken: 'a' });

  expect(await callBackend(backend)).toEqual({ accessToken: 'a' });
  expect(requests[0].method).toBe('POST');
  expect(requests[0].url.pathname).toBe(path);
  expect(JSON.parse(requests[0].body)).toEqual(expectedBody);
});

test('accepts the empty response to a crash report', async () => {
  const { backend, requests } = await startServer(204);
  const report = { stackTrace: 'at a', appVersion: '1', deviceModel: 'Pixel' };

  await backend.sendCrashReport(report);

  expect(JSON.parse(requests[0].body)).toEqual(report);
});

test.each([
  [403, { code: 'access_denied', message: 'denied' }, 'access_denied'],
  [504, { code: 'provider_timeout', message: 'slow' }, 'provider_timeout'],
  [401, { code: 'invalid_request', message: 'other' }, 'token_rejected'],
  [401, 'Unauthorized', 'token_rejected'],
  [429, 'Slow down', 'rate_limited'],
  [502, '<h1>Bad gateway</h1>', 'provider_error'],
  [404, '<h1>Not found</h1>', 'unreachable'],
  [200, '<h1>Sign in to Wi-Fi</h1>', 'unreachable'],
])('maps status %i with body %j to %s', async (status, body, code) => {
  const { backend, requests } = await startServer(status, body);

  await expect(backend.listItems('slack', 't', 0)).rejects.toMatchObject({
    code,
  });
  expect(requests).toHaveLength(1);
});

test('reports a refused connection as unreachable', async () => {
  const { backend } = await startServer();
  await once(server.close(), 'close');

  await expect(backend.listProviders()).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('abandons suggestions after the timeout', async () => {
  const { backend } = await startServer();

  await expect(
    backend.getSuggestions(SUGGESTION_REQUEST, new AbortController().signal),
  ).rejects.toMatchObject({
    code: 'unreachable',
    message: expect.stringContaining('4000ms'),
  });
});

test('abandons suggestions when the signal aborts', async () => {
  const { backend } = await startServer();
  const controller = new AbortController();
  server.on('request', () => controller.abort());

  await expect(
    backend.getSuggestions(SUGGESTION_REQUEST, controller.signal),
  ).rejects.toMatchObject({ code: 'unreachable', message: 'canceled' });
});
