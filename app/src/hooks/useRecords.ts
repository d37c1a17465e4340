import type { BabyEventOf, BabyEventType, CollectionName, RecordOf } from '@moonwren/core';
import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import type { DatabaseStatus, LocalDatabase, RecordQuery, SyncStatus } from '@sync/types';
import { useFocusedStore } from './useFocusedStore';
import { useSession } from './useServices';

function createQueryReader<Name extends CollectionName>(
  database: LocalDatabase,
  collection: Name,
  query: RecordQuery,
) {
  let revision: number | undefined;
  let records: readonly RecordOf<Name>[] = [];
  return function readRecords() {
    const currentRevision = database.getRevision(collection, query.types);
    if (revision !== currentRevision) {
      revision = currentRevision;
      const nextRecords = database.queryRecords(collection, query);
      records = shallow(records, nextRecords) ? records : nextRecords;
    }
    return records;
  };
}

/** The records that match `query`, newest first. The array is stable until one of them changes. */
export function useRecords<Name extends CollectionName>(
  collection: Name,
  query: RecordQuery = {},
): readonly RecordOf<Name>[] {
  const { database } = useSession();
  const serializedQuery = JSON.stringify(query);
  const readRecords = useMemo(
    () => createQueryReader(database, collection, JSON.parse(serializedQuery)),
    [database, collection, serializedQuery],
  );
  return useFocusedStore(database, readRecords);
}

/** `useRecords('babyEvents', query)`, with the result narrowed to `query.types`. */
export function useBabyEvents<Type extends BabyEventType = BabyEventType>(
  query: Omit<RecordQuery, 'types'> & { types?: readonly Type[] },
) {
  return useRecords('babyEvents', query) as readonly BabyEventOf<Type>[];
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | undefined,
): RecordOf<Name> | undefined {
  const { database } = useSession();
  return useFocusedStore(database, () =>
    id === undefined ? undefined : database.getRecord(collection, id),
  );
}

export function useDatabaseStatus<Value>(selectValue: (status: DatabaseStatus) => Value): Value {
  const { database } = useSession();
  return useFocusedStore(database, () => selectValue(database.getStatus()));
}

export function useSyncStatus<Value>(selectValue: (status: SyncStatus) => Value): Value {
  const { syncEngine } = useSession();
  return useFocusedStore(syncEngine, () => selectValue(syncEngine.getStatus()));
}
