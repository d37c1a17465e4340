import { range } from 'es-toolkit';
import { expect, expectAccessible, getDaysAgo, test, type Account } from './support';
import {
  buildCycleAccount,
  buildPeriodChange,
  findCalendarDay,
  getCycleSummary,
} from './support/cycle';
import { buildDayLogChange, buildPregnancyChange, getRadio } from './support/dayLogs';
import { getButton } from './support/locators';

async function listPeriodDates(account: Account) {
  const periods = await account.listRecords('periods');
  return periods.map(({ start, end }) => (end ? [start, end] : [start])).sort();
}

test('a late period is started, backdated, ended and deleted, and its day log follows', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount(
    buildCycleAccount(buildPeriodChange(31), buildDayLogChange(0, { mood: 2 })),
  );
  const { page, answerPicker } = await openDevice(account);
  await expect(getCycleSummary(page)).toContainText('Period 3 days late');
  await expect(page.getByText('An estimate, not contraception.')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Period started').dblclick();
  await expect(getCycleSummary(page)).toHaveAccessibleName(/^Cycle day 1\. Menstrual phase/);
  await expect(getButton(page, 'Today’s log Medium flow · Mood: Low')).toBeVisible();

  await getButton(page, 'Edit dates').click();
  await getButton(page, /^First day/).click();
  await answerPicker(getDaysAgo(28));
  await getButton(page, 'Save').click();
  await expect(page.getByText('This is too close to another period.')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^First day/).click();
  await answerPicker(getDaysAgo(2));
  await getButton(page, 'Save').click();
  await getButton(page, 'Period ended').click();
  await expect
    .poll(() => listPeriodDates(account))
    .toEqual([[getDaysAgo(31)], [getDaysAgo(2), getDaysAgo(0)]]);

  await getButton(page, 'Edit period').click();
  await page.getByRole('switch', { name: 'It has ended' }).click();
  await getButton(page, 'Save').click();
  await expect.poll(() => listPeriodDates(account)).toEqual([[getDaysAgo(31)], [getDaysAgo(2)]]);

  await getButton(page, 'Edit dates').click();
  await getButton(page, 'Delete').click();
  await expect(getButton(page, 'Today’s log Mood: Low')).toBeVisible();
  await expect(getCycleSummary(page)).toContainText('Period 3 days late');
  await getButton(page, 'Undo').click();
  await expect(getButton(page, 'Today’s log Medium flow · Mood: Low')).toBeVisible();
  await expect(getCycleSummary(page)).toHaveAccessibleName(/^Cycle day 3\./);
});

test('the toast of a started period is above the period buttons', async ({
  createAccount,
  openDevice,
}) => {
  const { page } = await openDevice(await createAccount(buildCycleAccount()));
  const startButton = getButton(page, 'Period started');
  const buttonTop = await startButton.evaluate((element) => element.getBoundingClientRect().top);

  await startButton.click();

  const toast = page.getByRole('status').filter({ hasText: 'Period started today' });
  expect(await toast.evaluate((element) => element.getBoundingClientRect().bottom)).toBeLessThan(
    buttonTop,
  );
});

test('flow in the day log starts and ends a period, and spotting does not', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount(buildCycleAccount());
  const { page, openTab } = await openDevice(account);
  await expect(page.getByText('No period logged yet')).toBeVisible();
  await openTab('Calendar');

  async function saveChoice(daysAgo: number, groupName: string, name: string) {
    const day = await findCalendarDay(page, getDaysAgo(daysAgo));
    await day.click();
    await getRadio(page, groupName, name).click();
    await getButton(page, 'Save').click();
    return day;
  }

  await expect(await saveChoice(3, 'Flow', 'Spotting')).toHaveAccessibleName(/\d, Logged$/);
  await expect(await saveChoice(2, 'Flow', 'Heavy')).toHaveAccessibleName(/, Period,/);
  await expect(await saveChoice(1, 'Mood', 'Good')).toHaveAccessibleName(/, Period,.* Logged$/);
  await expect(await saveChoice(0, 'Flow', 'None')).toHaveAccessibleName(/Today, Follicular/);
  await expect.poll(() => listPeriodDates(account)).toEqual([[getDaysAgo(2), getDaysAgo(1)]]);
  await expectAccessible(page);
});

test('bleeding just after a birth starts no period', async ({ createAccount, openDevice }) => {
  const birth = buildPregnancyChange({
    status: 'born',
    dueDate: getDaysAgo(20),
    endedAt: getDaysAgo(20),
  });
  const account = await createAccount(buildCycleAccount(buildPeriodChange(300), birth));
  const { page } = await openDevice(account);

  await getButton(page, /^Today’s log/).click();
  await getRadio(page, 'Flow', 'Light').click();
  await getButton(page, 'Save').click();

  await expect.poll(() => account.listRecords('dayLogs')).toHaveLength(1);
  expect(await listPeriodDates(account)).toEqual([[getDaysAgo(300)]]);
  await expect(page.getByText('No predictions for now')).toBeVisible();
  await expect(getButton(page, 'Blood pressure')).toBeVisible();
});

