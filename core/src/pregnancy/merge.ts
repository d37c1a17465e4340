import { omit, pick } from 'es-toolkit';
import { getNextUpdatedAt, pickLaterVersion } from '../records/versions';
import type { Pregnancy } from './schemas';

const OPTIONAL_STATUS_FIELDS = ['endedAt', 'statusRevision'] as const;

/** Increments `statusRevision` if `status` or `deleted` differs from `previous`. */
export function stampPregnancy(previous: Pregnancy | undefined, next: Pregnancy): Pregnancy {
  if (previous === undefined) {
    return next;
  }
  const hasStatusChanged = previous.status !== next.status || previous.deleted !== next.deleted;
  return { ...next, statusRevision: (previous.statusRevision ?? 0) + Number(hasStatusChanged) };
}

/**
 * The later version wins, but takes the status of the other if that has a higher `statusRevision`:
 * an edit on a device that missed a birth or an ending must not make the pregnancy active again.
 */
export function mergePregnancies(stored: Pregnancy, incoming: Pregnancy): Pregnancy {
  const later = pickLaterVersion(stored, incoming);
  const earlier = later === stored ? incoming : stored;
  if ((earlier.statusRevision ?? 0) <= (later.statusRevision ?? 0)) {
    return later;
  }
  return {
    ...omit(later, OPTIONAL_STATUS_FIELDS),
    ...pick(earlier, ['status', 'deleted', ...OPTIONAL_STATUS_FIELDS]),
    updatedAt: getNextUpdatedAt(stored, incoming),
  };
}
