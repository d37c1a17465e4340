import {
  expect,
  expectAccessible,
  getDaysAgo,
  getMinutesAgo,
  SMALL_PHONE_VIEWPORT,
  test,
} from './support';
import { getButton } from './support/locators';
import { buildWellnessChanges, submitFields } from './support/wellness';

const user = { mode: 'pregnant' };

test('a kick count survives a restart, and reaching 10 never overrides changed movement', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount({ user, changes: buildWellnessChanges() });
  const { page, isKeptAwake, goOffline } = await openDevice(account, {
    viewport: SMALL_PHONE_VIEWPORT,
  });
  const getCounter = (count) => getButton(page, `${count} of 10 I felt a movement`);
  await goOffline();

  await getButton(page, 'Count kicks').click();
  await getButton(page, /^Start counting/).dblclick();
  await getCounter(0).dblclick();
  await expect(getCounter(1)).toBeVisible();
  await page.reload();
  await getButton(page, /^1 kick/).click();
  await expect.poll(isKeptAwake).toBe(true);
  await page.getByRole('switch', { name: 'Movement feels less or different' }).click();
  await expectAccessible(page);
  for (let count = 1; count < 10; count += 1) {
    await getCounter(count).click();
  }

  await expect(getButton(page, /^10 movements in .* Felt less or different$/)).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Call your midwife or doctor now.');
  await expect.poll(isKeptAwake).toBe(false);
});

test('a slow count warns, and stays stopped when an offline device adds to it', async ({
  createAccount,
  openDevice,
}) => {
  const changes = buildWellnessChanges([
    { type: 'kick_count', kickCount: 4, start: getMinutesAgo(121) },
  ]);
  const account = await createAccount({ user, changes });
  const { page, listNotifications } = await openDevice(account, {
    now: getMinutesAgo(10),
    permissions: { notifications: 'granted' },
  });
  const tablet = await openDevice(account);
  await expect
    .poll(listNotifications)
    .toContainEqual(expect.objectContaining({ title: 'Your timer has reached 2 hours' }));
  await expect(page.getByRole('alert')).toBeHidden();
  await page.clock.fastForward('10:00');
  await expect(page.getByRole('alert')).toContainText('fewer than 10 movements in 2 hours');

  await tablet.goOffline();
  await getButton(page, 'Stop counting').click();
  await getButton(tablet.page, /^4 kicks/).click();
  await getButton(tablet.page, /I felt a movement$/).click();
  await tablet.goOnline();

  await expect(getButton(tablet.page, /^Start counting/)).toBeVisible();
  expect(await account.listRecords('pregnancyEvents')).toMatchObject([{ end: expect.any(String) }]);
});

for (const { gestation, daysUntilDue, advice } of [
  { gestation: '36w 6d', daysUntilDue: 22, advice: /before 37 weeks can be preterm labor/ },
  { gestation: '37w 0d', daysUntilDue: 21, advice: /Call when they come every 5 minutes/ },
]) {
  test(`contractions 8 minutes apart at ${gestation} are timed, advised on and editable`, async ({
    createAccount,
    openDevice,
  }) => {
    const contractions = [16, 8].map((minutes) => ({
      type: 'contraction',
      start: getMinutesAgo(minutes),
      end: getMinutesAgo(minutes - 1),
    }));
    const changes = buildWellnessChanges(contractions, { dueDate: getDaysAgo(-daysUntilDue) });
    const { page, isKeptAwake } = await openDevice(await createAccount({ user, changes }));

    await getButton(page, 'Contractions').click();
    await getButton(page, /^Start contraction/).click();
    await getButton(page, /Stop contraction$/).click();
    await getButton(page, 'Undo').click();
    await expect(getButton(page, /Stop contraction$/)).toBeVisible();
    await page.reload();
    await getButton(page, /^Contraction\b/).click();
    await getButton(page, /Stop contraction$/).click();

    await expect(page.getByRole('group', { name: '3 contractions' })).toBeVisible();
    await expect(page.getByRole('group', { name: /^8:\d\d apart/ })).toBeVisible();
    await expect(page.getByText(advice).filter({ visible: true })).toBeVisible();
    await expect.poll(isKeptAwake).toBe(true);
    await expectAccessible(page);

    await getButton(page, /^1 min Today/)
      .first()
      .click();
    await submitFields(page, { Length: '9000' });
    await expect(page.getByRole('alert')).toHaveText('Enter 1 to 600 sec.');
    await submitFields(page, { Length: '75' });
    await expect(getButton(page, /^1 min 15 sec/)).toBeVisible();
  });
}
