import { addMilliseconds, createRecordId, MINUTE_MS } from '../..';

export const NOW = '2026-07-06T12:00:00.000Z';

export const getMinutesAgo = (minutes) => addMilliseconds(NOW, -minutes * MINUTE_MS);

export function buildEvent(type, fields = {}) {
  return {
    id: createRecordId(),
    pregnancyId: createRecordId(),
    type,
    start: NOW,
    updatedAt: NOW,
    deleted: false,
    ...fields,
  };
}
