import { createDiaper } from '../support/fixtures';
import { createStatusTable } from '../support/roles';

/** The collection rows cover what each role reads and writes through these routes. */
export const rows = [
  {
    route: 'POST /sync/push',
    createRequest: ({ babyId }) => ({ body: { changes: [createDiaper(babyId)] } }),
    expected: createStatusTable(200),
  },
  {
    route: 'GET /sync/pull',
    createRequest: () => ({ path: '/sync/pull?since=2025-01-01T00:00:00Z&wait=0' }),
    expected: createStatusTable(200),
  },
];
