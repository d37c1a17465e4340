import { expect, expectAccessible, getDaysAgo, getLocalTime, test } from './support';
import { buildPregnancyChange, getRadio } from './support/dayLogs';
import { fillNewborn } from './support/pregnancy';

const BIRTH_DAYS_AGO = 42;
const GESTATION_DAYS_AT_BIRTH = 35 * 7;

test('from onboarding through check-ins and a warning to twins born at 35 weeks', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount();
  const device = await openDevice(account, { now: getLocalTime('12:00', BIRTH_DAYS_AGO + 1) });
  const { page, openTab, answerPicker } = device;
  const getButton = (name) => page.getByRole('button', { name, exact: true });

  await getButton(/^My pregnancy/).click();
  await getRadio(page, 'Count from', 'Last period').click();
  await getButton('Start tracking').click();
  await expect(page.getByRole('alert')).toContainText('Choose a date from');
  await getButton(/^First day of your last period/).click();
  await answerPicker(getDaysAgo(BIRTH_DAYS_AGO + GESTATION_DAYS_AT_BIRTH));
  await getRadio(page, 'Expecting', 'Twins').click();
  await expectAccessible(page);
  await getButton('Start tracking').click();
  await expect(getButton(/^Week 35 · 34w 6d/)).toContainText('Each about the size of');
  await page.getByRole('checkbox', { name: 'Heartburn' }).click();
  await expect(page.getByRole('checkbox', { name: 'Heartburn' })).toBeChecked();

  await page.clock.fastForward('24:00:00');
  await expect(getButton(/^Week 36 · 35w 0d/)).toBeVisible();
  await device.goOffline();
  await openTab('Log');
  await getRadio(page, 'Bleeding', 'Spotting').click();
  await getButton('Save').click();
  await expect(getButton('Had the babies')).toBeVisible();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Call your midwife or doctor now.' }),
  ).toBeVisible();

  await getButton('Had the babies').click();
  await expect(page.getByText('Born at 35w 0d')).toContainText('corrected age');
  await fillNewborn(page, 1, { name: 'Ada', sex: 'Girl', weight: '2,3' });
  await fillNewborn(page, 2, { name: 'Ben', sex: 'Boy', weight: '2450' });
  await getButton('Save and start tracking').click();
  await expect(page.getByRole('group', { name: 'Baby 2' })).toContainText('Enter 0.3 to 30 kg.');
  await fillNewborn(page, 2, { name: 'Ben', sex: 'Boy', weight: '2.45' });
  await expectAccessible(page);
  await getButton('Save and start tracking').click();
  await expect(page.getByText('Welcome, Ada and Ben')).toBeVisible();

  await page.clock.setSystemTime(Date.now());
  await page.reload();
  await getButton('Blood pressure').click();
  await getButton('Add reading').click();
  await page.getByRole('textbox', { name: 'Systolic' }).fill('145');
  await page.getByRole('textbox', { name: 'Diastolic' }).fill('92');
  await getButton('Save').click();
  await expect(getButton('Add reading')).toBeVisible();
  await getButton('Back').click();
  await expect(getButton('When to call')).toBeVisible();
  await expect(page.getByRole('alert').filter({ hasText: /Call .*145\/92/ })).toBeVisible();
  await getButton('When to call').click();
  await expect(page.getByText('In the year after a birth')).toBeVisible();
  await getButton('Back').click();
  for (const [name, weight] of [
    ['Ada', '3.34'],
    ['Ben', '3.49'],
  ]) {
    await getButton(/Switch or add a baby/).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${name}`) })
      .click();
    await getButton('Growth').click();
    await getButton('Add measurement').click();
    await page.getByRole('textbox', { name: 'Weight' }).fill(weight);
    await getButton('Save').click();
    await expect(page.getByText('By corrected age')).toBeVisible();
    // Each weight is the WHO median at 7 days; at the actual age of 42 days it is under the 3rd percentile.
    await expect(page.getByText('50th percentile', { exact: true })).toBeVisible();
    await getButton('Back').click();
  }

  await device.goOnline();
  const twin = { birthDate: getDaysAgo(BIRTH_DAYS_AGO), gestationDays: GESTATION_DAYS_AT_BIRTH };
  await expect.poll(() => account.listRecords('babies')).toMatchObject([twin, twin]);
  await openTab('More');
  await getButton('Past pregnancies').click();
  await expect(page.getByRole('heading', { name: 'Ada and Ben' })).toBeVisible();
  await getButton('Symptoms and day logs').click();
  await expect(getButton(/^Heartburn, /)).toBeVisible();
});

test('a birth can be undone, and is recorded once from two offline devices', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({
    user: { mode: 'pregnant' },
    changes: [buildPregnancyChange({ dueDate: getDaysAgo(0) })],
  });
  async function recordBirth({ page }, weight) {
    await page.getByRole('button', { name: 'Had the baby' }).click();
    await fillNewborn(page, 1, { name: 'Ada', sex: 'Girl', weight });
    await page.getByRole('button', { name: 'Save and start tracking' }).click();
    await expect(page.getByText('Your own health')).toBeVisible();
  }

  const firstDevice = await openDevice(account);
  await recordBirth(firstDevice, '3');
  await firstDevice.page.getByRole('button', { name: 'Undo' }).click();
  await expect(firstDevice.page.getByText('Due today.')).toBeVisible();
  await expect(firstDevice.page.getByText('Up to date')).toBeVisible();

  const devices = [firstDevice, await openDevice(account)];
  await Promise.all(devices.map(({ goOffline }) => goOffline()));
  await recordBirth(devices[0], '3.4');
  await recordBirth(devices[1], '3.45');
  for (const { page, goOnline } of devices) {
    await goOnline();
    await expect(page.getByText('Up to date')).toBeVisible();
  }

  expect(await account.listRecords('babies')).toMatchObject([{ name: 'Ada', gestationDays: 280 }]);
  expect(await account.listRecords('babyEvents')).toMatchObject([{ weightKg: 3.45 }]);
});
