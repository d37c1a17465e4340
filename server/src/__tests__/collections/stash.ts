import { createRecordId } from '@moonwren/core';
import { getInstant } from '../support/fixtures';

export const rows = [
  {
    collection: 'milkContainers',
    policy: 'babyMembers',
    getFields: ({ babyId }) => ({
      babyId,
      pumpedAt: getInstant(),
      initialMl: 100,
      initialLocation: 'fridge',
    }),
  },
  {
    collection: 'milkContainerEvents',
    policy: 'babyMembers',
    getFields: ({ babyId }) => ({
      babyId,
      containerId: createRecordId(),
      start: getInstant(),
      type: 'draw',
      amountMl: 60,
    }),
  },
];
