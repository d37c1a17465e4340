import { omit } from 'es-toolkit';
import {
  buildBaby,
  buildBreastFeed,
  buildDiaper,
  buildSleep,
  expect,
  expectAccessible,
  getLocalTime,
  test,
} from './support';
import { getButton, getToast } from './support/locators';

const getYesterdayAt = (clockTime: string) => getLocalTime(clockTime, 1);

test('Today shows the time since each entry and the next nap, and follows the clock past midnight', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const events = [
    ...['07:00', '09:00', '11:00', '13:00', '15:00'].map((clockTime) =>
      buildSleep(baby, { start: getYesterdayAt(clockTime), durationMinutes: 30 }),
    ),
    buildBreastFeed(baby, { start: getYesterdayAt('16:00'), durationMinutes: 30 }),
    buildDiaper(baby, { start: getYesterdayAt('09:00') }),
  ];
  await createAccount({ babies: [baby], events, premium: true, user: { displayName: 'Mom' } });
  const caregiver = await createAccount({ caregiverOf: baby });
  const { page } = await openDevice(caregiver, { now: getYesterdayAt('16:40') });

  await expect(getButton(page, 'Last feed 40m ago Left · 30 min Started 4:00 PM')).toBeVisible();
  await expect(getButton(page, 'Right · next')).toBeVisible();
  await expect(getButton(page, /^Awake for 1h 10m Next nap 4:45.*5:15 PM$/)).toBeVisible();
  await expect(getButton(page, 'Last diaper 7h 40m ago Wet by Mom')).toBeVisible();
  await expectAccessible(page);

  await page.clock.fastForward('05:10:00');
  await expect(getButton(page, /^Last feed 5h/)).toBeVisible();
  await expect(page.getByRole('group', { name: '1 diaper', exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.clock.fastForward('02:15:00');
  await expect(page.getByRole('group', { name: '0 diapers', exact: true })).toBeVisible();
});

test('bottles read back as typed, and the usual one takes two taps and saves once', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ babies: [buildBaby()], user: { units: 'imperial' } });
  const { page } = await openDevice(account);
  const logBottle = async (amount: string) => {
    await getButton(page, 'Bottle').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
    await page.getByRole('radio', { name: 'Formula' }).click();
    await getButton(page, 'Save').click();
  };

  await logBottle('4');
  await expect(getButton(page, /^Last feed/)).toContainText('Bottle · 4 oz');
  await account.updateUser({ units: 'metric' });
  await expect(getButton(page, /^Last feed/)).toContainText('Bottle · 118 ml');
  await logBottle('60');
  await expect(page.getByText('178 ml by bottle')).toBeVisible();
  await expect(page.getByText('Up to date')).toBeVisible();

  await page.route('**/sync/push', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const lostReply = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/sync/push'),
  );
  await getButton(page, 'Bottle').click();
  await getButton(page, 'Save').evaluate((button: HTMLElement) =>
    [1, 2, 3].forEach(() => button.click()),
  );
  await lostReply;
  await expect(page.getByText('238 ml by bottle')).toBeVisible();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(await account.listRecords('babyEvents')).toMatchObject(
    Array(3).fill({ milkType: 'formula' }),
  );
});

test('a sleep, a breastfeed and a diaper are entered by hand just after midnight', async ({
  createAccount,
  openDevice,
}) => {
  const baby = buildBaby();
  const feedWithLateEnd = buildBreastFeed(baby, {
    start: getYesterdayAt('20:00'),
    durationMinutes: 262,
  });
  const account = await createAccount({ babies: [baby], events: [feedWithLateEnd] });
  const { page, openTab, answerPicker } = await openDevice(account, { now: getLocalTime('00:20') });
  await page.clock.setFixedTime(getLocalTime('00:20'));
  const openCategory = async (name: string) => {
    await openTab('Log');
    await getButton(page.getByRole('dialog'), name).click();
  };

  await openCategory('Sleep');
  await getButton(page, 'Enter by hand').click();
  await getButton(page, /^Start time/).click();
  await answerPicker('09:40');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Was it 14h 40m?')).toBeVisible();
  await getButton(page, 'Change the times').click();
  await getButton(page, /^Start time/).click();
  await answerPicker('23:40');
  await getButton(page, /^End time/).click();
  await answerPicker('00:15');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Awake for 5 min Slept 35 min/)).toBeVisible();

  await openCategory('Feed');
  await getButton(page, 'Enter by hand').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter the minutes for at least one side.');
  await page.getByRole('textbox', { name: 'Right side' }).fill('12');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.getByRole('textbox', { name: 'Left side' }).fill('13');
  await page.getByRole('radio', { name: 'Left' }).click();
  await expect(getButton(page, 'Start time: 11:55 PM')).toBeVisible();
  await getButton(page, '5m ago').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('would end in the future');
  await getButton(page, '30m ago').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Last feed 30m ago Both · 25 min/)).toBeVisible();
  await expect(getButton(page, 'Right · next')).toBeVisible();

  await openCategory('Diaper');
  await page.getByRole('radio', { name: 'Soiled' }).click();
  await page.getByRole('checkbox', { name: 'White or pale' }).click();
  await expect(page.getByRole('alert')).toContainText('Call your doctor now.');
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  const findDiaper = async () =>
    (await account.listRecords('babyEvents')).find(({ type }) => type === 'diaper');
  await getButton(getToast(page), 'Edit').click();
  await expect.poll(findDiaper).toMatchObject({ diaper: 'soiled', stoolColor: 'pale' });
  await page.getByRole('radio', { name: 'Wet' }).click();
  await getButton(page, 'Save').click();
  await expect.poll(findDiaper).toMatchObject({ diaper: 'wet' });
  expect(await findDiaper()).not.toHaveProperty('stoolColor');
});

const CLOCK_CHANGES = [
  {
    timezoneId: 'America/New_York',
    start: '2026-11-01T05:50:00.000Z',
    durationMinutes: 20,
    expectedDuration: '20 min',
  },
  {
    timezoneId: 'Europe/Berlin',
    start: '2026-10-24T18:00:00.000Z',
    durationMinutes: 720,
    expectedDuration: '12h',
  },
];

for (const { timezoneId, expectedDuration, ...interval } of CLOCK_CHANGES) {
  test(`a note keeps the times across a clock change in ${timezoneId}, and clears the review flag`, async ({
    createAccount,
    openDevice,
  }) => {
    const baby = buildBaby({ birthDate: '2026-09-01' });
    const feed = buildBreastFeed(baby, { ...interval, needsReview: true });
    const sleep = buildSleep(baby, { ...interval, needsReview: true });
    const account = await createAccount({ babies: [baby], events: [feed, sleep] });
    const { page } = await openDevice(account, { timezoneId });

    for (const [cardName, event] of [
      [/^Last feed \d/, feed],
      [/^Last sleep \d/, sleep],
    ] as const) {
      await getButton(page, cardName).click();
      await expect(page.getByText(`${expectedDuration} in all`)).toBeVisible();
      await page.getByRole('textbox', { name: 'Note' }).fill('Checked');
      await getButton(page, 'Save').click();
      await expect
        .poll(() => account.listRecords('babyEvents'))
        .toContainEqual({
          ...omit(event, ['needsReview']),
          note: 'Checked',
          authorId: account.userId,
          updatedAt: expect.any(String),
        });
    }
  });
}
