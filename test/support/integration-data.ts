import type { ApiSchemas } from '../../src/services/backend';

export function createPlaylist(
  title: string,
  overrides: Partial<ApiSchemas['IntegrationItem']> = {},
): ApiSchemas['IntegrationItem'] {
  const vendorId = title.replaceAll(' ', '');
  return {
    id: `playlist:${vendorId}`,
    kind: 'playlist',
    title,
    appUrl: `spotify:playlist:${vendorId}`,
    webUrl: `https://open.spotify.com/playlist/${vendorId}`,
    ...overrides,
  };
}

/** A promise that the test settles, for an answer that arrives late. */
export function createDeferred() {
  let resolve;
  let reject;
  const promise = new Promise((resolvePromise, rejectPromise) => {
    resolve = resolvePromise;
    reject = rejectPromise;
  });
  return { promise, resolve, reject };
}
