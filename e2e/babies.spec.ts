import { buildBaby, buildRecord, expect, expectAccessible, getDaysAgo, test } from './support';
import { getButton, getToast } from './support/locators';

test('a baby is set up, edited and deleted', async ({ createAccount, openDevice }) => {
  const account = await createAccount();
  const { page, answerPicker, listNotifications } = await openDevice(account);
  const weightField = page.getByRole('textbox', { name: 'Birth weight' });
  const openProfile = async () => {
    await getButton(page, /Switch or add a baby$/).click();
    await getButton(page, 'Edit Łucja’s profile').click();
  };

  await getButton(page, /^My baby/).click();
  await weightField.fill('3520');
  await getButton(page, 'Start tracking').click();
  await expect(page.getByRole('alert')).toHaveText([/name/, /Choose one/, 'Enter 0.3 to 30 kg.']);
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Łucja');
  await getButton(page, /^Birth date/).click();
  await answerPicker(getDaysAgo(4));
  await page.getByRole('radio', { name: 'Girl' }).click();
  await weightField.fill('3,52');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(page.getByRole('textbox', { name: /pounds$/ })).toHaveValue('7');
  await page.getByRole('radio', { name: 'Metric' }).click();
  await page.getByRole('textbox', { name: 'Weeks of pregnancy' }).fill('36');
  await page.getByRole('textbox', { name: 'Extra days' }).fill('2');
  await getButton(page, 'Start tracking').click();

  await getButton(page, 'Both').click();
  await expect(page.getByRole('group', { name: '1 wet, usually 5 or more' })).toBeVisible();
  await expect(getButton(page, /^Birth weight 3.52 kg/)).toBeVisible();
  await expect
    .poll(() => account.listRecords('babies'))
    .toMatchObject([{ name: 'Łucja', birthDate: getDaysAgo(4), gestationDays: 254 }]);
  await expectAccessible(page);

  await openProfile();
  await getButton(page, /^Birth date/).click();
  await answerPicker(getDaysAgo(8));
  await getButton(page, 'Save').click();
  await expect(page.getByText('Day 9 of life')).toBeVisible();
  await expect(getButton(page, /^Birth weight 3.52 kg/)).toBeVisible();

  await getButton(page, 'Start sleep').click();
  await openProfile();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete for everyone').click();
  await expect(getButton(page, 'I have an invite')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(0);
  await expect.poll(listNotifications).toEqual([]);
  await expect.poll(() => account.listRecords('babies')).toEqual([]);
});

test('twins start together, stop apart, and an entry moves between them', async ({
  createAccount,
  openDevice,
}) => {
  const [ada, ben] = [buildBaby(), buildBaby({ name: 'Ben' })];
  const account = await createAccount({ babies: [ada, ben] });
  const { page, listNotifications } = await openDevice(account);
  const listEvents = async (babyId: string, type: string) =>
    (await account.listRecords('babyEvents')).filter(
      (event) => event.babyId === babyId && event.type === type,
    );

  await getButton(page, 'Wet').click();
  await expect(getToast(page)).toContainText('Wet diaper saved for Ada');
  await getButton(getToast(page), 'Edit').click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Last diaper/)).toContainText('None yet');

  await getButton(page, 'Feed together with Ben').click();
  await page.getByRole('heading', { name: 'Feeding Ada' }).waitFor();
  expect(await getButton(page, 'Undo').count()).toBe(0);
  await getButton(page, 'Finish feed').click();
  await expect.poll(listNotifications).toMatchObject([{ title: 'Ben · Feeding' }]);
  await expect
    .poll(() => listEvents(ada.id, 'feed_breast'))
    .toMatchObject([{ side: 'left', end: expect.any(String) }]);

  await getButton(page, /Switch or add a baby$/).click();
  await getButton(page.getByRole('dialog'), /^Ben/).click();
  await expect(getButton(page, /^Feeding now/)).toContainText('Right side');
  await expect(getButton(page, /^Last diaper/)).toContainText('Wet');
  await getButton(page, 'Start for both').click();
  await expect(getToast(page)).toContainText('Sleep started for Ben and Ada');
  const wakeButtons = getButton(page, /^Woke up, .* sleep timer$/);
  await expect(wakeButtons).toHaveCount(2);

  await wakeButtons.last().dblclick();
  await expect(getToast(page)).toContainText('Sleep saved');
  await expect(wakeButtons).toHaveCount(1);
});

test('the switcher opens an active pregnancy', async ({ createAccount, openDevice }) => {
  const record = buildRecord({ dueDate: getDaysAgo(-200), status: 'active' });
  const account = await createAccount({
    babies: [buildBaby()],
    changes: [{ collection: 'pregnancies', record }],
  });
  const { page } = await openDevice(account);

  await getButton(page, /Switch or add a baby$/).click();
  await expectAccessible(page);
  await getButton(page, /^My pregnancy/).click();

  await expect.poll(account.getUser).toMatchObject({ mode: 'pregnant' });
});
