import { DAY_MS } from '@moonwren/core';
import {
  createSettings,
  editChange,
  expectError,
  getInstant,
  purchaseReceipt,
  selectRecords,
  setUpServer,
} from '../../__tests__/support/fixtures';

const server = setUpServer();
const submitReceipt = (client, receipt) => client.request('POST', '/billing/receipt', { receipt });

test("a receipt grants an entitlement that reaches the user's devices", async () => {
  const user = await server.createClient();
  const { body } = await submitReceipt(user, await purchaseReceipt());
  expect(body).toMatchObject({ id: user.userId, userId: user.userId, active: true, inTrial: true });
  const page = await user.pull();
  expect(selectRecords(page, 'entitlements')).toEqual([body]);
  expect(selectRecords(page, 'users')).toMatchObject([{ premium: true }]);
});

test('an unknown receipt grants nothing', async () => {
  const user = await server.createClient();
  expectError(await submitReceipt(user, 'unknown'), 400, 'invalid_receipt');
  expect(selectRecords(await user.pull(), 'entitlements')).toEqual([]);
});

test('one receipt grants one account, which can submit it again', async () => {
  const users = await Promise.all([server.createClient(), server.createClient()]);
  const receipt = await purchaseReceipt();
  const submitAll = () =>
    Promise.all(users.map(async (user) => (await submitReceipt(user, receipt)).status));
  const statuses = await submitAll();
  expect([...statuses].sort()).toEqual([200, 409]);
  expect(await submitAll()).toEqual(statuses);
});

test('a receipt never shortens an entitlement', async () => {
  const user = await server.createClient();
  const { expiresAt } = await server.admin.grantPremium(user.userId, 100);
  expect((await submitReceipt(user, await purchaseReceipt())).body).toMatchObject({
    expiresAt,
    inTrial: false,
  });
});

test('a grant does not supersede a settings edit that was made offline before it', async () => {
  const user = await server.createClient();
  const settings = createSettings(user.userId, { updatedAt: getInstant(-60) });
  await user.push([settings]);
  await server.admin.grantPremium(user.userId, 1);
  expect(await user.push([editChange(settings, { units: 'imperial' })])).toMatchObject([
    { status: 'applied', record: { units: 'imperial', premium: true } },
  ]);
});

test('sign-in reports an entitlement that has expired', async () => {
  const user = await server.createClient();
  await server.admin.grantPremium(user.userId, 1);
  server.advanceClock(DAY_MS);
  const { email } = user;
  await user.request('POST', '/auth/code', { email });
  const { body } = await user.request('POST', '/auth/verify', {
    email,
    code: server.mailbox.getLatestCode(email),
  });
  expect(body.user.premium).toBe(false);
});
