import { Hono, type Context } from 'hono';

import { listTitles } from '../logins';
import {
  deriveId,
  formatStandardTokens,
  slicePage,
  type ApiEnvironment,
  type StandInProvider,
} from '../provider';

const MAX_LIMIT = 50;
const DEFAULT_LIMIT = 20;

const ARTISTS = [
  'Sunny Band',
  'Marta Vale',
  'The Paper Kites',
  'Kiko Tanaka Trio',
  'Élodie Marsh',
];
const ALBUMS = [
  'Golden Hour Tapes',
  'Harbour Lights',
  'Late Trains',
  'Midnight in Kyoto',
];
const PLAYLISTS = [
  'Bossa for Sundays',
  'Deep Focus',
  'Morning Run',
  'Dinner with Friends',
];

function createObject(
  type: string,
  name: string,
): { id: string; [field: string]: unknown } {
  const id = deriveId(name, 22);
  return {
    id,
    name,
    type,
    uri: `spotify:${type}:${id}`,
    external_urls: { spotify: `https://open.spotify.com/${type}/${id}` },
    images: type === 'playlist' ? null : [],
  };
}

function getLimit(c: Context): number {
  return Number(c.req.query('limit') ?? DEFAULT_LIMIT);
}

function createNextUrl(c: Context, parameter: string, value: string): string {
  const url = new URL(c.req.url);
  url.searchParams.set(parameter, value);
  return url.href;
}

function createOffsetPage<Entry>(
  c: Context,
  entries: Entry[],
  formatEntry: (entry: Entry, index: number) => object | null,
): object {
  const offset = Number(c.req.query('offset') ?? 0);
  const page = slicePage(entries, offset, getLimit(c));
  return {
    href: c.req.url,
    limit: getLimit(c),
    offset,
    total: entries.length,
    next: page.nextOffset
      ? createNextUrl(c, 'offset', String(page.nextOffset))
      : null,
    items: page.entries.map(formatEntry),
  };
}

const api = new Hono<ApiEnvironment>()
  .use(async (c, next) =>
    getLimit(c) > MAX_LIMIT
      ? c.json({ error: { status: 400, message: 'Invalid limit' } }, 400)
      : next(),
  )
  .get('/me/albums', c =>
    c.json(
      createOffsetPage(
        c,
        listTitles(c.var.login, ALBUMS, 'Live Archive '),
        (name, index) => ({
          added_at: '2025-03-14T09:26:53Z',
          album: {
            ...createObject('album', name),
            artists: [
              createObject('artist', ARTISTS[index % ARTISTS.length] ?? name),
            ],
          },
        }),
      ),
    ),
  )
  .get('/me/playlists', c =>
    c.json(
      // Spotify returns null in place of a playlist that the client may not read.
      createOffsetPage(
        c,
        [null, ...listTitles(c.var.login, PLAYLISTS)],
        name =>
          name === null
            ? null
            : {
                ...createObject('playlist', name),
                owner: { display_name: c.var.login.name },
              },
      ),
    ),
  )
  .get('/me/following', c => {
    const artists = listTitles(c.var.login, ARTISTS).map(name =>
      createObject('artist', name),
    );
    const offset =
      artists.findIndex(({ id }) => id === c.req.query('after')) + 1;
    const page = slicePage(artists, offset, getLimit(c));
    const after = page.nextOffset ? page.entries.at(-1)?.id : undefined;
    return c.json({
      artists: {
        href: c.req.url,
        limit: getLimit(c),
        total: artists.length,
        next: after ? createNextUrl(c, 'after', after) : null,
        cursors: { after: after ?? null },
        items: page.entries,
      },
    });
  });

export const spotify: StandInProvider = {
  id: 'spotify',
  name: 'Spotify',
  brandColor: '#12803b',
  permissions: [
    'Your saved albums',
    'The artists you follow',
    'Your playlists',
  ],
  clientAuthentication: 'basic',
  requiresPkce: true,
  rotatesRefreshToken: true,
  issuesRefreshToken: () => true,
  formatTokens: formatStandardTokens,
  rejectGrant: c =>
    c.json({ error: 'invalid_grant', error_description: 'Invalid grant' }, 400),
  rejectAccessToken: c =>
    c.json({ error: { status: 401, message: 'Invalid access token' } }, 401),
  api,
};
