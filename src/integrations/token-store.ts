import * as z from 'zod';
import type { SecretStore } from '../services/authorization';
import type { ApiSchemas } from '../services/backend';

type Token = ApiSchemas['Token'];

const tokenSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  expiresAt: z.number().optional(),
});

/** One alias a provider, so that a new token replaces the one before it. */
export function createTokenRef(providerId: string): string {
  return `integration.${providerId}`;
}

/**
 * Tokens whose write failed, by alias. A rotated token is the only valid one,
 * so it stays in memory until the Keystore accepts it.
 */
const unwrittenTokens = new WeakMap<SecretStore, Map<string, Token>>();

function getUnwrittenTokens(secretStore: SecretStore): Map<string, Token> {
  const tokens = unwrittenTokens.get(secretStore) ?? new Map<string, Token>();
  unwrittenTokens.set(secretStore, tokens);
  return tokens;
}

export async function removeToken(
  secretStore: SecretStore,
  tokenRef: string,
): Promise<void> {
  await secretStore.removeSecret(tokenRef);
  getUnwrittenTokens(secretStore).delete(tokenRef);
}

/** Stores `token`. Rejects and leaves no token if the user disconnects meanwhile. */
export async function writeToken(
  secretStore: SecretStore,
  tokenRef: string,
  token: Token,
  isCancelled: () => boolean,
): Promise<void> {
  if (isCancelled()) {
    throw new Error(`cancelled before the write of ${tokenRef}`);
  }
  getUnwrittenTokens(secretStore).set(tokenRef, token);
  await secretStore.setSecret(tokenRef, JSON.stringify(token));
  getUnwrittenTokens(secretStore).delete(tokenRef);
  if (isCancelled()) {
    await removeToken(secretStore, tokenRef);
    throw new Error(`cancelled during the write of ${tokenRef}`);
  }
}

/** Repeats a failed write first. Resolves to null when the Keystore no longer has the token. */
export async function readToken(
  secretStore: SecretStore,
  tokenRef: string,
  isCancelled: () => boolean,
): Promise<Token | null> {
  const unwrittenToken = getUnwrittenTokens(secretStore).get(tokenRef);
  if (unwrittenToken) {
    await writeToken(secretStore, tokenRef, unwrittenToken, isCancelled);
  }
  const secret = await secretStore.getSecret(tokenRef);
  return secret === null ? null : tokenSchema.parse(JSON.parse(secret));
}
