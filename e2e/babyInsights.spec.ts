import {
  buildBaby,
  buildBottle,
  buildDiaper,
  buildGrowth,
  buildSleep,
  expect,
  expectAccessible,
  getLocalTime,
  test,
} from './support';

test('Insights average the full days since the first entry', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const birthWeight = buildGrowth(baby, { start: getLocalTime('12:00', 90), weightKg: 3.2 });
  const account = await createAccount({ babies: [baby], events: [birthWeight] });
  const { page, openTab } = await openDevice(account);
  const getFigure = (title: string, name: string) =>
    page.getByRole('region', { name: title }).getByRole('group', { name, exact: true });
  await openTab('Insights');
  await expect(page.getByText('Nothing in the last 7 days')).toBeVisible();
  await expect(page.getByText(/once 5 sleeps are logged/)).toBeVisible();

  await account.pushEvents([buildBottle(baby, { amountMl: 60 })]);
  await expect(getFigure('Bottle volume', '60 ml today')).toBeVisible();

  await account.pushEvents(
    [3, 2, 1].flatMap((daysAgo) => [
      buildBottle(baby, { start: getLocalTime('08:00', daysAgo), amountMl: 150 }),
      buildBottle(baby, { start: getLocalTime('16:00', daysAgo), amountMl: 250 }),
      buildDiaper(baby, { start: getLocalTime('08:30', daysAgo), diaper: 'both' }),
      buildDiaper(baby, { start: getLocalTime('16:30', daysAgo) }),
      buildSleep(baby, { start: getLocalTime('22:00', daysAgo), durationMinutes: 8 * 60 }),
      buildSleep(baby, { start: getLocalTime('09:00', daysAgo - 1), durationMinutes: 90 }),
    ]),
  );
  await expect(getFigure('Bottle volume', '400 ml a day')).toBeVisible();
  await expect(getFigure('Feeds', '2 a day')).toBeVisible();
  await expect(getFigure('Diapers', '2 wet')).toBeVisible();
  await expect(getFigure('Diapers', '1 soiled')).toBeVisible();
  await expect(getFigure('Sleep', '6h at night')).toBeVisible();
  await expect(getFigure('Sleep', '1h by day')).toBeVisible();
  await expect(page.getByText('Longest stretch: 8h')).toBeVisible();
  await expect(page.getByText('Usually after 3h awake')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByRole('img', { name: /last 90 days\. Usually asleep/ })).toBeVisible();
  await expect(getFigure('Bottle volume', '400 ml a day')).toBeVisible();
  await account.updateUser({ units: 'imperial' });
  await expect(getFigure('Bottle volume', '13.5 oz a day')).toBeVisible();
});
