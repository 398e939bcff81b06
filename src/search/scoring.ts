import type { Launch, RankingMode, UsageRecord } from '../model/usage';
import { MATCH_WEIGHTS, type MatchKind } from './matchers/matcher';
import type { Query } from './query';
import type { SystemUsage } from './types';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const TOTAL_COUNT_FACTOR = 0.5;
const RECENT_USE_BONUS = 1;
const PIN_BONUS = 2;

const FOREGROUND_MS_PER_SEEDED_LAUNCH = 30 * MINUTE_MS;
const MAX_SEEDED_LAUNCH_COUNT = 3;

/** A launch's activation is (age + offset) ^ -exponent. */
const ACTIVATION_EXPONENT = 2;
const ACTIVATION_AGE_OFFSET_MS = 10 * MINUTE_MS;
/** The age at which a launch has an activation of about 1. */
const ACTIVATION_UNIT_AGE_MS = 365 * DAY_MS;
/** The best match weight, so that a habit ranks the same however it matches. */
const HABIT_WEIGHT = 3;
/** Scales a habit for initials that were never typed for the item. */
const UNTYPED_INITIALS_FACTOR = 0.1;
const LAST_USE_HALF_LIFE_MS = 7 * DAY_MS;

const INITIALS_KINDS: ReadonlySet<MatchKind> = new Set([
  'consecutiveInitials',
  'skippingInitials',
  'scatteredInitials',
]);

/** What is known about an item besides its text. */
export interface RankingSignals {
  record: UsageRecord | undefined;
  systemUsage: SystemUsage | undefined;
  isPinned: boolean;
}

type Scorer = (
  signals: RankingSignals,
  kind: MatchKind,
  isAtStart: boolean,
) => number;

/** A time in the future, left by a clock change, ages like one in the past. */
function calculateAge(timestamp: number, now: number): number {
  return timestamp < now ? now - timestamp : timestamp - now;
}

export function calculateLastUseAge(
  { record, systemUsage }: RankingSignals,
  now: number,
): number {
  const launchAge = record
    ? calculateAge(record.recentLaunches[0].launchedAt, now)
    : Infinity;
  return systemUsage
    ? Math.min(launchAge, calculateAge(systemUsage.lastUsedAt, now))
    : launchAge;
}

function countSeededLaunches({ foregroundMs }: SystemUsage): number {
  const count = foregroundMs / FOREGROUND_MS_PER_SEEDED_LAUNCH;
  return count > 0 ? Math.min(count, MAX_SEEDED_LAUNCH_COUNT) : 0;
}

function countPrefixLaunches(
  { queryCounts }: UsageRecord,
  prefix: string,
): number {
  let count = 0;
  for (let index = 0; index < queryCounts.length; index++) {
    if (queryCounts[index].query.startsWith(prefix)) {
      count += queryCounts[index].count;
    }
  }
  return count;
}

function countTotalLaunches({ record, systemUsage }: RankingSignals): number {
  return (
    (record ? record.launchCount : 0) +
    (systemUsage ? countSeededLaunches(systemUsage) : 0)
  );
}

/** In either mode, the most that signals add to a match that no launch is related to. */
export function calculateMaxUnrelatedBonus(signals: RankingSignals): number {
  return (
    TOTAL_COUNT_FACTOR * Math.log(1 + countTotalLaunches(signals)) +
    RECENT_USE_BONUS +
    (signals.isPinned ? PIN_BONUS : 0)
  );
}

function createFrequencyScorer({ text }: Query, now: number): Scorer {
  return (signals, kind) => {
    const { record, isPinned } = signals;
    const prefixCount = record ? countPrefixLaunches(record, text) : 0;
    return (
      MATCH_WEIGHTS[kind] * (1 + Math.log(1 + prefixCount)) +
      TOTAL_COUNT_FACTOR * Math.log(1 + countTotalLaunches(signals)) +
      (calculateLastUseAge(signals, now) < DAY_MS ? RECENT_USE_BONUS : 0) +
      (isPinned ? PIN_BONUS : 0)
    );
  };
}

/** Sums a power law of age: each launch counts, and the latest count most. */
export function calculateActivation(
  launches: readonly Launch[],
  now: number,
): number {
  let activation = 0;
  for (const { launchedAt } of launches) {
    const age = calculateAge(launchedAt, now) + ACTIVATION_AGE_OFFSET_MS;
    activation += (ACTIVATION_UNIT_AGE_MS / age) ** ACTIVATION_EXPONENT;
  }
  return activation;
}

function createRecencyScorer({ text }: Query, now: number): Scorer {
  const includesQuery = ({ query }: Launch): boolean => query.startsWith(text);
  const isRelated = (launch: Launch): boolean =>
    includesQuery(launch) ||
    (launch.query !== '' && text.startsWith(launch.query));
  // While a title is typed from its start, the same launches count at every letter,
  // which keeps the top result on top.
  const isRelatedAtStart = ({ query }: Launch): boolean =>
    query === '' || query[0] === text[0];
  return (signals, kind, isAtStart) => {
    const pinBonus = signals.isPinned ? PIN_BONUS : 0;
    const launches = signals.record?.recentLaunches.filter(
      isAtStart ? isRelatedAtStart : isRelated,
    );
    if (launches === undefined || launches.length === 0) {
      const halfLifeCount =
        calculateLastUseAge(signals, now) / LAST_USE_HALF_LIFE_MS;
      return (
        MATCH_WEIGHTS[kind] + RECENT_USE_BONUS * 0.5 ** halfLifeCount + pinBonus
      );
    }
    const isUntypedInitials =
      INITIALS_KINDS.has(kind) &&
      text.length > 1 &&
      !launches.some(includesQuery);
    const activation =
      calculateActivation(launches, now) *
      (isUntypedInitials ? UNTYPED_INITIALS_FACTOR : 1);
    return HABIT_WEIGHT + Math.log(1 + activation) + pinBonus;
  };
}

/** In both modes, an item without signals scores its match weight. */
export function createScorer(
  mode: RankingMode,
  query: Query,
  now: number,
): Scorer {
  return mode === 'frequency'
    ? createFrequencyScorer(query, now)
    : createRecencyScorer(query, now);
}
