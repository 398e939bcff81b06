import { createHash } from 'node:crypto';

import type { Context, Hono } from 'hono';

import type { TestLogin } from './logins';

/** The Hono environment of an API route, which runs only for a valid access token. */
export interface ApiEnvironment {
  Variables: { login: TestLogin };
}

export interface IssuedTokens {
  accessToken: string;
  /** Absent when the vendor omits it. */
  refreshToken?: string;
  scope: string;
}

type GrantType = 'authorization_code' | 'refresh_token';

/** What distinguishes one vendor's OAuth server and API from the others. */
export interface StandInProvider {
  id: string;
  name: string;
  brandColor: string;
  /** Shown on the consent page. */
  permissions: string[];
  /** Where the token endpoint expects the client's credentials. */
  clientAuthentication: 'basic' | 'body';
  requiresPkce: boolean;
  rotatesRefreshToken: boolean;
  /** Whether an authorization request with these parameters yields a refresh token. */
  issuesRefreshToken(parameters: Record<string, string>): boolean;
  formatTokens(tokens: IssuedTokens, grantType: GrantType): object;
  rejectGrant(c: Context, grantType: GrantType): Response;
  rejectAccessToken(c: Context): Response;
  api: Hono<ApiEnvironment>;
}

/** The token response of RFC 6749, section 5.1. */
export function formatStandardTokens({
  accessToken,
  refreshToken,
  scope,
}: IssuedTokens): object {
  return {
    access_token: accessToken,
    token_type: 'Bearer',
    expires_in: 3600,
    refresh_token: refreshToken,
    scope,
  };
}

/** Derives an identifier that stays the same across syncs and restarts. */
export function deriveId(title: string, length: number): string {
  return createHash('sha256').update(title).digest('hex').slice(0, length);
}

export interface Page<Entry> {
  entries: Entry[];
  /** Undefined on the last page. */
  nextOffset?: number;
}

export function slicePage<Entry>(
  entries: Entry[],
  offset: number,
  limit: number,
): Page<Entry> {
  const end = offset + limit;
  return {
    entries: entries.slice(offset, end),
    nextOffset: end < entries.length ? end : undefined,
  };
}

/** Slices the page at an opaque `cursor`, as Google and Slack page. */
export function sliceCursorPage<Entry>(
  entries: Entry[],
  cursor: string | undefined,
  limit: number,
): { entries: Entry[]; nextCursor?: string } {
  const page = slicePage(entries, Number(atob(cursor ?? '')), limit);
  return {
    entries: page.entries,
    nextCursor:
      page.nextOffset === undefined ? undefined : btoa(String(page.nextOffset)),
  };
}
