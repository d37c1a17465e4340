import { buildBaby, expect, expectAccessible, getDaysAgo, getLocalTime, test } from './support';
import { buildDayLogChange } from './support/dayLogs';
import { getButton } from './support/locators';
import { buildWellnessChanges, submitFields } from './support/wellness';

const user = { mode: 'pregnant' };

test('water adds up across two devices, and habits can be undone, backdated and deleted', async ({
  createAccount,
  openDevice,
}) => {
  const changes = buildWellnessChanges([
    { type: 'water', glassCount: 9, start: getLocalTime('18:00', 1) },
  ]);
  const account = await createAccount({ user, changes });
  const { page, goOffline, goOnline, answerPicker, openTab } = await openDevice(account);
  const { page: tabletPage } = await openDevice(account);

  await goOffline();
  await getButton(page, /^Water,/).click({ clickCount: 3 });
  await expect(getButton(page, /^Water, 3 glasses/)).toBeVisible();
  await getButton(page, 'Undo').click();
  await getButton(tabletPage, /^Water,/).click();
  await goOnline();
  await expect(getButton(tabletPage, /^Water, 3 glasses/)).toBeVisible();
  await expect(getButton(page, /^Water, 3 glasses/)).toBeVisible();

  await getButton(tabletPage, /^Appointment summary/).click();
  await expect(tabletPage.getByText('9 glasses a day (1 day logged)')).toBeVisible();
  await getButton(tabletPage, 'All wellness entries').click();
  await getButton(tabletPage, 'Water').click();
  await expect(tabletPage.getByRole('group', { name: '9 glasses Average' })).toBeVisible();

  await getButton(page, 'Activity, Add').click();
  await submitFields(page, { Length: '45' });
  await getButton(page, 'Activity, 45 min').click();
  await getButton(page, /^Walk · 45 min/).click();
  await getButton(page, /^Time date/).click();
  await answerPicker(getDaysAgo(1));
  await getButton(page, 'Save').click();
  await getButton(page, /^Walk · 45 min Yesterday/).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Nothing logged yet')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Sleep, Add').click();
  await submitFields(page, { 'Time asleep': '7,5' });
  await expect(getButton(page, 'Sleep, 7h 30m')).toBeVisible();
  await expectAccessible(page);
  await openTab('Insights');
  await expect(page.getByText('7h 30m in week 29')).toBeVisible();
});

test('the vitamin reminder is discreet, skips a day once taken and stops with the pregnancy', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ user, changes: buildWellnessChanges() });
  const { page, answerPicker, listNotifications } = await openDevice(account);

  await getButton(page, 'Wellness History and settings').click();
  await page.getByRole('switch', { name: 'Daily vitamin reminder' }).click();
  await getButton(page, /^Remind me at/).click();
  await answerPicker('21:00');
  await expect.poll(listNotifications).toHaveLength(7);
  for (const { title, body } of await listNotifications()) {
    expect([title, body]).toEqual(['Daily reminder', 'Time for your vitamin.']);
  }
  await getButton(page, 'Back').click();
  await getButton(page, /^Vitamin, Not yet/).click();
  await expect.poll(listNotifications).toHaveLength(6);

  const [pregnancy] = await account.listRecords('pregnancies');
  const record = { ...pregnancy, status: 'ended', updatedAt: new Date().toISOString() };
  await account.pushChanges([{ collection: 'pregnancies', record }]);
  await expect.poll(listNotifications).toEqual([]);
});

