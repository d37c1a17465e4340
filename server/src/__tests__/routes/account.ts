import { purchaseReceipt } from '../support/fixtures';
import { createStatusTable } from '../support/roles';

export const rows = [
  { route: 'DELETE /account', expected: createStatusTable(204) },
  {
    route: 'POST /billing/receipt',
    createRequest: async () => ({ body: { receipt: await purchaseReceipt() } }),
    expected: createStatusTable(200),
  },
];