test('the same period logged on two offline devices counts once', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount(
    buildCycleAccount(buildPeriodChange(60, 5), buildPeriodChange(30, 5)),
  );
  const firstDevice = await openDevice(account);
  const devices = [firstDevice, await openDevice(account)];
  for (const { page, goOffline } of devices) {
    await goOffline();
    await getButton(page, 'Period started').click();
  }
  await Promise.all(devices.map(({ goOnline }) => goOnline()));
  await expect.poll(() => account.listRecords('periods')).toHaveLength(4);
  await account.pushChanges([buildDayLogChange(0, { flow: 'heavy' })]);

  const { page, openTab } = firstDevice;
  // Pulls are ordered, so this log arrives after the other device's period.
  await expect(getButton(page, 'Today’s log Heavy flow')).toBeVisible();
  await expect(getCycleSummary(page)).toContainText('Next period in 30 days');
  await openTab('Insights');
  await getButton(page, 'Periods 3 logged').click();
  await getButton(page, /Current cycle/).click();
  await getButton(page, 'Delete').click();
  await expect.poll(() => account.listRecords('periods')).toHaveLength(2);
});

test('a period saved in Los Angeles keeps its date when saved in Tokyo', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount(buildCycleAccount());
  const losAngelesDevice = await openDevice(account, { timezoneId: 'America/Los_Angeles' });
  await getButton(losAngelesDevice.page, 'Add past period').click();
  await getButton(losAngelesDevice.page, /^First day/).click();
  await losAngelesDevice.answerPicker('2026-05-25');
  await getButton(losAngelesDevice.page, 'Save').click();
  await expect.poll(() => listPeriodDates(account)).toEqual([['2026-05-25']]);

  const { page, openTab } = await openDevice(account, { timezoneId: 'Asia/Tokyo' });
  await openTab('Calendar');
  await getButton(page, /^Periods/).click();
  await getButton(page, /^May 25/).click();
  await getButton(page, /^First day: May 25/).click();
  await getButton(page, 'OK').click();
  await page.getByRole('switch', { name: 'It has ended' }).click();
  await getButton(page, 'Save').click();
  await expect.poll(() => listPeriodDates(account)).toEqual([['2026-05-25', '2026-05-29']]);
});

test('the forecast needs premium, and Insights flags irregular cycles', async ({
  createAccount,
  openDevice,
}) => {
  const periods = [buildPeriodChange(74, 4), buildPeriodChange(50, 9), buildPeriodChange(10)];
  const dayLogs = range(11, 70).map((daysAgo) =>
    buildDayLogChange(daysAgo, { mood: daysAgo > 50 ? 5 : 3 }),
  );
  const { page, openTab } = await openDevice(
    await createAccount(buildCycleAccount(...periods, ...dayLogs)),
  );

  await getButton(page, /^Ask AI/).click();
  await expect(page.getByRole('heading', { name: 'Moonwren Premium' })).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'See your forecast').click();
  await getButton(page, 'Start 7-day free trial').click();
  await expect(
    page.getByRole('group', { name: /^Mood(\. \w+ Good, 4\.0 of 5){3}$/ }),
  ).toBeVisible();
  await expect(page.getByText('Log more days to fill in the gaps.')).toBeVisible();
  await expectAccessible(page);

  await openTab('Insights');
  await expect(page.getByRole('group', { name: '32 days average' })).toBeVisible();
  await expect(page.getByRole('img', { name: /: 24 days\..*: 40 days\.$/ })).toBeVisible();
  await expect(page.getByText('Irregular')).toBeVisible();
  await expect(page.getByText('See a doctor about this')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText([
    'lasted 40 days',
    'by 16 days',
    'lasted 9 days',
  ]);
  await expectAccessible(page);
});

test('the cycle test login has eight cycles, a forecast and patterns', async ({
  createSampleAccount,
  openDevice,
}) => {
  const { page, openTab } = await openDevice(await createSampleAccount('cycle'));
  await expect(page.getByText('Your averages on the same days of past cycles.')).toBeVisible();

  await openTab('Insights');
  await expect(
    page.getByRole('img', { name: /^Cycle lengths\.( \w+ \d+: \d+ days\.){8}$/ }),
  ).toBeVisible();
  await expect(page.getByText('Nothing to flag')).toBeVisible();
  await expect(page.getByRole('heading', { name: /patterns/i })).toBeVisible();
});
