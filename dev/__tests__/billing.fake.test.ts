import { createFakeBilling } from '../billing.fake';
import { createMemoryStorage } from '../standIns/memoryStorage';

test('a purchase is a 7-day trial and one period, and Restore finds it after a restart', async () => {
  const storage = createMemoryStorage();
  const openBilling = (date) =>
    createFakeBilling({ storage, getNow: () => `${date}T00:00:00.000Z` });
  const purchase = await openBilling('2026-01-01').purchase('monthly');
  expect(purchase).toMatchObject({
    active: true,
    inTrial: true,
    expiresAt: '2026-01-08T00:00:00.000Z',
  });
  expect(await openBilling('2026-01-07').restore()).toEqual(purchase);
  expect(await openBilling('2026-01-08').restore()).toMatchObject({ active: true, inTrial: false });
  expect(await openBilling('2026-02-07').restore()).toMatchObject({ active: false });
});

test.each([
  ['fail', 'failed'],
  ['cancel', 'cancelled'],
])('the outcome %s rejects and stores nothing', async (outcome, code) => {
  const billing = createFakeBilling({ storage: createMemoryStorage(), getOutcome: () => outcome });
  await expect(billing.purchase('yearly')).rejects.toMatchObject({ code });
  expect(await billing.getEntitlement()).toEqual({ active: false, inTrial: false });
});
