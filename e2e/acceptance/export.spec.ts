import { buildBaby, buildBottle, expect, test } from '../support';
import { openFromMore } from '../support/sharing';
import { exportCsv } from '../support/transfer';

test('11. Premium gate', async ({ createAccount, openDevice }) => {
  const baby = buildBaby();
  const events = [buildBottle(baby, { amountMl: 120 })];
  const device = await openDevice(await createAccount({ babies: [baby], events }));
  const purchaseButton = device.page.getByRole('button', { name: 'Start 7-day free trial' });

  await openFromMore(device, 'Export');
  await expect(purchaseButton).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Export CSV' })).toBeHidden();
  await purchaseButton.click();

  expect(await exportCsv(device)).toMatchObject({
    mimeType: 'text/csv',
    rows: [{ Baby: 'Ada', Entry: 'Bottle', 'Bottle amount (ml)': '120' }],
  });
});
