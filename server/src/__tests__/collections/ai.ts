import { createRecordId } from '@moonwren/core';
import { getInstant } from '../support/fixtures';

export const rows = [
  { collection: 'chatThreads', policy: 'server', getFields: () => ({ createdAt: getInstant() }) },
  {
    collection: 'chatMessages',
    policy: 'server',
    getFields: () => ({
      threadId: createRecordId(),
      role: 'assistant',
      text: 'Hello',
      createdAt: getInstant(),
    }),
  },
];
