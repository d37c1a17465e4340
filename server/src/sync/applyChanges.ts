import { getCollection, type PushResult } from '@moonwren/core';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { isEqual, partition, uniqBy } from 'es-toolkit';
import { defineStatement } from '../database/database';
import { records } from '../database/tables';
import { writeRecords, type StoredChange } from '../scopes/records';
import { setBabyScopeDeleted, type LockedScope } from '../scopes/scopes';
import { mergeChange } from './mergeChange';
import { createRejection, type ValidChange } from './validateChange';

/** Selects the pushed ids, in this scope and in any baby's, and this scope's running records. */
const getStoredLookup = defineStatement((orm) => {
  const scopeId = sql.placeholder('scopeId');
  const fields = {
    scopeId: records.scopeId,
    collection: records.collection,
    record: records.document,
  };
  // CASE cannot use an index, which keeps the plan on the ids however small the table once was.
  const isVisible = sql`case ${records.scopeType} when 'baby' then true else ${records.scopeId} = ${scopeId} end`;
  return orm
    .select(fields)
    .from(records)
    .where(and(sql`${records.id} = any(${sql.placeholder('ids')})`, isVisible))
    .unionAll(
      orm
        .select(fields)
        .from(records)
        .where(and(eq(records.scopeId, scopeId), isNotNull(records.runningKey))),
    )
    .prepare('find_stored_records');
});

function getRecordKey({ collection, record }: StoredChange): string {
  return `${collection}/${record.id}`;
}

async function loadVersions(scope: LockedScope, changes: readonly ValidChange[]) {
  const rows = await getStoredLookup(scope.transaction.orm).execute({
    scopeId: scope.id,
    ids: changes.map(({ record }) => record.id),
  });
  const [ownRows, foreignRows] = partition(rows, ({ scopeId }) => scopeId === scope.id);
  return {
    versions: new Map<string, StoredChange>(ownRows.map((row) => [getRecordKey(row), row])),
    reservedKeys: new Set(foreignRows.map(getRecordKey)),
  };
}

/** Returns the rewrites that leave one running record per collection and running key. */
function resolveRunningRecords(versions: readonly StoredChange[]): StoredChange[] {
  const runningVersions = versions.flatMap(({ collection, record }) => {
    const runningKey = record.deleted
      ? undefined
      : getCollection(collection).getRunningKey?.(record);
    return runningKey === undefined
      ? []
      : [{ collection, record, groupKey: `${collection}/${runningKey}` }];
  });
  return uniqBy(runningVersions, ({ groupKey }) => groupKey).flatMap(({ collection, groupKey }) => {
    const group = runningVersions.filter((version) => version.groupKey === groupKey);
    const rewrites = getCollection(collection).resolveRunning?.(group.map(({ record }) => record));
    return (rewrites ?? []).map((record) => ({ collection, record }));
  });
}

/** Merges authorized `changes` into `scope` in order, and returns the result of each. */
export async function applyChanges(
  scope: LockedScope,
  userId: string,
  changes: readonly ValidChange[],
): Promise<[ValidChange, PushResult][]> {
  const { versions, reservedKeys } = await loadVersions(scope, changes);
  const writes = new Map<string, StoredChange>();
  const appliedChanges = new Set<ValidChange>();

  function stageWrite(write: StoredChange) {
    versions.set(getRecordKey(write), write);
    writes.set(getRecordKey(write), write);
  }

  function getResult(change: ValidChange): PushResult {
    const { pushedRecord } = change;
    const record = versions.get(getRecordKey(change))?.record;
    if (!record) {
      return createRejection(pushedRecord, 'forbidden', 'id cannot be used with that babyId');
    }
    return {
      id: String(pushedRecord.id),
      status: appliedChanges.has(change) ? 'applied' : 'superseded',
      ...(!isEqual(record, pushedRecord) && { record }),
    };
  }

  for (const change of changes.filter((each) => !reservedKeys.has(getRecordKey(each)))) {
    const stored = versions.get(getRecordKey(change))?.record;
    const record = mergeChange(change, stored, userId);
    if (record !== stored) {
      stageWrite({ collection: change.collection, record });
      appliedChanges.add(change);
    }
  }
  resolveRunningRecords([...versions.values()]).forEach(stageWrite);

  const finalWrites = [...writes.values()];
  await writeRecords(scope, finalWrites);
  const babyWrite = finalWrites.find(({ collection }) => collection === 'babies');
  if (babyWrite) {
    await setBabyScopeDeleted(scope, babyWrite.record.deleted);
  }
  return changes.map((change) => [change, getResult(change)]);
}
