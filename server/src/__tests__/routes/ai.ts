import { createRecordId } from '@moonwren/core';
import { createStatusTable } from '../support/roles';

export const rows = [
  {
    route: 'POST /ai/chat',
    createRequest: () => ({
      body: {
        threadId: createRecordId(),
        messageId: createRecordId(),
        text: 'Is this normal?',
        date: '2026-01-01',
      },
    }),
    expected: createStatusTable(403, { owner: 200 }),
  },
  {
    route: 'POST /ai/patterns',
    createRequest: () => ({ body: { date: '2026-01-01' } }),
    expected: createStatusTable(403, { owner: 200 }),
  },
  {
    route: 'DELETE /ai/threads/:id',
    createRequest: () => ({ path: `/ai/threads/${createRecordId()}` }),
    expected: createStatusTable(204),
  },
];
