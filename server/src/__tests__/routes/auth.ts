import { createStatusTable } from '../support/roles';

const createPublicTable = (status) => createStatusTable(status, { signedOut: status });

export const rows = [
  { route: 'GET /health', expected: createPublicTable(200) },
  {
    route: 'POST /auth/code',
    createRequest: ({ owner }) => ({ body: { email: owner.email } }),
    expected: createPublicTable(204),
  },
  {
    route: 'POST /auth/verify',
    createRequest: ({ owner }) => ({ body: { email: owner.email, code: '123456' } }),
    expected: createPublicTable(401),
  },
  {
    route: 'POST /auth/refresh',
    createRequest: () => ({ body: { refreshToken: 'unknown' } }),
    expected: createPublicTable(401),
  },
  {
    route: 'POST /auth/logout',
    createRequest: () => ({ body: { refreshToken: 'unknown' } }),
    expected: createPublicTable(204),
  },
];
