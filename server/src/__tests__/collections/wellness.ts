import { createRecordId } from '@moonwren/core';
import { getInstant } from '../support/fixtures';

export const rows = [
  {
    collection: 'pregnancyEvents',
    policy: 'private',
    getFields: () => ({ type: 'vitamin', pregnancyId: createRecordId(), start: getInstant() }),
  },
];
