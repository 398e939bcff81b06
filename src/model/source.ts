import * as z from 'zod';

/** Every source of shortcuts, in the default priority order. */
export const SOURCE_IDS = [
  'contact',
  'app',
  'custom',
  'chat',
  'widget',
  'integration',
  'setting',
  'app_shortcut',
  'assistant',
  'local_search',
  'file',
  'recent_search',
] as const;

export const sourceIdSchema = z.enum(SOURCE_IDS);
export type SourceId = z.infer<typeof sourceIdSchema>;
