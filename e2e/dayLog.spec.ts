import { SCORE_NAMES } from '@moonwren/core';
import { pick } from 'es-toolkit';
import { expect, expectAccessible, getDaysAgo, SMALL_PHONE_VIEWPORT, test } from './support';
import { buildDayLogChange, buildPregnancyChange, getRadio } from './support/dayLogs';

test('the day log saves, warns before saving, edits and deletes', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({
    user: { mode: 'pregnant' },
    changes: [buildPregnancyChange()],
  });
  const { page, openTab } = await openDevice(account, { viewport: SMALL_PHONE_VIEWPORT });
  const listDayLogs = () => account.listRecords('dayLogs');

  await openTab('Log');
  await expect(page.getByText('Today · Week 29')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Heartburn' }).click();
  await getRadio(page, 'Heartburn strength', 'Strong').click();
  await getRadio(page, 'Bleeding', 'Spotting').click();
  await expect(page.getByRole('alert')).toContainText('Call your midwife or doctor now.');
  await page.getByRole('button', { name: 'More symptoms' }).click();
  await page.getByRole('checkbox', { name: 'Chest pain' }).click();
  await expect(page.getByRole('alert')).toContainText('Call emergency services now.');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: 'Chest pain' }).click();

  const customField = page.getByRole('textbox', { name: 'Add your own symptom' });
  await customField.fill('fainting ');
  await expect(page.getByRole('alert')).toContainText('fainting, spotting');
  await customField.fill('x'.repeat(101));
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await expect(page.getByText('A name can have up to 100 characters.')).toBeVisible();
  for (const name of ['__proto__', ' back PAIN ']) {
    await customField.fill(name);
    await page.getByRole('button', { name: 'Add', exact: true }).click();
  }
  await getRadio(page, '__proto__ strength', 'Moderate').click();
  await customField.fill('constructor');
  await page.getByRole('button', { name: 'Fewer symptoms' }).click();
  await expect(page.getByRole('checkbox', { name: '__proto__ · moderate' })).toBeChecked();

  await getRadio(page, 'Mood', 'Good').click();
  await page.getByRole('slider', { name: 'Energy' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Scan at 10');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(listDayLogs).toMatchObject([
    {
      flow: 'spotting',
      symptoms: ['heartburn', '__proto__', 'back_pain', 'constructor'],
      severities: expect.arrayContaining([
        { symptom: 'heartburn', severity: 'strong' },
        { symptom: '__proto__', severity: 'moderate' },
      ]),
      mood: 4,
      energy: 3,
      note: 'Scan at 10',
    },
  ]);

  await openTab('Log');
  await page.getByRole('button', { name: 'Clear Mood' }).click();
  await page.getByRole('textbox', { name: 'Note' }).clear();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(async () => (await listDayLogs()).map((dayLog) => pick(dayLog, [...SCORE_NAMES, 'note'])))
    .toEqual([{ energy: 3 }]);

  await openTab('Log');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect.poll(listDayLogs).toEqual([]);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(listDayLogs).toMatchObject([{ flow: 'spotting', energy: 3 }]);
});

test('an open form overwrites only the fields that were edited', async ({
  createAccount,
  openDevice,
}) => {
  const original = buildDayLogChange(0, { symptoms: ['cramps'], mood: 2 });
  const account = await createAccount({ user: { mode: 'cycle' }, changes: [original] });
  const { page, openTab } = await openDevice(account);
  const tablet = await openDevice(account);

  await openTab('Log');
  await page.getByRole('checkbox', { name: 'Acne' }).click();
  await tablet.openTab('Log');
  await tablet.page.getByRole('checkbox', { name: 'Cramps' }).click();
  await getRadio(tablet.page, 'Mood', 'Great').click();
  await tablet.page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(() => account.listRecords('dayLogs')).toMatchObject([{ mood: 5 }]);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect
    .poll(() => account.listRecords('dayLogs'))
    .toMatchObject([{ id: original.record.id, symptoms: ['acne'], mood: 5 }]);
});

test('a pregnancy that ended leaves no pregnancy content in the day log', async ({
  createAccount,
  openDevice,
}) => {
  const changes = [
    buildPregnancyChange({ status: 'ended', endedAt: getDaysAgo(0) }),
    buildDayLogChange(1, { symptoms: ['reduced_movement'] }),
  ];
  const { page, openTab } = await openDevice(
    await createAccount({ user: { mode: 'cycle' }, changes }),
  );

  await openTab('Log');
  await getRadio(page, 'Flow', 'Medium').click();
  await page.getByRole('button', { name: 'More symptoms' }).click();
  await expect(page.getByRole('checkbox', { name: 'Brain fog' })).toBeVisible();
  await expect(
    page.getByText(/baby|midwife|pregnan|week \d/i).filter({ visible: true }),
  ).toHaveCount(0);
});

test('closing asks to discard an edit, unless the edit was reverted', async ({
  createAccount,
  openDevice,
}) => {
  const { page, openTab } = await openDevice(await createAccount({ user: { mode: 'cycle' } }));
  const closeButton = page.getByRole('button', { name: 'Back', exact: true });

  await openTab('Log');
  await getRadio(page, 'Mood', 'Good').click();
  await closeButton.click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Clear Mood' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Tired');
  await page.getByRole('textbox', { name: 'Note' }).clear();
  await closeButton.click();

  await expect(page.getByText('No period logged yet')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Note', includeHidden: true })).toHaveCount(0);
});
