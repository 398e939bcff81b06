import type { QueryCount, UsageRecord } from '../model/usage';

const MAX_RECORD_COUNT = 1000;
const MAX_QUERY_ROW_COUNT = 64;
const MAX_RECENT_LAUNCH_COUNT = 8;
/** In UTF-16 code units of JSON, each of which takes at most three bytes of UTF-8. */
const MAX_USAGE_LENGTH = 250_000;
const USEFULNESS_HALF_LIFE_MS = 30 * 24 * 60 * 60_000;

const recordLengths = new WeakMap<UsageRecord, number>();

/** Keeps the latest query and the most counted others, in their order. */
function pruneQueryCounts(queryCounts: QueryCount[]): QueryCount[] {
  const retainedRows = new Set(
    queryCounts
      .slice(1)
      .sort((a, b) => b.count - a.count)
      .slice(0, MAX_QUERY_ROW_COUNT - 1),
  );
  return queryCounts.filter(
    (row, index) => index === 0 || retainedRows.has(row),
  );
}

/** Returns `record` itself if it is within the limits. */
export function pruneRecord(record: UsageRecord): UsageRecord {
  const { queryCounts, recentLaunches } = record;
  if (
    queryCounts.length <= MAX_QUERY_ROW_COUNT &&
    recentLaunches.length <= MAX_RECENT_LAUNCH_COUNT
  ) {
    return record;
  }
  return {
    ...record,
    queryCounts: pruneQueryCounts(queryCounts),
    recentLaunches: recentLaunches.slice(0, MAX_RECENT_LAUNCH_COUNT),
  };
}

function measureRecord(record: UsageRecord): number {
  let length = recordLengths.get(record);
  if (length === undefined) {
    length = JSON.stringify(record).length + ','.length;
    recordLengths.set(record, length);
  }
  return length;
}

/** The logarithm of the launch count, decayed since the last launch, plus a constant. */
function calculateUsefulness(record: UsageRecord): number {
  return (
    Math.log2(record.launchCount) +
    record.recentLaunches[0].launchedAt / USEFULNESS_HALF_LIFE_MS
  );
}

/**
 * Drops the least useful records until the table is within its limits. The first record
 * is preferred, since it is the latest launch and a new habit starts with a count of 1.
 */
export function pruneRecords(records: UsageRecord[]): UsageRecord[] {
  const totalLength = records.reduce(
    (sum, record) => sum + measureRecord(record),
    0,
  );
  if (records.length <= MAX_RECORD_COUNT && totalLength <= MAX_USAGE_LENGTH) {
    return records;
  }
  const olderRecords = records
    .slice(1)
    .map(record => ({ record, usefulness: calculateUsefulness(record) }))
    .sort((a, b) => b.usefulness - a.usefulness)
    .map(({ record }) => record);
  const retainedRecords = new Set<UsageRecord>();
  let retainedLength = 0;
  for (const record of [records[0], ...olderRecords]) {
    const length = retainedLength + measureRecord(record);
    if (retainedRecords.size < MAX_RECORD_COUNT && length <= MAX_USAGE_LENGTH) {
      retainedRecords.add(record);
      retainedLength = length;
    }
  }
  return records.filter(record => retainedRecords.has(record));
}
