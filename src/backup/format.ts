import * as z from 'zod';
import { INTEGRATION_ITEM_KINDS } from '../model/integration';
import { recentSearchSchema } from '../model/recent-search';
import { providerPreferencesSchema } from '../model/search-provider';
import { settingsSchema } from '../model/settings';
import { customizationsSchema, customShortcutSchema } from '../model/shortcut';
import { themeSchema } from '../model/theme';
import { usageTableSchema } from '../model/usage';
import { identitySchema } from './identity';

/** Tells a backup from any other JSON file. */
export const FORMAT_MARKER = 'keyhop-backup';
export const FORMAT_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 20;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const MAX_DATE_MS = 8.64e15;

/** The places or forums that the user typed or imported for one integration. */
const importSchema = z.object({
  id: z.string(),
  items: z.array(
    z.object({
      id: z.string().min(1),
      kind: z.enum(INTEGRATION_ITEM_KINDS),
      title: z.string().min(1),
      detail: z.string().optional(),
      webUrl: z.string().optional(),
    }),
  ),
});
export type Import = z.infer<typeof importSchema>;

const userDataSchema = z.object({
  shortcuts: z.array(customShortcutSchema),
  recentSearches: z.array(recentSearchSchema),
  ...customizationsSchema.shape,
  settings: settingsSchema,
  theme: themeSchema,
  providers: providerPreferencesSchema,
  imports: z.array(importSchema),
  usage: usageTableSchema,
  identities: z.array(identitySchema),
});

/** Everything that the user set or taught, on this phone or in a file. */
export type UserData = z.infer<typeof userDataSchema>;

export const headerSchema = z.object({
  format: z.literal(FORMAT_MARKER),
  version: z.int().positive(),
});

/** Parsing drops every key that is not listed, in both directions. */
export const backupSchema = z.object({
  ...headerSchema.shape,
  exportedAt: z.int().min(0).max(MAX_DATE_MS),
  ...userDataSchema.shape,
});
export type Backup = z.infer<typeof backupSchema>;
