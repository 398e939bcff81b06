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

/** Resolves to null when the Keystore no longer has the token. */
export async function readToken(
  secretStore: SecretStore,
  tokenRef: string,
): Promise<Token | null> {
  const secret = await secretStore.getSecret(tokenRef);
  return secret === null ? null : tokenSchema.parse(JSON.parse(secret));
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
  await secretStore.setSecret(tokenRef, JSON.stringify(token));
  if (isCancelled()) {
    await secretStore.removeSecret(tokenRef);
    throw new Error(`cancelled during the write of ${tokenRef}`);
  }
}
