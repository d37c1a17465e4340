import type { Route } from '@playwright/test';
import {
  buildBaby,
  buildBottle,
  buildDiaper,
  buildEvent,
  expect,
  expectAccessible,
  getDaysAgo,
  getLocalTime,
  test,
} from './support';
import { getButton, getToast } from './support/locators';
import { openFromMore } from './support/sharing';
import { exportCsv } from './support/transfer';

test.describe('in a zone with a half-hour offset', () => {
  test.use({ timezoneId: 'Asia/Kolkata' });

  test('exports the chosen baby offline, in local time and the user’s units', async ({
    createAccount,
    openDevice,
  }) => {
    const [otherBaby, baby] = [buildBaby(), buildBaby({ name: 'Łucja' })];
    const note = 'Ate well 🍼, said "gu"\nthen slept';
    const events = [
      buildDiaper(otherBaby),
      buildBottle(baby, { start: getLocalTime('08:30', 1), amountMl: 118.294, note }),
      buildEvent(baby, 'medication', { medName: 'Vitamin D', dose: '6 drops', note: '=1+1' }),
    ];
    const user = { units: 'imperial', displayName: 'Mom' } as const;
    const device = await openDevice(
      await createAccount({ babies: [otherBaby, baby], events, user, premium: true }),
    );
    await device.goOffline();
    await openFromMore(device, 'Export');
    await device.page.getByRole('radio', { name: 'Łucja' }).click();
    await expectAccessible(device.page);

    expect(await exportCsv(device)).toMatchObject({
      name: expect.stringMatching(/^Moonwren Łucja [\d-]+\.csv$/),
      rows: [
        {
          Start: expect.stringMatching(/ 08:30:00 \+05:30$/),
          'Bottle amount (fl oz)': '4',
          Note: note,
          'Logged by': 'Mom',
        },
        { Baby: 'Łucja', Medicine: 'Vitamin D', Dose: '6 drops', Note: "'=1+1" },
      ],
    });
    await expect(getToast(device.page)).toContainText('Exported 2 rows');
  });
});

test('limits the export to the chosen dates', async ({ createAccount, openDevice }) => {
  const baby = buildBaby();
  const events = [61, 60, 50, 49].map((daysAgo) =>
    buildDiaper(baby, { start: getLocalTime('23:59', daysAgo) }),
  );
  const device = await openDevice(await createAccount({ babies: [baby], events, premium: true }));
  const { page } = device;
  await openFromMore(device, 'Export');

  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await getButton(page, /^To\b/).click();
  await device.answerPicker(getDaysAgo(50));
  await expect(page.getByRole('alert')).toContainText('can’t be before the first');
  await expect(getButton(page, 'Export CSV')).toBeDisabled();
  await getButton(page, /^From\b/).click();
  await device.answerPicker(getDaysAgo(60));

  expect((await exportCsv(device)).rows).toMatchObject([
    { Date: getDaysAgo(60) },
    { Date: getDaysAgo(50) },
  ]);
});

test('waits for the first download before it checks for premium', async ({
  createAccount,
  openDevice,
  signIn,
}) => {
  const account = await createAccount({ babies: [buildBaby()] });
  const device = await openDevice();
  const { page } = device;
  const pendingPulls: Route[] = [];
  await page.route('**/sync/pull*', (route) => pendingPulls.push(route), { times: 1 });
  await signIn(page, account.email);

  await openFromMore(device, 'Export');
  await expect(page.getByRole('heading', { name: 'Export' })).toBeVisible();
  await expect(getButton(page, /^(Export CSV|See Premium)$/)).toBeHidden();

  await pendingPulls[0]?.fallback();
  await expect(getButton(page, 'See Premium')).toBeVisible();
});

for (const [login, entries] of [
  ['cycle', ['Period', 'Day log']],
  ['pregnant', ['Pregnancy', 'Day log', 'Weight', 'Blood pressure', 'Water']],
  ['baby', ['Breastfeed', 'Sleep', 'Growth', 'Pumping', 'Milk stored', 'Medicine']],
] as const) {
  test(`exports the records of the ${login} login by default`, async ({
    createSampleAccount,
    openDevice,
  }) => {
    const account = await createSampleAccount(login);
    await account.setPremium(true);
    const device = await openDevice(account);
    await openFromMore(device, 'Export');

    const { rows } = await exportCsv(device);
    expect(rows.map((row) => row.Entry)).toEqual(expect.arrayContaining([...entries]));
  });
}
