import type { UsageRecord } from '../model/usage';

const MAX_RECORD_COUNT = 1000;
const MAX_QUERY_COUNT = 16;
const MAX_RECENT_LAUNCH_COUNT = 16;

export function pruneRecord(record: UsageRecord): UsageRecord {
  return {
    ...record,
    queryCounts: record.queryCounts.slice(0, MAX_QUERY_COUNT),
    recentLaunches: record.recentLaunches.slice(0, MAX_RECENT_LAUNCH_COUNT),
  };
}

export function pruneRecords(records: UsageRecord[]): UsageRecord[] {
  return records.slice(0, MAX_RECORD_COUNT);
}
