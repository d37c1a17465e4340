import { buildBaby, expect, getDaysAgo, test } from '../support';

test('7. Growth percentile', async ({ createAccount, openDevice }) => {
  const baby = buildBaby({ sex: 'female', birthDate: getDaysAgo(90) });
  const { page, openTab } = await openDevice(await createAccount({ babies: [baby] }));

  await openTab('Insights');
  await page.getByRole('button', { name: /^Growth/ }).click();
  await page.getByRole('button', { name: 'Add measurement' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('5.8');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('img', { name: /^Weight by age.*5\.80 kg · 49th percentile/ }),
  ).toBeVisible();
});
