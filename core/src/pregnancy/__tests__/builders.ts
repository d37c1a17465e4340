import { createRecordId } from '../../records';

export const TODAY = '2026-07-06';
export const NOW = '2026-07-06T15:00:00.000Z';
/** Puts `TODAY` at 26w 4d, counted from 2026-01-01. */
export const DUE_DATE = '2026-10-08';

export function buildRecord(fields) {
  return { id: createRecordId(), updatedAt: NOW, deleted: false, ...fields };
}

export function buildPregnancy(fields = {}) {
  return buildRecord({ dueDate: DUE_DATE, status: 'active', ...fields });
}

export function listRecords(changes, collection) {
  return changes.filter((change) => change.collection === collection).map(({ record }) => record);
}

export function listIssues(result) {
  return result.success ? [] : result.issues.map(({ path, code }) => `${path}: ${code}`);
}
