import { buildBaby, expect, expectAccessible, getDaysAgo, getLocalTime, test } from './support';
import { buildDayLogChange, buildPregnancyChange } from './support/dayLogs';
import { submitDueDate } from './support/pregnancy';

test('Today, the weeks and the calendar follow the due date', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({
    user: { mode: 'pregnant' },
    changes: [
      buildPregnancyChange({ dueDate: '2026-10-08' }),
      buildDayLogChange(0, { date: '2026-07-03', symptoms: ['nausea'] }),
    ],
  });
  const now = new Date('2026-07-06T12:00:00').toISOString();
  const { page, openTab, answerPicker } = await openDevice(account, { now });
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getHeading = (name) => page.getByRole('heading', { name });

  await expect(getButton(/^Week 27 · 26w 4d/)).toContainText(
    /a head of romaine.*The lungs are developing.*94 days to go/,
  );
  await expectAccessible(page);
  await getButton(/^Week 27/).click();
  await expect(page.getByText('Jul 2 to Jul 8')).toBeInViewport();
  await expectAccessible(page);
  await page.getByText('Jul 2 to Jul 8').hover();
  await page.mouse.wheel(390, 0);
  await expect(getHeading('Week 28')).toBeVisible();
  await getButton('Ask AI').click();
  await expect(getHeading('Moonwren Premium')).toBeVisible();
  await getButton('Back').click();
  await expect(page.getByText('About the size of a red cabbage')).toBeInViewport({ ratio: 1 });
  await getButton('Back to week 27').click();
  await getButton('Previous week').click({ clickCount: 26 });
  await expect(page.getByText('There is no embryo yet.')).toBeInViewport();
  await expect(getButton('Previous week')).toBeDisabled();
  await getButton('Back').click();

  await openTab('Calendar');
  await expect(getButton('Thursday, July 2, week 27 starts')).toBeVisible();
  await expectAccessible(page);
  await getButton('Friday, July 3, Logged').click();
  await expect(page.getByRole('checkbox', { name: 'Nausea' })).toBeChecked();
  await getButton('Back').click();
  await getButton('Next month').click({ clickCount: 3 });
  await expect(getButton('Thursday, October 8, Due date, week 41 starts')).toBeVisible();
  await expect(getButton('Thursday, October 22')).toBeVisible();
  await getButton(/^Due date/).click();
  await getButton('Next week').click();
  await expect(page.getByText('Oct 15 to Oct 21')).toBeInViewport();
  await expect(getButton('Next week')).toBeDisabled();
  await getButton('Back').click();

  await openTab('Today');
  await getButton(/^Pregnancy details/).click();
  await getButton('Due date: Oct 8').click();
  await answerPicker('2026-10-04');
  await getButton('Save').click();
  await expect(getButton(/^Week 28 · 27w 1d/)).toBeVisible();
  await expect
    .poll(() => account.listRecords('pregnancies'))
    .toMatchObject([{ dueDate: '2026-10-04', status: 'active' }]);
});

test('a second pregnancy is in the switcher, and prompts from 42 weeks', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({
    user: { mode: 'pregnant' },
    babies: [buildBaby({ birthDate: getDaysAgo(700) })],
    changes: [buildPregnancyChange({ dueDate: getDaysAgo(14) })],
  });
  const { page } = await openDevice(account, { now: getLocalTime('12:00', 1) });
  const prompt = page.getByRole('heading', { name: 'Had the baby?' });

  await page.getByRole('button', { name: 'Pregnancy. Switch' }).click();
  await page.getByRole('button', { name: /^Ada/ }).click();
  await page.getByRole('button', { name: 'Switch or add a baby' }).click();
  await page.getByRole('button', { name: 'My pregnancy' }).click();
  await expect(page.getByRole('button', { name: 'Week 42 · 41w 6d' })).toBeVisible();
  await expect(prompt).toBeHidden();

  await page.clock.fastForward('24:00:00');
  await expect(prompt).toBeVisible();
  await expect(page.getByRole('button', { name: 'Week 42 · 42w 0d' })).toBeVisible();
});

test('setup on two offline devices leaves one pregnancy', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const devices = [await openDevice(account), await openDevice(account)];

  for (const [index, device] of devices.entries()) {
    await device.goOffline();
    await device.page.getByRole('button', { name: 'My pregnancy' }).click();
    await submitDueDate(device, getDaysAgo(-80 - index));
    await expect(device.page.getByText(`${80 + index} days to go.`)).toBeVisible();
  }
  await Promise.all(devices.map(({ goOnline }) => goOnline()));

  for (const { page } of devices) {
    await expect(page.getByText('81 days to go.')).toBeVisible();
    await expect(page.getByText('Up to date')).toBeVisible();
  }
  await expect
    .poll(() => account.listRecords('pregnancies'))
    .toMatchObject([{ dueDate: getDaysAgo(-81), status: 'active' }]);
});
