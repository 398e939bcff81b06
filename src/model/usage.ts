import * as z from 'zod';

export const rankingModeSchema = z.enum(['frequency', 'recency']);

/** `frequency` is "Most used"; `recency` is "Recent habits". */
export type RankingMode = z.infer<typeof rankingModeSchema>;

const queryCountSchema = z.object({
  query: z.string().min(1),
  count: z.int().positive(),
});

const launchSchema = z.object({
  query: z.string(),
  launchedAt: z.number(),
});

const usageRecordSchema = z.object({
  id: z.string().min(1),
  launchCount: z.int().positive(),
  queryCounts: z.array(queryCountSchema),
  recentLaunches: z.array(launchSchema).min(1),
});

export const usageTableSchema = z.object({
  records: z.array(usageRecordSchema),
});

/** Launches after one normalized query. They count for each of its prefixes too. */
export type QueryCount = z.infer<typeof queryCountSchema>;

export type Launch = z.infer<typeof launchSchema>;

/** One item's usage. Both of its lists hold the latest entry first. */
export type UsageRecord = z.infer<typeof usageRecordSchema>;

/** Ids and queries are array values, never object keys, so `__proto__` is ordinary text. */
export type UsageTable = z.infer<typeof usageTableSchema>;

export const EMPTY_USAGE: UsageTable = { records: [] };
