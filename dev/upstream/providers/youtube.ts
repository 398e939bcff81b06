import { Hono, type Context } from 'hono';

import { listTitles } from '../logins';
import {
  deriveId,
  sliceCursorPage,
  type ApiEnvironment,
  type StandInProvider,
} from '../provider';
import { googleOAuth } from './google';

const MAX_RESULTS = 50;
const DEFAULT_RESULTS = 5;

const CHANNELS = [
  'Kitchen Chemistry',
  'Lofi Rooftop',
  'Trail Notes',
  'Tiny Workshop',
  'Maps Explained',
  'Piano in Ten Minutes',
];
const PLAYLISTS = ['Weeknight Recipes', 'Guitar Lessons', 'Japan Trip Ideas'];

function createListResponse(
  c: Context,
  kind: string,
  titles: string[],
  formatResource: (title: string) => object,
): object {
  const limit = Math.min(
    Number(c.req.query('maxResults') ?? DEFAULT_RESULTS),
    MAX_RESULTS,
  );
  const page = sliceCursorPage(titles, c.req.query('pageToken'), limit);
  return {
    kind: `${kind}ListResponse`,
    nextPageToken: page.nextCursor,
    pageInfo: { totalResults: titles.length, resultsPerPage: limit },
    items: page.entries.map(title => ({ kind, ...formatResource(title) })),
  };
}

const api = new Hono<ApiEnvironment>()
  .get('/subscriptions', c => {
    const titles = listTitles(c.var.login, CHANNELS, 'Channel ');
    return c.json(
      createListResponse(c, 'youtube#subscription', titles, title => ({
        id: deriveId(title, 43),
        snippet: {
          title,
          channelId: `UC${deriveId(c.var.login.name, 22)}`,
          resourceId: {
            kind: 'youtube#channel',
            channelId: `UC${deriveId(title, 22)}`,
          },
          thumbnails: {},
        },
      })),
    );
  })
  .get('/playlists', c => {
    const titles = listTitles(c.var.login, PLAYLISTS);
    if (titles.length === 0) {
      const errors = [
        { domain: 'youtube.playlist', reason: 'channelNotFound' },
      ];
      return c.json(
        { error: { code: 404, message: 'Channel not found.', errors } },
        404,
      );
    }
    return c.json(
      createListResponse(c, 'youtube#playlist', titles, title => ({
        id: `PL${deriveId(title, 32)}`,
        snippet: { title, channelTitle: c.var.login.name, thumbnails: {} },
      })),
    );
  });

export const youtube: StandInProvider = {
  ...googleOAuth,
  id: 'youtube',
  name: 'YouTube',
  brandColor: '#c4160f',
  permissions: ['Your subscriptions', 'Your playlists'],
  api,
};
