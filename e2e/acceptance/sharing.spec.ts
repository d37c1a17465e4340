import { buildBaby, expect, test } from '../support';
import { createInviteCode, submitInvite } from '../support/sharing';

test('8. Offline sync', async ({ createAccount, openDevice }) => {
  const baby = buildBaby();
  const owner = await openDevice(
    await createAccount({ premium: true, babies: [baby], user: { displayName: 'Mom' } }),
  );
  const caregiver = await openDevice(await createAccount({ caregiverOf: baby }));
  await caregiver.openTab('Calendar');
  const entry = caregiver.page.getByRole('button', { name: /^Wet diaper by Mom/ });

  await owner.goOffline();
  await owner.page.getByRole('button', { name: 'Wet', exact: true }).click();
  await expect(owner.page.getByText('Offline · 1 waiting')).toBeVisible();
  await expect(entry).toBeHidden();
  await owner.goOnline();

  await expect(entry).toBeVisible({ timeout: 30_000 });
});

test('9. Invite expiry', async ({ createAccount, openDevice, server }) => {
  const baby = buildBaby();
  const code = await createInviteCode(await createAccount({ premium: true, babies: [baby] }), baby);
  await server.database.query(
    `update invites set expires_at = expires_at - interval '7 days 1 minute' where code = $1`,
    [code],
  );
  const newcomer = await createAccount();
  const { page } = await openDevice(newcomer);

  await page.getByRole('button', { name: 'I have an invite' }).click();
  await submitInvite(page, code, 'Dad');

  await expect(page.getByText('Invite not valid')).toBeVisible();
  expect(await newcomer.listRecords('babies')).toEqual([]);
});
