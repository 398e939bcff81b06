import { Hono } from 'hono';

import { listTitles } from '../logins';
import {
  deriveId,
  formatStandardTokens,
  slicePage,
  type ApiEnvironment,
  type StandInProvider,
} from '../provider';

const MAX_LIMIT = 100;
const DEFAULT_LIMIT = 25;

const TITLES_BY_NAME: Record<string, string> = {
  androidapps: 'Android apps',
  AskHistorians: 'Ask Historians',
  Coffee: 'Coffee & brewing',
  houseplants: 'Houseplants',
  MechanicalKeyboards: 'Mechanical keyboards',
};

function getFullname(name: string): string {
  return `t5_${deriveId(name, 10)}`;
}

const api = new Hono<ApiEnvironment>().get('/subreddits/mine/subscriber', c => {
  const names = listTitles(
    c.var.login,
    Object.keys(TITLES_BY_NAME),
    'community',
  );
  const after = c.req.query('after');
  const offset = after
    ? names.findIndex(name => getFullname(name) === after) + 1
    : 0;
  const limit = Math.min(
    Number(c.req.query('limit') ?? DEFAULT_LIMIT),
    MAX_LIMIT,
  );
  const page = slicePage(names, offset, limit);
  const children = page.entries.map(name => {
    const title = TITLES_BY_NAME[name] ?? name;
    return {
      kind: 't5',
      data: {
        name: getFullname(name),
        display_name: name,
        display_name_prefixed: `r/${name}`,
        title:
          c.req.query('raw_json') === '1'
            ? title
            : title.replaceAll('&', '&amp;'),
        url: `/r/${name}/`,
        icon_img: null,
        community_icon: '',
      },
    };
  });
  return c.json({
    kind: 'Listing',
    data: {
      after: page.nextOffset ? children.at(-1)?.data.name : null,
      before: null,
      children,
    },
  });
});

export const reddit: StandInProvider = {
  id: 'reddit',
  name: 'Reddit',
  brandColor: '#c43500',
  permissions: ['The communities you have joined'],
  clientAuthentication: 'basic',
  requiresPkce: false,
  rotatesRefreshToken: false,
  issuesRefreshToken: parameters => parameters.duration === 'permanent',
  formatTokens: formatStandardTokens,
  rejectGrant: (c, grantType) =>
    grantType === 'refresh_token'
      ? c.json({ message: 'Bad Request', error: 400 }, 400)
      : c.json({ error: 'invalid_grant' }),
  rejectAccessToken: c => c.json({ message: 'Unauthorized', error: 401 }, 401),
  api,
};
