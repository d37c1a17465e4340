import { buildBaby, buildDiaper, expect, expectAccessible, getDaysAgo, test } from './support';
import { getCycleSummary } from './support/cycle';
import { buildPregnancyChange, getRadio } from './support/dayLogs';
import { getButton } from './support/locators';

test('switching modes asks only for what is missing, and loses nothing', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby({ birthDate: getDaysAgo(500) });
  const account = await createAccount({ babies: [baby], events: [buildDiaper(baby)] });
  const { page, openTab, answerPicker } = await openDevice(account);
  const cycleLengthField = page.getByRole('textbox', { name: 'Typical cycle length' });
  async function switchMode(name: string) {
    await openTab('More');
    await getRadio(page, 'What you’re tracking', name).click();
  }

  await switchMode('Cycle');
  await cycleLengthField.fill('46');
  await getButton(page, 'Start tracking').click();
  await expect(page.getByText('Enter 21 to 45 days.')).toBeVisible();
  await expect(page.getByText('Choose a date, or turn on')).toBeVisible();
  await expectAccessible(page);
  await cycleLengthField.fill('30');
  await getButton(page, /^First day of your last period/).click();
  await answerPicker(getDaysAgo(40));
  await getButton(page, 'Start tracking').click();
  await expect(getCycleSummary(page)).toContainText('Period 10 days late');
  await openTab('Log');
  await getRadio(page, 'Mood', 'Good').click();
  await getButton(page, 'Save').click();

  await switchMode('Baby');
  await expect(getButton(page, /^Last diaper .* ago/)).toBeVisible();
  await switchMode('Cycle');
  await expect(getCycleSummary(page)).toContainText('Period 10 days late');
  await openTab('Insights');
  await getButton(page, 'Typical lengths 30-day cycle · 5-day period').click();
  await getButton(page, 'Increase Typical cycle length').click();
  await getButton(page, 'Save').click();

  await switchMode('Pregnancy');
  await getRadio(page, 'Count from', 'Last period').click();
  await getButton(page, 'Start tracking').click();
  await expect(getButton(page, /^Week 6 · 5w 5d/)).toBeVisible();

  await switchMode('Cycle');
  await expect(page.getByText('Paused during your pregnancy')).toBeVisible();
  await page.reload();
  await expect(getButton(page, 'Today’s log Mood: Good')).toBeVisible();
  await getButton(page, 'Back to pregnancy').click();
  await expect(getButton(page, /^Week 6 · 5w 5d/)).toBeVisible();
  await switchMode('Baby');
  await expect(getButton(page, /^Last diaper .* ago/)).toBeVisible();

  await expect.poll(() => account.listRecords('pregnancies')).toMatchObject([{ status: 'active' }]);
  expect(await account.listRecords('cycleSettings')).toMatchObject([{ avgCycleLen: 31 }]);
  expect(await account.listRecords('periods')).toMatchObject([{ start: getDaysAgo(40) }]);
});

test('cycle setup asks for no period during a pregnancy', async ({ createAccount, openDevice }) => {
  const account = await createAccount({
    user: { mode: 'pregnant' },
    changes: [buildPregnancyChange()],
  });
  const { page, openTab } = await openDevice(account);

  await openTab('More');
  await getRadio(page, 'What you’re tracking', 'Cycle').click();
  await getButton(page, 'Start tracking').click();

  await expect(page.getByText('Paused during your pregnancy')).toBeVisible();
  await expect(getButton(page, 'Period started')).toBeHidden();
});
