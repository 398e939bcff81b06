import * as z from 'zod';

export const INTEGRATION_ITEM_KINDS = [
  'album',
  'artist',
  'playlist',
  'subscription',
  'watch_later',
  'event',
  'workspace',
  'channel',
  'direct_message',
  'forum',
  'place',
  'map',
  'conversation',
  'task',
] as const;
export type IntegrationItemKind = (typeof INTEGRATION_ITEM_KINDS)[number];

/** One thing in an outside account, with only the fields that its shortcut needs. */
export interface IntegrationItem {
  /** Unique within the provider and stable between syncs. */
  id: string;
  kind: IntegrationItemKind;
  title: string;
  detail?: string;
  /** An https link. Only a task has none. */
  webUrl?: string;
  /** A link that only the provider's app opens. */
  appUrl?: string;
  /** A timestamp, or the `YYYY-MM-DD` of an all-day event in any time zone. */
  start?: number | string;
  /** Exclusive, and in the same form as `start`. */
  end?: number | string;
}

function isStoredItem(item: Partial<IntegrationItem> | null): boolean {
  return typeof item?.id === 'string' && typeof item.title === 'string';
}

/** Start-up reads thousands of items, so each is checked in place and not copied. */
export const integrationItemListSchema = z
  .custom<IntegrationItem[]>(
    items => Array.isArray(items) && items.every(isStoredItem),
  )
  .readonly();

/** The failures that set a connection's status to `error`. */
export const syncErrorSchema = z.enum([
  'provider_error',
  'server_error',
  'access_denied',
  'not_configured',
  'tasker_missing',
  'tasker_permission',
  'tasker_access_off',
  'tasker_error',
]);
export type SyncError = z.infer<typeof syncErrorSchema>;

export const connectionSchema = z.object({
  status: z.enum(['connected', 'error', 'reauth']),
  /** The token's alias in the Android Keystore; absent on a device route. */
  tokenRef: z.string().optional(),
  lastSyncAt: z.number().optional(),
  error: syncErrorSchema.optional(),
  /** From a rejected token until the next successful sync. */
  isStale: z.boolean().optional(),
  /** Whether the account has more items than one sync reads. */
  isTruncated: z.boolean().optional(),
});
export type Connection = z.infer<typeof connectionSchema>;

/** Only a connection's statuses are stored, so a killed app never stays on `syncing`. */
export type IntegrationStatus =
  Connection['status'] | 'disconnected' | 'connecting' | 'syncing';