test('readings are checked for range, and a high one warns at once and on Today, offline', async ({
  createAccount,
  openDevice,
}) => {
  const { page, goOffline } = await openDevice(
    await createAccount({ user, changes: buildWellnessChanges() }),
  );
  await goOffline();

  await getButton(page, 'Blood pressure, Add').click();
  await getButton(page, 'Add reading').click();
  await submitFields(page, { 'Systolic (top)': '1380', 'Diastolic (bottom)': '110' });
  await expect(page.getByRole('alert')).toContainText([
    'Enter 60 to 280 mmHg.',
    'Call emergency services now.',
  ]);
  await submitFields(page, { 'Systolic (top)': '138', 'Diastolic (bottom)': '90' });
  await expect(getButton(page, /^138\/90 .* High$/)).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(getButton(page, 'Blood pressure, 138/90')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(/Call your midwife or doctor today.*138\/90/);

  await getButton(page, 'Wellness History and settings').click();
  await page.getByRole('switch', { name: 'Track blood glucose' }).click();
  await getButton(page, 'Blood glucose').click();
  await page.getByRole('radio', { name: 'mg/dL' }).click();
  await getButton(page, 'Add reading').click();
  await submitFields(page, { 'Blood glucose': '5.3' });
  await expect(page.getByRole('alert')).toHaveText('Enter 20 to 600 mg/dL.');
  await submitFields(page, { 'Blood glucose': '95' });
  await expect(getButton(page, /^95 mg\/dL · Fasting .* Over target$/)).toBeVisible();
  await page.getByRole('radio', { name: 'mmol/L' }).click();
  await expect(getButton(page, /^5.3 mmol\/L · Fasting .* Over target$/)).toBeVisible();
});

test('weight gain reaches the shared summary until weight is hidden', async ({
  createAccount,
  openDevice,
}) => {
  const reading = {
    type: 'blood_pressure',
    systolicMmHg: 145,
    diastolicMmHg: 85,
    start: getLocalTime('08:00', 10),
  };
  const changes = [
    ...buildWellnessChanges([reading]),
    buildDayLogChange(2, { symptoms: ['heartburn'] }),
  ];
  const { page, listSharedTexts, answerPicker } = await openDevice(
    await createAccount({ user: { ...user, units: 'imperial' }, changes }),
  );

  await getButton(page, 'Weight, Add').click();
  await getButton(page, 'Add weight').click();
  await submitFields(page, { Weight: '15' });
  await expect(page.getByRole('alert')).toHaveText('Enter 66.2 to 551.1 lb.');
  await submitFields(page, { Weight: '158.4' });
  await getButton(page, /^Before pregnancy/).click();
  await submitFields(page, { 'Weight before pregnancy': '140', Height: '65' });
  await expect(page.getByText('Within the range')).toBeVisible();
  await expect(page.getByText(/25–35 lb .* BMI of 23.3/)).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, /^Appointment summary/).click();
  await getButton(page, 'Add a question').click();
  await submitFields(page, { Question: 'Can I fly at {{count}} weeks?' });
  await getButton(page, 'Share').click();
  await expectAccessible(page);
  await expect
    .poll(listSharedTexts)
    .toEqual([
      expect.stringMatching(
        /28w\s3d.*Can I fly at \{\{count}} weeks\?.*Heartburn: 1 day.*158.4 lb.*\+18.4 lb.*145\/85 · High/s,
      ),
    ]);

  await page.getByRole('checkbox', { name: /^Answered: Can I fly/ }).click();
  await getButton(page, /^Since/).click();
  await answerPicker(getDaysAgo(9));
  await getButton(page, 'All wellness entries').click();
  await page.getByRole('switch', { name: 'Show weight' }).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Share').click();
  await expect
    .poll(listSharedTexts)
    .toContainEqual(expect.not.stringMatching(/Weight| lb|145\/85|fly/));
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Water,/)).toBeVisible();
  await expect(getButton(page, /^Weight/)).toBeHidden();
});

test('blood pressure after a birth warns on Today and joins the past summary', async ({
  createAccount,
  openDevice,
}) => {
  const changes = buildWellnessChanges([], {
    status: 'born',
    dueDate: getDaysAgo(40),
    endedAt: getDaysAgo(42),
  });
  const { page } = await openDevice(await createAccount({ babies: [buildBaby()], changes }));

  await getButton(page, 'Blood pressure').click();
  await getButton(page, 'Add reading').click();
  await submitFields(page, { 'Systolic (top)': '160', 'Diastolic (bottom)': '95' });
  await expect(getButton(page, /^160\/95 .* Very high$/)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Call emergency services now.');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Add reading')).toBeHidden();
  await expect(page.getByRole('alert')).toContainText('160/95');

  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, /^Past pregnancies/).click();
  await getButton(page, 'Pregnancy summary').click();
  await expect(page.getByText('160/95 · Very high')).toBeVisible();
});
