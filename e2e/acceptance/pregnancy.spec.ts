import { expect, getDaysAgo, test } from '../support';
import { buildPregnancyChange } from '../support/dayLogs';

test('10. Had the baby', async ({ createAccount, openDevice }) => {
  const pregnancy = buildPregnancyChange({ dueDate: getDaysAgo(-3) });
  const account = await createAccount({ user: { mode: 'pregnant' }, changes: [pregnancy] });
  const { page } = await openDevice(account);

  await page.getByRole('button', { name: 'Had the baby' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ada');
  await page.getByRole('radio', { name: 'Girl' }).click();
  await page.getByRole('button', { name: 'Save and start tracking' }).click();

  await expect(page.getByRole('button', { name: /^Ada, Newborn/ })).toBeVisible();
  await expect.poll(account.getUser).toMatchObject({ mode: 'baby' });
  await expect
    .poll(() => account.listRecords('pregnancies'))
    .toMatchObject([{ status: 'born', endedAt: getDaysAgo(0) }]);
  await expect
    .poll(() => account.listRecords('babies'))
    .toMatchObject([{ name: 'Ada', createdFromPregnancyId: pregnancy.record.id }]);
});
