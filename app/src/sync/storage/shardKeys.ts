import { groupBy, uniq } from 'es-toolkit';
import { DAY_MS, getCollection, isTombstone, type TransferredChange } from '@moonwren/core';
import { getScope, getStringField, isKnownChange, isRunning } from '../records';

const WEEK_MS = 7 * DAY_MS;
/** The period of untimed records and running timers, which start-up always reads. */
const PINNED_PERIOD = 'pinned';
const STARTUP_WEEK_COUNT = 2;
const STARTUP_MIN_SHARD_COUNT = 6;
const SHARD_KEY_PATTERN = /^(shard\/([^/]+)\/([^/]+)\/([^/]+)\/)(\d+)$/;

/** The parts of the key `shard/<scope>/<collection>/<period>/<serial>`. */
export interface ShardAddress {
  key: string;
  /** The key without its serial. A period that outgrows one value has several shards. */
  prefix: string;
  scope: string;
  collection: string;
  /** Weeks since 1970; `Number.MAX_SAFE_INTEGER` for the pinned period. */
  week: number;
  serial: number;
}

function getWeek(epochMs: number): number {
  return Math.floor(epochMs / WEEK_MS);
}

function getPeriod(change: TransferredChange): string | number {
  const { record } = change;
  if (!isKnownChange(change) || isTombstone(record)) {
    return getWeek(Date.parse(record.updatedAt));
  }
  const { getTime } = getCollection(change.collection);
  return getTime === undefined || isRunning(change)
    ? PINNED_PERIOD
    : getWeek(Date.parse(getStringField(record, 'end') ?? getTime(record)));
}

export function getShardPrefix(change: TransferredChange): string {
  return `shard/${getScope(change)}/${change.collection}/${getPeriod(change)}/`;
}

export function isShardKey(key: string): boolean {
  return SHARD_KEY_PATTERN.test(key);
}

export function parseShardKey(key: string): ShardAddress {
  const [, prefix = '', scope = '', collection = '', period, serial] =
    SHARD_KEY_PATTERN.exec(key) ?? [];
  const week = period === PINNED_PERIOD ? Number.MAX_SAFE_INTEGER : Number(period);
  return { key, prefix, scope, collection, week, serial: Number(serial) };
}

/**
 * Selects from `addresses` (newest first) the pinned shards and, per scope and collection, the
 * latest weeks that have records, so the last entries show at once however long ago they were.
 */
export function selectStartupShards(addresses: ShardAddress[], nowMs: number): ShardAddress[] {
  const groups = groupBy(addresses, ({ scope, collection }) => `${scope}/${collection}`);
  return Object.values(groups).flatMap((group) => {
    const pastWeeks = uniq(group.map(({ week }) => week)).filter((week) => week <= getWeek(nowMs));
    const firstWeek = pastWeeks[STARTUP_WEEK_COUNT - 1] ?? -Infinity;
    return group.filter(({ week }, index) => week >= firstWeek || index < STARTUP_MIN_SHARD_COUNT);
  });
}
