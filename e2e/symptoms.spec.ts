import { createEmptyDayLog } from '@moonwren/core';
import { range } from 'es-toolkit';
import {
  expect,
  expectAccessible,
  getDaysAgo,
  getLocalTime,
  getMinutesAgo,
  SMALL_PHONE_VIEWPORT,
  test,
} from './support';
import { buildDayLogChange, buildPregnancyChange, getRadio } from './support/dayLogs';
import { buildWellnessChanges } from './support/wellness';

const user = { mode: 'pregnant' } as const;

test('one tap on an offline tablet logs a symptom and keeps the phone’s note', async ({
  createAccount,
  openDevice,
}) => {
  const changes = [buildPregnancyChange(), buildDayLogChange(1, { symptoms: ['headache'] })];
  const account = await createAccount({ user, changes });
  const phone = await openDevice(account);
  const { page, goOffline, goOnline } = await openDevice(account);
  await goOffline();

  await phone.page.getByRole('button', { name: 'More in today’s log' }).click();
  await phone.page.getByRole('textbox', { name: 'Note' }).fill('Scan at 10');
  await phone.page.getByRole('button', { name: 'Save' }).click();

  const chips = page
    .getByRole('group', { name: 'How are you feeling today?' })
    .getByRole('checkbox');
  const getChipBoxes = async () =>
    Promise.all((await chips.all()).map((chip) => chip.boundingBox()));
  await expect(chips).toHaveText(['Headache', 'Heartburn', 'Tired', 'Back pain', 'Poor sleep']);
  const initialBoxes = await getChipBoxes();
  await page.getByRole('checkbox', { name: 'Tired' }).click();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('checkbox', { name: 'Tired' })).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Heartburn' }).dblclick();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await expect(getRadio(page, 'Headache strength', 'Mild')).toBeChecked();
  expect(await getChipBoxes()).toEqual(initialBoxes);
  await getRadio(page, 'Headache strength', 'Strong').click();
  await expect(page.getByRole('alert')).toContainText('Call your midwife or doctor now.');

  await page.reload();
  await expect(page.getByRole('alert')).toContainText('headache');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^When to call/ }).click();
  await expect(page.getByText('Your baby moving less, differently or not at all')).toBeVisible();
  await expectAccessible(page);

  await goOnline();
  await expect(phone.page.getByRole('checkbox', { name: 'Headache · strong' })).toBeChecked();
  await expect(phone.page.getByRole('checkbox', { name: 'Heartburn · mild' })).toBeChecked();
  await phone.openTab('Log');
  await expect(phone.page.getByRole('textbox', { name: 'Note' })).toHaveValue('Scan at 10');
});

test('last night’s signs lead Today, and a headache makes a high reading urgent', async ({
  createAccount,
  openDevice,
}) => {
  const changes = [
    ...buildWellnessChanges([{ type: 'blood_pressure', systolicMmHg: 142, diastolicMmHg: 88 }]),
    buildDayLogChange(1, {
      flow: 'light',
      symptoms: ['headache', 'thoughts_of_harm'],
      updatedAt: getLocalTime('23:58', 1),
    }),
    buildDayLogChange(0, { flow: 'light' }),
  ];
  const { page } = await openDevice(await createAccount({ user, changes }), {
    viewport: SMALL_PHONE_VIEWPORT,
  });
  await expect(page.getByRole('alert')).toHaveText([
    /^Call emergency services now. Or call a crisis line.* checked: light bleeding.$/,
    /^Call your midwife or doctor now.*headache.*142\/88/,
  ]);
  await expect(page.getByRole('alert').last()).toBeInViewport({ ratio: 1 });
});

test('Undo of a tap keeps what synced after it', async ({ createAccount, openDevice }) => {
  const account = await createAccount({ user, changes: [buildPregnancyChange()] });
  const { page, goOffline, goOnline } = await openDevice(account);
  await goOffline();
  const { id } = createEmptyDayLog(account.userId, getDaysAgo(0));
  await account.pushChanges([
    buildDayLogChange(0, { id, symptoms: ['nausea'], updatedAt: getMinutesAgo(5) }),
  ]);

  await page.getByRole('checkbox', { name: 'Tired' }).click();
  await goOnline();
  await expect(page.getByRole('checkbox', { name: 'Nausea' })).toBeChecked();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('checkbox', { name: 'Tired' })).not.toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Nausea' })).toBeChecked();
});

test('two weeks of check-ins fill Insights and prompt about low mood', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ user, changes: [buildPregnancyChange()] });
  const { page, openTab } = await openDevice(account);
  await openTab('Insights');
  await expect(page.getByText('No check-ins yet')).toBeVisible();

  await account.pushChanges([
    ...range(7, 14).map((daysAgo) =>
      buildDayLogChange(daysAgo, { symptoms: ['nausea', 'heartburn'], mood: 2 }),
    ),
    ...range(7).map((daysAgo) =>
      buildDayLogChange(daysAgo, {
        symptoms: ['heartburn', 'Rib pain'],
        severities: [{ symptom: 'heartburn', severity: 'strong' }],
        mood: 1,
      }),
    ),
  ]);
  await expect(page.getByRole('group', { name: 'New' })).toHaveText('Rib pain');
  await expect(page.getByRole('group', { name: 'Worse' })).toHaveText('Heartburn');
  await expect(page.getByRole('group', { name: 'Better' })).toHaveText('Nausea');
  await expect(page.getByRole('img', { name: /^Mood.* 2 in week 27, 1 in week 29/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Energy' })).toHaveCount(0);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Heartburn, 14 days. Strongest in week 29' }).click();
  await expect(page.getByRole('img', { name: 'Heartburn on 14 days' })).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('button', { name: /Week 29 Strong/ })
    .first()
    .click();
  await page.getByRole('checkbox', { name: 'Heartburn · strong' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('img', { name: 'Heartburn on 13 days' })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openTab('Today');
  await expect(page.getByText('It’s been a hard two weeks.')).toBeVisible();
});
