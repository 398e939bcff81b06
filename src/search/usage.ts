import type { QueryCount, UsageRecord, UsageTable } from '../model/usage';
import { parseQuery } from './query';
import { pruneRecord, pruneRecords } from './usage-pruning';

export interface UsageSummary {
  launchCount: number;
  /** The normalized query that most often preceded a launch. */
  usualQuery?: string;
}

function findRecord(usage: UsageTable, id: string): UsageRecord | undefined {
  return usage.records.find(record => record.id === id);
}

function incrementQueryCount(
  queryCounts: QueryCount[],
  query: string,
): QueryCount[] {
  if (query === '') {
    return queryCounts;
  }
  const count = queryCounts.find(row => row.query === query)?.count ?? 0;
  return [
    { query, count: count + 1 },
    ...queryCounts.filter(row => row.query !== query),
  ];
}

/** Counts a launch of `id` for `query` and each of its prefixes. `query` may be empty. */
export function recordLaunch(
  usage: UsageTable,
  id: string,
  query: string,
  now: number,
): UsageTable {
  const normalizedQuery = parseQuery(query)?.text ?? '';
  const previous = findRecord(usage, id);
  const record = pruneRecord({
    id,
    launchCount: (previous?.launchCount ?? 0) + 1,
    queryCounts: incrementQueryCount(
      previous?.queryCounts ?? [],
      normalizedQuery,
    ),
    recentLaunches: [
      { query: normalizedQuery, launchedAt: now },
      ...(previous?.recentLaunches ?? []),
    ],
  });
  return {
    records: pruneRecords([
      record,
      ...usage.records.filter(other => other !== previous),
    ]),
  };
}

/** Rolls `id` back to its state in `previousUsage`, keeping other items' later launches. */
export function restoreUsage(
  usage: UsageTable,
  previousUsage: UsageTable,
  id: string,
): UsageTable {
  const records = usage.records.filter(record => record.id !== id);
  const previousIndex = previousUsage.records.findIndex(
    record => record.id === id,
  );
  if (previousIndex >= 0) {
    records.splice(previousIndex, 0, previousUsage.records[previousIndex]);
  }
  return { records };
}

/** Returns `usage` itself if it holds none of `ids`. */
export function removeUsage(
  usage: UsageTable,
  ids: Iterable<string>,
): UsageTable {
  const removedIds = new Set(ids);
  const records = usage.records.filter(record => !removedIds.has(record.id));
  return records.length === usage.records.length ? usage : { records };
}

/** Takes the larger of two counts, not their sum, because both may cover the same launches. */
function mergeRecords(first: UsageRecord, second: UsageRecord): UsageRecord {
  const counts = new Map<string, number>();
  for (const { query, count } of [
    ...first.queryCounts,
    ...second.queryCounts,
  ]) {
    counts.set(query, Math.max(count, counts.get(query) ?? 0));
  }
  const firstTimes = new Set(
    first.recentLaunches.map(launch => launch.launchedAt),
  );
  const recentLaunches = [
    ...first.recentLaunches,
    ...second.recentLaunches.filter(
      launch => !firstTimes.has(launch.launchedAt),
    ),
  ].sort((a, b) => b.launchedAt - a.launchedAt);
  return pruneRecord({
    id: first.id,
    launchCount: Math.max(first.launchCount, second.launchCount),
    queryCounts: Array.from(counts, ([query, count]) => ({ query, count })),
    recentLaunches,
  });
}

function createUsageTable(records: readonly UsageRecord[]): UsageTable {
  const recordsById = new Map<string, UsageRecord>();
  for (const record of records) {
    // Merging a lone record with itself sorts and prunes it like the others.
    const existing = recordsById.get(record.id) ?? record;
    recordsById.set(record.id, mergeRecords(existing, record));
  }
  return { records: pruneRecords([...recordsById.values()]) };
}

/** Merges a backup's usage into the current usage. Merging it again changes nothing. */
export function mergeUsage(
  current: UsageTable,
  restored: UsageTable,
): UsageTable {
  return createUsageTable([...current.records, ...restored.records]);
}

/** Replaces each id. Records that map to the same id are merged. */
export function mapUsageIds(
  usage: UsageTable,
  mapId: (id: string) => string,
): UsageTable {
  return createUsageTable(
    usage.records.map(record => ({ ...record, id: mapId(record.id) })),
  );
}

export function summarizeUsage(
  usage: UsageTable,
  id: string,
): UsageSummary | undefined {
  const record = findRecord(usage, id);
  if (record === undefined) {
    return undefined;
  }
  const maxCount = Math.max(...record.queryCounts.map(row => row.count));
  const usualQuery = record.queryCounts.find(
    row => row.count === maxCount,
  )?.query;
  return { launchCount: record.launchCount, usualQuery };
}

export function countUsedItems(usage: UsageTable): number {
  return usage.records.length;
}
