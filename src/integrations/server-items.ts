import { isTargetSafe } from '../launch/target-safety';
import {
  INTEGRATION_ITEM_KINDS,
  type IntegrationItem,
} from '../model/integration';
import type { Services } from '../services';
import { type ApiSchemas, BackendError } from '../services/backend';
import { type ItemSnapshot, mergeItems } from './item-list';
import { readToken, writeToken } from './token-store';

/** A token that expires this soon may not last through a sync. */
const EXPIRY_MARGIN_MS = 60_000;
const WEB_URL_PATTERN = /^https:\/\/[^\s/]\S*$/;

type ServerItem = ApiSchemas['IntegrationItem'];

/** A newer server may send kinds that this version cannot name. */
function isUsable({ kind, title, webUrl }: ServerItem): boolean {
  return (
    INTEGRATION_ITEM_KINDS.includes(kind) &&
    title.trim() !== '' &&
    WEB_URL_PATTERN.test(webUrl)
  );
}

/** Leaves out `imageUrl`, since loading it would tell its host about each search. */
function toStoredItem(item: ServerItem): IntegrationItem {
  const { id, kind, title, detail, webUrl, appUrl } = item;
  const hasSafeAppUrl =
    appUrl !== undefined && isTargetSafe({ type: 'deeplink', url: appUrl });
  return {
    id,
    kind,
    title,
    detail,
    webUrl,
    appUrl: hasSafeAppUrl ? appUrl : undefined,
    start: item.startDate ?? item.startsAt,
    end: item.endDate ?? item.endsAt,
  };
}

function isTokenRejected(error: unknown): boolean {
  return error instanceof BackendError && error.code === 'token_rejected';
}

/** Reads an account through the server, refreshing its token at most once. */
export async function fetchServerItems(
  { backend, secretStore, clock }: Services,
  id: ApiSchemas['IntegrationId'],
  tokenRef: string,
  isCancelled: () => boolean,
): Promise<ItemSnapshot> {
  async function listItems(accessToken: string): Promise<ItemSnapshot> {
    const { items, isTruncated } = await backend.listItems(
      id,
      accessToken,
      clock.now(),
    );
    const storedItems = items.filter(isUsable).map(toStoredItem);
    return { items: mergeItems(storedItems), isTruncated };
  }

  const token = await readToken(secretStore, tokenRef, isCancelled);
  if (!token) {
    throw new BackendError('token_rejected', `no secret under ${tokenRef}`);
  }
  const { accessToken, refreshToken, expiresAt = Infinity } = token;
  if (refreshToken === undefined) {
    return listItems(accessToken);
  }
  if (expiresAt > clock.now() + EXPIRY_MARGIN_MS) {
    try {
      return await listItems(accessToken);
    } catch (error) {
      if (!isTokenRejected(error) || isCancelled()) {
        throw error;
      }
    }
  }

  const newToken = await backend.refreshToken(id, refreshToken);
  // A rotation has already invalidated the old refresh token, so store first.
  await writeToken(
    secretStore,
    tokenRef,
    { ...newToken, refreshToken: newToken.refreshToken ?? refreshToken },
    isCancelled,
  );
  return listItems(newToken.accessToken);
}
