import { addDays, getMonthStart, toLocalInstant } from '@moonwren/core';
import { range } from 'es-toolkit';
import { expect, getDaysAgo, test, type Device } from '../support';
import { buildCycleAccount, buildPeriodChange, getCycleSummary } from '../support/cycle';
import { buildDayLogChange } from '../support/dayLogs';
import { getButton } from '../support/locators';

async function completeCycleOnboarding({ page, answerPicker }: Device, lastPeriodStart: string) {
  await getButton(page, /^My cycle/).click();
  await getButton(page, /^First day of your last period/).click();
  await answerPicker(lastPeriodStart);
  await expect(page.getByRole('textbox', { name: 'Typical cycle length' })).toHaveValue('28');
  await getButton(page, 'Start tracking').click();
}

test('1. First use', async ({ createAccount, openDevice }) => {
  const device = await openDevice(await createAccount());

  await completeCycleOnboarding(device, getDaysAgo(10));

  await expect(getCycleSummary(device.page)).toContainText(
    'Cycle day 11 Follicular phase Next period in 18 days',
    { useInnerText: true },
  );
});

test('2. Fertile window', async ({ createAccount, openDevice }) => {
  // The 14th of last month, because the server refuses a period in the future.
  const today = addDays(getMonthStart(getDaysAgo(0), -1), 13);
  const device = await openDevice(await createAccount(), { now: toLocalInstant(today, '12:00') });

  await completeCycleOnboarding(device, addDays(today, -10));
  await device.openTab('Calendar');

  await expect(getButton(device.page, /Fertile window/)).toHaveText(range(13, 20).map(String));
});

test('3. Period history', async ({ createAccount, openDevice }) => {
  const { page, openTab } = await openDevice(await createAccount({ user: { mode: 'cycle' } }));

  await getButton(page, 'Period started').click();
  await openTab('Calendar');
  await expect(getButton(page, /Today, Period/)).toBeVisible();
  await getButton(page, /^Periods/).click();
  await getButton(page, /Current cycle/).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Periods' })).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /, Today$/)).toBeVisible();
  await expect(getButton(page, /, (Period|Predicted period)/)).toHaveCount(0);
});

test('4. Forecast gate', async ({ createAccount, openDevice }) => {
  const periods = [66, 38, 10].map((daysAgo) => buildPeriodChange(daysAgo, 5));
  const dayLogs = range(11, 39).map((daysAgo) => buildDayLogChange(daysAgo, { mood: 4 }));
  const account = await createAccount({
    ...buildCycleAccount(...periods, ...dayLogs),
    premium: true,
  });
  const { page } = await openDevice(account);

  await expect(page.getByText('Log more days', { exact: true })).toBeVisible();
});
