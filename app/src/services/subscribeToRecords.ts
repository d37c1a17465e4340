import { COLLECTION_NAMES } from '@moonwren/core';
import type { Unsubscribe } from '@platform/types';
import type { LocalDatabase } from '@sync/types';

/** Like `database.subscribe`, but ignores changes of status alone. */
export function subscribeToRecords(database: LocalDatabase, listener: () => void): Unsubscribe {
  const sumRevisions = () =>
    COLLECTION_NAMES.reduce((sum, name) => sum + database.getRevision(name), 0);
  let lastRevisionSum = sumRevisions();
  return database.subscribe(() => {
    const revisionSum = sumRevisions();
    if (revisionSum !== lastRevisionSum) {
      lastRevisionSum = revisionSum;
      listener();
    }
  });
}
