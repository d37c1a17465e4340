import { createRecordId } from '@moonwren/core';
import { getInstant } from '../support/fixtures';

export const rows = [
  {
    collection: 'milkContainers',
    policy: 'babyMembers',
    getFields: ({ babyId }) => ({ babyId, pumpedAt: getInstant() }),
  },
  {
    collection: 'milkContainerEvents',
    policy: 'babyMembers',
    getFields: ({ babyId }) => ({ babyId, containerId: createRecordId(), start: getInstant() }),
  },
];
