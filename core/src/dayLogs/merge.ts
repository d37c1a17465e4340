import { isEqual, pickBy } from 'es-toolkit';
import { getNextUpdatedAt, pickLaterVersion } from '../records/versions';
import type { Instant } from '../time';
import { copyFieldValues, listChangedKeys, readFieldValues, writeFieldValues } from './fieldValues';
import type { DayLog } from './schemas';

/** Sorts before every instant. */
const NEVER = '';

/** `DayLog.versions` with `NEVER` for each absent time. */
interface WriteTimes {
  savedAt: Instant;
  deletedAt: Instant;
  replacedAt: Instant;
  fields: Map<string, Instant>;
}

const NO_WRITES: WriteTimes = {
  savedAt: NEVER,
  deletedAt: NEVER,
  replacedAt: NEVER,
  fields: new Map(),
};

function pickLater(first: Instant, second: Instant): Instant {
  return second > first ? second : first;
}

function getOperationTime({ deleted, updatedAt }: DayLog): Partial<WriteTimes> {
  return deleted ? { deletedAt: updatedAt } : { savedAt: updatedAt };
}

/**
 * A record without current metadata counts as a write of every key at its `updatedAt`. Times are
 * clamped to `maxTime`, so a restamp after clock skew also corrects the field versions.
 */
function readWriteTimes(dayLog: DayLog, maxTime = dayLog.updatedAt): WriteTimes {
  const { versions, updatedAt } = dayLog;
  const { savedAt, deletedAt, replacedAt, fields } =
    versions?.stampedAt === updatedAt
      ? versions
      : { ...getOperationTime(dayLog), replacedAt: updatedAt, fields: {} };
  const clampTime = (time = NEVER) => (time > maxTime ? maxTime : time);
  return {
    savedAt: clampTime(savedAt),
    deletedAt: clampTime(deletedAt),
    replacedAt: clampTime(replacedAt),
    fields: new Map(Object.entries<Instant>(fields).map(([key, time]) => [key, clampTime(time)])),
  };
}

function attachWriteTimes(dayLog: DayLog, { fields, ...recordTimes }: WriteTimes): DayLog {
  const versions = {
    ...pickBy(recordTimes, (time) => time !== NEVER),
    stampedAt: dayLog.updatedAt,
    fields: Object.fromEntries(fields),
  };
  return { ...dayLog, versions };
}

function getLastWriteTime({ savedAt, deletedAt }: WriteTimes): Instant {
  return pickLater(savedAt, deletedAt);
}

function getFieldTime({ fields, replacedAt }: WriteTimes, key: string): Instant {
  return fields.get(key) ?? replacedAt;
}

function mergeWriteTimes(first: WriteTimes, second: WriteTimes): WriteTimes {
  const replacedAt = pickLater(first.replacedAt, second.replacedAt);
  const fieldEntries = [...first.fields.keys(), ...second.fields.keys()]
    .map((key) => [key, pickLater(getFieldTime(first, key), getFieldTime(second, key))] as const)
    .filter(([, time]) => time > replacedAt);
  return {
    savedAt: pickLater(first.savedAt, second.savedAt),
    deletedAt: pickLater(first.deletedAt, second.deletedAt),
    replacedAt,
    fields: new Map(fieldEntries),
  };
}

/** Records `next.updatedAt` for each key that changed. A deletion clears the keys of `previous`. */
export function stampDayLog(previous: DayLog | undefined, next: DayLog): DayLog {
  const times = previous ? readWriteTimes(previous, next.updatedAt) : NO_WRITES;
  const fields = new Map(times.fields);
  for (const key of listChangedKeys(readFieldValues(previous), readFieldValues(next))) {
    fields.set(key, next.updatedAt);
  }
  return attachWriteTimes(next, { ...times, ...getOperationTime(next), fields });
}

/**
 * Takes the later write of each field and each symptom; a tie keeps `stored`. The result is deleted
 * if the last operation was a deletion and no value remains.
 */
export function mergeDayLogs(stored: DayLog, incoming: DayLog): DayLog {
  const storedTimes = readWriteTimes(stored);
  const incomingTimes = readWriteTimes(incoming);
  // A write of the whole record supersedes any version that was last written before it.
  if (storedTimes.replacedAt >= getLastWriteTime(incomingTimes)) {
    return stored;
  }
  if (incomingTimes.replacedAt > stored.updatedAt) {
    return incoming;
  }
  const times = mergeWriteTimes(storedTimes, incomingTimes);
  if (isEqual(times, mergeWriteTimes(storedTimes, NO_WRITES))) {
    return stored;
  }
  const storedValues = readFieldValues(stored);
  const incomingValues = readFieldValues(incoming);
  const newerKeys = listChangedKeys(storedValues, incomingValues).filter(
    (key) => getFieldTime(incomingTimes, key) > getFieldTime(storedTimes, key),
  );
  const values = copyFieldValues(storedValues, incomingValues, newerKeys);
  const later = pickLaterVersion(stored, incoming);
  if (later === incoming && isEqual([times, values], [incomingTimes, incomingValues])) {
    return incoming;
  }
  const merged = {
    ...writeFieldValues(later, values),
    deleted: times.deletedAt >= times.savedAt && values.size === 0,
    updatedAt: getNextUpdatedAt(stored, incoming),
  };
  return attachWriteTimes(merged, times);
}
