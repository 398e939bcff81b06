import { Hono, type Context } from 'hono';

import { listTitles, type TestLogin } from '../logins';
import {
  deriveId,
  sliceCursorPage,
  type ApiEnvironment,
  type StandInProvider,
} from '../provider';

/** Slack may return fewer entries than `limit`; a short page exercises paging. */
const SHORT_PAGE_SIZE = 3;
const MAX_LIMIT = 999;
const MAX_MEMBER_COUNT = 300;

const TEAM = { id: 'T04NORTHWND', name: 'Northwind Studio' };
const USER_ID = 'U04SIGNEDIN';
const CHANNELS = [
  'general',
  'design',
  'engineering',
  'launch-planning',
  'random',
];
const MEMBERS = ['Priya Nair', 'Tomás Ferreira', 'Hannah Weiss'];
/** Belongs to another organization, so `users.list` omits this user. */
const EXTERNAL_MEMBER = 'Kenji Mori';

function deriveSlackId(prefix: string, name: string): string {
  return prefix + deriveId(name, 10).toUpperCase();
}

function createUser(name: string): { id: string; [field: string]: unknown } {
  return {
    id: deriveSlackId('U', name),
    name: name.toLowerCase().replace(' ', '.'),
    deleted: false,
    profile: { real_name: name, display_name: '' },
  };
}

function listMembers(login: TestLogin): string[] {
  return listTitles(login, MEMBERS, 'Colleague ').slice(0, MAX_MEMBER_COUNT);
}

function listContacts(login: TestLogin): string[] {
  return [...listMembers(login), ...listTitles(login, [EXTERNAL_MEMBER])];
}

function createListResponse(
  c: Context,
  field: string,
  entries: object[],
): object {
  const { cursor, limit = '100' } = c.req.query();
  const pageSize = cursor
    ? Math.min(Number(limit), MAX_LIMIT)
    : SHORT_PAGE_SIZE;
  const page = sliceCursorPage(entries, cursor, pageSize);
  return {
    ok: true,
    [field]: page.entries,
    response_metadata: { next_cursor: page.nextCursor ?? '' },
  };
}

const api = new Hono<ApiEnvironment>()
  .get('/auth.test', c =>
    c.json({
      ok: true,
      url: 'https://northwind-studio.slack.com/',
      team: TEAM.name,
      team_id: TEAM.id,
      user: c.var.login.id,
      user_id: USER_ID,
    }),
  )
  .get('/users.conversations', c => {
    const types = (c.req.query('types') ?? 'public_channel').split(',');
    const channels = listTitles(c.var.login, CHANNELS, 'project-').map(
      name => ({
        id: deriveSlackId('C', name),
        name,
        is_channel: true,
        is_im: false,
      }),
    );
    const directMessages = listContacts(c.var.login).map(name => ({
      id: deriveSlackId('D', name),
      user: deriveSlackId('U', name),
      is_im: true,
      is_user_deleted: false,
    }));
    return c.json(
      createListResponse(c, 'channels', [
        ...(types.includes('public_channel') ? channels : []),
        ...(types.includes('im') ? directMessages : []),
      ]),
    );
  })
  .get('/users.list', c =>
    c.json(
      createListResponse(
        c,
        'members',
        listMembers(c.var.login).map(createUser),
      ),
    ),
  )
  .get('/users.info', c => {
    const user = listContacts(c.var.login)
      .map(createUser)
      .find(({ id }) => id === c.req.query('user'));
    return c.json(
      user ? { ok: true, user } : { ok: false, error: 'user_not_found' },
    );
  });

export const slack: StandInProvider = {
  id: 'slack',
  name: 'Slack',
  brandColor: '#611f69',
  permissions: ['The channels you are in', 'Who you have direct messages with'],
  clientAuthentication: 'basic',
  requiresPkce: false,
  rotatesRefreshToken: true,
  issuesRefreshToken: () => true,
  formatTokens: ({ accessToken, refreshToken, scope }, grantType) => {
    const tokens = {
      scope,
      access_token: accessToken,
      refresh_token: refreshToken,
      token_type: 'user',
      expires_in: 43_200,
    };
    // The code exchange nests a user token, while a refresh returns it at the top level.
    return grantType === 'authorization_code'
      ? { ok: true, team: TEAM, authed_user: { id: USER_ID, ...tokens } }
      : { ok: true, team: TEAM, ...tokens };
  },
  rejectGrant: (c, grantType) =>
    c.json({
      ok: false,
      error:
        grantType === 'refresh_token'
          ? 'invalid_refresh_token'
          : 'invalid_code',
    }),
  rejectAccessToken: c => c.json({ ok: false, error: 'token_revoked' }),
  api,
};
